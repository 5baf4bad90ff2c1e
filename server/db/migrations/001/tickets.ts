import type { Kysely } from "kysely";
import { belongsTo, defaultsTo, primary, required } from "../columns";

export async function createTicketTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable("coupons")
    .addColumn("id", "text", primary)
    .addColumn("tournamentId", "text", belongsTo("tournaments"))
    .addColumn("code", "text", required)
    .addColumn("percentOff", "integer", required)
    .addColumn("maxUses", "integer", required)
    .addColumn("createdAt", "text", required)
    .addUniqueConstraint("oneCouponPerCode", ["tournamentId", "code"])
    .execute();

  await schema
    .createTable("payments")
    .addColumn("id", "text", primary)
    .addColumn("registrationId", "text", belongsTo("registrations"))
    .addColumn("attempt", "integer", required)
    .addColumn("amountMinor", "integer", required)
    .addColumn("currency", "text", required)
    .addColumn("method", "text", required)
    .addColumn("couponId", "text", (column) => column.references("coupons.id").onDelete("set null"))
    .addColumn("couponCode", "text")
    .addColumn("providerRef", "text")
    .addColumn("status", "text", required)
    .addColumn("refund", "text", defaultsTo("none"))
    .addColumn("holdExpiresAt", "text")
    .addColumn("createdAt", "text", required)
    .addUniqueConstraint("onePaymentPerAttempt", ["registrationId", "attempt"])
    .execute();
  await schema.createIndex("paymentsByCoupon").on("payments").column("couponId").execute();
}

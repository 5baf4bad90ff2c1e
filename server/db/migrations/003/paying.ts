import { type Kysely, sql } from "kysely";
import { belongsTo, defaultsTo, required } from "../columns";

export async function addPaying(db: Kysely<unknown>) {
  const { schema } = db;
  const tournaments = schema.alterTable("tournaments");
  await tournaments.addColumn("payment", "text", defaultsTo("direct")).execute();
  await tournaments.addColumn("payBy", "text").execute();
  await tournaments.addColumn("paymentInstructions", "text", defaultsTo("")).execute();
  await schema.alterTable("registrations").addColumn("paidVia", "text").execute();
  await schema.alterTable("registrations").addColumn("waitTurn", "integer").execute();
  await schema.alterTable("payments").addColumn("test", "integer", defaultsTo(0)).execute();

  await schema
    .createTable("couponClaims")
    .addColumn("registrationId", "text", (column) =>
      belongsTo("registrations")(column).primaryKey(),
    )
    .addColumn("couponId", "text", (column) => column.references("coupons.id").onDelete("set null"))
    .addColumn("couponCode", "text", required)
    .addColumn("percentOff", "integer", required)
    .execute();
  await schema.createIndex("claimsByCoupon").on("couponClaims").column("couponId").execute();

  // Their checkout is gone, so the seats that it was holding are reserved until round 1.
  await sql`
    update "registrations" set "holdExpiresAt" = '9999-12-31T00:00:00.000Z'
    where "holdExpiresAt" > ${new Date().toISOString()}
      and "tournamentId" in (select "id" from "tournaments" where "state" = 'published')`.execute(
    db,
  );

  // The bundled gateway has always named its intents so.
  await sql`update "payments" set "test" = 1 where "providerRef" like 'local-%'`.execute(db);
  await sql`
    update "registrations" set "paidVia" = (
      select case
        when "method" = 'door' then 'direct'
        when "method" = 'coupon' then 'coupon'
        when "test" = 1 then 'test'
        else 'gateway' end
      from "payments"
      where "registrationId" = "registrations"."id" and "payments"."status" = 'succeeded'
      order by case when "refund" = 'none' then 0 else 1 end, "attempt" desc
      limit 1)
    where "paymentStatus" in ('paid', 'refunded')`.execute(db);
}

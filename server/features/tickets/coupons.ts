import { sql } from "kysely";
import { randomUUID } from "node:crypto";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Coupon } from "../../../core/contracts/tickets";
import { record } from "../../happenings";
import type { Work } from "../../work";
import type { CallerChange, Write } from "../access/calls";

const MAX_COUPONS = 500;

/** Counted afresh each time, so a hold that runs out or a refund gives a use back by itself. */
export const selectCoupons = ({ db, now }: Pick<Work, "db" | "now">) =>
  db.selectFrom("coupons").select((eb) => {
    const count = eb.fn.countAll<number>().as("count");
    const byPayments = eb
      .selectFrom("payments")
      .select(count)
      .whereRef("couponId", "=", "coupons.id")
      .where("refund", "=", "none")
      .where((payment) =>
        payment("status", "=", "succeeded").or(
          payment("status", "=", "pending").and("holdExpiresAt", ">", now),
        ),
      );
    const byClaims = eb
      .selectFrom("couponClaims")
      .innerJoin("registrations", "registrations.id", "registrationId")
      .select(count)
      .whereRef("couponId", "=", "coupons.id")
      .where((seat) => seat("holdExpiresAt", "is", null).or("holdExpiresAt", ">", now));
    const uses = sql<number>`${byPayments} + ${byClaims}`.as("uses");
    return ["id", "code", "percentOff", "maxUses", uses];
  });

export async function createCoupon(change: Write<typeof api.createCoupon>): Promise<Coupon> {
  const {
    work: { db, now },
    params: { id: tournamentId },
    body,
  } = change;
  const existing = await db
    .selectFrom("coupons")
    .select("code")
    .where("tournamentId", "=", tournamentId)
    .execute();
  if (existing.some(({ code }) => code === body.code)) {
    throw new Refusal("conflict", "There is already a coupon with this code.", "code");
  }
  if (existing.length >= MAX_COUPONS) {
    throw new Refusal(
      "conflict",
      `A tournament can have ${MAX_COUPONS} coupons. Remove one first.`,
    );
  }
  const coupon = { ...body, id: randomUUID(), tournamentId, createdAt: now };
  await db.insertInto("coupons").values(coupon).execute();
  record(change, { type: "tickets" });
  return { ...coupon, uses: 0 };
}

export async function removeCoupon(change: CallerChange) {
  await change.work.db.deleteFrom("coupons").where("id", "=", change.params.id).execute();
  record(change, { type: "tickets" });
}

import { randomUUID } from "node:crypto";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Coupon } from "../../../core/contracts/tickets";
import { record } from "../../happenings";
import type { Work } from "../../work";
import type { CallerChange, Write } from "../access/calls";

const MAX_COUPONS = 500;

/** Uses are counted from payments, so a hold that runs out or a refund gives one back by itself. */
export const selectCoupons = ({ db, now }: Pick<Work, "db" | "now">) =>
  db.selectFrom("coupons").select((eb) => [
    "id",
    "code",
    "percentOff",
    "maxUses",
    eb
      .selectFrom("payments")
      .select((payments) => payments.fn.countAll<number>().as("count"))
      .whereRef("couponId", "=", "coupons.id")
      .where("refund", "=", "none")
      .where((payment) =>
        payment("status", "=", "succeeded").or(
          payment("status", "=", "pending").and("holdExpiresAt", ">", now),
        ),
      )
      .$asScalar()
      .$notNull()
      .as("uses"),
  ]);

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

import { randomUUID } from "node:crypto";
import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Coupon, CouponInput } from "../../../core/contracts/tickets";
import type { Context } from "../../context";
import type { Work } from "../../work";
import { changeAsOrganizer, changePartAsOrganizer } from "../tournaments/access";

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

export const createCoupon = (
  context: Context,
  user: User,
  tournamentId: string,
  input: CouponInput,
) =>
  changeAsOrganizer(context, tournamentId, user, async ({ db, now }): Promise<Coupon> => {
    const existing = await db
      .selectFrom("coupons")
      .select("code")
      .where("tournamentId", "=", tournamentId)
      .execute();
    if (existing.some(({ code }) => code === input.code)) {
      throw new Refusal("conflict", "There is already a coupon with this code.", "code");
    }
    if (existing.length >= MAX_COUPONS) {
      throw new Refusal(
        "conflict",
        `A tournament can have ${MAX_COUPONS} coupons. Remove one first.`,
      );
    }
    const coupon = { ...input, id: randomUUID(), tournamentId, createdAt: now };
    await db.insertInto("coupons").values(coupon).execute();
    return { ...coupon, uses: 0 };
  });

export const removeCoupon = (context: Context, user: User, id: string) =>
  changePartAsOrganizer(context, "coupons", id, user, async ({ db }) => {
    await db.deleteFrom("coupons").where("id", "=", id).execute();
  });

import { randomBytes, randomInt } from "node:crypto";
import {
  LONG_CODE_DIGITS,
  LONG_CODE_MINUTES,
  SHORT_CODE_DIGITS,
  SHORT_CODE_MINUTES,
} from "../../../core/signInCode";
import { instantAfter } from "../../context";
import type { Db, Row } from "../../db/database";
import { DAY_MS, MINUTE_MS } from "../../time";
import { type Moment, type Quota, countUse, usedUpForMs } from "./allowances";
import { sha256 } from "./sessions";

type Length = Row<"signInCodes">["length"];

const forms = {
  short: { digits: SHORT_CODE_DIGITS, minutes: SHORT_CODE_MINUTES },
  long: { digits: LONG_CODE_DIGITS, minutes: LONG_CODE_MINUTES },
};

const TRIES_PER_SHORT_CODE = 5;

/** A guess counts once for each code that it could have hit. Past this, only long codes work. */
const wrongTries: Quota = { name: "wrongTries", limit: 30, periodMs: DAY_MS };

export const isBeingGuessed = async (at: Moment, email: string) =>
  (await usedUpForMs(at, wrongTries, sha256(email))) > 0;

/** Earlier codes go on working, since mail may come late, out of order, or not at all. */
export async function issueCode({ db, now }: Moment, email: string, length: Length) {
  const { digits, minutes } = forms[length];
  const code = Array.from({ length: digits }, () => randomInt(10)).join("");
  const salt = randomBytes(16).toString("hex");
  const codeHash = sha256(salt + code);
  const expiresAt = instantAfter(now, minutes * MINUTE_MS);
  await db
    .insertInto("signInCodes")
    .values({ email, length, salt, codeHash, tries: 0, expiresAt })
    .execute();
  return { code, codeHash };
}

export async function withdrawCodes(db: Db, email: string, codeHashes: string[]) {
  await db
    .deleteFrom("signInCodes")
    .where("email", "=", email)
    .where("codeHash", "in", codeHashes)
    .execute();
}

/** For the operator to hand over. It is a long one, which no stranger can spoil meanwhile. */
export const issueOperatorCode = async (db: Db, email: string) =>
  (await issueCode({ db, now: new Date().toISOString() }, email, "long")).code;

/** A right code ends all of the address's codes. Commit also after a wrong one, which is counted. */
export async function redeemCode(at: Moment, email: string, code: string) {
  const { db, now } = at;
  const short = code.length !== LONG_CODE_DIGITS;
  const anyCode = db.selectFrom("signInCodes").select("email").where("email", "=", email);
  if (!(await anyCode.executeTakeFirst())) return "ended";

  // Counting nothing takes the count's lock, so that guesses are judged one at a time.
  const { left } = await countUse(at, wrongTries, sha256(email), 0);
  const stored = await db
    .updateTable("signInCodes")
    .set((eb) => ({ tries: eb("tries", "+", Number(short)) }))
    .where("email", "=", email)
    .where("expiresAt", ">", now)
    .returningAll()
    .execute();
  const shortOnesWork = short && left > 0;
  const live = stored.filter(({ length, tries }) =>
    length === "long" ? !short : shortOnesWork && tries <= TRIES_PER_SHORT_CODE,
  );
  if (live.length === 0) return "ended";

  if (live.some(({ salt, codeHash }) => sha256(salt + code) === codeHash)) {
    await db.deleteFrom("signInCodes").where("email", "=", email).execute();
    return "right";
  }
  if (short) await countUse(at, wrongTries, sha256(email), live.length);
  return "wrong";
}

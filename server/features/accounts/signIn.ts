import { randomBytes, randomInt } from "node:crypto";
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import { type Context, instantAfter } from "../../context";
import { transact } from "../../work";
import { type Allowance, DAY_MS, HOUR_MS, MINUTE_MS, spendAllowance } from "./allowances";
import { openSession, sha256 } from "./sessions";

const TRIES_PER_CODE = 5;

const codesPerEmail: Allowance[] = [
  {
    name: "codesHourly",
    limit: 10,
    periodMs: HOUR_MS,
    refusal: "Too many codes were sent to this address. Try again in an hour.",
  },
  {
    name: "codesDaily",
    limit: 30,
    periodMs: DAY_MS,
    refusal: "Too many codes were sent to this address. Try again tomorrow.",
  },
];
const codesPerNetwork: Allowance = {
  name: "codesByNetwork",
  limit: 6000,
  periodMs: HOUR_MS,
  refusal: "Too many codes were asked for from this network. Try again in an hour.",
};

/** A new code replaces the one before it. */
export async function sendSignInCode(context: Context, email: string, networkAddress: string) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, "0");
  const salt = randomBytes(16).toString("hex");
  await transact(context, async (work) => {
    for (const allowance of codesPerEmail) await spendAllowance(work, allowance, sha256(email));
    await spendAllowance(work, codesPerNetwork, networkAddress);
    const expiresAt = instantAfter(work.now, SIGN_IN_CODE_MINUTES * MINUTE_MS);
    const stored = { salt, codeHash: sha256(salt + code), tries: 0, expiresAt };
    await work.db
      .insertInto("signInCodes")
      .values({ email, ...stored })
      .onConflict((conflict) => conflict.column("email").doUpdateSet(stored))
      .execute();
  });
  try {
    await context.mailer.send({
      to: email,
      subject: "Your Tournament Manager sign-in code",
      text: `Your sign-in code is ${code}\n\nIt works once, for ${SIGN_IN_CODE_MINUTES} minutes. If you didn't ask for it, ignore this mail.`,
      summary: `Sign-in code for ${email}: ${code}`,
    });
  } catch (error) {
    context.log.error(error, "A sign-in code could not be mailed");
    throw new Refusal(
      "unavailable",
      "The code could not be mailed. Check the address and try again.",
    );
  }
}

export async function signIn(context: Context, email: string, code: string) {
  // A wrong code returns and doesn't throw, since its try must be committed.
  const session = await transact(context, async (work) => {
    const stored = await work.db
      .updateTable("signInCodes")
      .set((eb) => ({ tries: eb("tries", "+", 1) }))
      .where("email", "=", email)
      .where("expiresAt", ">", work.now)
      .where("tries", "<", TRIES_PER_CODE)
      .returning(["salt", "codeHash"])
      .executeTakeFirst();
    if (!stored)
      throw new Refusal("wrongCode", "This code no longer works. Ask for a new one.", "code");
    if (sha256(stored.salt + code) !== stored.codeHash) return null;
    await work.db.deleteFrom("signInCodes").where("email", "=", email).execute();
    return openSession(work, email);
  });
  if (!session) throw new Refusal("wrongCode", "That code is not right.", "code");
  return session;
}

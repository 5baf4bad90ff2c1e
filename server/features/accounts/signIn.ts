import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Context } from "../../context";
import { MailDeferred } from "../../gateways/mail";
import { PermanentFailure } from "../../gateways/permanentFailure";
import { RateRefusal } from "../../http/errors";
import { cancelJob, enqueue } from "../../jobs/enqueue";
import { HOUR_MS, MINUTE_MS } from "../../time";
import { type Work, transact } from "../../work";
import { type Quota, countUse } from "./allowances";
import { openSession } from "./sessions";
import { redeemCode } from "./signInCodes";
import { codeMailJob, mailCode, paceOfCodes, resetPaceOfCodes } from "./signInMail";
import { findUser } from "./users";

const codesPerNetwork: Quota = { name: "codesByNetwork", limit: 6000, periodMs: HOUR_MS };

/** A call waits this long to hear of a mistyped address or a dead mail server, and no longer. */
const FIRST_ATTEMPT_MS = 3000;

async function assertNotTooSoon(work: Work, email: string) {
  const { waitMs } = await paceOfCodes(work, email);
  if (waitMs === 0) return;
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  throw new RateRefusal(
    `Many codes were sent to this address. Use the latest, which still works, or ask again in ${minutes} min.`,
    waitMs,
  );
}

const hasAccount = async ({ db }: Work, email: string) =>
  !!(await db.selectFrom("users").select("id").where("email", "=", email).executeTakeFirst());

function explain(failure: unknown) {
  if (failure instanceof PermanentFailure) {
    return new Refusal("invalid", "The mail server refuses this address. Check it.", "email");
  }
  return new Refusal(
    "unavailable",
    "This server can't send mail just now, and keeps trying. Its operator can also give you a code.",
  );
}

export async function sendSignInCode(context: Context, email: string, networkAddress: string) {
  const { instant } = context.mailer;
  const { network, allowed, attempt } = await transact(context, async (work) => {
    await assertNotTooSoon(work, email);
    const network = await countUse(work, codesPerNetwork, networkAddress);
    // A stranger on the hall's Wi-Fi can use up its share, which must keep no account out.
    const allowed = network.left >= 0 || (await hasAccount(work, email));
    if (!allowed || instant) return { network, allowed };
    const id = await enqueue(work, codeMailJob, email, { key: email, about: email });
    return { network, allowed, attempt: context.jobs.nextAttempt(id, FIRST_ATTEMPT_MS) };
  });
  if (allowed && instant) await mailCode(context, email);
  if (network.left < 0) {
    throw new RateRefusal(
      "Too many codes were asked for from this network. An address that has an account still gets one. Others can ask again in an hour.",
      network.resetsInMs,
    );
  }
  const failure = await attempt;
  if (failure && !(failure instanceof MailDeferred)) throw explain(failure);
}

const wrongCodeMessages = {
  wrong: "That code is not right.",
  ended: "This code no longer works. Ask for a new one.",
};

/** `moveSeat` runs in the same transaction, and may change the account. */
export async function signIn(
  context: Context,
  { email, code }: { email: string; code: string },
  moveSeat: (work: Work, account: User) => Promise<boolean | undefined>,
) {
  // A wrong code returns and doesn't throw, since its try must be committed.
  const outcome = await transact(context, async (work) => {
    const verdict = await redeemCode(work, email, code);
    if (verdict !== "right") return verdict;
    await resetPaceOfCodes(work.db, email);
    await cancelJob(work.db, codeMailJob, email);
    const { token, user } = await openSession(work, email);
    const seatMoved = await moveSeat(work, user);
    return { token, user: await findUser(work.db, user.id), seatMoved };
  });
  if (typeof outcome !== "string") return outcome;
  throw new Refusal("wrongCode", wrongCodeMessages[outcome], "code");
}

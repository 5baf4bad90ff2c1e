import {
  LONG_CODE_MINUTES,
  SHORT_CODE_MINUTES,
  inGroups,
  signInLink,
} from "../../../core/signInCode";
import type { Context } from "../../context";
import type { Db } from "../../db/database";
import { type Mail, MailNotSent } from "../../gateways/mail";
import { PermanentFailure } from "../../gateways/permanentFailure";
import { defineJob } from "../../jobs/job";
import { mailLane } from "../../jobs/mail";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../time";
import { transact } from "../../work";
import { type Moment, type Quota, countUse, resetQuotas, usedUpForMs } from "./allowances";
import { sha256 } from "./sessions";
import { isBeingGuessed, issueCode, withdrawCodes } from "./signInCodes";

const hourly: Quota = { name: "codesHourly", limit: 10, periodMs: HOUR_MS };
const daily: Quota = { name: "codesDaily", limit: 30, periodMs: DAY_MS };
/**
 * Past those, mail slows down and never stops, since a stranger may have used them up. A link
 * outlives this pause, so whenever the owner is refused, their mailbox holds one that works.
 */
const trickle: Quota = { name: "codesTrickle", limit: 1, periodMs: 15 * MINUTE_MS };

/** Only mail that went out counts. */
export async function paceOfCodes(at: Moment, email: string) {
  const usedUpFor = (quota: Quota) => usedUpForMs(at, quota, sha256(email));
  const slowedForMs = Math.max(await usedUpFor(hourly), await usedUpFor(daily));
  return { slowed: slowedForMs > 0, waitMs: Math.min(slowedForMs, await usedUpFor(trickle)) };
}

export const resetPaceOfCodes = (db: Db, email: string) =>
  resetQuotas(db, [hourly, daily, trickle], sha256(email));

function codeMail(publicUrl: string, to: string, long: string, short?: string): Mail {
  const paragraphs = [
    short && `Your sign-in code is ${short}`,
    short
      ? `It works for ${SHORT_CODE_MINUTES} minutes. Or sign in with this link:`
      : "Somebody has asked for or tried many codes for this address. Sign in with this link:",
    signInLink(publicUrl, to, long),
    `In the phone app, paste the link as your code, or enter this long code: ${inGroups(long)}`,
    `The link and the long code work for ${LONG_CODE_MINUTES} minutes, and this mail signs you in once. If you didn't ask for it, ignore it.`,
  ];
  return {
    to,
    subject: "Your Tournament Manager sign-in code",
    text: paragraphs.filter(Boolean).join("\n\n"),
    summary: `Sign-in code for ${to}: ${short ?? long}`,
  };
}

/** The codes are made here, as the mail leaves, so that none waits anywhere in clear. */
export async function mailCode(context: Context, email: string, signal?: AbortSignal) {
  const issued = await transact(context, async (work) => {
    const { slowed, waitMs } = await paceOfCodes(work, email);
    if (waitMs > 0) return undefined;
    const long = await issueCode(work, email, "long");
    const longOnly = slowed || (await isBeingGuessed(work, email));
    return { slowed, long, short: longOnly ? undefined : await issueCode(work, email, "short") };
  });
  if (!issued) return;

  const { slowed, long, short } = issued;
  try {
    await context.mailer.send(codeMail(context.publicUrl(), email, long.code, short?.code), signal);
  } catch (error) {
    if (error instanceof MailNotSent || error instanceof PermanentFailure) {
      const hashes = [long, short].flatMap((code) => code?.codeHash ?? []);
      await withdrawCodes(context.db, email, hashes);
    }
    throw error;
  }
  await transact(context, async (work) => {
    for (const quota of [hourly, daily, ...(slowed ? [trickle] : [])]) {
      await countUse(work, quota, sha256(email));
    }
  });
}

export const codeMailJob = defineJob<string>({
  name: "signInCode",
  run: mailCode,
  lane: mailLane,
  urgent: true,
  // Greylisting usually ends within 5 minutes, and somebody is waiting.
  longestPauseMs: 30_000,
  patienceMs: 30 * MINUTE_MS,
});

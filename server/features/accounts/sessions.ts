import { hash, randomBytes } from "node:crypto";
import type { Session, User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import { type Context, instantAfter } from "../../context";
import { prepared } from "../../db/prepared";
import { DAY_MS } from "../../time";
import { type Work, transact } from "../../work";
import type { Moment } from "./allowances";
import { findOrCreateAccount, signInEnded, toUser } from "./users";

const SESSION_MS = 90 * DAY_MS;
/** A token in use is extended, so that it never runs out in the middle of an event. */
const RENEW_BELOW_MS = 60 * DAY_MS;

export interface Caller extends User {
  tokenHash: string;
}

export const sha256 = (text: string) => hash("sha256", text);

export const signInRequired = () => new Refusal("unauthorized", "Sign in to continue.");

/** The caller has proved that the address is theirs. */
export async function openSession(work: Work, email: string): Promise<Session> {
  const user = await findOrCreateAccount(work, email);
  const token = randomBytes(32).toString("base64url");
  await work.db
    .insertInto("sessions")
    .values({
      tokenHash: sha256(token),
      userId: user.id,
      expiresAt: instantAfter(work.now, SESSION_MS),
    })
    .execute();
  return { token, user };
}

const selectSession = prepared((db, tokenHash: string) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .selectAll("users")
    .select("expiresAt")
    .where("tokenHash", "=", tokenHash),
);

export async function findCaller({ db, now }: Moment, token: string): Promise<Caller | undefined> {
  const tokenHash = sha256(token);
  const [found] = await selectSession(db, tokenHash);
  if (!found || found.expiresAt <= now) return undefined;
  // A guest's sign-in ends with their event, however much it is used.
  if (found.kind === "account" && Date.parse(found.expiresAt) - Date.parse(now) < RENEW_BELOW_MS) {
    await db
      .updateTable("sessions")
      .set({ expiresAt: instantAfter(now, SESSION_MS) })
      .where("tokenHash", "=", tokenHash)
      .execute();
  }
  return { tokenHash, ...toUser(found) };
}

export async function authenticate({ db, clock }: Context, token: string) {
  const caller = await findCaller({ db, now: clock.now().toISOString() }, token);
  if (!caller) throw signInEnded();
  return caller;
}

export const closeSession = (context: Context, caller: Caller) =>
  transact(context, async (work) => {
    await work.db.deleteFrom("sessions").where("tokenHash", "=", caller.tokenHash).execute();
    work.recheckFollowers({ userId: caller.id });
  });

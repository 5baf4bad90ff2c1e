import type { Session } from "../../../core/contracts/accounts";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import { assertOnRoster } from "../../../core/registrations/transitions";
import { hasSeat } from "../../../core/tickets/price";
import type { Db, Row } from "../../db/database";
import { record } from "../../happenings";
import type { Call } from "../../http/route";
import { transact } from "../../work";
import type { Read, Write } from "../access/calls";
import { findTournament, lockTournament } from "../access/records";
import { sha256 } from "../accounts/sessions";
import { findUser, lockAccount } from "../accounts/users";
import { toRegistration } from "../registrations/queries";
import { loadCodes, newSalt, subjectIdOf } from "./codes";
import { endGuestSession, findGuestSession, findPassDeadline, openGuestSession } from "./guests";
import { findObstacle, takeOverSeat } from "./takeOver";

async function findPass(db: Db, id: string) {
  const row = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .leftJoin("passes", "passes.registrationId", "registrations.id")
    .selectAll("registrations")
    .select(["kind", "displayName", "salt", "used", "issuedWith"])
    .where("registrations.id", "=", id)
    .executeTakeFirst();
  if (!row) return undefined;
  const { kind, displayName, salt, used, issuedWith, ...seat } = row;
  return {
    ...({ kind: "pass", id, salt: salt ?? "" } as const),
    seat: toRegistration(seat),
    displayName,
    isWalkIn: kind === "walkIn",
    used: used === 1,
    issuedWith,
  };
}

async function findWalkInsPass(db: Db, registrationId: string) {
  const pass = await findPass(db, registrationId);
  if (!pass?.isWalkIn) {
    throw new Refusal("conflict", "This player has an account of their own, and needs no pass.");
  }
  assertOnRoster(pass.seat);
  return pass;
}

type PassColumns = Pick<Row<"passes">, "salt" | "used"> & { issuedWith?: string };

export const savePass = (db: Db, registrationId: string, columns: PassColumns) =>
  db
    .insertInto("passes")
    .values({ registrationId, ...columns })
    .onConflict((conflict) => conflict.column("registrationId").doUpdateSet(columns))
    .execute();

export async function readPass({ context, db, tournament, params }: Read<typeof api.getPass>) {
  const pass = await findWalkInsPass(db, params.id);
  await findPassDeadline(db, tournament, context.clock.now().toISOString());
  const link = pass.used ? null : (await loadCodes(db)).linkTo(context.publicUrl(), pass);
  return { tournamentId: tournament.id, link };
}

export async function issuePass(change: Write<typeof api.issuePass>) {
  const { work, tournament, params, repeatKey, publicUrl } = change;
  const { db } = work;
  const earlier = await findWalkInsPass(db, params.id);
  await findPassDeadline(db, tournament, work.now);
  const codes = await loadCodes(db);
  const issuedWith = sha256(repeatKey ?? newSalt());
  if (issuedWith === earlier.issuedWith) return codes.linkTo(publicUrl(), earlier);

  const salt = newSalt();
  await savePass(db, params.id, { salt, used: 0, issuedWith });
  await endGuestSession(work, earlier.seat.userId);
  record(change, { type: "door", registration: earlier.seat }, "passIssued");
  return codes.linkTo(publicUrl(), { ...earlier, salt });
}

const passEnded = () =>
  new Refusal("wrongCode", "This pass no longer works. Ask the staff for a new one.");

const passUsed = () =>
  new Refusal("wrongCode", "This pass has been used. Ask the staff for a new one.");

async function findPresentedPass(db: Db, code: string) {
  const pass = await findPass(db, subjectIdOf(code));
  if (!pass || !(await loadCodes(db)).fits(code, pass) || !hasSeat(pass.seat)) throw passEnded();
  // An account that takes the seat over uses up whatever pass stands.
  return { ...pass, used: pass.used || !pass.isWalkIn };
}

export async function previewPass({
  context,
  user,
  body,
  repeatKey,
}: Call<typeof api.previewPass>) {
  const { db } = context;
  const now = context.clock.now().toISOString();
  const { seat, displayName, used } = await findPresentedPass(db, body.code);
  const tournament = await findTournament(db, seat.tournamentId);
  const isOwn = seat.userId === user?.id;
  if (!isOwn) {
    await findPassDeadline(db, tournament, now);
    const token = (await loadCodes(db)).tokenFor(body.code, repeatKey);
    if (used && !(await findGuestSession({ db, now }, token))) throw passUsed();
  }
  return { tournamentId: tournament.id, eventName: tournament.name, displayName, isOwn };
}

export const redeemPass = ({
  context,
  user,
  body: { code },
  repeatKey,
  bearer = "",
}: Call<typeof api.redeemPass>) =>
  transact(context, async (work): Promise<Session> => {
    const { db } = work;
    const account = user?.guestOf ? null : user;
    if (account) await lockAccount(work, account.id);
    const { tournamentId } = (await findPresentedPass(db, code)).seat;
    const tournament = await lockTournament(work, tournamentId, { aside: !account });
    // Read again under the lock, which decides who of several gets it.
    const { seat, salt, used } = await findPresentedPass(db, code);
    const change = { work, tournament, user: account };

    if (account) {
      const isRepeat = repeatKey !== undefined && seat.userId === account.id;
      if (used && !isRepeat) throw passUsed();
      if (!used) {
        await findPassDeadline(db, tournament, work.now);
        const obstacle = await findObstacle(change, seat, account);
        if (obstacle) throw new Refusal("conflict", obstacle);
        await takeOverSeat(change, seat, account);
      }
      return { token: bearer, user: await findUser(db, account.id) };
    }

    const token = (await loadCodes(db)).tokenFor(code, repeatKey);
    const earlier = await findGuestSession(work, token);
    if (earlier) return earlier;
    if (used) throw passUsed();
    await savePass(db, seat.id, { salt, used: 1 });
    record(change, { type: "door", registration: seat });
    return openGuestSession(change, seat.userId, token);
  });

import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import { assertNotOver } from "../../../core/events/entry";
import { afterDoorEntry, noSeat } from "../../../core/registrations/transitions";
import { factionName } from "../../../core/roster/guessFaction";
import { hasSeat, ticketPrice } from "../../../core/tickets/price";
import type { Db } from "../../db/database";
import { type EventChange, record } from "../../happenings";
import type { Call } from "../../http/route";
import { type Work, transact } from "../../work";
import type { Write } from "../access/calls";
import { findTournament, lockTournament } from "../access/records";
import { needsAccount } from "../accounts/guestScope";
import { findUser, lockAccount } from "../accounts/users";
import { findRegistrationOf } from "../registrations/queries";
import { createRegistration, moveSeat, saveDetails, situationOf } from "../registrations/save";
import { assertFewEnough, createWalkIn, findTakenName } from "../registrations/walkIns";
import { loadCodes, newSalt, subjectIdOf } from "./codes";
import { findGuestSession, openGuestSession } from "./guests";
import { savePass } from "./passes";

async function findOpenDoor(db: Db, id: string) {
  const door = await db
    .selectFrom("openDoors")
    .select("salt")
    .where("tournamentId", "=", id)
    .executeTakeFirst();
  return door && ({ kind: "door", id, salt: door.salt } as const);
}

export async function describeDoor(db: Db, publicUrl: string, tournamentId: string) {
  const door = await findOpenDoor(db, tournamentId);
  return { link: door ? (await loadCodes(db)).linkTo(publicUrl, door) : null };
}

/** A door that is open keeps its code. */
export async function openDoor(change: Write<typeof api.openDoor>) {
  const { work, tournament, publicUrl } = change;
  assertNotOver(tournament);
  if (tournament.state === "draft") {
    throw new Refusal("conflict", "Publish the tournament before you open its door.");
  }
  if (!(await findOpenDoor(work.db, tournament.id))) {
    await work.db
      .insertInto("openDoors")
      .values({ tournamentId: tournament.id, salt: newSalt() })
      .execute();
    record(change, { type: "door" }, "doorOpened");
  }
  return describeDoor(work.db, publicUrl(), tournament.id);
}

export async function closeDoor(change: EventChange) {
  const wasOpen = await change.work.db
    .deleteFrom("openDoors")
    .where("tournamentId", "=", change.tournament.id)
    .returning("salt")
    .executeTakeFirst();
  if (wasOpen) record(change, { type: "door" }, "doorClosed");
}

/** Gives the tournament's id. */
async function assertOpens(db: Db, code: string) {
  const door = await findOpenDoor(db, subjectIdOf(code));
  if (door && (await loadCodes(db)).fits(code, door)) return door.id;
  throw new Refusal("wrongCode", "The door is closed, or has a new code. Ask the staff.");
}

/** Checks before the lock, so that a wrong code holds nobody up, and again under it. */
async function lockBehindDoor(work: Work, code: string) {
  const tournament = await lockTournament(work, await assertOpens(work.db, code));
  await assertOpens(work.db, code);
  return tournament;
}

/** A whole hall has the door's code, so a key that two could share must not stand for a seat. */
const SHORTEST_OWN_KEY = 16;

const guestTokenFor = async (db: Db, code: string, repeatKey = "") =>
  (await loadCodes(db)).tokenFor(code, repeatKey.length < SHORTEST_OWN_KEY ? undefined : repeatKey);

export async function previewDoor({
  context,
  user,
  body: { code },
  repeatKey,
}: Call<typeof api.previewDoor>) {
  const { db, clock } = context;
  // A device that was let in and never heard so gets to ask again, though the door has closed.
  const token = await guestTokenFor(db, code, repeatKey);
  const letIn = await findGuestSession({ db, now: clock.now().toISOString() }, token);
  const tournament = await findTournament(db, letIn?.user.guestOf ?? (await assertOpens(db, code)));
  return {
    tournamentId: tournament.id,
    eventName: tournament.name,
    price: ticketPrice(tournament),
    registration: (user && (await findRegistrationOf(db, tournament.id, user.id))) ?? null,
  };
}

export const joinAsGuest = ({ context, body, repeatKey }: Call<typeof api.joinAsGuest>) =>
  transact(context, async (work) => {
    const { db } = work;
    const { code, ...walkIn } = body;
    const token = await guestTokenFor(db, code, repeatKey);
    const earlier = await findGuestSession(work, token);
    if (earlier) return earlier;
    const event = { work, tournament: await lockBehindDoor(work, code), user: null };
    const twin = await findGuestSession(work, token);
    if (twin) return twin;

    if (await findTakenName(event, [walkIn])) {
      const message = `${walkIn.displayName} already has a seat. If that is you, sign in or ask the staff for your pass. If not, add an initial.`;
      throw new Refusal("conflict", message, "displayName");
    }
    const seat = afterDoorEntry(noSeat, await situationOf(event));
    await assertFewEnough(event, 1);
    const player = await createWalkIn(work, { ...walkIn, nationality: null });
    const change = { ...event, user: await findUser(db, player.userId) };
    const registration = await createRegistration(
      change,
      { ...player, checkedIn: 1 },
      seat,
      "joinedAtDoor",
    );
    await savePass(db, registration.id, { salt: newSalt(), used: 1 });
    return openGuestSession(change, player.userId, token);
  });

export const arrive = ({ context, user, body }: Call<typeof api.arrive>) =>
  transact(context, async (work) => {
    if (user.guestOf && user.guestOf !== subjectIdOf(body.code)) throw needsAccount();
    await lockAccount(work, user.id);
    const change = { work, tournament: await lockBehindDoor(work, body.code), user };
    const own = await findRegistrationOf(work.db, change.tournament.id, user.id);
    if (own && hasSeat(own) && own.dropped) {
      throw new Refusal("conflict", "You have dropped out. Ask the staff to bring you back.");
    }
    const seat = own
      ? await moveSeat(change, own, afterDoorEntry, "joinedAtDoor")
      : await createRegistration(
          change,
          { userId: user.id },
          afterDoorEntry(noSeat, await situationOf(change)),
          "joinedAtDoor",
        );
    if (seat.checkedIn) return seat;
    const faction = seat.faction ?? (body.faction ? factionName(body.faction) : null);
    return saveDetails(change, seat, { checkedIn: 1, faction });
  });

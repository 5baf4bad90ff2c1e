import type { Registration } from "../../../core/contracts/registrations";
import { isOver } from "../../../core/events/entry";
import { seatOf, sideOf } from "../../../core/matches/sides";
import { afterEntryClosed } from "../../../core/registrations/waitlist";
import { hasListChanged } from "../../../core/submissions/rules";
import { awaitsPayment, holdsSeat, owesTicket, paysAtDoor } from "../../../core/tickets/price";
import { flag } from "../../db/tables/columns";
import { accountIdsOf } from "../access/people";
import { closeInvitationsOf } from "../invitations/invite";
import { loadOpenRoundMatchesOf } from "../matches/queries";
import { saveMatch } from "../matches/save";
import { toRegistration } from "../registrations/queries";
import { moveEverySeat, saveDetails } from "../registrations/save";
import { offerFreeSeats, removeUninvited } from "../registrations/waitlist";
import { scheduleListReminders } from "../submissions/reminders";
import { dropCouponClaim } from "../tickets/direct";
import { watchHold } from "../tickets/holds";
import { returnPayments } from "../tickets/refunds";
import { type Story, differIn } from "./story";

/** However a seat came free, it goes to the next in line. */
export async function followWaitlist(story: Story) {
  const { work, tournament, was } = story;
  if (tournament.access === "invite") {
    const revoked = story.of("invitations").flatMap(({ revoked = [] }) => revoked);
    await removeUninvited(story, await accountIdsOf(work.db, revoked));
  }
  if (tournament.state !== "published") {
    if (was.state === "published") await moveEverySeat(story, afterEntryClosed);
  } else if (
    story.changed("playerLimit", "state") ||
    story.of("holdEnded").length > 0 ||
    story.seats.some(({ before, after }) =>
      differIn(before, after, ["status", "holdExpiresAt", "dropped"]),
    )
  ) {
    await offerFreeSeats(story);
  }
}

/** Money, holds and invitations follow the seat. */
export async function followSeats(story: Story) {
  const { db, now } = story.work;
  const entered: string[] = [];
  const turnedAway: string[] = [];
  for (const { before, after } of story.seats) {
    const became = (status: Registration["status"]) =>
      after.status === status && before?.status !== status;
    const isNoLongerPaid = before?.paymentStatus === "paid" && after.paymentStatus !== "paid";
    if (became("withdrawn") || isNoLongerPaid) await returnPayments(story, after);
    if (before && owesTicket(before)) {
      // Since a hold ran out, its coupon use may have gone to somebody else.
      const isRenewed =
        awaitsPayment(before) &&
        !holdsSeat(before, now) &&
        (holdsSeat(after, now) || paysAtDoor(after));
      if (!owesTicket(after) || isRenewed) await dropCouponClaim(db, after.id);
    }
    if (after.holdExpiresAt !== (before?.holdExpiresAt ?? null)) await watchHold(story.work, after);
    if (became("registered")) entered.push(after.userId);
    if (became("rejected") || (became("withdrawn") && after.seatLoss === "removed"))
      turnedAway.push(after.userId);
  }
  await closeInvitationsOf(story, entered, "accepted");
  await closeInvitationsOf(story, turnedAway, "expired");
}

export async function followListDeadline(story: Story) {
  if (story.changed("listDeadline", "state")) await scheduleListReminders(story);
}

/** Keeps `listChanged` true to the lists, the seats and the tournament's state. */
export async function flagChangedLists(story: Story) {
  const { work, tournament, was } = story;
  const everyone = isOver(was) !== isOver(tournament);
  const userIds = [
    ...story.of("listEdited").map(({ userId }) => userId),
    ...story.seats.filter(({ after }) => after.listId).map(({ after }) => after.userId),
  ];
  if (!everyone && userIds.length === 0) return;

  const rows = await work.db
    .selectFrom("registrations")
    .leftJoin("lists", (join) =>
      join
        .onRef("lists.id", "=", "registrations.listId")
        .onRef("lists.ownerId", "=", "registrations.userId"),
    )
    .selectAll("registrations")
    .select("lists.contentHash")
    .where("tournamentId", "=", tournament.id)
    .$if(!everyone, (query) => query.where("userId", "in", userIds))
    .execute();
  for (const { contentHash, ...row } of rows) {
    const registration = toRegistration(row);
    const listChanged = hasListChanged(tournament, registration, contentHash);
    if (listChanged !== registration.listChanged) {
      await saveDetails(story, registration, { listChanged: flag(listChanged) });
    }
  }
}

/**
 * A game of the open round takes a player's new faction until it starts. After that it keeps the
 * one that it was played with, unless it had none because the list came late.
 */
export async function carryFactionsToTables(story: Story) {
  const { work, tournament } = story;
  if (tournament.state !== "running") return;
  for (const { before, after } of story.seats) {
    if (!before || before.faction === after.faction) continue;
    const [match] = await loadOpenRoundMatchesOf(work.db, tournament.id, [after.userId]);
    const side = match && sideOf(match, after.userId);
    if (!side || (match.state !== "waiting" && seatOf(match, side).faction !== null)) continue;
    await saveMatch(story, match, {
      ...match,
      [side === "a" ? "factionA" : "factionB"]: after.faction,
    });
  }
}

/** A table's missions follow its players' dispositions until it starts, and then stay. */
export async function keepPlayedMissions({ work, tournament, seats }: Story) {
  for (const { before, after } of seats) {
    if (!before?.disposition || before.disposition === after.disposition) continue;
    for (const side of ["A", "B"] as const) {
      await work.db
        .updateTable("matches")
        .set(`disposition${side}`, before.disposition)
        .where("tournamentId", "=", tournament.id)
        .where(`player${side}Id`, "=", after.userId)
        .where(`disposition${side}`, "is", null)
        .where("state", "!=", "waiting")
        .execute();
    }
  }
}

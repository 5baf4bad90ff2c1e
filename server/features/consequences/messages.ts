import { isDeepStrictEqual } from "node:util";
import type { LiveMessage } from "../../../core/contracts/live";
import type { Match } from "../../../core/contracts/matches";
import { isUnstarted } from "../../../core/events/entry";
import { asRunningScores } from "../../../core/live/runningScores";
import { isDisputed, withoutDispute } from "../../../core/matches/disputes";
import { noSeat } from "../../../core/registrations/transitions";
import { isWaiting } from "../../../core/registrations/waitlist";
import type { Capability } from "../../../core/rights";
import { playersAt } from "../../../core/rounds/seating";
import { hasSeat } from "../../../core/tickets/price";
import type { EventHappening } from "../../happenings";
import type { Insiders } from "../../live/bus";
import { accountIdsOf, loadAssociates } from "../access/people";
import { confirmedMatches, movesAllResults } from "./results";
import type { Story } from "./story";
import { differIn } from "./story";

// Apps refresh by these messages alone, so each write has to reach every screen that it outdates.

const send = ({ work, tournament }: Story, userIds: string[], message: LiveMessage) =>
  work.sendTo([...new Set(userIds)], message, tournament.id);

const sendToStaff = async (
  story: Story,
  capability: Capability,
  message: LiveMessage,
  others: string[] = [],
) => send(story, [...others, ...(await story.staffWith(capability))], message);

const addressesOf = (story: Story, kind: "sent" | "revoked") =>
  story.of("invitations").flatMap((each) => each[kind] ?? []);

/** First of all, so that no message of this transaction reaches somebody who lost the right in it. */
async function recheckFollowers(story: Story) {
  const { work, tournament } = story;
  if (story.changed("access") || story.of("eventErased").length > 0) {
    return work.recheckFollowers({ tournamentId: tournament.id });
  }
  const unseated = story.seats.filter(
    ({ before, after }) =>
      (before?.status === "registered" || before?.status === "waitlisted") &&
      after.status !== before.status &&
      after.status !== "registered",
  );
  const addresses = [
    ...addressesOf(story, "revoked"),
    ...story.of("staff").map(({ email }) => email),
  ];
  for (const userId of [
    ...unseated.map(({ after }) => after.userId),
    ...(await accountIdsOf(work.db, addresses)),
  ]) {
    work.recheckFollowers({ userId });
  }
}

function matchMessageType(before: Match, after: Match) {
  if (after.state === "confirmed") return "resultConfirmed";
  if (after.state === before.state) return "matchUpdated";
  return after.state === "inPlay" ? "matchStarted" : "matchFinished";
}

async function ofMatches(story: Story) {
  for (const { before, after: match } of story.of("match")) {
    const type = matchMessageType(before, match);
    const insiders: Insiders | undefined = isDisputed(match)
      ? {
          userIds: [...playersAt(match), ...(await story.staffWith("results"))],
          message: { type, match },
        }
      : undefined;
    story.work.broadcast(match.tournamentId, { type, match: withoutDispute(match) }, { insiders });
  }
}

async function ofHall(story: Story) {
  const { work, tournament, user } = story;
  for (const { match, scorecard } of story.of("scorecard")) {
    const writers = [...playersAt(match), ...(user ? [user.id] : [])];
    send(story, writers, { type: "scorecardChanged", scorecard });
    const scores = asRunningScores([scorecard]);
    work.gather(tournament.id, { type: "runningScores", roundId: match.roundId, scores });
  }
  for (const { match } of story.of("judgeCall")) {
    await sendToStaff(story, "results", { type: "judgeCallsChanged" }, playersAt(match));
  }
  if (story.of("announcement").length > 0) {
    work.broadcast(tournament.id, { type: "announcementChanged" });
  }
}

async function ofRounds(story: Story) {
  for (const { id, before, after } of story.rounds) {
    const message: LiveMessage = after
      ? {
          type:
            before?.state === "draft" && after.state === "published"
              ? "roundPublished"
              : "roundChanged",
          round: after,
        }
      : { type: "roundTakenBack", roundId: id };
    if ((after ?? before)?.state === "draft") await sendToStaff(story, "pairing", message);
    else story.work.broadcast(story.tournament.id, message);
  }
}

async function ofTournament(story: Story) {
  const { work, tournament, was } = story;
  const message = { type: "tournamentChanged" } as const;
  const ownerRenamed = story.of("profile").some(({ userId }) => userId === tournament.organizerId);
  if (ownerRenamed || !isDeepStrictEqual(was, tournament)) {
    work.broadcast(tournament.id, message, { alsoTo: await loadAssociates(work.db, tournament) });
  } else if (story.of("draftCreated").length > 0) {
    send(story, await loadAssociates(work.db, tournament), message);
  }
  for (const { formerUserIds } of story.of("eventErased")) send(story, formerUserIds, message);
  if (story.of("terrain").length > 0) work.broadcast(tournament.id, { type: "terrainChanged" });
}

async function ofSeats(story: Story) {
  for (const { before, after: registration, action } of story.seats) {
    // A pasted roster is one `playersChanged`, not hundreds of these.
    if (action === "walkInsAdded") continue;
    const { id, userId, status, listChanged } = registration;
    const capability =
      status === "registered" || before?.status === "registered" ? "roster" : "requests";
    await sendToStaff(story, capability, { type: "registrationChanged", registration }, [userId]);
    if (before && listChanged !== before.listChanged) {
      await sendToStaff(
        story,
        "listReview",
        { type: "listChanged", registrationId: id, listChanged },
        [userId],
      );
    }
  }
}

/** The players whose entry on the public roster is new, gone or different. */
function changedOnRoster(story: Story) {
  // That somebody has switched detachment is part of their secret.
  const isSecret = isUnstarted(story.tournament) && !story.tournament.listsPublishedTo;
  return story.seats
    .filter(({ before, after, walkIn }) => {
      if (hasSeat(after) !== hasSeat(before ?? noSeat)) return true;
      return (
        hasSeat(after) &&
        (walkIn ||
          differIn(before, after, ["userId", "dropped", "faction"]) ||
          !before?.submissionId !== !after.submissionId ||
          (!isSecret && differIn(before, after, ["detachments", "disposition"])))
      );
    })
    .map(({ after }) => after.userId);
}

/** Everybody sees how many seats are held and how many wait, and each of those sees their place. */
const changesHoldsOrLine = (story: Story) =>
  story.of("holdEnded").length > 0 ||
  story.seats.some(
    ({ before = noSeat, after }) =>
      before.holdExpiresAt !== after.holdExpiresAt || isWaiting(before) !== isWaiting(after),
  );

/** More ids than this would crowd a message between processes, and phones don't need them. */
const MOST_PLAYERS_NAMED = 50;

function ofStandings(story: Story) {
  const { work, tournament } = story;
  const renamed = story.of("profile").filter(({ hasEntered }) => hasEntered);
  const players = [...changedOnRoster(story), ...renamed.map(({ userId }) => userId)];
  if (players.length > 0 || changesHoldsOrLine(story))
    work.broadcast(tournament.id, { type: "playersChanged" });

  const moved = [...new Set([...players, ...confirmedMatches(story).flatMap(playersAt)])];
  if (movesAllResults(story)) work.broadcast(tournament.id, { type: "standingsUpdated" });
  else if (moved.length > 0) {
    const playerIds = moved.length > MOST_PLAYERS_NAMED ? [] : moved;
    work.broadcast(tournament.id, { type: "standingsUpdated", playerIds });
  }
}

/** For the screens that only staff have. */
async function ofDesk(story: Story) {
  const { db } = story.work;
  const has = (...types: EventHappening["type"][]) =>
    types.some((type) => story.of(type).length > 0);
  if (has("staff")) {
    await sendToStaff(story, "staff", { type: "staffChanged" });
    send(
      story,
      await accountIdsOf(
        db,
        story.of("staff").map(({ email }) => email),
      ),
      { type: "tournamentChanged" },
    );
  }
  // An invitee who leaves changes what the list of invitations says.
  if (
    has("invitations") ||
    story.seats.some(
      ({ before, after }) => before?.status === "registered" && after.status !== "registered",
    )
  ) {
    const invitees = await accountIdsOf(db, [
      ...addressesOf(story, "sent"),
      ...addressesOf(story, "revoked"),
    ]);
    await sendToStaff(story, "invitations", { type: "invitationsChanged" }, invitees);
  }
  if (has("tickets", "holdEnded")) {
    const payers = story.of("tickets").flatMap(({ payerId }) => payerId ?? []);
    await sendToStaff(story, "tickets", { type: "ticketsChanged" }, payers);
  }
  if (has("door")) {
    const players = story.of("door").flatMap(({ playerIds }) => playerIds ?? []);
    await sendToStaff(story, "roster", { type: "doorChanged" }, players);
  }
  if (has("note", "profile")) await sendToStaff(story, "notes", { type: "notesChanged" });
  if (has("profile")) await sendToStaff(story, "log", { type: "logChanged" });
}

export async function sendMessages(story: Story) {
  await recheckFollowers(story);
  await ofMatches(story);
  await ofHall(story);
  await ofRounds(story);
  await ofTournament(story);
  await ofSeats(story);
  ofStandings(story);
  await ofDesk(story);
}

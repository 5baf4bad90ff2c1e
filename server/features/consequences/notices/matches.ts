import type { Match } from "../../../../core/contracts/matches";
import { playersAt } from "../../../../core/rounds/seating";
import { screenPaths } from "../../../../core/screenPaths";
import { prepared } from "../../../db/prepared";
import { usesTheApp } from "../../accounts/users";
import { loadOpenRoundMatchesOf } from "../../matches/queries";
import type { Story } from "../story";
import { type HappeningOf, differIn } from "../story";
import { type News, tell } from "./tell";

function describeResult({ nameA, nameB, vpA, vpB, forfeit }: Match) {
  if (forfeit === "both") return `${nameA} and ${nameB} both forfeited.`;
  if (forfeit) return `${forfeit === "a" ? nameA : nameB} forfeited.`;
  return `${nameA} ${vpA}, ${nameB} ${vpB}.`;
}

const newsOf = (match: Match, headline: string, body: string): News => ({
  title: `Table ${match.table}: ${headline}`,
  body,
  mentions: playersAt(match),
  path: screenPaths.match(match.id),
});

const tableAndStaff = async (story: Story, match: Match) => [
  ...playersAt(match),
  ...(await story.staffWith("results")),
];

const selectWithoutPhone = prepared((db, userIds: string[]) =>
  db
    .selectFrom("users")
    .select("id")
    .where("id", "in", userIds)
    .where((eb) => eb.not(usesTheApp)),
);

/** A walk-in without a pass or a deleted player has no phone to confirm on, so staff do it for them. */
async function confirmersOf(story: Story, match: Match) {
  const [absent] = await selectWithoutPhone(story.work.db, playersAt(match));
  return absent ? tableAndStaff(story, match) : playersAt(match);
}

/** One notification for each step of a game. */
async function ofPlay(story: Story, { before, after: match, reason }: HappeningOf<"match">) {
  const players = playersAt(match);
  const pairing = `${match.nameA} against ${match.nameB}.`;
  if (match.state === "inPlay")
    return tell(story, "matchStarted", players, newsOf(match, "game started", pairing));
  if (match.state === "confirmed") {
    const headline = before.state === "confirmed" ? "result corrected" : "result confirmed";
    const body = describeResult(match) + (reason ? ` Reason: ${reason}` : "");
    return tell(story, "matchFinished", players, newsOf(match, headline, body));
  }
  if (match.mismatch) {
    const readers = before.mismatch ? players : await tableAndStaff(story, match);
    const body = `${match.nameA} and ${match.nameB} entered different scores.`;
    return tell(story, "resultConfirmNeeded", readers, newsOf(match, "scores differ", body));
  }
  if (match.vpA === null)
    return tell(story, "matchFinished", players, newsOf(match, "game finished", pairing));
  const news = newsOf(match, "confirm the score", describeResult(match));
  return tell(story, "resultConfirmNeeded", await confirmersOf(story, match), news);
}

/** The opponent would wait at the table, and only staff can settle it. */
async function ofLeavers(story: Story) {
  const { work, tournament } = story;
  if (tournament.state !== "running") return;
  const deleted = story
    .of("profile")
    .filter((each) => each.deleted)
    .map(({ userId }) => userId);
  const dropped = story.seats
    .filter(({ before, after }) => after.dropped && !before?.dropped)
    .map(({ after }) => after.userId);
  for (const userId of new Set([...deleted, ...dropped])) {
    const [match] = await loadOpenRoundMatchesOf(work.db, tournament.id, [userId]);
    if (!match || match.state === "confirmed") continue;
    const name = userId === match.playerAId ? match.nameA : match.nameB;
    const headline = deleted.includes(userId)
      ? "a player has deleted their account"
      : `${name} has dropped`;
    const readers = (await tableAndStaff(story, match)).filter((reader) => reader !== userId);
    await tell(
      story,
      "playerDropped",
      readers,
      newsOf(match, headline, `${tournament.name}: the game is for the staff to settle.`),
    );
  }
}

async function ofJudgeCall(story: Story, { match, step }: HappeningOf<"judgeCall">) {
  if (step === "called") {
    const news = newsOf(match, "judge called", `${match.nameA} against ${match.nameB}.`);
    const path = screenPaths.eventPage(match.tournamentId, "live");
    await tell(story, "judgeCall", await story.staffWith("results"), { ...news, path });
  } else if (step === "taken") {
    const news = newsOf(match, "a judge is on the way", story.tournament.name);
    await tell(story, "judgeCall", playersAt(match), news);
  }
}

export async function tellOfMatches(story: Story) {
  for (const step of story.of("match")) {
    if (differIn(step.before, step.after, ["state", "vpA", "vpB", "reportA", "reportB", "forfeit"]))
      await ofPlay(story, step);
  }
  for (const call of story.of("judgeCall")) await ofJudgeCall(story, call);
  await ofLeavers(story);
}

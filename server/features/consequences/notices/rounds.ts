import type { Match } from "../../../../core/contracts/matches";
import type { RoundSummary } from "../../../../core/contracts/rounds";
import { playersAt } from "../../../../core/rounds/seating";
import { screenPaths } from "../../../../core/screenPaths";
import { loadRoundMatches } from "../../matches/queries";
import { retractNotifications } from "../../notifications/log";
import { mailNotices } from "../../notifications/mail";
import { type Notice, notify } from "../../notifications/notify";
import { type Story, isRepair } from "../story";
import { forOthers, tell } from "./tell";

/** A notice for each player, given where they sit: "table 2 against Ada", or null for the bye. */
const toEachSeat = (
  matches: Match[],
  write: (seating: string | null) => Pick<Notice, "title" | "body">,
) =>
  matches.flatMap((match) =>
    playersAt(match).map((userId): Notice => {
      const opponent = userId === match.playerAId ? match.nameB : match.nameA;
      return {
        userId,
        mentions: playersAt(match),
        path: screenPaths.match(match.id),
        ...write(match.playerBId && `table ${match.table} against ${opponent}`),
      };
    }),
  );

async function ofPairings(
  { work, tournament }: Story,
  { number }: RoundSummary,
  matches: Match[],
  body = tournament.name,
) {
  const notices = toEachSeat(matches, (seating) => ({
    title: `Round ${number}: ${seating ?? "you have the bye"}`,
    body,
  }));
  await notify(work, "pairingsPublished", notices);
  await mailNotices(work, "tableByMail", notices);
}

async function ofClockStart({ work, tournament }: Story, { id, number }: RoundSummary) {
  const toPlay = (await loadRoundMatches(work.db, id)).filter(({ state }) => state !== "confirmed");
  await notify(
    work,
    "roundStarting",
    toEachSeat(toPlay, (seating) => ({
      title: `Round ${number} is starting`,
      body: `${tournament.name}: ${seating}.`,
    })),
  );
}

/** What was said about these tables is no longer true, so it goes. Returns who had heard of them. */
async function retractNewsOf(story: Story, matches: Match[]) {
  const { work } = story;
  const readers = [...matches.flatMap(playersAt), ...(await story.staffWith("results"))];
  const paths = matches.map(({ id }) => screenPaths.match(id));
  work.sendTo(await retractNotifications(work.db, readers, paths), {
    type: "notificationsRemoved",
  });
  return readers;
}

async function ofRepair(story: Story, round: RoundSummary, dissolved: Match[], made: Match[]) {
  if (dissolved.length > 0) await retractNewsOf(story, dissolved);
  await ofPairings(story, round, made, `${story.tournament.name}: your seat has changed.`);
}

async function ofTakeBack(story: Story, { number }: RoundSummary, matches: Match[]) {
  const { work, tournament } = story;
  const players = matches.flatMap(playersAt);
  const readers = await retractNewsOf(story, matches);
  const news = {
    title: `Round ${number} was taken back`,
    body: `${tournament.name}: its tables and results no longer count. Wait for new pairings.`,
    path: screenPaths.event(tournament.id),
  };
  await tell(story, "roundTakenBack", readers, news);
  await mailNotices(work, "tableByMail", forOthers(story, players, news));
}

export async function tellOfRounds(story: Story) {
  for (const round of story.rounds) {
    const { before, after, matches } = round;
    if (after && isRepair(round))
      await ofRepair(story, after, matches?.before ?? [], matches?.after ?? []);
    else if (before?.state === "draft") {
      if (after?.state === "published") await ofPairings(story, after, matches?.after ?? []);
    } else if (before && !after) await ofTakeBack(story, before, matches?.before ?? []);
    else if (after?.clock && !before?.clock) await ofClockStart(story, after);
  }
}

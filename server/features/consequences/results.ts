import { playersAt } from "../../../core/rounds/seating";
import { syncResult } from "../imports/resultSync";
import { updateTallies } from "../stats/tallies";
import type { Story } from "./story";

export const confirmedMatches = (story: Story) =>
  story
    .of("match")
    .map(({ after }) => after)
    .filter(({ state }) => state === "confirmed");

/** Whether every result may now count differently. */
export const movesAllResults = (story: Story) =>
  story.roundsMoved ||
  story.seats.some(({ before, after }) => before && before.userId !== after.userId) ||
  story.changed("state", "scoring", "ranking", "battleScale", "seasonId");

/** Brings the season's tallies and the players' connected accounts up to date. */
export async function countResults(story: Story) {
  const { work, tournament } = story;
  const confirmed = confirmedMatches(story);
  await updateTallies(
    work.db,
    tournament,
    movesAllResults(story) ? undefined : confirmed.flatMap(playersAt),
  );
  for (const match of confirmed) await syncResult(work, match);
}

import { api } from "../../core/contracts/api";
import type { Match, Score } from "../../core/contracts/matches";
import type { Round } from "../../core/contracts/rounds";
import type { Person } from "./client";
import { byId } from "./events";

interface Event {
  organizer: Person;
  tournament: { id: string };
}

export const bare = (id: string) => ({ ...byId(id), body: {} });

export async function generateNextRound({ organizer, tournament }: Event) {
  const { id } = await organizer.call(api.createRound, byId(tournament.id));
  return organizer.call(api.generateRound, bare(id));
}

export async function publishNextRound(event: Event) {
  const { id } = await generateNextRound(event);
  return event.organizer.call(api.publishRound, bare(id));
}

type Scorer = (match: Match) => Score;

const firstPlayerWins: Scorer = () => ({ vpA: 72, vpB: 60 });

/** The organizer enters every missing result and closes the round. */
export async function finishRound({ organizer }: Event, round: Round, score = firstPlayerWins) {
  const { matches } = await organizer.call(api.getRound, byId(round.id));
  for (const match of matches.filter(({ state }) => state !== "confirmed")) {
    await organizer.call(api.overrideResult, { ...byId(match.id), body: score(match) });
  }
  return organizer.call(api.closeRound, byId(round.id));
}

export const playRound = async (event: Event, score?: Scorer) =>
  finishRound(event, await publishNextRound(event), score);

/** Swaps until these names sit at the next round's tables, and publishes it. */
export async function publishSeating(event: Event, tables: [string, string][]) {
  const draft = await generateNextRound(event);
  const { best, names } = await previewOf(event, draft.id);
  const seats = [...best.tables.flatMap(({ a, b }) => [a, b]), ...(best.bye ? [best.bye] : [])];
  const swaps: [string, string][] = [];
  tables.flat().forEach((name, place) => {
    const from = seats.findIndex((id) => names[id] === name);
    const [wanted, sitting] = [seats[from], seats[place]];
    if (!wanted || !sitting) throw new Error(`${name} has no seat in this round.`);
    if (from === place) return;
    swaps.push([wanted, sitting]);
    [seats[place], seats[from]] = [wanted, sitting];
  });
  const body = { swaps, version: draft.version };
  await event.organizer.call(api.setSwaps, { ...byId(draft.id), body });
  return event.organizer.call(api.publishRound, bare(draft.id));
}

export type Game = [nameA: string, nameB: string, vpA: number, vpB: number];

/** Plays a round with exactly these games, and closes it. */
export async function playGames(event: Event, games: Game[]) {
  const round = await publishSeating(
    event,
    games.map(([a, b]) => [a, b]),
  );
  return finishRound(event, round, ({ nameA }) => {
    const [, , vpA = 0, vpB = 0] = games.find(([name]) => name === nameA) ?? [];
    return { vpA, vpB };
  });
}

/** Two rounds among players named A to F, after which they rank A, E, C, D, B, F. */
export const playHistory = async (event: Event) =>
  [
    await playGames(event, [
      ["A", "B", 80, 40],
      ["C", "D", 70, 50],
      ["E", "F", 60, 55],
    ]),
    await playGames(event, [
      ["A", "C", 75, 60],
      ["E", "B", 65, 50],
      ["D", "F", 70, 30],
    ]),
  ] as const;

/** The tables by name, such as `["A–E", "F"]`. */
export const tablesOf = ({ matches }: Round) =>
  matches.map(({ nameA, nameB }) => (nameB ? `${nameA}–${nameB}` : nameA));

export async function previewOf({ organizer }: Event, roundId: string) {
  const { preview } = await organizer.call(api.getPreview, byId(roundId));
  if (!preview) throw new Error("This round is not a paired draft.");
  return preview;
}

export const takeBack = ({ organizer, tournament }: Event, round: { id: string }) =>
  organizer.call(api.takeBackRound, { params: { id: tournament.id, roundId: round.id } });

import type { Forfeit } from "../../core/contracts/matches";
import type { PairingRules, Scoring } from "../../core/contracts/tournaments";

// What the simulation knows of an event, written down as it acts. It shares no code with the
// standings, so that the two can be compared.

export interface RecordedPlayer {
  id: string;
  registrationId: string;
  faction: string | null;
  nationality: string | null;
  dropped: boolean;
}

export interface RecordedGame {
  id: string;
  a: string;
  b: string | null;
  result?: { vpA: number; vpB: number } | Forfeit | "bye";
}

export interface EventRecord {
  scoring: Scoring;
  rules: PairingRules;
  players: RecordedPlayer[];
  rounds: { id: string; games: RecordedGame[] }[];
}

/** A player's decided games, each from their own side. */
export function gamesOf({ rounds, scoring }: EventRecord, id: string) {
  const { win, draw, loss, byeVp } = scoring;
  return rounds
    .flatMap(({ games }) => games)
    .flatMap(({ a, b, result }) => {
      if (!result || (a !== id && b !== id)) return [];
      const opponent = a === id ? b : a;
      if (typeof result === "string") {
        const won = result === "bye" || result === (a === id ? "b" : "a");
        return { opponent, points: won ? win : loss, vp: won ? byeVp : 0, margin: 0 };
      }
      const [vp, against] = a === id ? [result.vpA, result.vpB] : [result.vpB, result.vpA];
      const points = vp > against ? win : vp < against ? loss : draw;
      return { opponent, points, vp, margin: vp - against };
    });
}

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

/** Each player's rank and four measures, by id. */
export function recount(record: EventRecord) {
  const games = new Map(record.players.map(({ id }) => [id, gamesOf(record, id)]));
  const pointsOf = (id: string | null) => sum((games.get(id ?? "") ?? []).map((g) => g.points));
  const measures = [...games].map(([id, own]) => ({
    id,
    figures: [
      pointsOf(id),
      sum(own.map(({ opponent }) => pointsOf(opponent))),
      sum(own.map(({ margin }) => margin)),
      sum(own.map(({ vp }) => vp)) / (own.length || 1),
    ],
  }));
  const beats = (one: number[], other: number[]) =>
    (one.map((figure, at) => figure - other[at]!).find((lead) => lead !== 0) ?? 0) > 0;
  return new Map(
    measures.map(({ id, figures }) => [
      id,
      [1 + measures.filter((rival) => beats(rival.figures, figures)).length, ...figures],
    ]),
  );
}

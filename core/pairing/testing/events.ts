import { type PairingInput, type PairingRule, type RuleSetting, pairPlayers } from "..";
import { type Draw, shuffled } from "./random";

export const RULES: PairingRule[] = ["repeat", "faction", "nationality"];

export const enabled = (...rules: PairingRule[]): RuleSetting[] =>
  rules.map((rule) => ({ rule, enabled: true }));

export interface EventShape {
  size: number;
  rounds: number;
  rules: RuleSetting[];
  /** The percentage of players from the commonest nation, and on the commonest faction. */
  homeNation: number;
  topFaction: number;
  /** Score by victory points, which leaves nearly everybody on a total of their own. */
  fineScoring?: boolean;
  looksAhead?: boolean;
}

/** Plays an event with random results, and returns what each round was paired from. */
export function playEvent(shape: EventShape, draw: Draw): PairingInput[] {
  const pick = (share: number, others: number) => String(draw(100) < share ? 0 : 1 + draw(others));
  const players = Array.from({ length: shape.size }, (_, index) => ({
    id: `p${index}`,
    points: 0,
    faction: pick(shape.topFaction, 27),
    nationality: pick(shape.homeNation, 12),
    opponents: [] as string[],
    byes: 0,
  }));
  const byId = new Map(players.map((player) => [player.id, player]));
  const score = (): [number, number] => {
    if (shape.fineScoring) return [draw(1000), draw(1000)];
    if (draw(100) < 4) return [1, 1];
    return draw(2) ? [3, 0] : [0, 3];
  };

  return Array.from({ length: shape.rounds }, (_, played) => {
    const standings = shuffled(players, draw).sort((a, b) => b.points - a.points);
    const input = {
      players: standings.map((player) => ({ ...player })),
      rules: shape.rules,
      ...(shape.looksAhead && { lookAhead: { rounds: shape.rounds - played - 1 } }),
    };
    const { tables, bye } = pairPlayers(input);
    for (const { a, b } of tables) {
      const points = score();
      [a, b].forEach((id, seat) => {
        const player = byId.get(id)!;
        player.points += points[seat]!;
        player.opponents = [...player.opponents, seat === 0 ? b : a];
      });
    }
    if (bye !== null) {
      byId.get(bye)!.byes++;
      byId.get(bye)!.points += Math.max(...score());
    }
    return input;
  });
}

/** A pool that no real event need reach: any history, few factions and nations, any rules. */
export function tangledPool(size: number, draw: Draw): PairingInput {
  const [totals, factions, nations] = [1 + draw(size), 1 + draw(5), 1 + draw(5)];
  const trait = (kinds: number) => (draw(8) === 0 ? null : String(draw(kinds)));
  const players = Array.from({ length: size }, (_, index) => ({
    id: `p${index}`,
    points: draw(totals),
    faction: trait(factions),
    nationality: trait(nations),
    opponents: ["dropped"],
    byes: draw(3),
  }));
  for (let games = draw(size * size); games > 0; games--) {
    const [a, b] = [players[draw(size)]!, players[draw(size)]!];
    if (a === b) continue;
    a.opponents.push(b.id);
    b.opponents.push(a.id);
  }
  return {
    players: players.sort((a, b) => b.points - a.points),
    rules: shuffled(RULES, draw).map((rule) => ({ rule, enabled: draw(4) > 0 })),
  };
}

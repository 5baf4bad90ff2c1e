import type { Contender } from "../contracts/drafts";
import type { PairingOrder } from "../contracts/formats";

const STEP = { win: 2, draw: 1, loss: 0 };

/** A number in which each round outweighs all before it. A missed round counts as a loss. */
export const winPathOf = ({ games }: Contender) =>
  games.reduce((path, { round, outcome = "loss" }) => path + STEP[outcome] * 3 ** round, 0);

/** Takes players in standings order, and orders each score group as the format pairs it. */
export function inPairingOrder(
  players: Contender[],
  order: PairingOrder,
  lotOf: (playerId: string) => number,
) {
  if (order === "standings") return players;
  return players
    .map((player) => ({
      player,
      path: order === "winPath" ? winPathOf(player) : 0,
      lot: lotOf(player.id),
    }))
    .sort((a, b) => b.player.points - a.player.points || b.path - a.path || a.lot - b.lot)
    .map(({ player }) => player);
}

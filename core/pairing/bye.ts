import type { PairingPlayer } from "./types";

/** In an odd pool, the lowest-ranked player among those with the fewest byes. */
export function chooseBye(players: readonly PairingPlayer[]): string | null {
  if (players.length % 2 === 0) return null;
  return players.reduce((chosen, player) => (player.byes <= chosen.byes ? player : chosen)).id;
}

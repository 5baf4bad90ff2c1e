import type { Basis } from "../contracts/drafts";
import { canonicalFaction, nameKey } from "../lists/names";
import type { PairingInput } from "../pairing";

/** Equal for two spellings of one faction. */
export const factionKey = (faction: string | null) =>
  faction ? nameKey(canonicalFaction(faction)) || faction : null;

export const toPairingInput = ({ players, rules }: Basis): PairingInput => ({
  rules,
  players: players.map(({ id, points, faction, nationality, games }) => ({
    id,
    points,
    faction: factionKey(faction),
    nationality,
    opponents: games.flatMap(({ opponentId }) => opponentId ?? []),
    byes: games.filter(({ opponentId }) => opponentId === null).length,
  })),
});

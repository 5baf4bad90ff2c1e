import type { Basis, Contender } from "../contracts/drafts";
import { nameKey } from "../lists/names";
import type { PairingInput, PairingPlayer } from "../pairing";
import { factionName } from "../roster/guessFaction";

/** Equal for two spellings of one club. */
export const clubKey = (club?: string | null) => (club ? nameKey(club) || club : null);

/** Equal for two spellings of one faction. */
export const factionKey = (faction: string | null) => clubKey(faction && factionName(faction));

export const byesOf = ({ games }: Contender) =>
  games.filter(({ opponentId }) => opponentId === null).length;

export const toPairingPlayer = (player: Contender): PairingPlayer => ({
  id: player.id,
  points: player.points,
  faction: factionKey(player.faction),
  nationality: player.nationality,
  club: clubKey(player.club),
  opponents: player.games.flatMap(({ opponentId }) => opponentId ?? []),
  // Somebody who came late has sat out already.
  byes: byesOf(player) + (player.missedRounds ?? 0),
});

export const toPairingInput = ({ players, rules, laterRounds }: Basis): PairingInput => ({
  rules,
  players: players.map(toPairingPlayer),
  lookAhead: { rounds: laterRounds },
});

/** Each player's earlier tables, where tables rotate. */
export const tablesPlayedOn = ({ players, rotateTables }: Basis) =>
  rotateTables
    ? new Map(
        players.map(({ id, games }) => [
          id,
          games.flatMap(({ opponentId, table }) => (opponentId && table ? table : [])),
        ]),
      )
    : undefined;

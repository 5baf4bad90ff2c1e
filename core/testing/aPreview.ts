import type { Basis, Preview } from "../contracts/drafts";
import { presets } from "../contracts/formats";
import { defaultPairingRules } from "../contracts/tournaments";
import { pairPlayers } from "../pairing";
import { toPairingInput } from "../rounds/pairingInput";

export const standardBasis: Omit<Basis, "players"> = {
  ...presets.standard,
  rules: defaultPairingRules,
  rotateTables: false,
  laterRounds: 0,
};

const afterTwoRounds: Basis = {
  ...standardBasis,
  players: (
    [
      ["A", 6, "BC"],
      ["E", 6, "FB"],
      ["C", 3, "DA"],
      ["D", 3, "CF"],
      ["B", 0, "AE"],
      ["F", 0, "ED"],
    ] as const
  ).map(([id, points, opponents], index) => ({
    id,
    rank: index + 1,
    points,
    tieBreaks: [],
    faction: null,
    nationality: null,
    games: [...opponents].map((opponentId, game) => ({ round: game + 1, opponentId })),
  })),
};

/** Round 3 among six players: Ada–Eve, Cleo–Finn and Dev–Bo, because Cleo and Dev have met. */
export const aPreview = ({ basis = afterTwoRounds, ...rest }: Partial<Preview> = {}): Preview => ({
  roundId: "round3",
  version: 1,
  basis,
  best: pairPlayers(toPairingInput(basis)),
  swaps: [],
  names: { A: "Ada", B: "Bo", C: "Cleo", D: "Dev", E: "Eve", F: "Finn" },
  fixedTables: {},
  rulesSplittingLeaders: [],
  staleReason: null,
  ...rest,
});

export type PairingRule = "repeat" | "faction" | "nationality";

export interface RuleSetting {
  rule: PairingRule;
  enabled: boolean;
}

export interface PairingPlayer {
  id: string;
  points: number;
  faction: string | null;
  nationality: string | null;
  /** One entry per game played; may name players who have since dropped. */
  opponents: readonly string[];
  byes: number;
  /** Clubmates are kept apart, once the penalty is as low as it can be. */
  club?: string | null;
}

export interface PairingInput {
  /** In standings order, best first. */
  players: readonly PairingPlayer[];
  /** In priority order. A rule that is off keeps its position. */
  rules: readonly RuleSetting[];
  /** Keeps a small pool from a pairing that forces a repeat later. */
  lookAhead?: {
    /** How many follow this one. */
    rounds: number;
    /** The rest of the pool where only a part is paired, with this round among their games. */
    seatedElsewhere?: readonly PairingPlayer[];
  };
}

/** The ids of the two players at a table. */
export interface Seats {
  a: string;
  b: string;
}

export interface Seating {
  tables: readonly Seats[];
  bye: string | null;
}

export interface PairingTable extends Seats {
  /** The enabled rules that this table breaks, each once, in priority order. */
  violations: PairingRule[];
  /** How many score groups lie between the players: 0 unless one is paired down. */
  groupGap: number;
}

export interface Pairing {
  tables: PairingTable[];
  bye: string | null;
  penalty: number;
  /** The sum of the tables' squared group gaps. */
  movement: number;
}

export interface AssessedPairing extends Pairing {
  /** Whether the bye is with the player to whom the rules give it. */
  byeFollowsRules: boolean;
}

import type { Generated } from "kysely";
import type { LogAction } from "../../../core/contracts/log";
import type { Match } from "../../../core/contracts/matches";
import type { Round } from "../../../core/contracts/rounds";
import type { Flag, Instant, JsonText } from "./columns";

export interface RoundTables {
  rounds: {
    id: string;
    tournamentId: string;
    number: number;
    state: Round["state"];
    clockRemainingMs: number | null;
    clockRunningSince: Instant | null;
    clockLengthMs: number | null;
    layout: Round["layout"];
    startsAt: Instant | null;
    /** It leaves out whoever is not checked in. */
    presentOnly: Generated<Flag>;
    version: Generated<number>;
  };
  /** Exists from generating a round until publishing it. */
  drafts: {
    roundId: string;
    /** What the pairing rested on. */
    basis: JsonText;
    /** The engine's seating, before any swap. */
    best: JsonText;
    swaps: JsonText;
  };
  matches: {
    id: string;
    tournamentId: string;
    roundId: string;
    table: number;
    playerAId: string;
    playerBId: string | null;
    factionA: string | null;
    factionB: string | null;
    /** Set once a player's disposition has changed since the game began. */
    dispositionA: string | null;
    dispositionB: string | null;
    extraMinutes: Generated<number>;
    state: Match["state"];
    vpA: number | null;
    vpB: number | null;
    reportA: JsonText | null;
    reportB: JsonText | null;
    forfeit: Match["forfeit"];
    startedAt: Instant | null;
    finishedAt: Instant | null;
    version: Generated<number>;
  };
  logEntries: {
    id: string;
    tournamentId: string;
    /** Counts from 1 within the tournament. */
    position: number;
    actorId: string;
    action: LogAction;
    before: JsonText;
    after: JsonText;
    createdAt: Instant;
  };
}

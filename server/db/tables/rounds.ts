import type { Generated } from "kysely";
import type { Match } from "../../../core/contracts/matches";
import type { Round } from "../../../core/contracts/rounds";
import type { Instant, JsonText } from "./columns";

export interface RoundTables {
  rounds: {
    id: string;
    tournamentId: string;
    number: number;
    state: Round["state"];
    clockRemainingMs: number | null;
    clockRunningSince: Instant | null;
    version: Generated<number>;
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
    action: string;
    before: JsonText | null;
    after: JsonText | null;
    createdAt: Instant;
  };
}

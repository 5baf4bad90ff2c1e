import type { Flag, Instant } from "./columns";

/** No code is stored. Each follows from its salt and the server's secret. */
export interface DoorTables {
  /** A walk-in without a row has their first pass, unused. */
  passes: {
    registrationId: string;
    salt: string;
    used: Flag;
    /** The hash of the `Idempotency-Key` of the call that made it. */
    issuedWith: string | null;
  };
  /** Of the events that are over. One that ended under release 0.1.0 has none, and no passes. */
  passDeadlines: { tournamentId: string; expiresAt: Instant };
  openDoors: { tournamentId: string; salt: string };
}

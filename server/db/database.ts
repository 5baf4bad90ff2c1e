import type { Kysely, Selectable } from "kysely";
import type { AccountTables } from "./tables/accounts";
import type { ImportTables } from "./tables/imports";
import type { ListTables } from "./tables/lists";
import type { RoundTables } from "./tables/rounds";
import type { ScoreTables } from "./tables/scores";
import type { StatsTables } from "./tables/stats";
import type { TerrainTables } from "./tables/terrain";
import type { TicketTables } from "./tables/tickets";
import type { TournamentTables } from "./tables/tournaments";

export interface Tables
  extends
    AccountTables,
    TournamentTables,
    RoundTables,
    ScoreTables,
    ListTables,
    TicketTables,
    TerrainTables,
    StatsTables,
    ImportTables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

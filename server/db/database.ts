import type { Kysely, Selectable } from "kysely";
import type { AccountTables } from "./tables/accounts";
import type { DoorTables } from "./tables/door";
import type { ImportTables } from "./tables/imports";
import type { InstallationTables } from "./tables/installation";
import type { JobTables } from "./tables/jobs";
import type { ListTables } from "./tables/lists";
import type { RepeatTables } from "./tables/repeats";
import type { RoundTables } from "./tables/rounds";
import type { ScoreTables } from "./tables/scores";
import type { StaffTables } from "./tables/staff";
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
    DoorTables,
    TerrainTables,
    StatsTables,
    ImportTables,
    InstallationTables,
    JobTables,
    RepeatTables,
    StaffTables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;

import type { Migration } from "kysely";
import { createAccountTables } from "./accounts";
import { createImportTables } from "./imports";
import { createListTables } from "./lists";
import { createRoundTables } from "./rounds";
import { createScoreTables } from "./scores";
import { createStatsTables } from "./stats";
import { createTerrainTables } from "./terrain";
import { createTicketTables } from "./tickets";
import { createTournamentTables } from "./tournaments";

export const firstTables: Migration = {
  async up(db) {
    await createAccountTables(db);
    await createTournamentTables(db);
    await createRoundTables(db);
    await createScoreTables(db);
    await createListTables(db);
    await createTicketTables(db);
    await createTerrainTables(db);
    await createStatsTables(db);
    await createImportTables(db);
  },
};

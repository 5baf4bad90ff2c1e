import type { Migration } from "kysely";
import { moveDescriptionsLast } from "./descriptions";
import { addFormats } from "./formats";
import { createInstallationTable } from "./installation";
import { createJobTables } from "./jobs";
import { extendSubmissions } from "./lists";
import { createRepeatTables } from "./repeats";
import { createScorecardTables } from "./scorecards";
import { extendSignIn } from "./signIn";
import { createStaffTables } from "./staff";

export const staffAndJobs: Migration = {
  async up(db) {
    await createInstallationTable(db);
    await createRepeatTables(db);
    await createJobTables(db);
    await extendSignIn(db);
    await createStaffTables(db);
    await createScorecardTables(db);
    await addFormats(db);
    await extendSubmissions(db);
    // After all that add columns to tournaments.
    await moveDescriptionsLast(db);
  },
};

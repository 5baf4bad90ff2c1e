import type { Migration } from "kysely";
import { moveDescriptionsLast } from "../002/descriptions";
import { createDoorTables } from "./door";
import { indexMatchesByPlayerAndEvent } from "./matchIndexes";
import { addPaying } from "./paying";

export const doorAndPaying: Migration = {
  async up(db) {
    await createDoorTables(db);
    await addPaying(db);
    await indexMatchesByPlayerAndEvent(db);
    // After all that add columns to tournaments.
    await moveDescriptionsLast(db);
  },
};

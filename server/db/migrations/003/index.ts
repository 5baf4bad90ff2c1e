import type { Migration } from "kysely";
import { createDoorTables } from "./door";

export const doorAndPaying: Migration = {
  async up(db) {
    await createDoorTables(db);
  },
};

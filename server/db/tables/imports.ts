import type { SyncedResult } from "../../../core/contracts/imports";
import type { Instant, JsonText } from "./columns";

export interface ImportTables {
  listAccounts: { userId: string; accountRef: string; accountName: string };
  /** Outlives a disconnection, so that connecting again updates the same lists. */
  importedLists: {
    listId: string;
    ownerId: string;
    externalId: string;
    /** The list as the latest import left it. Any other hash means edits of the owner's. */
    importedHash: string;
  };
  syncedResults: {
    userId: string;
    matchId: string;
    result: JsonText;
    state: SyncedResult["state"];
    attemptedAt: Instant;
    createdAt: Instant;
  };
}

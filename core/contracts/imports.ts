import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { id, itemsOf } from "./fields";
import { listHash, listLimits } from "./lists";

const listAccountSchema = z.object({
  accountName: z.string(),
  sample: z.boolean().describe("The source is the bundled one, whose lists are made up"),
});
export type ListAccount = z.output<typeof listAccountSchema>;

const connectionSchema = z.object({ account: listAccountSchema.nullable() });

const importChoicesSchema = z.object({
  unsent: z
    .array(id)
    .max(2 * listLimits.listsPerAccount)
    .default([])
    .describe("Lists with edits that the caller has not sent yet. They are left alone"),
  replace: z
    .array(z.object({ listId: id, contentHash: listHash }))
    .max(listLimits.listsPerAccount)
    .default([])
    .describe("Edited lists to overwrite, each at the version that the caller saw"),
});
export type ImportChoices = z.output<typeof importChoicesSchema>;

const importedListSchema = z.object({
  externalId: z.string(),
  name: z.string(),
  outcome: z
    .enum(["created", "updated", "unchanged", "edited", "unsent", "refused"])
    .describe("The last three were skipped"),
  reason: z.string().nullable().describe("Why it was refused"),
  list: z
    .object({
      id: z.string(),
      faction: z.string(),
      detachments: z.array(z.string()),
      contentHash: z.string(),
    })
    .nullable(),
});
export type ImportedList = z.output<typeof importedListSchema>;

const syncedResultSchema = z.object({
  matchId: z.string(),
  tournamentName: z.string(),
  roundNumber: z.number(),
  state: z.enum(["pending", "sent", "failed"]),
});
export type SyncedResult = z.output<typeof syncedResultSchema>;

export const importEndpoints = defineEndpoints({
  getListAccount: {
    method: "GET",
    path: "/me/list-account",
    summary: "Your connected army-list account",
    auth: "required",
    reply: connectionSchema,
  },
  connectListAccount: {
    method: "POST",
    path: "/me/list-account",
    summary: "Connect an army-list account",
    auth: "required",
    reply: connectionSchema,
  },
  disconnectListAccount: {
    method: "DELETE",
    path: "/me/list-account",
    summary: "Disconnect the army-list account. Imported lists stay",
    auth: "required",
    reply: connectionSchema,
  },
  importLists: {
    method: "POST",
    path: "/me/list-account/import",
    summary: "Import the connected account's lists, or bring them up to date",
    auth: "required",
    body: importChoicesSchema,
    reply: itemsOf(importedListSchema),
  },
  listSyncedResults: {
    method: "GET",
    path: "/me/list-account/results",
    summary: "The latest results that went back to the connected account",
    auth: "required",
    reply: itemsOf(syncedResultSchema).extend({
      failed: z.number().describe("How many failed, earlier ones included"),
    }),
  },
  retrySyncedResults: {
    method: "POST",
    path: "/me/list-account/results/retry",
    summary: "Send the results that failed once more",
    auth: "required",
  },
});

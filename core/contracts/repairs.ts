import { z } from "zod";
import { swapSchema } from "./drafts";
import { defineEndpoints } from "./endpoint";
import { id, idParams } from "./fields";
import { matchSchema } from "./matches";
import { roundSchema } from "./rounds";
import { MAX_PLAYERS, pairingRuleSchema } from "./tournaments";

const matchIds = z
  .array(id)
  .max(MAX_PLAYERS)
  .describe("Tables to pair again, beside waiting ones with a dropped player");
const exchange = swapSchema.describe("Two players who change seats, in place of any pairing");

export interface RepairRequest {
  matchIds?: z.output<typeof matchIds>;
  exchange?: z.output<typeof exchange>;
}

const commaSeparated = <List extends z.ZodType<unknown, string[]>>(list: List) =>
  z
    .string()
    .transform((text) => text.split(","))
    .pipe(list)
    .optional()
    .describe("Ids with commas between them");

const seats = { table: true, playerAId: true, playerBId: true } as const;
const names = { nameA: true, nameB: true } as const;

const repairPreviewSchema = z.object({
  dissolved: z.array(matchSchema.pick({ ...seats, ...names, state: true })),
  tables: z.array(
    matchSchema.pick({ ...seats, ...names, factionA: true, factionB: true }).extend({
      violations: z.array(pairingRuleSchema),
      secondBye: z.boolean().describe("A bye for somebody who has had one"),
    }),
  ),
});
export type RepairPreview = z.output<typeof repairPreviewSchema>;

export const repairEndpoints = defineEndpoints({
  previewRepair: {
    method: "GET",
    path: "/rounds/:id/repair",
    summary: "The tables that a repair would dissolve and make",
    allowed: ["pairing"],
    auth: "required",
    params: idParams,
    query: z.object({ matchIds: commaSeparated(matchIds), exchange: commaSeparated(exchange) }),
    reply: repairPreviewSchema,
  },
  repairRound: {
    method: "POST",
    path: "/rounds/:id/repair",
    summary:
      "Pair a few tables of the open round again, or exchange two players, and leave the rest",
    allowed: ["pairing"],
    auth: "required",
    params: idParams,
    body: z
      .object({
        matchIds: matchIds.optional(),
        exchange: exchange.optional(),
        shown: z
          .array(z.object({ table: z.int(), playerAId: id, playerBId: id.nullable() }))
          .max(MAX_PLAYERS)
          .optional()
          .describe("The preview's tables. Refused as `stale` if the repair would make others"),
      })
      .refine(({ matchIds, exchange }) => !exchange || !matchIds?.length, {
        path: ["exchange"],
        error: "Name tables to pair again, or two players to exchange, but not both.",
      }),
    reply: roundSchema,
  },
});

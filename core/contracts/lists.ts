import { z } from "zod";
import { MAX_LIST_TEXT_BYTES, isListTextTooLarge } from "../lists/limits";
import { defineEndpoints } from "./endpoint";
import { id, idParams, line, optionalLine, pageOf, pageQuery, text, wholeNumber } from "./fields";

export const listLimits = {
  listsPerAccount: 200,
  bytesPerAccount: 8 * 1024 * 1024,
  /** About 2,000 submissions of a real list. */
  submittedBytesPerAccount: 16 * 1024 * 1024,
  units: 500,
  detachments: 20,
  nameLength: 200,
  linesPerUnit: 200,
  lineLength: 1000,
  models: 1000,
  points: 100_000,
};

/** JSON writes a byte of text as up to six, and the units come on top. */
const LIST_BODY_BYTES = 8 * MAX_LIST_TEXT_BYTES;

export const listHash = z.string().regex(/^[0-9a-f]{64}$/, "Not a SHA-256 hash.");

/** Any text can be a list, so what a database can't hold is replaced and not refused. */
export const listText = z
  .string()
  .overwrite((value) => value.replace(/[\0\p{Surrogate}]/gu, "\uFFFD"))
  .refine(
    (value) => !isListTextTooLarge(value),
    `Use at most ${MAX_LIST_TEXT_BYTES / 1024} KB of text.`,
  );

export const unitInputSchema = z.object({
  name: line(listLimits.nameLength),
  count: wholeNumber(1, listLimits.models).describe("Its models"),
  points: wholeNumber(0, listLimits.points).describe("The cost of the whole unit"),
  lines: z
    .array(text(listLimits.lineLength))
    .max(listLimits.linesPerUnit)
    .optional()
    .describe("Its wargear and the like. If no unit has any, they are read from `rawText`"),
});

/** A text may state no faction or disposition, and null says so as well as "" does. */
const nameIfAny = optionalLine(listLimits.nameLength)
  .nullable()
  .transform((name) => name ?? "");

const sourceSchema = z.enum(["builder", "import", "paste"]);

export const listInputSchema = z.object({
  name: line(listLimits.nameLength),
  faction: nameIfAny,
  detachments: z
    .array(line(listLimits.nameLength))
    .max(listLimits.detachments, `Use at most ${listLimits.detachments} detachments.`),
  disposition: nameIfAny,
  pointsLimit: wholeNumber(1, listLimits.points),
  units: z.array(unitInputSchema).max(listLimits.units, `Use at most ${listLimits.units} units.`),
  // An edit that leaves these out keeps what the list has.
  rawText: listText.optional(),
  source: sourceSchema.optional(),
  externalId: line(200).nullish(),
});
export type ListInput = z.output<typeof listInputSchema>;

export const listContentSchema = z.object({
  name: z.string(),
  faction: z.string(),
  detachments: z.array(z.string()),
  disposition: z.string(),
  pointsLimit: z.number(),
  units: z.array(
    z.object({
      name: z.string(),
      count: z.number(),
      points: z.number(),
      lines: z.array(z.string()).optional(),
    }),
  ),
  rawText: z.string(),
});

export const armyListSchema = listContentSchema.extend({
  id: z.string(),
  ownerId: z.string(),
  source: sourceSchema,
  externalId: z.string().nullable(),
  copyOf: z.string().nullable().describe("The list that this edit was meant for, after a clash"),
  contentHash: z.string(),
  updatedAt: z.string(),
});
export type ArmyList = z.output<typeof armyListSchema>;

const baseHash = listHash.optional().describe("The hash of the version that the caller last saw");

export const listEndpoints = defineEndpoints({
  listLists: {
    method: "GET",
    path: "/lists",
    summary: "The caller's army lists, the latest edit first",
    auth: "required",
    query: pageQuery,
    reply: pageOf(armyListSchema),
  },
  getList: {
    method: "GET",
    path: "/lists/:id",
    summary: "One of the caller's army lists",
    auth: "required",
    params: idParams,
    reply: armyListSchema,
  },
  createList: {
    method: "POST",
    path: "/lists",
    summary: "Create an army list",
    auth: "required",
    body: listInputSchema.extend({
      id: id.optional().describe("Chosen by the caller, so that a repeated call creates one list"),
    }),
    bodyLimit: LIST_BODY_BYTES,
    reply: armyListSchema,
  },
  updateList: {
    method: "PUT",
    path: "/lists/:id",
    summary: "Save an army list. An edit of an outdated version is kept as a copy, and returned",
    auth: "required",
    params: idParams,
    body: listInputSchema.extend({ baseHash }),
    bodyLimit: LIST_BODY_BYTES,
    reply: armyListSchema,
  },
  deleteList: {
    method: "DELETE",
    path: "/lists/:id",
    summary: "Delete an army list. What was submitted from it stays",
    auth: "required",
    params: idParams,
    query: z.object({ baseHash }),
  },
});

export const listMessages = [
  z.object({
    type: z.literal("listSaved"),
    listId: z.string(),
    contentHash: z.string().nullable().describe("Null once the list is deleted"),
  }),
] as const;

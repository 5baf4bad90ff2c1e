import { z } from "zod";
import { armyListSchema } from "../../core/contracts/lists";
import { createUnsent } from "../utils/unsent";

/** A number field may be empty, or hold something else, which is stored as empty. */
const typedNumber = z.number().nullable();

const valuesSchema = armyListSchema
  .pick({ name: true, faction: true, detachments: true, disposition: true, rawText: true })
  .extend({
    source: armyListSchema.shape.source,
    pointsLimit: typedNumber,
    units: z.array(
      z.object({
        name: z.string(),
        count: typedNumber,
        points: typedNumber,
        lines: z.array(z.string()).optional(),
      }),
    ),
  });

/** What the builder's fields hold, valid or not. */
export type ListValues = z.output<typeof valuesSchema>;

const unsavedSchema = z.object({
  userId: z.string(),
  listId: z.string(),
  baseHash: z.string().nullable(),
  values: valuesSchema,
});
export type UnsavedList = z.output<typeof unsavedSchema>;

// Devices have stored them under this name since 0.1.0.
const unsaved = createUnsent("listDrafts", unsavedSchema);

const isOf = (listId: string) => (list: UnsavedList) => list.listId === listId;

export const findUnsaved = (listId: string) => unsaved.own().find(isOf(listId));
export const keepUnsaved = (list: Omit<UnsavedList, "userId">) =>
  unsaved.add(list, isOf(list.listId));
export const discardUnsaved = (listId: string) => unsaved.removeOwn(isOf(listId));
export const useHasUnsaved = (listId: string) =>
  unsaved.use(() => findUnsaved(listId) !== undefined);
export const useUnsavedLists = unsaved.useOwn;

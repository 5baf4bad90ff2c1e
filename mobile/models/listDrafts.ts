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

const draftSchema = z.object({
  userId: z.string(),
  listId: z.string(),
  baseHash: z.string().nullable(),
  values: valuesSchema,
});
export type ListDraft = z.output<typeof draftSchema>;

const drafts = createUnsent("listDrafts", draftSchema);

const isOf = (listId: string) => (draft: ListDraft) => draft.listId === listId;

export const findDraft = (listId: string) => drafts.own().find(isOf(listId));
export const keepDraft = (draft: Omit<ListDraft, "userId">) =>
  drafts.add(draft, isOf(draft.listId));
export const discardDraft = (listId: string) => drafts.removeOwn(isOf(listId));
export const useHasDraft = (listId: string) => drafts.use(() => findDraft(listId) !== undefined);
export const useDrafts = drafts.useOwn;

import { useMemo } from "react";
import { z } from "zod";
import { armyListSchema } from "../../core/contracts/lists";
import { session } from "../utils/session";
import { createStoredState } from "../utils/storage";

/** A number field may be empty, or hold something else, which is stored as empty. */
const typedNumber = z.number().nullable();

const valuesSchema = armyListSchema
  .pick({ name: true, faction: true, detachments: true, disposition: true, rawText: true })
  .extend({
    source: armyListSchema.shape.source,
    pointsLimit: typedNumber,
    units: z.array(z.object({ name: z.string(), count: typedNumber, points: typedNumber })),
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

const drafts = createStoredState({
  key: "unsent/listDrafts",
  schema: z.array(draftSchema),
  initial: [],
});

const pastedTexts = createStoredState({
  key: "unsent/pastedTexts",
  schema: z.record(z.string(), z.string()),
  initial: {},
});

const currentUserId = () => session.get().user?.id ?? "";
const isDraftOf = (listId: string) => (draft: ListDraft) =>
  draft.listId === listId && draft.userId === currentUserId();
const without = (all: ListDraft[], listId: string) =>
  all.filter((draft) => !isDraftOf(listId)(draft));

export const findDraft = (listId: string) => drafts.get().find(isDraftOf(listId));

export const keepDraft = (draft: Omit<ListDraft, "userId">) =>
  drafts.update((all) => [{ ...draft, userId: currentUserId() }, ...without(all, draft.listId)]);

export const discardDraft = (listId: string) => drafts.update((all) => without(all, listId));

export const useHasDraft = (listId: string) => drafts.use((all) => all.some(isDraftOf(listId)));

export function useDrafts() {
  const all = drafts.use();
  const userId = session.use(({ user }) => user?.id);
  return useMemo(() => all.filter((draft) => draft.userId === userId), [all, userId]);
}

/** The text of a paste field, by the list that it is for. */
export const pastedText = {
  get: (place: string) => pastedTexts.get()[`${currentUserId()}/${place}`] ?? "",
  keep: (place: string, text: string) =>
    pastedTexts.update(({ [`${currentUserId()}/${place}`]: _, ...others }) =>
      text === "" ? others : { ...others, [`${currentUserId()}/${place}`]: text },
    ),
};

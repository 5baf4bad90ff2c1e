import { z } from "zod";
import { api } from "../../core/contracts/api";
import { Refusal } from "../../core/contracts/errors";
import { armyListSchema } from "../../core/contracts/lists";
import type { LiveMessage } from "../../core/contracts/live";
import type { CallOptions } from "../utils/api";
import { type OutboxEntry, createOutbox } from "../utils/outbox";
import { byId, queryClient } from "./cache";
import { entriesQuery, listsQuery } from "./listQueries";
import { saveReplies } from "./savedReplies";
import { write } from "./write";

const versionSchema = armyListSchema.omit({ ownerId: true, copyOf: true, updatedAt: true });
export type ListVersion = z.output<typeof versionSchema>;

const changeSchema = z.discriminatedUnion("kind", [
  // `baseHash` names the version that the change was made to; null for a new list.
  z.object({ kind: z.literal("save"), list: versionSchema, baseHash: z.string().nullable() }),
  z.object({ kind: z.literal("delete"), listId: z.string(), baseHash: z.string() }),
  z.object({
    kind: z.literal("submit"),
    list: versionSchema,
    registrationId: z.string(),
    tournamentId: z.string(),
    eventName: z.string(),
  }),
]);
type Change = z.output<typeof changeSchema>;

export type ListChange<Kind extends Change["kind"] = Change["kind"]> = OutboxEntry<
  Extract<Change, { kind: Kind }>
>;

export const ofKind = <Kind extends Change["kind"]>(entries: ListChange[], kind: Kind) =>
  entries.filter(({ item }) => item.kind === kind) as unknown as ListChange<Kind>[];

export const listIdOf = (item: Change) => (item.kind === "delete" ? item.listId : item.list.id);

/** News takes no longer than this to follow the save that caused it. */
const ECHO_MS = 10_000;
let lastSaveAt = -Infinity;
let unechoed: ListVersion | undefined;

/** Whether news of an edited list is most likely of this device's own edit. */
export const hasJustSentEdit = () => Date.now() - lastSaveAt < ECHO_MS;

/** Whether this tells of the device's own save, whose reply has the lists fetched anyway. */
export function isEchoOfOwnSave(message: LiveMessage) {
  if (message.type !== "listSaved" || message.listId !== unechoed?.id) return false;
  const isSame = message.contentHash === unechoed.contentHash;
  unechoed = undefined;
  return isSame && hasJustSentEdit();
}

async function deliver({ id, item }: ListChange, options: CallOptions) {
  const onList = byId(listIdOf(item));
  if (item.kind === "submit") {
    const body = { listId: item.list.id, expectedHash: item.list.contentHash, submissionId: id };
    return write(api.submitList, { ...byId(item.registrationId), body }, options);
  }
  if (item.kind === "save") {
    const { list, baseHash } = item;
    lastSaveAt = Date.now();
    unechoed = list;
    return baseHash === null
      ? write(api.createList, { body: list }, options)
      : write(api.updateList, { ...onList, body: { ...list, baseHash } }, options);
  }
  const query = { baseHash: item.baseHash };
  return write(api.deleteList, { ...onList, query }, options).catch((error: unknown) => {
    if (!(error instanceof Refusal && error.code === "notFound")) throw error;
  });
}

/** One queue for all three, so that a submission follows the edit that it names. */
export const listOutbox = createOutbox({
  name: "lists",
  schema: changeSchema,
  subjectOf: listIdOf,
  async send(entry, options) {
    const delivered = await deliver(entry, options);
    await delivered?.shown;
    // Screens lay the entry over the saved replies, so it stays until those have the change.
    const unlessFresh = { staleTime: Infinity };
    await (entry.item.kind === "submit"
      ? queryClient.fetchQuery({ ...entriesQuery, ...unlessFresh })
      : queryClient.fetchQuery({ ...listsQuery, ...unlessFresh }));
    await saveReplies();
  },
});

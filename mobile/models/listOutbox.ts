import { z } from "zod";
import { api } from "../../core/contracts/api";
import { Refusal } from "../../core/contracts/errors";
import { armyListSchema } from "../../core/contracts/lists";
import type { call } from "../utils/api";
import { type OutboxEntry, createOutbox } from "../utils/outbox";
import { eventEntries, syncedLists } from "./listMirror";
import { invalidate, updateCached } from "./query";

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

async function sendSave(
  { userId, item: { list, baseHash } }: ListChange<"save">,
  send: typeof call,
) {
  const saved = await (baseHash === null
    ? send(api.createList, { body: list })
    : send(api.updateList, { params: { id: list.id }, body: { ...list, baseHash } }));
  await syncedLists.change(userId, (lists) => [
    saved,
    ...lists.filter(({ id }) => id !== saved.id),
  ]);
  // It became a copy, so another device has edited the original.
  if (saved.id !== list.id) void invalidate(api.listLists);
  // The alert rests on the event's state and deadline, which move without a word to this device.
  if (eventEntries.get()?.some(({ registration }) => registration.listId === list.id)) {
    void invalidate(api.listEventEntries);
  }
}

async function sendDelete({ userId, item }: ListChange<"delete">, send: typeof call) {
  try {
    await send(api.deleteList, { params: { id: item.listId }, query: { baseHash: item.baseHash } });
  } catch (error) {
    if (!(error instanceof Refusal && error.code === "notFound")) throw error;
  }
  await syncedLists.change(userId, (lists) => lists.filter(({ id }) => id !== item.listId));
}

async function sendSubmit({ id, userId, queuedAt, item }: ListChange<"submit">, send: typeof call) {
  const registration = await send(api.submitList, {
    params: { id: item.registrationId },
    body: { listId: item.list.id, expectedHash: item.list.contentHash, submissionId: id },
  });
  updateCached(api.getTournament, { params: { id: item.tournamentId } }, (tournament) =>
    tournament.myRegistration?.id === registration.id
      ? { ...tournament, myRegistration: registration }
      : tournament,
  );
  const submission = { ...item.list, id, submittedAt: queuedAt };
  await eventEntries.change(userId, (entries) =>
    entries.map((entry) =>
      entry.registration.id === registration.id && registration.submissionId === id
        ? { ...entry, registration, submission }
        : entry,
    ),
  );
  void invalidate(api.listEventEntries);
}

/** One queue for all three, so that a submission follows the edit that it names. */
export const listOutbox = createOutbox({
  name: "lists",
  schema: changeSchema,
  async send({ item, ...entry }, send) {
    try {
      if (item.kind === "save") await sendSave({ ...entry, item }, send);
      else if (item.kind === "delete") await sendDelete({ ...entry, item }, send);
      else await sendSubmit({ ...entry, item }, send);
    } catch (error) {
      // A refusal means that this device is behind.
      if (error instanceof Refusal && error.code !== "rateLimited") void refreshLists();
      throw error;
    }
  },
});

export const refreshLists = () =>
  Promise.all([invalidate(api.listLists), invalidate(api.listEventEntries)]);

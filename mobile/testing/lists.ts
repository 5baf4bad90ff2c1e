import { api } from "../../core/contracts/api";
import { type ArmyList, listInputSchema } from "../../core/contracts/lists";
import type { Registration } from "../../core/contracts/registrations";
import type { EventEntry } from "../../core/contracts/submissions";
import { registrationWith } from "../../core/events/testing";
import { type ListContent, hashList } from "../../core/lists";
import { listWith } from "../../core/lists/testing/lists";
import { answer } from "./calls";

const inHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

/** Tin Parade, 995 points of 1,000. */
export function aList(changes: Partial<ListContent & { id: string }> = {}): ArmyList {
  const content = listWith(changes);
  return {
    id: "tin",
    ownerId: "ada",
    source: "builder",
    externalId: null,
    copyOf: null,
    updatedAt: inHours(-1),
    ...content,
    contentHash: hashList(content),
  };
}

/** Ada's place in Winter Open, with this list submitted a day ago. */
export function anEntry(
  list: ArmyList,
  { hoursLeft = 3, ...changes }: Partial<Registration> & { hoursLeft?: number } = {},
) {
  const registration = registrationWith({
    id: "seat",
    tournamentId: "winter",
    userId: "ada",
    listId: list.id,
    submissionId: "first",
    submittedHash: list.contentHash,
    listStatus: "submitted",
    faction: list.faction,
    ...changes,
  });
  return {
    tournament: {
      id: "winter",
      name: "Winter Open",
      state: "published",
      listDeadline: inHours(hoursLeft),
      pointsLimit: null,
    },
    registration,
    submission: { ...list, id: registration.submissionId ?? "", submittedAt: inHours(-24) },
  } satisfies EventEntry;
}

/** Answers as a server would that holds these lists and entries, and takes every save. */
export function serveLists(lists: ArmyList[], entries: EventEntry[] = []) {
  const held = { lists, entries };
  function store(id: string, body: unknown) {
    const saved = aList({ ...listInputSchema.parse(body), id });
    held.lists = [saved, ...held.lists.filter((list) => list.id !== id)];
    return saved;
  }
  answer(api.listLists, () => ({ items: held.lists, nextCursor: null }));
  answer(api.listEventEntries, () => ({ items: held.entries, nextCursor: null }));
  return {
    held,
    create: answer(api.createList, ({ body }) => store(body.id ?? "", body)),
    update: answer(api.updateList, ({ params, body }) => store(params.id, body)),
  };
}

/** Presses a button, and lets the storage and the calls that follow from it settle. */

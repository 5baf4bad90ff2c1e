import { useMemo } from "react";
import type { Registration } from "../../core/contracts/registrations";
import type { EventEntry, Submission } from "../../core/contracts/submissions";
import { hasListChanged } from "../../core/submissions/rules";
import { type ListChange, type ListVersion, listOutbox, ofKind } from "./listOutbox";
import { useEventEntries } from "./listQueries";
import { type DeviceList, saveList, useLists } from "./lists";
import { discardUnsaved, findUnsaved, keepUnsaved } from "./unsavedLists";

export interface ListAlert extends EventEntry {
  tournamentId: string;
  submission: Submission;
  list: DeviceList;
  /** The submission of this very version, if it is on its way or was refused. */
  attempt?: ListChange<"submit">;
}

type Attempt = ListChange<"submit">["item"];

const seatIn = (entries: EventEntry[], registrationId: string) =>
  entries.find(({ registration }) => registration.id === registrationId)?.registration;

/** The submissions that the server doesn't have: waiting, or refused. */
export function useUnsentSubmissions() {
  const changes = listOutbox.useOwn();
  const { data: entries } = useEventEntries();
  return useMemo(() => {
    // One that has arrived may still wait for its reply. And having been too late is no longer
    // news once the organizer has let the player in.
    const isOvertaken = ({ id, item, refusal }: ListChange<"submit">) => {
      const seat = seatIn(entries ?? [], item.registrationId);
      return seat?.submissionId === id || (refusal?.code === "deadline" && seat?.listReopened);
    };
    return ofKind(changes, "submit").filter((attempt) => !isOvertaken(attempt));
  }, [changes, entries]);
}

/** One for each event whose submitted list has since been edited. It needs no connection. */
export function useListAlerts(): ListAlert[] {
  const { data: entries } = useEventEntries();
  const { data: lists } = useLists();
  const attempts = useUnsentSubmissions();
  return useMemo(
    () =>
      (entries ?? []).flatMap(({ tournament, registration, submission }) => {
        const list = lists?.find(({ id }) => id === registration.listId);
        if (!list || !submission || !hasListChanged(tournament, registration, list.contentHash)) {
          return [];
        }
        const attempt = attempts.find(
          ({ item }) =>
            item.registrationId === registration.id && item.list.contentHash === list.contentHash,
        );
        return { tournamentId: tournament.id, tournament, registration, submission, list, attempt };
      }),
    [entries, lists, attempts],
  );
}

export type SubmitOutcome =
  { state: "sent" | "queued" } | { state: "refused"; attempt: ListChange; message: string };

/** The registrations whose submission a screen is waiting for, and will report itself. */
const awaited = new Set<string>();

/** By submission id: those whose arrival nobody has been told of. */
const unreported = new Map<string, Attempt & { wasTakenBack?: boolean }>();
const reported = new Set<string>();

/** Queues exactly this version behind its unsent edits, and says how far it got. */
export async function submitList(
  eventName: string,
  { id: registrationId, tournamentId }: Registration,
  { unsent: _, ...list }: ListVersion & Pick<DeviceList, "unsent">,
): Promise<SubmitOutcome> {
  const item = { kind: "submit", list, registrationId, tournamentId, eventName } as const;
  awaited.add(registrationId);
  try {
    const id = await listOutbox.add(
      item,
      (earlier) => earlier.kind === "submit" && earlier.registrationId === registrationId,
    );
    await listOutbox.flush();
    const attempt = listOutbox.own().find((entry) => entry.id === id);
    if (!attempt) return { state: "sent" };
    if (attempt.refusal) return { state: "refused", attempt, message: attempt.refusal.message };
    unreported.set(id, item);
    return { state: "queued" };
  } finally {
    awaited.delete(registrationId);
  }
}

/** The device can't know that an attempt hasn't got through, so `takeArrivals` keeps watch. */
export async function takeBackSubmissions(picks: (attempt: Attempt) => boolean) {
  for (const { id, item } of ofKind(listOutbox.own(), "submit")) {
    if (!picks(item)) continue;
    unreported.set(id, { ...item, wasTakenBack: true });
    await listOutbox.remove(id);
  }
}

/** The submissions that had to wait, or were taken back, and now stand. Each is given once. */
export function takeArrivals(entries: EventEntry[], changes: ListChange[]) {
  const waiting = ofKind(changes, "submit");
  for (const { id, item } of waiting) {
    const isNew = !awaited.has(item.registrationId) && !unreported.has(id);
    if (isNew && !reported.has(id)) unreported.set(id, item);
  }
  const arrived = [...unreported].filter(
    ([id, { registrationId }]) => seatIn(entries, registrationId)?.submissionId === id,
  );
  for (const [id] of arrived) {
    unreported.delete(id);
    reported.add(id);
  }
  return arrived.map(([, attempt]) => attempt);
}

/**
 * Puts the submitted version back. Unsaved edits go, and so does a waiting submission of later
 * ones to any event that holds this version. Resolves to a function that brings the edits back.
 */
export async function restoreSubmitted({ list, submission }: ListAlert, entries: EventEntry[]) {
  await takeBackSubmissions(
    (attempt) =>
      attempt.list.id === list.id &&
      seatIn(entries, attempt.registrationId)?.submittedHash === submission.contentHash,
  );
  const unsaved = findUnsaved(list.id);
  const restored = await saveList(list.id, submission, list.contentHash);
  await discardUnsaved(list.id);
  return async () => {
    await saveList(list.id, list, restored.contentHash);
    if (unsaved) await keepUnsaved(unsaved);
  };
}

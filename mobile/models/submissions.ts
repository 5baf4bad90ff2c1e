import { useMemo } from "react";
import type { Registration } from "../../core/contracts/registrations";
import type { EventEntry, Submission } from "../../core/contracts/submissions";
import { hasListChanged } from "../../core/submissions/rules";
import { type ListChange, type ListVersion, listOutbox, ofKind } from "./listOutbox";
import { useEventEntries } from "./listQueries";
import { type DeviceList, useLists } from "./lists";

export interface ListAlert extends EventEntry {
  tournamentId: string;
  submission: Submission;
  list: DeviceList;
  /** The submission of this very version, if it is on its way or was refused. */
  attempt?: ListChange<"submit">;
}

/** The submissions that the server doesn't have: waiting, or refused. */
export function useUnsentSubmissions() {
  const changes = listOutbox.useOwn();
  const { data: entries } = useEventEntries();
  return useMemo(() => {
    const reopened = entries?.filter(({ registration }) => registration.listReopened) ?? [];
    // Having been too late is no longer news once the organizer has let the player in.
    const isOvertaken = ({ item, refusal }: ListChange<"submit">) =>
      refusal?.code === "deadline" &&
      reopened.some(({ registration }) => registration.id === item.registrationId);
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

/** Queues exactly this version behind its unsent edits, and says how far it got. */
export async function submitList(
  eventName: string,
  { id: registrationId, tournamentId }: Registration,
  { unsent: _, ...list }: ListVersion & Pick<DeviceList, "unsent">,
): Promise<SubmitOutcome> {
  const id = await listOutbox.add(
    { kind: "submit", list, registrationId, tournamentId, eventName },
    (earlier) => earlier.kind === "submit" && earlier.registrationId === registrationId,
  );
  await listOutbox.flush();
  const attempt = listOutbox.own().find((entry) => entry.id === id);
  if (!attempt) return { state: "sent" };
  return attempt.refusal
    ? { state: "refused", attempt, message: attempt.refusal.message }
    : { state: "queued" };
}

import { useMemo, useState } from "react";
import { findEarlierVersion, newVersionOf } from "../../../core/lists";
import { isNewVersion, needsList } from "../../../core/submissions/rules";
import { useEventEntries } from "../../models/listQueries";
import { useLists } from "../../models/lists";
import type { PasteParams } from "../armies/listPaths";
import { windowNow } from "../armies/useListDeadline";
import type { PastedList } from "./usePastedList";

export type PasteOutcome = ReturnType<typeof usePasteOutcome>;

/** What saving a paste would do: which list it makes or updates, and which events can take it. */
export function usePasteOutcome(
  { list: read, chosenDisposition }: PastedList,
  params: PasteParams,
  newId: string,
) {
  // The list that this paste has just become is no earlier version of it.
  const lists = useLists().data?.filter(({ id }) => id !== newId);
  const entries = useEventEntries().data ?? [];
  /** By the id of the list that was asked about: whether the paste updates it. */
  const [answers, setAnswers] = useState<Record<string, boolean>>({});
  const [keepsCorrections, setKeepsCorrections] = useState(true);

  const likely = read && lists && !params.list ? findEarlierVersion(lists, read) : undefined;
  const updatedId = likely && answers[likely.id] ? likely.id : params.list;
  const earlier = lists?.find(({ id }) => id === updatedId);
  const text = read?.rawText;
  const version = useMemo(
    () => (earlier && text ? newVersionOf(earlier, text) : undefined),
    [earlier, text],
  );

  const wouldEmpty = !!earlier?.units.length && read?.units.length === 0 && !version?.isSame;
  const merged = version && ((!keepsCorrections && version.uncorrected) || version.list);
  const disposition = chosenDisposition ?? merged?.disposition ?? "";
  const isSame = !!version?.isSame && disposition === earlier?.disposition;

  return {
    /** A list that this may be a new version of, until the player has said. */
    question: likely && !(likely.id in answers) ? likely : undefined,
    answer: (updates: boolean) => likely && setAnswers({ ...answers, [likely.id]: updates }),
    earlier,
    isSame,
    wouldEmpty,
    corrections: version?.uncorrected && { value: keepsCorrections, onChange: setKeepsCorrections },
    /** Undefined while there is nothing to save. */
    list: wouldEmpty ? undefined : merged ? { ...merged, disposition } : read,
    events: entries.filter(
      ({ tournament, registration }) =>
        (params.event
          ? tournament.id === params.event
          : !!earlier && registration.listId === earlier.id) &&
        needsList(tournament, registration) &&
        windowNow(tournament, registration) !== "closed" &&
        !(isSame && earlier && !isNewVersion(registration, earlier)),
    ),
  };
}

import { Notice, Section, SwitchRow } from "../../components";
import { t } from "../../i18n";
import type { DeviceList } from "../../models/lists";
import { useHasUnsaved } from "../../models/unsavedLists";
import { ListDifferences } from "../armies/ListDifferences";
import type { PasteOutcome } from "./usePasteOutcome";

/** What a paste changes in the list that it updates. */
export function VersionPreview({
  outcome,
  earlier,
}: {
  outcome: PasteOutcome;
  earlier: DeviceList;
}) {
  const { list, isSame, wouldEmpty, corrections, events } = outcome;
  const hasUnsaved = useHasUnsaved(earlier.id);
  const names = { list: earlier.name };
  if (wouldEmpty) return <Notice tone="bad" message={t("lists.paste.noUnits", names)} />;
  if (isSame) return <Notice tone="good" message={t("lists.paste.same", names)} />;
  if (!list) return null;

  // Resubmitting also sends what was changed before this paste.
  const held = events.find(({ registration }) => registration.listId === earlier.id);
  const title = held?.submission
    ? t("lists.compare.sinceSubmitted", { event: held.tournament.name })
    : t("lists.compare.title");
  return (
    <>
      {hasUnsaved && <Notice tone="attention" message={t("lists.paste.replacesUnsaved")} />}
      {corrections && (
        <SwitchRow
          first
          last
          title={t("lists.paste.corrections")}
          subtitle={t("lists.paste.correctionsHint")}
          {...corrections}
        />
      )}
      <Section title={title}>
        <ListDifferences
          before={held?.submission ?? earlier}
          after={list}
          eventLimit={held?.tournament.pointsLimit}
        />
      </Section>
    </>
  );
}

import Replace from "lucide-react-native/icons/replace";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { useState } from "react";
import type { ImportedList } from "../../../core/contracts/imports";
import { ConfirmSheet, EmptyState, Group, Section } from "../../components";
import { t } from "../../i18n";
import { ImportedListRow } from "./ImportedListRow";

interface Props {
  report: ImportedList[];
  onReplace: (list: { id: string; contentHash: string }) => void;
}

const wasTaken = ({ outcome }: ImportedList) =>
  ["created", "updated", "unchanged"].includes(outcome);

/** What an import took, and what it skipped and why. */
export function ImportReport({ report, onReplace }: Props) {
  const [replacing, setReplacing] = useState<ImportedList>();
  if (report.length === 0) return <EmptyState icon={ScrollText} title={t("imports.emptyTitle")} />;

  const sections = [
    { title: t("imports.skipped"), entries: report.filter((entry) => !wasTaken(entry)) },
    { title: t("imports.taken"), entries: report.filter(wasTaken) },
  ].filter(({ entries }) => entries.length > 0);

  function replace() {
    const list = replacing?.list;
    if (list) onReplace(list);
    setReplacing(undefined);
  }

  return (
    <>
      {sections.map(({ title, entries }) => (
        <Section key={title} title={title}>
          <Group>
            {entries.map((entry) => (
              <ImportedListRow
                key={entry.externalId}
                entry={entry}
                onReplace={() => setReplacing(entry)}
              />
            ))}
          </Group>
        </Section>
      ))}
      <ConfirmSheet
        danger
        visible={replacing !== undefined}
        onClose={() => setReplacing(undefined)}
        icon={Replace}
        title={t("imports.replaceTitle")}
        message={replacing && t("imports.replaceMessage", { name: replacing.name })}
        confirmTitle={t("imports.replaceConfirm")}
        onConfirm={replace}
      />
    </>
  );
}

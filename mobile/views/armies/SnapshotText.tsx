import { useMemo } from "react";
import { type ListContent, listAsText } from "../../../core/lists";
import { Group, Section, Text } from "../../components";
import { t } from "../../i18n";

/** The pasted original while it holds true, and otherwise a text written from the units. */
export function SnapshotText({ list }: { list: ListContent }) {
  const { text, originalOutdated } = useMemo(() => listAsText(list), [list]);
  return (
    <Section title={t("review.text")}>
      {originalOutdated && <Text quiet>{t("review.rewritten")}</Text>}
      <Group padded>
        <Text selectable>{text.trim()}</Text>
      </Group>
    </Section>
  );
}

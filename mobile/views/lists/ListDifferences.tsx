import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useMemo } from "react";
import {
  type ListContent,
  type ListFieldChange,
  type ListUnit,
  compareLists,
  totalPoints,
} from "../../../core/lists";
import { Column, Emblem, FactRow, Group, ListRow, Section, Text } from "../../components";
import { t } from "../../i18n";
import { TextDifferences } from "./TextDifferences";
import { describeUnit, figure, signed } from "./wording";

const looks = {
  added: { icon: Plus, tone: "good" },
  removed: { icon: Minus, tone: "bad" },
  changed: { icon: Pencil, tone: "attention" },
} as const;

const arrow = (before: string, after: string) => t("lists.compare.beforeAfter", { before, after });

function wordsFor(value: ListFieldChange["before"]) {
  if (typeof value === "number") return figure(value);
  return [value].flat().join(", ") || t("lists.notSet");
}

function UnitDifference({ before, after }: { before?: ListUnit; after?: ListUnit }) {
  const kind = before && after ? "changed" : after ? "added" : "removed";
  const difference = (after?.points ?? 0) - (before?.points ?? 0);
  const versions = [before, after].filter((unit) => unit !== undefined);
  const [first = "", second] = versions.map(describeUnit);
  return (
    <ListRow
      leading={<Emblem {...looks[kind]} size={32} />}
      title={versions[0]?.name ?? ""}
      subtitle={`${t(`lists.compare.${kind}`)}: ${second ? arrow(first, second) : first}`}
      trailing={
        difference !== 0 && (
          <Text variant="figure" tone={looks[kind].tone}>
            {signed(difference)}
          </Text>
        )
      }
    />
  );
}

/** Header fields, units and text, as they differ between two versions of a list. */
export function ListDifferences({ before, after }: { before: ListContent; after: ListContent }) {
  const comparison = useMemo(() => compareLists(before, after), [before, after]);
  if (comparison.same) return <Text quiet>{t("lists.compare.same")}</Text>;
  const units = [
    ...comparison.added.map((unit) => ({ after: unit })),
    ...comparison.removed.map((unit) => ({ before: unit })),
    ...comparison.changed,
  ];
  const total = (list: ListContent) => figure(totalPoints(list));
  return (
    <>
      <Group padded>
        <Column>
          {comparison.fields.map((change) => (
            <FactRow
              key={change.field}
              label={t(`lists.field.${change.field}`)}
              value={arrow(wordsFor(change.before), wordsFor(change.after))}
            />
          ))}
          {comparison.reordered && (
            <FactRow label={t("lists.field.units")} value={t("lists.compare.reordered")} />
          )}
          <FactRow
            label={t("lists.field.total")}
            value={comparison.pointsDifference ? arrow(total(before), total(after)) : total(after)}
            tone={totalPoints(after) > after.pointsLimit ? "bad" : undefined}
          />
        </Column>
      </Group>
      {units.length > 0 && (
        <Group>
          {units.map((unit, index) => (
            <UnitDifference key={index} {...unit} />
          ))}
        </Group>
      )}
      {comparison.textChanged && (
        <Section title={t("lists.compare.text")}>
          <TextDifferences before={before.rawText} after={after.rawText} />
        </Section>
      )}
    </>
  );
}

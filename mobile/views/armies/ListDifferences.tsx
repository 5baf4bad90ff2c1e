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
import { describeGear, describeUnit, describeWarlord, figure, fromTo, signed } from "./wording";

const looks = {
  added: { icon: Plus, tone: "good" },
  removed: { icon: Minus, tone: "bad" },
  changed: { icon: Pencil, tone: "attention" },
} as const;

function wordsFor(value: ListFieldChange["before"]) {
  if (typeof value === "number") return figure(value);
  return [value].flat().join(", ") || t("lists.notSet");
}

interface UnitProps {
  kind: keyof typeof looks;
  unit: ListUnit;
  later?: ListUnit;
  /** What it has lost and gained, in words. */
  gear?: string;
}

function UnitDifference({ kind, unit, later = unit, gear }: UnitProps) {
  const difference = {
    added: unit.points,
    removed: -unit.points,
    changed: later.points - unit.points,
  }[kind];
  return (
    <ListRow
      leading={<Emblem {...looks[kind]} size={32} />}
      title={unit.name}
      subtitle={`${t(`lists.compare.${kind}`)}: ${describeUnit(unit, later)}`}
      trailing={
        difference !== 0 && (
          <Text variant="figure" tone={looks[kind].tone}>
            {signed(difference)}
          </Text>
        )
      }
    >
      {!!gear && <Text bold>{gear}</Text>}
    </ListRow>
  );
}

interface Props {
  before: ListContent;
  after: ListContent;
  /** Where there is one, the total is measured against it. */
  eventLimit?: number | null;
  /** For a reader who must not be shown a pasted text that the list has outgrown. */
  withoutText?: boolean;
}

/** Header fields, units and text, as they differ between two versions of a list. */
export function ListDifferences({ before, after, eventLimit, withoutText }: Props) {
  const comparison = useMemo(() => compareLists(before, after), [before, after]);
  if (comparison.same) return <Text quiet>{t("lists.compare.same")}</Text>;
  const units: UnitProps[] = [
    ...comparison.added.map((unit) => ({ kind: "added" as const, unit })),
    ...comparison.removed.map((unit) => ({ kind: "removed" as const, unit })),
    ...comparison.changed.map((pair) => ({
      kind: "changed" as const,
      unit: pair.before,
      later: pair.after,
      gear: describeGear(pair),
    })),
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
              value={fromTo(wordsFor(change.before), wordsFor(change.after))}
            />
          ))}
          {comparison.warlord && (
            <FactRow
              label={t("lists.compare.warlord")}
              value={describeWarlord(comparison.warlord)}
            />
          )}
          {comparison.reordered && (
            <FactRow label={t("lists.field.units")} value={t("lists.compare.reordered")} />
          )}
          <FactRow
            label={t("lists.field.total")}
            value={fromTo(total(before), total(after))}
            tone={totalPoints(after) > (eventLimit ?? after.pointsLimit) ? "bad" : undefined}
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
      {comparison.textChanged && !withoutText && (
        <Section title={t("lists.compare.text")}>
          <TextDifferences before={before.rawText} after={after.rawText} />
        </Section>
      )}
    </>
  );
}

import { useState } from "react";
import { type Measure, formsScoreGroups, measureSchema } from "../../../core/contracts/formats";
import { Field, Segments } from "../../components";
import { t } from "../../i18n";
import { PriorityList } from "../rounds/PriorityList";

interface Props {
  value: Measure[];
  onChange: (ranking: Measure[]) => void;
}

/** The first measure is a choice of two, so that no order of the rows makes a wrong ranking. */
export function CustomRanking({ value: ranking, onChange }: Props) {
  const [first = "points", ...tieBreaks] = ranking;
  // A measure that is switched off keeps its row's place.
  const [order, setOrder] = useState(() => [...new Set([...ranking, ...measureSchema.options])]);
  const rows = order
    .filter((measure) => measure !== first)
    .map((rule) => ({ rule, enabled: tieBreaks.includes(rule) }));
  return (
    <>
      <Field label={t("formats.rankedBy")}>
        <Segments<Measure>
          label={t("formats.rankedBy")}
          options={measureSchema.options
            .filter(formsScoreGroups)
            .map((value) => ({ value, label: t(`standings.measures.${value}`) }))}
          value={first}
          onChange={(chosen) => onChange([chosen, ...tieBreaks.filter((each) => each !== chosen)])}
        />
      </Field>
      <Field label={t("formats.tieBreaks")}>
        <PriorityList
          rules={rows}
          hint={t("formats.tieBreakHint")}
          onChange={(changed) => {
            setOrder([...changed.map(({ rule }) => rule), first]);
            onChange([first, ...changed.filter(({ enabled }) => enabled).map(({ rule }) => rule)]);
          }}
          describe={({ rule, enabled }, place, shown) => ({
            title: t(`formats.measures.${rule}`),
            subtitle: enabled
              ? t("formats.tieBreak", {
                  place: shown.slice(0, place + 1).filter((row) => row.enabled).length,
                })
              : t("formats.unused"),
          })}
        />
      </Field>
    </>
  );
}

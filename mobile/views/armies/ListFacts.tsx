import type { ReactNode } from "react";
import { type ListContent, pointsOver, totalPoints } from "../../../core/lists";
import { Column, FactRow, Group } from "../../components";
import { t } from "../../i18n";
import { figure } from "./wording";

interface Props {
  list: ListContent;
  /** For a text that states no limit. */
  withoutLimit?: boolean;
  /** Rows that come before the list's own. */
  children?: ReactNode;
}

export function ListFacts({ list, withoutLimit, children }: Props) {
  const over = withoutLimit ? 0 : pointsOver(list);
  const total = t(withoutLimit ? "lists.points.alone" : "lists.points.total", {
    total: figure(totalPoints(list)),
    limit: figure(list.pointsLimit),
  });
  const facts = {
    faction: list.faction,
    detachments: list.detachments.join(", "),
    disposition: list.disposition,
  };
  return (
    <Group padded>
      <Column>
        {children}
        {(["faction", "detachments", "disposition"] as const).map((field) => (
          <FactRow
            key={field}
            label={t(`lists.field.${field}`)}
            value={facts[field] || t("lists.notSet")}
            tone={facts[field] ? undefined : "neutral"}
          />
        ))}
        <FactRow
          label={t("lists.field.total")}
          value={over ? `${total}, ${t("lists.points.overBy", { points: figure(over) })}` : total}
          tone={over ? "bad" : undefined}
        />
      </Column>
    </Group>
  );
}

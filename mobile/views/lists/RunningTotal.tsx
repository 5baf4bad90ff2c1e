import { useWatch } from "react-hook-form";
import { totalPoints } from "../../../core/lists";
import { Column, ProgressBar, Row, Text } from "../../components";
import { t } from "../../i18n";
import { figure } from "../armies/wording";
import { useListFields } from "./useListForm";

/** Sums what has been typed so far: an empty field counts as nothing. */
export const typedTotal = (units: { points: number | null }[]) =>
  totalPoints({ units: units.map(({ points }) => ({ points: points || 0 })) });

export function RunningTotal() {
  const { control } = useListFields();
  const [units, typedLimit] = useWatch({ control, name: ["units", "pointsLimit"] });
  const total = typedTotal(units);
  const limit = typedLimit || 0;
  const over = total > limit;
  const tone = over ? "bad" : undefined;
  const words = t("lists.points.total", { total: figure(total), limit: figure(limit) });
  return (
    <Column flex gap="tiny">
      <Row wrap accessible role="status" justify="space-between" align="baseline" gap="tiny">
        <Text variant="figure" tone={tone}>
          {figure(total)} / {figure(limit)}
        </Text>
        <Text variant="caption" quiet bold={over} tone={tone}>
          {t(over ? "lists.points.over" : "lists.points.left", {
            points: figure(Math.abs(limit - total)),
          })}
        </Text>
      </Row>
      <ProgressBar label={words} total={limit} segments={[{ value: total, tone }]} />
    </Column>
  );
}

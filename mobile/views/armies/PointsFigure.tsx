import { Column, Text } from "../../components";
import { t } from "../../i18n";
import { figure } from "./wording";

/** A list's total above its limit, for the right of a row. */
export function PointsFigure({ total, limit }: { total: number; limit: number }) {
  const over = total > limit;
  const tone = over ? "bad" : undefined;
  return (
    <Column align="flex-end">
      <Text variant="figure" tone={tone}>
        {figure(total)}
      </Text>
      <Text variant="caption" quiet tabular tone={tone}>
        {over
          ? t("lists.points.overBy", { points: figure(total - limit) })
          : t("lists.points.ofLimit", { limit: figure(limit) })}
      </Text>
    </Column>
  );
}

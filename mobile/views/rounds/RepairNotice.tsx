import { listInWords } from "../../../core/rounds/wording";
import { Notice } from "../../components";
import { t } from "../../i18n";
import type { Disruptions } from "./useDisruptions";

interface Props {
  disruptions: Disruptions;
  /** Absent for a judge, who can't repair a round. */
  onRepair?: () => void;
}

const NAMED = 3;

export function RepairNotice({ disruptions, onRepair }: Props) {
  const { droppedAt, abandonedTables: tables, unseated } = disruptions;
  const dropped = [...droppedAt.values()].flat();
  if (dropped.length + unseated.length === 0) return null;
  const about = (key: "dropped" | "unseated", names: string[]) =>
    names.length > 0 &&
    t(`repair.${key}`, { count: names.length, names: listInWords(names, NAMED) });
  const sentences = [
    about("dropped", dropped),
    about("unseated", unseated),
    t(onRepair ? "repair.wayOut" : "repair.byOrganizer"),
  ];
  return (
    <Notice
      tone="attention"
      title={
        tables.length > 0
          ? t("repair.abandoned", { count: tables.length, tables: listInWords(tables, NAMED) })
          : t("repair.noSeat")
      }
      message={sentences.filter(Boolean).join(" ")}
      actions={onRepair ? [{ title: t("repair.open"), onPress: onRepair }] : []}
    />
  );
}

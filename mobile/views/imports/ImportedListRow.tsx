import { router } from "expo-router";
import type { ImportedList } from "../../../core/contracts/imports";
import { Badge, Button, ListRow, type Tone } from "../../components";
import { t } from "../../i18n";
import { listPaths } from "../armies/listPaths";
import { describeArmy } from "../armies/wording";

const tones: Record<ImportedList["outcome"], Tone> = {
  created: "good",
  updated: "accent",
  unchanged: "neutral",
  edited: "attention",
  unsent: "attention",
  refused: "bad",
};

function describe({ outcome, reason, list }: ImportedList) {
  if (outcome === "edited" || outcome === "unsent") return t(`imports.${outcome}`);
  return list ? describeArmy(list) : reason;
}

interface Props {
  entry: ImportedList;
  onReplace: () => void;
}

export function ImportedListRow({ entry, onReplace }: Props) {
  const { name, outcome, list } = entry;
  return (
    <ListRow
      title={name}
      badges={<Badge tone={tones[outcome]} title={t(`imports.outcome.${outcome}`)} />}
      subtitle={describe(entry)}
      chevron={list !== null}
      onPress={list ? () => router.push(listPaths.edit(list.id)) : undefined}
    >
      {outcome === "edited" && (
        <Button compact variant="tinted" title={t("imports.replace")} onPress={onReplace} />
      )}
    </ListRow>
  );
}

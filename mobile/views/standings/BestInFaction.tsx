import Award from "lucide-react-native/icons/award";
import { useState } from "react";
import type { Standing } from "../../../core/contracts/standings";
import { listInWords } from "../../../core/rounds/wording";
import { bestInFaction } from "../../../core/standings/bestInFaction";
import { Group, Icon, ListRow, Sheet, Text } from "../../components";
import { t } from "../../i18n";

/** One row under the podium, so that 28 factions don't push the standings off the screen. */
export function BestInFaction({ standings }: { standings: Standing[] }) {
  const [open, setOpen] = useState(false);
  const winners = bestInFaction(standings);
  if (winners.length === 0) return null;
  const title = t("standings.bestInFaction.title");
  return (
    <>
      <ListRow
        first
        last
        chevron
        title={title}
        subtitle={t("standings.bestInFaction.count", { count: winners.length })}
        leading={<Icon icon={Award} size={24} tone="attention" />}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} onClose={() => setOpen(false)} title={title}>
        <Group>
          {winners.map(({ faction, names, rank }) => (
            <ListRow
              key={faction}
              title={listInWords(names)}
              subtitle={faction}
              trailing={
                <Text quiet tabular>
                  {t("standings.bestInFaction.place", { rank })}
                </Text>
              }
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}

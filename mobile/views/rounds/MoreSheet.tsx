import Flag from "lucide-react-native/icons/flag";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { RoundSummary } from "../../../core/contracts/rounds";
import type { Tournament } from "../../../core/contracts/tournaments";
import { latestPublished } from "../../../core/rounds/published";
import { Group, Icon, ListRow, Sheet } from "../../components";
import { t } from "../../i18n";
import type { ControlSheet } from "./ControlHeader";

interface Props {
  tournament: Tournament;
  rounds: RoundSummary[];
  visible: boolean;
  onOpen: (sheet: ControlSheet) => void;
  onClose: () => void;
}

/** What is seldom needed and touches the whole hall, kept away from the tools of every round. */
export function MoreSheet({ tournament, rounds, onOpen, ...sheet }: Props) {
  const latest = latestPublished(rounds);
  return (
    <Sheet {...sheet} title={t("rounds.more")}>
      <Group>
        {latest && (
          <ListRow
            tone="bad"
            title={t("rounds.takeBack.open", { number: latest.number })}
            subtitle={t("rounds.takeBack.hint")}
            leading={<Icon icon={Undo2} tone="bad" />}
            onPress={() => onOpen({ kind: "takeBack", roundId: latest.id })}
          />
        )}
        {tournament.state === "running" && latest?.state === "closed" && (
          <ListRow
            tone="bad"
            title={t("rounds.endEarly.open")}
            subtitle={t("rounds.endEarly.hint")}
            leading={<Icon icon={Flag} tone="bad" />}
            onPress={() => onOpen({ kind: "endEarly" })}
          />
        )}
      </Group>
    </Sheet>
  );
}

import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Logs from "lucide-react-native/icons/logs";
import Radio from "lucide-react-native/icons/radio";
import Users from "lucide-react-native/icons/users";
import Wrench from "lucide-react-native/icons/wrench";
import { isOver } from "../../../core/events/entry";
import { may } from "../../../core/rights";
import { latestPublished } from "../../../core/rounds/published";
import { type EventPage, screenPaths } from "../../../core/screenPaths";
import { PillBar, PillButton } from "../../components";
import { t } from "../../i18n";
import { useRoster } from "../../models/tournaments";
import { ExportTools } from "../standings/ExportTools";
import { RoundPicker, type RoundPickerProps } from "./RoundPicker";

export type ControlSheet =
  | { kind: "rules" | "more" | "endEarly" }
  // The round is fixed when the sheet opens, so that another device can't change what goes.
  | { kind: "takeBack" | "repair"; roundId: string };

interface Props extends RoundPickerProps {
  onOpen: (sheet: ControlSheet) => void;
}

/** The strip of rounds, latest first, and the tools that the reader may use. */
export function ControlHeader({ onOpen, ...props }: Props) {
  const { tournament, rounds } = props;
  const { id, state } = tournament;
  const pairs = may(tournament, "pairing");
  const applicants = useRoster(id).data?.applicants.length;
  const waiting = may(tournament, "requests") ? applicants : undefined;
  const latest = latestPublished(rounds);
  const shown = rounds.find((round) => round.id === props.shownId);
  const go = (page: EventPage) => () => router.navigate(screenPaths.eventPage(id, page));
  return (
    <>
      <RoundPicker {...props} />
      <PillBar>
        <PillButton icon={Users} title={t("roster.title")} count={waiting} onPress={go("roster")} />
        {pairs && shown?.state === "published" && state === "running" && (
          <PillButton
            icon={Wrench}
            title={t("repair.short")}
            onPress={() => onOpen({ kind: "repair", roundId: shown.id })}
          />
        )}
        {pairs && !isOver(tournament) && (
          <PillButton
            icon={ListOrdered}
            title={t("rounds.rules.short")}
            onPress={() => onOpen({ kind: "rules" })}
          />
        )}
        {latest && <PillButton icon={Radio} title={t("rounds.liveTables")} onPress={go("live")} />}
        {latest && shown?.state !== "draft" && (
          <ExportTools tournament={tournament} round={shown} />
        )}
        <PillButton icon={Logs} title={t("log.title")} onPress={go("log")} />
        {pairs && latest && state !== "cancelled" && (
          <PillButton
            icon={Ellipsis}
            title={t("rounds.more")}
            onPress={() => onOpen({ kind: "more" })}
          />
        )}
      </PillBar>
    </>
  );
}

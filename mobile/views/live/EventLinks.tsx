import { router } from "expo-router";
import Monitor from "lucide-react-native/icons/monitor";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Trophy from "lucide-react-native/icons/trophy";
import { type ReactNode, memo } from "react";
import { screenPaths } from "../../../core/screenPaths";
import { PillBar, PillButton } from "../../components";
import { t } from "../../i18n";
import { openStandings } from "./openStandings";

interface Props {
  tournamentId: string;
  isStaff: boolean;
  /** Further pills, after the first. */
  children?: ReactNode;
}

export const EventLinks = memo(function EventLinks({ tournamentId, isStaff, children }: Props) {
  return (
    <PillBar>
      {isStaff && (
        <PillButton
          icon={SlidersHorizontal}
          title={t("live.links.control")}
          onPress={() => router.navigate(screenPaths.eventPage(tournamentId, "control"))}
        />
      )}
      {children}
      <PillButton
        icon={Monitor}
        title={t("live.links.board")}
        onPress={() => router.push(screenPaths.eventPage(tournamentId, "board"))}
      />
      <PillButton
        icon={Trophy}
        title={t("live.links.standings")}
        onPress={() => openStandings(tournamentId)}
      />
    </PillBar>
  );
});

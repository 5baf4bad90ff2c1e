import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import SearchX from "lucide-react-native/icons/search-x";
import { screenPaths } from "../../../core/screenPaths";
import { EmptyState } from "../../components";
import { t } from "../../i18n";
import { Pending } from "../shared/Loaded";
import type { ShownRound } from "./useShownRound";

interface Props {
  tournamentId: string;
  shown: ShownRound;
  mayPair: boolean;
  searching: boolean;
  onShowAll?(): void;
}

/** Why the list has no rows, and what to do about it. */
export function NoTables({ tournamentId, shown, mayPair, searching, onShowAll }: Props) {
  if (shown.rounds?.length === 0) {
    const onPress = () => router.push(screenPaths.eventPage(tournamentId, "control"));
    return (
      <EmptyState
        icon={Hourglass}
        title={t("live.empty.noRoundsTitle")}
        message={t(mayPair ? "live.empty.noRoundsOrganizer" : "live.empty.noRoundsMessage")}
        action={mayPair ? { title: t("live.links.control"), onPress } : undefined}
      />
    );
  }
  if (!shown.round) return <Pending query={shown.query} />;
  return (
    <EmptyState
      icon={SearchX}
      title={t("live.empty.noTablesTitle")}
      message={t(searching ? "live.empty.noHitsMessage" : "live.empty.noTablesMessage")}
      action={onShowAll && { title: t("live.empty.showAll"), onPress: onShowAll }}
    />
  );
}

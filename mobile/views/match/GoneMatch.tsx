import { router } from "expo-router";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { Match } from "../../../core/contracts/matches";
import { findOwnMatch } from "../../../core/live/tables";
import { otherSide, seatOf, sideOf } from "../../../core/matches/sides";
import { screenPaths } from "../../../core/screenPaths";
import { EmptyState } from "../../components";
import { t } from "../../i18n";
import { useRound, useRounds, useRunningEvents } from "../../models/rounds";
import { useSession } from "../../utils/session";

/** The props of an `EmptyState` that leads to the reader's table, if they have one. */
function useWayTo(match: Match | null | undefined) {
  const userId = useSession().user?.id;
  const side = match?.playerBId && sideOf(match, userId);
  if (!match || !side) return undefined;
  const seat = { table: match.table, name: seatOf(match, otherSide(side)).name };
  const onPress = () => router.replace(screenPaths.match(match.id));
  return {
    message: t("match.gone.reseated", seat),
    action: { title: t("match.gone.toTable", seat), onPress },
  };
}

function TakenBack({ tournamentId }: { tournamentId: string }) {
  const open = useRounds(tournamentId).data?.find(({ state }) => state === "published");
  const matches = useRound(open?.id).data?.matches ?? [];
  const toTable = useWayTo(findOwnMatch(matches, useSession().user?.id));
  const onPress = () => router.dismissTo(screenPaths.eventPage(tournamentId, "live"));
  return (
    <EmptyState
      icon={Undo2}
      title={t("match.gone.title")}
      message={t("match.gone.waiting")}
      action={{ title: t("match.gone.toRound"), onPress }}
      {...toTable}
    />
  );
}

/** Opened from an old notification or link, which names nothing but the match. */
function Unknown() {
  const events = useRunningEvents().data?.items ?? [];
  const toTable = useWayTo(
    events.find(({ round, match }) => match && round.state === "published")?.match,
  );
  return (
    <EmptyState
      icon={Undo2}
      title={t("match.gone.unknown")}
      action={{ title: t("match.gone.toEvents"), onPress: () => router.dismissTo("/") }}
      {...toTable}
    />
  );
}

export function GoneMatch({ tournamentId }: { tournamentId: string | undefined }) {
  return tournamentId ? <TakenBack tournamentId={tournamentId} /> : <Unknown />;
}

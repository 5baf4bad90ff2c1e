import { useLocalSearchParams } from "expo-router";
import Ban from "lucide-react-native/icons/ban";
import { useWindowDimensions } from "react-native";
import type { Tournament } from "../../../core/contracts/tournaments";
import { screenPaths } from "../../../core/screenPaths";
import { Column, EmptyState, Screen, space } from "../../components";
import { t } from "../../i18n";
import { useStandings } from "../../models/standings";
import { useTournament } from "../../models/tournaments";
import { useScreenAwake } from "../../utils/useScreenAwake";
import { type ShownRound, useShownRound } from "../live/useShownRound";
import { ConnectionBadge } from "../shared/ConnectionBadge";
import { Loaded, Pending } from "../shared/Loaded";
import { useDataAge } from "../shared/useDataAge";
import { BoardAnnouncement } from "./BoardAnnouncement";
import { BoardPages } from "./BoardPages";
import { BoardPanel } from "./BoardPanel";
import { BoardScale, scaleFor } from "./boardScale";

function Board({ tournament, shown }: { tournament: Tournament; shown: ShownRound }) {
  const { width, height } = useWindowDimensions();
  const standings = useStandings(tournament.id).data?.items ?? [];
  const scale = scaleFor(width, height);
  const beside = width > height;
  const { rounds, round, query } = shown;
  if (tournament.state === "cancelled")
    return <EmptyState icon={Ban} title={t("live.cancelled")} />;
  if (!round && rounds?.length !== 0) return <Pending query={query} />;

  return (
    <BoardScale value={scale}>
      <Column
        flex
        style={{
          flexDirection: beside ? "row-reverse" : "column",
          gap: space.large * scale,
          paddingBottom: space.large,
        }}
      >
        <BoardPanel tournament={tournament} round={round} beside={beside} />
        <Column flex gap="small">
          <BoardAnnouncement tournamentId={tournament.id} />
          <BoardPages
            round={round}
            standings={standings}
            ranking={tournament.ranking}
            completed={tournament.state === "completed"}
          />
        </Column>
      </Column>
    </BoardScale>
  );
}

/** For the screen on the venue's wall. Nobody needs to touch it all weekend. */
export function BoardScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTournament(id);
  const shown = useShownRound(id);
  const age = useDataAge(shown.query);
  useScreenAwake();
  return (
    <Screen
      maxWidth={Infinity}
      title={t("live.links.board")}
      subtitle={age}
      parent={screenPaths.event(id)}
      actions={<ConnectionBadge tournament={query.data} style={{ marginRight: space.small }} />}
    >
      <Loaded query={query}>
        {(tournament) => <Board tournament={tournament} shown={shown} />}
      </Loaded>
    </Screen>
  );
}

import { useLocalSearchParams } from "expo-router";
import { sideOf } from "../../../core/matches/sides";
import { may } from "../../../core/rights";
import { screenPaths } from "../../../core/screenPaths";
import { Notice, Row, Screen, Section, space } from "../../components";
import { t } from "../../i18n";
import { useMatch } from "../../models/matches";
import { usePendingScore } from "../../models/scores";
import { useTournament } from "../../models/tournaments";
import { useStranger } from "../../utils/serverTrust";
import { useSession } from "../../utils/session";
import { PinnedAnnouncement } from "../desk/Announcement";
import { TablesCall } from "../desk/TablesCall";
import { Scorecard } from "../scorecard/Scorecard";
import { ConnectionBadge } from "../shared/ConnectionBadge";
import { Pending, usableData } from "../shared/Loaded";
import { useDataAge } from "../shared/useDataAge";
import { StrangerNotice } from "../shell/StrangerNotice";
import { Battlefield } from "../terrain/Battlefield";
import { GoneMatch } from "./GoneMatch";
import { MatchHeading } from "./MatchHeading";
import { MatchTools } from "./MatchTools";
import { Missions } from "./Missions";
import { NewerRound } from "./NewerRound";
import { PendingScore } from "./PendingScore";
import { PlayerActions } from "./PlayerActions";
import { ReportCards } from "./ReportCards";
import { ScoreStatus } from "./ScoreStatus";
import { Scoreboard } from "./Scoreboard";

type MatchQuery = ReturnType<typeof useMatch>;

function LoadedMatch({
  match,
  round,
  query,
}: NonNullable<MatchQuery["data"]> & { query: MatchQuery }) {
  const { tournamentId, table } = match;
  const tournament = useTournament(tournamentId).data;
  const side = sideOf(match, useSession().user?.id);
  const stranger = useStranger();
  const age = useDataAge(query);
  const pending = usePendingScore(match.id);
  const closure =
    (tournament?.state === "cancelled" && t("match.cancelled")) ||
    (round.state === "draft" && t("match.draft"));
  const isGame = match.playerBId !== null;
  const isOpen = !closure && match.state !== "confirmed";
  // A player has their card at hand for the whole game. Everybody else reads the score first.
  const isPlaying = !!side && isOpen;
  const scoreboard = <Scoreboard match={match} tournament={tournament} />;

  return (
    <Screen
      scroll
      title={t("match.round", { round: match.roundNumber })}
      subtitle={age ?? tournament?.name}
      actions={
        <Row style={{ marginRight: space.small }}>
          <ConnectionBadge tournament={tournament} />
        </Row>
      }
      parent={screenPaths.eventPage(tournamentId, "live")}
      onRefresh={query.refetch}
      footer={isPlaying && <PlayerActions match={match} side={side} onMatchScreen />}
    >
      {stranger && <StrangerNotice stranger={stranger} />}
      {closure && <Notice tone="attention" message={closure} />}
      {round.state === "published" && <PinnedAnnouncement tournamentId={tournamentId} />}
      {side && round.state === "closed" && <NewerRound match={match} />}
      <MatchHeading match={match} round={round} event={tournament} />
      {side && !closure && <ScoreStatus match={match} side={side} />}
      {!side && pending && <PendingScore entry={pending} />}
      {side && <TablesCall match={match} />}
      {!isPlaying && scoreboard}
      {isGame && <Missions match={match} side={side} layout={round.layout} />}
      {!side && match.mismatch && <ReportCards match={match} />}
      {tournament && (
        <MatchTools
          match={match}
          tournament={tournament}
          isOpen={!closure}
          isBeingPlayed={!closure && round.state === "published"}
        />
      )}
      {isGame && (
        <Scorecard
          match={match}
          side={side}
          editable={isOpen && (!!side || may(tournament, "results"))}
        />
      )}
      {isPlaying && scoreboard}
      {isGame && (
        <Section title={t("terrain.title")}>
          <Battlefield tournamentId={tournamentId} table={table} />
        </Section>
      )}
    </Screen>
  );
}

function MatchById({ id }: { id: string }) {
  const query = useMatch(id);
  const found = usableData(query);
  if (found) return <LoadedMatch {...found} query={query} />;
  return (
    <Screen scroll title={t("match.title")}>
      {query.isGone ? <GoneMatch tournamentId={query.tournamentId} /> : <Pending query={query} />}
    </Screen>
  );
}

export function MatchScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MatchById key={id} id={id} />;
}

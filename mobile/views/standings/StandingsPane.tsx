import type { FlashListRef } from "@shopify/flash-list";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { createStore } from "zustand";
import type { Standing } from "../../../core/contracts/standings";
import type { Tournament } from "../../../core/contracts/tournaments";
import { searchFor } from "../../../core/search";
import {
  Column,
  EmptyState,
  GroupedList,
  NoMatches,
  PillBar,
  SearchField,
  Text,
} from "../../components";
import { t } from "../../i18n";
import { useAsItStands } from "../../models/runningScores";
import { useStandings } from "../../models/standings";
import { useSession } from "../../utils/session";
import { AsItStandsMark, AsItStandsSwitch } from "../live/AsItStands";
import { Pending, usableData } from "../shared/Loaded";
import { useDataAge } from "../shared/useDataAge";
import { ExportTools } from "./ExportTools";
import { OwnStanding } from "./OwnStanding";
import { Podium } from "./Podium";
import { StandingRow } from "./StandingRow";
import { StandingSheet } from "./StandingSheet";
import { StandingsStatus } from "./StandingsStatus";
import { legendOf } from "./wording";

interface Props {
  tournament: Pick<Tournament, "id" | "state">;
  header?: ReactNode;
}

/** A field of up to this size is read at a glance, and needs no docked row. */
const GLANCE = 6;

export function StandingsPane({ tournament, header }: Props) {
  const query = useStandings(tournament.id);
  const age = useDataAge(query);
  const userId = useSession().user?.id;
  const list = useRef<FlashListRef<Standing>>(null);
  // Kept outside React's state, so that scrolling doesn't draw the list again.
  const [rowsInView] = useState(() => createStore<number[]>(() => []));
  const [search, setSearch] = useState("");
  const [chosenId, choose] = useState<string | null>(null);

  const confirmed = usableData(query);
  const isPlaying = tournament.state === "running" && !!confirmed?.round?.open;
  const [projecting, setProjecting] = useState(false);
  const projected = useAsItStands(tournament.id, confirmed, projecting && isPlaying);
  const standings = projected ?? confirmed;
  const shown = useMemo(() => {
    const found = searchFor(search);
    return standings?.round
      ? standings.items.filter((row) => found(row.displayName, row.faction))
      : [];
  }, [standings, search]);
  const ranking = standings?.ranking ?? [];
  const ownIndex = shown.findIndex(({ playerId }) => playerId === userId);
  const own = shown[ownIndex];
  const completed = tournament.state === "completed";

  return (
    <Column flex>
      <GroupedList
        ref={list}
        items={shown}
        keyOf={({ playerId }) => playerId}
        onRefresh={query.refetch}
        onRowsInView={(indexes) => rowsInView.setState(indexes, true)}
        header={
          <>
            {header}
            {standings?.round && (
              <>
                {completed && <Podium tournament={tournament} />}
                <StandingsStatus round={standings.round} completed={completed} age={age} />
                {isPlaying && <AsItStandsSwitch value={projecting} onChange={setProjecting} />}
                <SearchField label={t("standings.search")} value={search} onChange={setSearch} />
              </>
            )}
          </>
        }
        empty={standings ? <NoRows started={!!standings.round} /> : <Pending query={query} />}
        footer={
          shown.length > 0 && (
            <>
              <Text variant="caption" quiet>
                {legendOf(ranking)}
              </Text>
              <PillBar wrap>
                <ExportTools tournament={tournament} />
              </PillBar>
            </>
          )
        }
        renderItem={(standing, position) => (
          <StandingRow
            {...position}
            standing={standing}
            ranking={ranking}
            mine={standing === own}
            onPress={() => choose(standing.playerId)}
          />
        )}
      />
      {projecting && isPlaying && <AsItStandsMark counted={projected?.counted} />}
      {own && shown.length > GLANCE && (
        <OwnStanding
          standing={own}
          ranking={ranking}
          index={ownIndex}
          rowsInView={rowsInView}
          onPress={() => choose(own.playerId)}
          onLocate={() =>
            void list.current?.scrollToIndex({
              index: ownIndex,
              viewPosition: 0.5,
              animated: true,
            })
          }
        />
      )}
      {standings && (
        <StandingSheet
          playerId={chosenId}
          standings={standings}
          onChoose={choose}
          onClose={() => choose(null)}
        />
      )}
    </Column>
  );
}

function NoRows({ started }: { started: boolean }) {
  return started ? (
    <NoMatches />
  ) : (
    <EmptyState
      icon={ListOrdered}
      title={t("standings.emptyTitle")}
      message={t("standings.emptyMessage")}
    />
  );
}

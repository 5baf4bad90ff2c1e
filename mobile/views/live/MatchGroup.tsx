import type { FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import type { Tournament } from "../../../core/contracts/tournaments";
import { type TableFilter, findOwnMatch } from "../../../core/live/tables";
import { sideOf } from "../../../core/matches/sides";
import { may } from "../../../core/rights";
import { Column, space, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useBehindIds } from "../../models/runningScores";
import { useStranger } from "../../utils/serverTrust";
import { useSession } from "../../utils/session";
import { PinnedAnnouncement } from "../desk/Announcement";
import { DeskTools } from "../desk/DeskTools";
import { JudgeCalls } from "../desk/JudgeCalls";
import { StrangerNotice } from "../shell/StrangerNotice";
import { EventLinks } from "./EventLinks";
import { FilterChips } from "./FilterChips";
import { OwnPlace } from "./OwnPlace";
import { PinnedTable } from "./PinnedTable";
import { RoundStatus } from "./RoundStatus";
import { RoundStrip } from "./RoundStrip";
import type { RowPlace } from "./SteadyList";
import { TableList } from "./TableList";
import { useRoundArrival } from "./useRoundArrival";
import type { ShownRound } from "./useShownRound";
import { useSteadyTop } from "./useSteadyTop";

interface Props {
  tournament: Tournament;
  shown: ShownRound;
  /** Null unless the reader is searching. The hits then have the screen, above the keyboard. */
  search: string | null;
  onEndSearch(): void;
}

export function MatchGroup({ tournament, shown, search, onEndSearch }: Props) {
  const { user } = useSession();
  const stranger = useStranger();
  const announce = useAnnounce();
  const focused = useIsFocused();
  const list = useRef<FlashListRef<RowPlace>>(null);
  const [filter, setFilter] = useState<TableFilter>("all");
  const isStaff = may(tournament, "results");
  const { round, latest } = shown;
  const beingPlayed = round?.state === "published" && tournament.state === "running";
  const top = useSteadyTop();
  const behindIds = useBehindIds(isStaff && beingPlayed ? round : undefined);
  const own = latest && findOwnMatch(latest.matches, user?.id);
  const ownSide = own?.playerBId && sideOf(own, user?.id);
  const pinned = top.outOfSight && search === null && tournament.state === "running";

  function showAll() {
    setFilter("all");
    onEndSearch();
  }

  const arrivedId = useRoundArrival(shown, ({ number, matches }) => {
    showAll();
    list.current?.scrollToOffset({ offset: 0, animated: false });
    // A player's own notification brings their banner.
    if (focused && !findOwnMatch(matches, user?.id)) {
      announce({ message: t("live.paired", { number }) });
    }
  });

  const header = search === null && (
    <Column>
      <Column {...top.slot}>
        <Column gap="small">
          {stranger && <StrangerNotice stranger={stranger} />}
          <PinnedAnnouncement tournamentId={tournament.id} />
          {isStaff && <JudgeCalls tournamentId={tournament.id} />}
          {latest && (
            <OwnPlace tournament={tournament} round={latest} justPaired={latest.id === arrivedId} />
          )}
        </Column>
      </Column>
      <Column gap={isStaff ? "small" : "tiny"} style={styles.tools}>
        {isStaff && (
          <EventLinks tournamentId={tournament.id} isStaff>
            <DeskTools tournamentId={tournament.id} round={beingPlayed ? round : undefined} />
          </EventLinks>
        )}
        <RoundStrip
          compact
          tournament={tournament}
          rounds={shown.rounds}
          shownId={shown.shownId}
          show={shown.show}
        />
        {beingPlayed && (
          <>
            <RoundStatus round={round} event={tournament} isStaff={isStaff} />
            <FilterChips
              matches={round.matches}
              behindIds={behindIds}
              isStaff={isStaff}
              value={filter}
              onChange={setFilter}
            />
          </>
        )}
      </Column>
    </Column>
  );

  return (
    <Column flex {...top.frame}>
      <TableList
        onScroll={top.onScroll}
        ref={list}
        tournament={tournament}
        shown={shown}
        filter={beingPlayed && search === null ? filter : "all"}
        behindIds={behindIds}
        search={search ?? ""}
        onShowAll={showAll}
        header={header}
        footer={round && !isStaff && <EventLinks tournamentId={tournament.id} isStaff={false} />}
      />
      {pinned && ownSide && <PinnedTable match={own} side={ownSide} />}
    </Column>
  );
}

const styles = StyleSheet.create({ tools: { marginTop: space.small, marginBottom: -space.small } });

import type { FlashListRef } from "@shopify/flash-list";
import { useIsFocused } from "expo-router";
import { useRef, useState } from "react";
import type { Tournament } from "../../../core/contracts/tournaments";
import { type TableFilter, findOwnMatch } from "../../../core/live/tables";
import { sideOf } from "../../../core/matches/sides";
import { may } from "../../../core/rights";
import { Column, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { EventLinks } from "./EventLinks";
import { FilterChips } from "./FilterChips";
import { OwnPlace } from "./OwnPlace";
import { PinnedTable } from "./PinnedTable";
import { RoundStatus } from "./RoundStatus";
import { RoundStrip } from "./RoundStrip";
import type { RowPlace } from "./SteadyList";
import { TableList } from "./TableList";
import { useCardOutOfSight } from "./useCardOutOfSight";
import { useRoundArrival } from "./useRoundArrival";
import type { ShownRound } from "./useShownRound";

interface Props {
  tournament: Tournament;
  shown: ShownRound;
  /** Null unless the reader is searching. The hits then have the screen, above the keyboard. */
  search: string | null;
  onEndSearch(): void;
}

export function MatchGroup({ tournament, shown, search, onEndSearch }: Props) {
  const { user } = useSession();
  const announce = useAnnounce();
  const focused = useIsFocused();
  const list = useRef<FlashListRef<RowPlace>>(null);
  const [filter, setFilter] = useState<TableFilter>("all");
  const organizing = may(tournament, "results");
  const { round, latest } = shown;
  const beingPlayed = round?.state === "published" && tournament.state === "running";
  const card = useCardOutOfSight();
  const own = latest && findOwnMatch(latest.matches, user?.id);
  const ownSide = own?.playerBId && sideOf(own, user?.id);
  const pinned = card.outOfSight && search === null && tournament.state === "running";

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
    <>
      {latest && (
        <OwnPlace
          tournament={tournament}
          round={latest}
          justPaired={latest.id === arrivedId}
          slot={card.slot}
        />
      )}
      {organizing && <EventLinks tournamentId={tournament.id} organizing />}
      <RoundStrip
        tournament={tournament}
        rounds={shown.rounds}
        shownId={shown.shownId}
        show={shown.show}
      />
      {beingPlayed && (
        <>
          <RoundStatus round={round} organizing={organizing} />
          <FilterChips
            matches={round.matches}
            organizing={organizing}
            value={filter}
            onChange={setFilter}
          />
        </>
      )}
    </>
  );

  return (
    <Column flex>
      <TableList
        onScroll={card.onScroll}
        ref={list}
        tournament={tournament}
        shown={shown}
        filter={beingPlayed && search === null ? filter : "all"}
        search={search ?? ""}
        onShowAll={showAll}
        header={header}
        footer={
          round && !organizing && <EventLinks tournamentId={tournament.id} organizing={false} />
        }
      />
      {pinned && ownSide && <PinnedTable match={own} side={ownSide} />}
    </Column>
  );
}

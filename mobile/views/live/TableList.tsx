import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, type Ref, useCallback, useState } from "react";
import type { Match } from "../../../core/contracts/matches";
import type { Tournament } from "../../../core/contracts/tournaments";
import {
  type TableFilter,
  arrangeTables,
  asOnlookersSee,
  involvesAny,
} from "../../../core/live/tables";
import { sideOf } from "../../../core/matches/sides";
import { may } from "../../../core/rights";
import { Column, type RowPosition } from "../../components";
import { t } from "../../i18n";
import { useFollowedIds } from "../../models/followedPlayers";
import { useSession } from "../../utils/session";
import { SettleSheet } from "../match/SettleSheet";
import { LiveTableRow } from "./LiveTableRow";
import { NoTables } from "./NoTables";
import { type RowPlace, SteadyList } from "./SteadyList";
import { TableSheet } from "./TableSheet";
import type { ShownRound } from "./useShownRound";
import { useSteadyOrder } from "./useSteadyOrder";

interface Props {
  tournament: Tournament;
  shown: ShownRound;
  filter?: TableFilter;
  behindIds?: string[];
  search?: string;
  onShowAll?(): void;
  onScroll?(offset: number): void;
  header: ReactNode;
  footer?: ReactNode;
  ref?: Ref<FlashListRef<RowPlace>>;
}

const holdsRoundUp = (match: Match) => match.mismatch || match.state === "waiting";

/** The tables of the round on show, with the sheets that their rows open. */
export function TableList(props: Props) {
  const { tournament, shown, filter = "all", behindIds, search = "", onShowAll, ...list } = props;
  const { user } = useSession();
  const isStaff = may(tournament, "results");
  const followedIds = useFollowedIds();
  const matches = shown.round?.matches ?? [];
  const { items, touchHandlers } = useSteadyOrder(
    arrangeTables(matches, { filter, search, followedIds, behindIds }),
    matches,
    JSON.stringify([shown.round?.id, filter, search, followedIds]),
  );

  const [sheet, setSheet] = useState<{ kind: "details" | "settle"; matchId: string }>();
  const open = useCallback(({ id }: Match) => setSheet({ kind: "details", matchId: id }), []);
  const settle = useCallback(({ id }: Match) => setSheet({ kind: "settle", matchId: id }), []);
  const close = () => setSheet(undefined);
  const matchIn = (kind: "details" | "settle") =>
    sheet?.kind === kind ? matches.find(({ id }) => id === sheet.matchId) : undefined;

  const isOnlooker = (match: Match) => !isStaff && !sideOf(match, user?.id);
  const detailed = matchIn("details");
  const anyFollowed = !!items[0] && involvesAny(items[0], followedIds);
  const sectionOf = (match: Match) =>
    t(involvesAny(match, followedIds) ? "live.sections.followed" : "live.sections.others");

  function renderRow(id: string, position: RowPosition) {
    const match = items.find((item) => item.id === id);
    return (
      match && (
        <LiveTableRow
          {...position}
          match={match}
          mine={sideOf(match, user?.id) !== null}
          onlooker={isOnlooker(match)}
          followedIds={followedIds}
          onPress={open}
          onSettle={isStaff && holdsRoundUp(match) ? settle : undefined}
        />
      )
    );
  }

  return (
    <>
      <Column flex {...touchHandlers}>
        <SteadyList
          {...list}
          places={items.map((match) => ({
            id: match.id,
            section: anyFollowed ? sectionOf(match) : "",
          }))}
          onRefresh={shown.refresh}
          empty={
            <NoTables
              tournamentId={tournament.id}
              shown={shown}
              mayPair={may(tournament, "pairing")}
              searching={search !== ""}
              onShowAll={onShowAll}
            />
          }
          renderRow={renderRow}
        />
      </Column>
      <TableSheet
        match={detailed && isOnlooker(detailed) ? asOnlookersSee(detailed) : detailed}
        onClose={close}
        onSettle={isStaff ? settle : undefined}
      />
      {isStaff && (
        <SettleSheet match={matchIn("settle") ?? null} tournament={tournament} onClose={close} />
      )}
    </>
  );
}

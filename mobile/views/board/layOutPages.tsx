import type { ReactElement } from "react";
import type { Measure } from "../../../core/contracts/formats";
import type { Round } from "../../../core/contracts/rounds";
import type { Standing } from "../../../core/contracts/standings";
import { isFindingTables, paginate, seatsByName } from "../../../core/live/board";
import { asOnlookersSee } from "../../../core/live/tables";
import { t } from "../../i18n";
import { BoardSeat, BoardStanding, BoardTable } from "./BoardRows";

export interface Size {
  width: number;
  height: number;
}

export interface BoardPage {
  title: string;
  rowHeight: number;
  columns: ReactElement[][];
}

/** The least room for one row, before the board's scale. */
const cells = {
  table: { width: 290, height: 46 },
  seat: { width: 180, height: 30 },
  standing: { width: 290, height: 30 },
};
const MOST_STRETCH = 1.4;

function pagesOf(title: string, rows: ReactElement[], cell: Size, room: Size): BoardPage[] {
  const fit = (side: keyof Size) => Math.max(1, Math.floor(room[side] / cell[side]));
  const pages = paginate(rows, { rows: fit("height"), columns: fit("width") });
  const rowsPerColumn = pages[0]?.[0]?.length ?? 1;
  const rowHeight = Math.min(room.height / rowsPerColumn, cell.height * MOST_STRETCH);
  return pages.map((columns) => ({ title, rowHeight, columns }));
}

function pairingPages({ number, matches }: Round, room: Size) {
  const tables = matches.map((match) => (
    <BoardTable key={match.id} match={asOnlookersSee(match)} />
  ));
  const byTable = pagesOf(t("live.board.tables", { number }), tables, cells.table, room);
  if (byTable.length < 2 || !isFindingTables(matches)) return byTable;
  const seats = seatsByName(matches).map((seat) => <BoardSeat key={seat.playerId} seat={seat} />);
  return pagesOf(t("live.board.seats", { number }), seats, cells.seat, room);
}

export interface BoardContent {
  round: Round | undefined;
  standings: Standing[];
  ranking: Measure[];
  completed: boolean;
}

/** What the board pages through. Standings stay away while a crowd is looking for its tables. */
export function layOutPages({ round, standings, ranking, completed }: BoardContent, room: Size) {
  if (!round) return [];
  const title = t(completed ? "live.board.finalStandings" : "live.board.standings");
  const rows = standings.map((row) => (
    <BoardStanding key={row.playerId} standing={row} ranking={ranking} />
  ));
  const standingPages = pagesOf(title, rows, cells.standing, room);
  if (completed) return standingPages;

  const pairings = pairingPages(round, room);
  const anyResult = standings.some(({ losses, draws }) => losses + draws > 0);
  const crowded = pairings.length > 1 && isFindingTables(round.matches);
  return anyResult && !crowded ? [...pairings, ...standingPages] : pairings;
}

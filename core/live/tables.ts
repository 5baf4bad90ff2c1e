import type { Match } from "../contracts/matches";
import { nameKey } from "../lists/names";
import { sideOf } from "../matches/sides";
import { searchFor as searchTexts } from "../search";

export type TableState = "waiting" | "inPlay" | "unconfirmed" | "mismatch" | "confirmed" | "bye";

export function tableStateOf(match: Match): TableState {
  if (match.playerBId === null) return "bye";
  if (match.state !== "reported") return match.state;
  return match.mismatch ? "mismatch" : "unconfirmed";
}

/** A dispute is for the table's players and the organizer. Others just see no score yet. */
export const asOnlookersSee = (match: Match) =>
  match.mismatch ? { ...match, mismatch: false } : match;

const statesOfFilter = {
  all: ["waiting", "inPlay", "unconfirmed", "mismatch", "confirmed"],
  waiting: ["waiting"],
  inPlay: ["inPlay"],
  finished: ["unconfirmed", "mismatch", "confirmed"],
  unconfirmed: ["unconfirmed", "mismatch"],
  mismatch: ["mismatch"],
} satisfies Record<string, TableState[]>;

export type TableFilter = keyof typeof statesOfFilter | "behind";

const passes = (match: Match, filter: TableFilter, behindIds: string[]) =>
  filter === "behind"
    ? behindIds.includes(match.id)
    : statesOfFilter[filter].some((state) => state === tableStateOf(match));

/** A bye is no table. */
export const countTables = (matches: Match[], filter: TableFilter, behindIds: string[] = []) =>
  matches.filter((match) => passes(match, filter, behindIds)).length;

export const findOwnMatch = (matches: Match[], userId: string | undefined) =>
  matches.find((match) => sideOf(match, userId));

export const involvesAny = (match: Match, playerIds: string[]) =>
  playerIds.some((id) => sideOf(match, id));

type Searchable = Pick<Match, "table" | "playerBId" | "nameA" | "nameB" | "factionA" | "factionB">;

/** "12", "table 12" and "#12" mean that table. Other words are sought in names and factions. */
export function searchFor(typed: string): (match: Searchable) => boolean {
  const table = /^(?:table|t)?(\d+)$/.exec(nameKey(typed))?.[1];
  if (table) return (match) => match.playerBId !== null && match.table === Number(table);
  const isFoundIn = searchTexts(typed);
  return ({ nameA, nameB, factionA, factionB }) => isFoundIn(nameA, nameB, factionA, factionB);
}

export interface TableView {
  filter: TableFilter;
  search: string;
  followedIds: string[];
  behindIds?: string[];
}

/** The tables to list: those of followed players first, each group in table order. */
export function arrangeTables(matches: Match[], view: TableView) {
  const { filter, search, followedIds, behindIds = [] } = view;
  const shown = matches
    .filter((match) => filter === "all" || passes(match, filter, behindIds))
    .filter(searchFor(search));
  const isFollowed = (match: Match) => involvesAny(match, followedIds);
  return [...shown.filter(isFollowed), ...shown.filter((match) => !isFollowed(match))];
}

/** Null unless the game was started and, if it is over, played to its end. */
export function timeInPlayMs({ startedAt, finishedAt, forfeit }: Match, nowMs: number) {
  if (!startedAt || forfeit) return null;
  return Math.max(0, (finishedAt ? Date.parse(finishedAt) : nowMs) - Date.parse(startedAt));
}

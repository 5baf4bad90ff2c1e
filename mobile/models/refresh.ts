import type { Query } from "@tanstack/react-query";
import { api } from "../../core/contracts/api";
import { pathOf, queryClient, scopeOfQuery } from "./cache";
import { type Change, type ReadName, readDependsOn } from "./changes";

const GATHER_MS = 500;

const dependenciesByPath = new Map<string, Change[]>(
  Object.entries(readDependsOn).map(([name, changes]) => [api[name as ReadName].path, changes]),
);

/** Without `changes`, anything may have changed; without a tournament, in any of them. */
export interface News {
  changes?: Change[];
  tournamentId?: string;
}

/** What belongs to no tournament may be touched by news of any. */
export const bearsOn = (news: News, tournamentId: string | undefined) =>
  !news.tournamentId || !tournamentId || news.tournamentId === tournamentId;

const listeners = new Set<(news: News) => void>();

export function onNews(listener: (news: News) => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function outdatedBy(news: News) {
  const { changes, tournamentId } = news;
  if (changes?.length === 0) return [];
  listeners.forEach((listener) => listener(news));
  return queryClient.getQueryCache().findAll({
    predicate(query) {
      if (!bearsOn(news, scopeOfQuery(query))) return false;
      const path = pathOf(query);
      // The account's own replies hear of a tournament on the account's topic.
      if (!changes) return !tournamentId || path.includes(":id");
      return changes.some((change) => dependenciesByPath.get(path)?.includes(change));
    },
  });
}

/** On screen it is fetched now, otherwise when it next shows. */
const fetchAgain = ({ queryKey }: Query) =>
  queryClient.invalidateQueries({ queryKey, exact: true });

/** A fetch in flight may predate the news, so another always follows it. */
const landingOf = (query: Query) => query.promise?.catch(() => {});

/** For what the user did or is waiting for. Resolves once the screen is up to date, or can't be. */
export const refresh = (news: News = {}) =>
  Promise.all(
    outdatedBy(news).map(async (query) => {
      // A reader who has nothing yet gets the first reply. Any other fetch is cut short.
      if (query.state.data === undefined) await landingOf(query);
      await fetchAgain(query);
    }),
  );

const gathering = new Set<Query>();

/** For live messages, which come in bursts: one fetch at a time, and one after the last. */
export function refreshSoon(news: News) {
  for (const query of outdatedBy(news)) {
    query.invalidate();
    if (gathering.has(query)) continue;
    gathering.add(query);
    const fetchGathered = async () => {
      await landingOf(query);
      gathering.delete(query);
      await fetchAgain(query);
    };
    // The random share keeps a hall of phones from asking in the same instant.
    setTimeout(() => void fetchGathered(), GATHER_MS * (0.5 + Math.random()));
  }
}

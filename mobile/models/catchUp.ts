import type { Query } from "@tanstack/react-query";
import { api } from "../../core/contracts/api";
import { getCached, queryClient } from "./query";

/** Asked for by the id of the tournament or of one of its rounds, or else naming it in the reply. */
function isAbout(tournamentId: string, { queryHash, state }: Query) {
  const rounds = getCached(api.listRounds, { params: { id: tournamentId } })?.items ?? [];
  const reply = state.data as { tournamentId?: string } | null | undefined;
  return (
    queryHash.includes(tournamentId) ||
    rounds.some(({ id }) => queryHash.includes(id)) ||
    reply?.tournamentId === tournamentId
  );
}

async function fetchAgain(query: Query, tournamentId: string | undefined) {
  // A first fetch may predate what was missed, but the reader has nothing else: let it show.
  if (query.state.data === undefined) await query.promise?.catch(() => {});
  if (tournamentId && !isAbout(tournamentId, query)) return;
  await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
}

/** Fetches what missed messages may have changed: one tournament's replies, or all of them. */
export const catchUp = (tournamentId?: string) =>
  Promise.all(
    queryClient
      .getQueryCache()
      .getAll()
      .map((query) => fetchAgain(query, tournamentId)),
  );

import { z } from "zod";
import { api } from "../../core/contracts/api";
import type { Match } from "../../core/contracts/matches";
import { isTemporary } from "../utils/api";
import { createOutbox } from "../utils/outbox";
import { byId } from "./cache";
import { useApi } from "./query";
import { write } from "./write";

export const useAnnouncement = (tournamentId: string) =>
  useApi(api.getAnnouncement, byId(tournamentId)).data?.text ?? "";

/** For staff all of the open round's, and for a player their own table's. */
export const useJudgeCalls = (tournamentId: string) =>
  useApi(api.listJudgeCalls, byId(tournamentId)).data?.items ?? [];

const outbox = createOutbox({
  name: "judgeCalls",
  schema: z.object({ matchId: z.string(), calling: z.boolean() }),
  subjectOf: ({ matchId }) => matchId,
  async send({ item: { matchId, calling } }, options) {
    try {
      const endpoint = calling ? api.callJudge : api.endJudgeCall;
      await (await write(endpoint, byId(matchId), options)).shown;
    } catch (error) {
      if (isTemporary(error)) throw error;
      // Otherwise the round is over or the table is gone, and the call with it.
    }
  },
});

/** Withdrawing is sent as well, since a call whose reply was lost has arrived. */
export const setCalling = (matchId: string, calling: boolean) =>
  outbox.add({ matchId, calling }, (earlier) => earlier.matchId === matchId);

/** The call that the desk has from this table, and what this device has yet to tell it. */
export function useTablesCall({ id, tournamentId }: Match) {
  const call = useJudgeCalls(tournamentId).find(({ matchId }) => matchId === id);
  const unsent = outbox.useOwn().find(({ item }) => item.matchId === id)?.item;
  return { call, isUnsent: unsent?.calling === true, isWithdrawn: unsent?.calling === false };
}

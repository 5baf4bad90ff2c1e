import { z } from "zod";
import { api } from "../../core/contracts/api";
import type { Match } from "../../core/contracts/matches";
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
    const { shown } = await write(
      calling ? api.callJudge : api.endJudgeCall,
      byId(matchId),
      options,
    );
    await shown;
  },
});

/** Withdrawing is sent as well, since a call whose reply was lost has arrived. */
export const setCalling = (matchId: string, calling: boolean) =>
  outbox.add({ matchId, calling }, (earlier) => earlier.matchId === matchId);

/** The call that the desk has from this table, and what this device has yet to tell it. */
export function useTablesCall({ id, tournamentId }: Match) {
  const call = useJudgeCalls(tournamentId).find(({ matchId }) => matchId === id);
  const unsent = outbox.useOwn().find(({ item, refusal }) => item.matchId === id && !refusal)?.item;
  return { call, isUnsent: unsent?.calling === true, isWithdrawn: unsent?.calling === false };
}

/** One that came after its round had ended, or its table had gone. */
export const useRefusedCall = () => outbox.useOwn().find(({ refusal }) => refusal);
export const discardCall = outbox.remove;

import { api } from "../../../core/contracts/api";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";

/** Creates the next round if need be, and pairs it. `replaces` is the version of a draft to redo. */
export function useGenerate(tournamentId: string) {
  const { mutate, variables, isPending, error, reset } = useAction(api.pairNextRound);
  const run = (replaces?: number, onSuccess?: () => void) =>
    mutate({ ...byId(tournamentId), body: { replaces } }, { onSuccess });
  /** A draft keeps this choice when it is paired again. */
  const runFor = (presentOnly: boolean) => mutate({ ...byId(tournamentId), body: { presentOnly } });
  return { run, runFor, presentOnly: variables?.body.presentOnly, isPending, error, reset };
}

export type Generate = ReturnType<typeof useGenerate>;

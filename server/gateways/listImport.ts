import type { ListInput } from "../../core/contracts/lists";
import { sampleLists } from "./sampleLists";

export type ExternalList = Omit<ListInput, "source" | "externalId"> & { id: string };

/** A confirmed match, from the side of the account's owner. */
export interface ExternalResult {
  outcome: "win" | "draw" | "loss";
  vp: number;
  opponentVp: number;
  faction: string | null;
  opponentFaction: string | null;
}

export interface ListImportSource {
  /** Whether its lists are made up. The app then says so. */
  sample: boolean;
  /** `accountRef` stays on the server, and names the account in the other calls. */
  connect(userId: string): Promise<{ accountRef: string; accountName: string }>;
  fetchLists(accountRef: string): Promise<ExternalList[]>;
  /** Repeated for a match after a failure or a correction; the account must keep only the latest. */
  pushResult(matchId: string, accountRef: string, result: ExternalResult): Promise<void>;
}

/** Reaches no provider: every account holds the same samples, and results go nowhere. */
export const createLocalListImport = (): ListImportSource => ({
  sample: true,
  connect: async (userId) => ({ accountRef: userId, accountName: "Sample account" }),
  fetchLists: async () => sampleLists,
  pushResult: async () => {},
});

import {
  type ExternalResult,
  type ListImportSource,
  createLocalListImport,
} from "../gateways/listImport";
import { sampleLists } from "../gateways/sampleLists";

/** The bundled source, with lists that a test can change and a line that it can cut. */
export function createTestListSource() {
  const local = createLocalListImport();
  const remote = {
    lists: structuredClone(sampleLists),
    results: [] as ExternalResult[],
    down: false,
  };
  function reach() {
    if (remote.down) throw new Error("The source is down.");
    return remote;
  }
  const listImports: ListImportSource = {
    ...local,
    connect: async (userId) => reach() && local.connect(userId),
    fetchLists: async () => reach().lists,
    pushResult: async (_matchId, _accountRef, result) => void reach().results.push(result),
  };
  return { listImports, remote };
}

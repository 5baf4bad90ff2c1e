import type { TestContext } from "node:test";
import { startTestServer } from "./testServer";

/** A server that lives as long as the test. */
export async function useServer(
  test: TestContext,
  options?: Parameters<typeof startTestServer>[0],
) {
  const server = await startTestServer(options);
  test.after(() => server.close());
  return server;
}

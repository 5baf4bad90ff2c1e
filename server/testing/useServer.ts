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

/** For as long as the test lives. Rate limits have to be lowered before the server starts. */
export function lower<Limits extends object>(
  test: TestContext,
  limits: Limits,
  lowered: Partial<Limits>,
) {
  const stated = { ...limits };
  Object.assign(limits, lowered);
  test.after(() => void Object.assign(limits, stated));
}

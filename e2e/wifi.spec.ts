import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { matchAtTableOne } from "../server/testing/matches";
import { WRITES, expect, test, wifi } from "./support";

test("each fault of the test Wi-Fi does to a call what it says, once", async ({
  server,
  device,
}) => {
  const ana = await server.signUp("Ana");
  const page = await device(null);
  const name = async () => (await ana.call(api.getMe)).displayName;
  const rename = (displayName: string) =>
    page.evaluate(
      ([path, request]) =>
        fetch(path, request)
          .then(async (reply) => (await reply.json(), reply.status))
          .catch(() => "failed"),
      [
        `/api${api.updateMe.path}`,
        {
          method: api.updateMe.method,
          headers: { authorization: `Bearer ${ana.token}`, "content-type": "application/json" },
          body: JSON.stringify({ displayName }),
        },
      ] as const,
    );
  const once = { only: WRITES, times: 1 };

  wifi(page).cut(once);
  expect([await rename("Cut"), await name()]).toEqual(["failed", "Ana"]);
  wifi(page).fail(once);
  expect([await rename("Failed"), await name()]).toEqual([500, "Ana"]);
  wifi(page).loseReplies(once);
  expect([await rename("Lost"), await name()]).toEqual(["failed", "Lost"]);

  const writes = () => wifi(page).calls.filter(({ line }) => WRITES.test(line));
  wifi(page).hang(once);
  const hung = rename("Hung");
  await expect.poll(writes).toHaveLength(4);
  expect(await name()).toBe("Lost");
  wifi(page).heal();
  expect([await hung, await name()]).toEqual([200, "Hung"]);

  wifi(page).holdReplies(once);
  const held = rename("Held");
  await expect.poll(name).toBe("Held");
  expect(writes().map(({ delivered }) => delivered)).toEqual([false, false, false, true, false]);
  wifi(page).heal();
  expect(await held).toBe(200);
});

test("the live badge follows a line that is cut and healed", async ({ server, device }) => {
  const { match, ana } = await matchAtTableOne(server);
  const page = await device(ana, screenPaths.match(match.id));
  const badge = page.getByRole("status", { name: /^Connection:/ });
  await expect(badge).toHaveText("Live");
  wifi(page).cut();
  await expect(badge).toHaveText("Offline");
  wifi(page).heal();
  await expect(badge).toHaveText("Live");
});

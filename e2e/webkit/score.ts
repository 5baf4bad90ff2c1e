import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { screenPaths } from "../../core/screenPaths";
import { byId } from "../../server/testing/events";
import { matchAtTableOne } from "../../server/testing/matches";
import { startTestServer } from "../../server/testing/testServer";
import { webFolder } from "../support/builtApp";
import { openWebKit } from "./driver";

test("in WebKit a player signs in, follows a round, and enters, corrects and queues a score", async (t) => {
  const server = await startTestServer({ webFolder });
  t.after(() => server.close());
  const { tournament, round, ana, bo, player, score, reload } = await matchAtTableOne(server);
  const page = await openWebKit();
  t.after(() => page.close());

  await page.visit(`${server.url}/sign-in`);
  await page.type(/^E-mail address$/, ana.email);
  await page.tap(/^Send code$/);
  await page.see(/^Check your mail$/);
  await page.type(/^Code$/, server.codeFor(ana.email));
  await page.tap(/Winter Open/);

  await page.see(/^Table 2,.*Waiting/);
  await player("Cy").call(api.startMatch, byId(round.matches[1]!.id));
  await page.see(/^Table 2,.*In play/);
  await page.tap(/^Start game$/);
  await page.tap(/^Finish game$/);

  await page.tap(/^Report score$/);
  await page.type(/^VP for Ana$/, "6");
  await page.type(/^VP for Bo$/, "55");
  await page.type(/^VP for Ana$/, "8");
  assert.equal(await page.valueOf(/^VP for Ana$/), "8");

  await server.stop();
  await page.tap(/^Send score$/);
  await page.see(/^Score pending/);
  await server.resume();
  await page.see(/^Waiting for Bo/);
  await score(bo, 8, 55);
  await page.see(/^Table 1,.*Final/);
  const { vpA, vpB } = await reload();
  assert.deepEqual([vpA, vpB], [8, 55]);

  await page.visit(server.url + screenPaths.event(tournament.id));
  await page.tap(/^Share$/);
  await page.tap(/^Copy link$/);
  await page.see(/^Copied$/);
});

import { api } from "../core/contracts/api";
import { byId, eventWithPlayers } from "../server/testing/events";
import { createTestListSource } from "../server/testing/listSource";
import { editList, submit } from "../server/testing/lists";
import { matchAtTableOne } from "../server/testing/matches";
import { test as base, button, expect, goTo, text } from "./support";
import { addUnit, saveList } from "./support/lists";

const test = base.extend<{ source: ReturnType<typeof createTestListSource> }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  source: ({}, use) => use(createTestListSource()),
  serverOptions: ({ source }, use) => use({ listImports: source.listImports }),
});

test("an import fills in lists, and the next raises the alert and keeps edits", async ({
  server,
  source,
  device,
}) => {
  const ana = (await eventWithPlayers(server, ["Ana"])).player("Ana");
  const page = await device(ana, "/lists/import");
  await button(page, "Connect account").click();
  await expect(text(page, /These are sample lists/)).toBeVisible();
  await button(page, "Import lists").click();
  await expect(button(page, /Court of Dust.*New.*Necrons · Awakened Dynasty/)).toBeVisible();

  const { items } = await ana.call(api.listLists, { query: {} });
  for (const list of items) {
    if (list.faction === "Necrons") await submit(ana, list);
    if (list.faction === "Orks") await editList(ana, list, { pointsLimit: 1500 });
  }
  source.remote.lists.forEach(({ units }) => units.pop());
  await button(page, "Import again").click();
  await expect(button(page, /Court of Dust.*Updated/)).toBeVisible();
  await expect(button(page, /Scrap Run.*Your edits kept/)).toBeVisible();

  await button(page, /Scrap Run.*Your edits kept/).click();
  await addUnit(page, "Grots", 10, 40);
  await saveList(page);
  await expect.poll(async () => JSON.stringify(await ana.call(api.listLists))).toContain("Grots");
  await button(page, "Replace my edits").click();
  await button(page, "Replace").click();
  await expect(button(page, /Scrap Run.*Updated/)).toBeVisible();
  await button(page, "Back").click();
  await expect(text(page, "List changed for Winter Open")).toBeVisible();
});

test("when the source is down, pasting stays open and a result can be retried", async ({
  server,
  source,
  device,
}) => {
  const { match, organizer, ana } = await matchAtTableOne(server);
  await ana.call(api.connectListAccount);
  source.remote.down = true;
  await organizer.call(api.scoreMatch, { ...byId(match.id), body: { vpA: 72, vpB: 60 } });

  const page = await device(ana, "/lists/import");
  await button(page, "Import lists").click();
  await expect(text(page, /didn't answer/)).toBeVisible();
  await button(page, "Paste a list instead").click();
  await expect(page).toHaveURL("/lists/paste");

  await goTo(page, "/settings");
  await expect(text(page, "1 result could not be sent.")).toBeVisible();
  source.remote.down = false;
  await button(page, "Retry").click();
  await expect(text(page, /^Sent$/)).toBeVisible();
  expect(source.remote.results).toMatchObject([{ outcome: "win", vp: 72 }]);
});

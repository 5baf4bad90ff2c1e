// Writes this version's database and a device's storage to e2e/fixtures, for later ones to open.
// Build first. The people in them are made up.
import { chromium, expect } from "@playwright/test";
import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { api } from "../core/contracts/api";
import { demoApi } from "../core/contracts/demo";
import { screenPaths } from "../core/screenPaths";
import { button, field, text } from "../e2e/support";
import { openDevice, webFolder } from "../e2e/support/builtApp";
import { chromiumOptions, phone } from "../e2e/support/chromium";
import { addUnit, addUnitTo } from "../e2e/support/lists";
import manifest from "../package.json" with { type: "json" };
import { backUp } from "../server/db/backUp";
import { demoRoutes, stageDemo } from "../server/demo";
import { Person } from "../server/testing/client";
import { addGuest, openDoor } from "../server/testing/door";
import { byId, eventWithPlayers } from "../server/testing/events";
import { scratchFolder } from "../server/testing/serverProcess";
import { startTestServer } from "../server/testing/testServer";

const server = await startTestServer({ webFolder, demoRoutes });
await stageDemo(server.context);
const signIn = async (role: "player" | "organizer") =>
  new Person(server.url, await server.visitor.call(demoApi.signIn, { body: { role } }));
const [player, organizer] = [await signIn("player"), await signIn("organizer")];

const { items: events } = await organizer.call(api.listTournaments, {
  query: { scope: "organizing" },
});
const ticketed = events.find(({ priceMinor }) => priceMinor);
const match = (await player.call(api.listRunningEvents)).items[0]?.match;
if (!ticketed || !match) throw new Error("The demo no longer stages what the fixtures need.");
const seat = await player.call(api.join, byId(ticketed.id));
await player.call(api.payTicket, { ...byId(seat.id), body: { couponCode: "HALF" } });

// A full event that is paid directly, with staff, an open door, a guest and a waitlist.
const store = await eventWithPlayers(server, 0, {
  playerLimit: 2,
  priceMinor: 1500,
  currency: "GBP",
});
const atStore = byId(store.tournament.id);
await store.organizer.call(api.addStaff, {
  ...atStore,
  body: { email: organizer.email, role: "judge" },
});
await openDoor(store);
await addGuest(store, "Sam Ward");
await player.call(api.join, atStore);
await organizer.call(api.joinWaitlist, atStore);

const browser = await chromium.launch(chromiumOptions());
const page = await (await openDevice(browser, server.url, player.session, phone)).newPage();
await page.goto(screenPaths.match(match.id));
await page.route("**/api/**", (route) =>
  route.request().method() === "GET" ? route.continue() : route.abort(),
);
await button(page, new RegExp(`^${match.nameA}: secondary, battle round 1:`)).click();
await button(page, "7 VP").click();
await button(page, "Report score").click();
await field(page, `VP for ${match.nameA}`).fill("72");
await field(page, `VP for ${match.nameB}`).fill("60");
await button(page, "Send score").click();
await expect(text(page, "Score pending")).toBeVisible();

await page.goto(screenPaths.lists);
await addUnitTo(page, "Ashen Vanguard", "Unsent Unit");
await button(page, "Create a list").click();
await button(page, "Build a list").click();
await field(page, "List name").fill("Half-written");
await addUnit(page, "Warlord", 1, 100);
const stored = () => page.evaluate(() => ({ ...localStorage }));
await expect.poll(async () => JSON.stringify(await stored())).toMatch(/Half-written.*Warlord/);

const replies = [];
for (const { id } of events) {
  replies.push({ id, standings: await organizer.call(api.getStandings, byId(id)) });
}
const device = {
  madeAt: new Date().toISOString(),
  matchId: match.id,
  card: { a: { secondary1: 7 } },
  replies,
  storage: await stored(),
};

const folder = join("e2e/fixtures", manifest.version);
const scratch = scratchFolder();
await backUp(server.context.db, join(scratch, "copy"));
mkdirSync(folder, { recursive: true });
writeFileSync(join(folder, "database.sqlite.gz"), gzipSync(readFileSync(join(scratch, "copy"))));
writeFileSync(join(folder, "device.json.gz"), gzipSync(JSON.stringify(device)));
rmSync(scratch, { recursive: true });
await browser.close();
await server.close();

import type { Page } from "@playwright/test";
import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { addWalkIn, openDoor, passFor } from "../server/testing/door";
import { byId, eventWithPlayers } from "../server/testing/events";
import { publishNextRound } from "../server/testing/rounds";
import { WRITES, button, closeSheets, expect, field, goTo, test, text, wifi } from "./support";
import { enterAddressAndCode } from "./support/taps";

/** A camera opens the link. Each device reaches the server by an address of its own. */
async function scan(page: Page, link: string) {
  const { pathname, hash } = new URL(link);
  await page.goto(pathname + hash);
  return page;
}

const linkOn = (page: Page) => text(page, /^http.*#/).innerText();
const yourTable = (page: Page) => button(page, /^Your table: /);
const tick = (page: Page, name: string) => page.getByRole("checkbox", { name: `${name} is here` });

test("a new player goes from the door's code to their table in three taps and a name", async ({
  server,
  device,
  devices,
}) => {
  const { organizer, tournament } = await eventWithPlayers(server, ["Bo", "Cy"]);
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "roster"));
  await button(desk, "Door").click();
  wifi(desk).holdReplies({ only: WRITES });
  await button(desk, "Open the door").click();
  await closeSheets(desk);
  wifi(desk).heal();
  await button(desk, "Door open").click();
  const link = await linkOn(desk);
  await closeSheets(desk);

  const phone = await scan(await devices.add(), link);
  await expect(field(phone, "Your name")).toBeFocused();
  await phone.keyboard.type("Ann");
  await button(phone, /^Faction/).click();
  await text(phone, "Adepta Sororitas").click();
  await button(phone, "Join").click();
  await expect(text(phone, "You're checked in, Ann")).toBeVisible();

  await expect(tick(desk, "Ann")).toBeChecked();
  await tick(desk, "Bo").click();
  await expect(tick(desk, "Bo")).toBeChecked();
  await goTo(desk, screenPaths.eventPage(tournament.id, "control"));
  await button(desk, "Pair the 2 present").click();
  await button(desk, "Publish round 1").click();
  await expect(yourTable(phone)).toContainText("Bo");

  await yourTable(phone).click();
  await button(phone, "Start game").click();
  await expect(text(desk, "In play").first()).toBeVisible();
  const code = new URL(link).hash.slice(1);
  expect(wifi(phone).calls.filter(({ line }) => line.includes(code))).toEqual([]);
});

test("a lost reply costs no seat and no pass, also after a reload", async ({ server, devices }) => {
  const event = await eventWithPlayers(server, 0);
  const phone = await scan(await devices.add(), (await openDoor(event)).url);
  await field(phone, "Your name").fill("Ann");
  wifi(phone).loseReplies({ only: /guests$/, times: 1 });
  await button(phone, "Join").click();
  await expect(text(phone, "You're offline.")).toBeVisible();
  await phone.reload();
  await field(phone, "Your name").fill("Ann");
  await button(phone, "Join").click();
  await expect(text(phone, "You're checked in, Ann")).toBeVisible();

  const bo = await addWalkIn(event, "Bo");
  await publishNextRound(event);
  const { url } = await event.organizer.call(api.issuePass, byId(bo.id));
  const other = await scan(await devices.add(), url);
  wifi(other).loseReplies({ only: /auth\/pass$/, times: 1 });
  await button(other, "Continue as Bo").click();
  await expect(text(other, "You're offline.")).toBeVisible();
  await other.reload();
  await button(other, "Continue as Bo").click();
  await expect(yourTable(other)).toContainText("Ann");
});

test("a registered player signs in at the door, comes back to it and checks in", async ({
  server,
  devices,
}) => {
  const event = await eventWithPlayers(server, ["Bo"]);
  const phone = await scan(await devices.add(), (await openDoor(event)).url);
  await button(phone, "I have an account").click();
  await enterAddressAndCode(phone, event.player("Bo").email);
  await button(phone, "Check in").waitFor();
  wifi(phone).loseReplies({ only: /arriv/, times: 1 });
  await button(phone, "Check in").dblclick();
  await expect(text(phone, "You're checked in, Bo")).toBeVisible();
  const { players } = await event.organizer.call(api.getRoster, byId(event.tournament.id));
  expect(players).toMatchObject([{ displayName: "Bo", checkedIn: true }]);
});

test("a new pass signs the first phone out, and its guest takes the seat into an account", async ({
  server,
  device,
  devices,
}) => {
  const event = await eventWithPlayers(server, ["Bo"]);
  const { id } = await addWalkIn(event, "Ann");
  await publishNextRound(event);
  const desk = await device(event.organizer, screenPaths.eventPage(event.tournament.id, "roster"));
  await button(desk, "Pass for Ann").click();
  const first = await scan(await devices.add(), await linkOn(desk));
  await button(first, "Continue as Ann").click();
  await expect(yourTable(first)).toBeVisible();

  await expect(text(desk, "This pass has been used")).toBeVisible();
  await button(desk, "Make a new pass").click();
  await button(desk, "Replace the pass").click();
  const second = await scan(await devices.add(), await linkOn(desk));
  await goTo(first, "/");
  await expect(text(first, "Your pass has ended")).toBeVisible();

  await button(second, "Continue as Ann").click();
  await expect(yourTable(second)).toBeVisible();
  await goTo(second, "/sign-in");
  await enterAddressAndCode(second, "ann@example.com");
  await expect(text(second, "Your seat and results are in your account.")).toBeVisible();
  await expect(button(desk, "Pass for Ann")).toBeHidden();
  await expect(event.organizer.call(api.getPass, byId(id))).rejects.toThrow(/account/);
});

test("staff are shown namesakes, and the walk-in's pass makes them one", async ({
  server,
  device,
}) => {
  const event = await eventWithPlayers(server, ["José García"]);
  const jose = event.player("José García");
  const { code } = (await passFor(event, (await addWalkIn(event, "Garcia, Jose")).id)).body;
  const desk = await device(event.organizer, screenPaths.eventPage(event.tournament.id, "roster"));
  await expect(button(desk, /^Same name\s*2/)).toBeVisible();

  const phone = await scan(await device(jose), `${server.url}/pass#${code}`);
  await button(phone, "Take this seat").click();
  await expect(text(phone, /You already have a seat/)).toBeVisible();
  await event.organizer.call(api.removePlayer, byId(jose.registrationId));
  // Later than the second half of a double tap.
  await button(phone, "Take this seat").press("Enter");
  await expect(text(phone, "You're in, José García")).toBeVisible();
  await expect(text(desk, "Playing: 1 of 256")).toBeVisible();
  await expect(text(desk, "Same name")).toBeHidden();
});

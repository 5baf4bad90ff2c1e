import type { Page } from "@playwright/test";
import type { TestServer } from "../server/testing/testServer";
import { button, expect, field, tab, test, text } from "./support";
import { VENUE_HOST } from "./support/chromium";
import { addUnit, saveList } from "./support/lists";

const FACTIONS = { Ann: "Orks", Bob: "Necrons", Cat: "Tyranids", Dan: "Drukhari", Eve: "Aeldari" };

async function signUp(page: Page, server: TestServer, name: string) {
  const email = `${name.toLowerCase()}@example.com`;
  await field(page, "E-mail address").fill(email);
  await button(page, "Send code").click();
  await expect(text(page, "Check your mail")).toBeVisible();
  await field(page, "Code").fill(server.codeFor(email));
  await field(page, "Display name").fill(name);
  await button(page, /^Nationality/).click();
  await page.getByRole("dialog").getByRole("searchbox").fill("ireland");
  await button(page, "Ireland").click();
  await button(page, "Continue").click();
}

async function submitNewList(page: Page, faction: string) {
  await button(page, "Submit list").click();
  await button(page, "Build a list").click();
  await field(page, "List name").fill(`My ${faction}`);
  await button(page, /^Faction/).click();
  await page.getByRole("dialog").getByRole("searchbox").fill(faction);
  await button(page, faction).click();
  await addUnit(page, "Warlord", 1, 100);
  await saveList(page);
  await button(page, "Submit list").click();
  await button(page, "Submit").click();
  await expect(button(page, "Edit list")).toBeVisible();
}

/** Whoever comes first in the alphabet wins. */
async function playTable(phones: Map<string, Page>, names: string[]) {
  const [winner, loser] = names.toSorted() as [string, string];
  const [reporter, confirmer] = [phones.get(winner), phones.get(loser)] as [Page, Page];
  await button(reporter, "Start game").click();
  await expect(button(confirmer, "Finish game")).toBeVisible();
  await button(reporter, "Finish game").click();
  await button(reporter, "Report score").click();
  await field(reporter, `VP for ${winner}`).fill("80");
  await field(reporter, `VP for ${loser}`).fill("50");
  await button(reporter, "Send score").click();
  await button(confirmer, "Confirm score").click();
}

test.use({ serviceWorkers: "allow" });

test("five players play a whole event through the screens, on plain http at a venue", async ({
  server,
  device,
}) => {
  test.slow();
  const atVenue = { host: VENUE_HOST };

  const desk = await device(null, "/", atVenue);
  expect(await desk.evaluate(() => isSecureContext)).toBe(false);
  await button(desk, "Create").click();
  await button(desk, "Sign in").click();
  await signUp(desk, server, "Olivia");
  await field(desk, "Name").fill("Club Night");
  await field(desk, "Rounds").fill("2");
  await button(desk, "Save").click();
  await button(desk, "Publish").click();
  await expect(button(desk, "Publish")).toBeHidden();

  const phones = new Map<string, Page>();
  for (const [name, faction] of Object.entries(FACTIONS)) {
    // One plays on the server's own machine, where the browser offers a secure page's features.
    const phone = await device(null, "/", name === "Cat" ? {} : atVenue);
    await button(phone, /Club Night/).click();
    await button(phone, "Join").click();
    await signUp(phone, server, name);
    await button(phone, "Join").click();
    await submitNewList(phone, faction);
    phones.set(name, phone);
  }
  const spectator = await device(null, "/", atVenue);
  await button(spectator, /Club Night/).click();
  await tab(spectator, "Standings").click();

  const points = new Map(Object.keys(FACTIONS).map((name) => [name, 0]));
  const win = (name: string) => points.set(name, (points.get(name) ?? 0) + 3);
  await button(desk, "Pair round 1").click();
  for (const round of [1, 2]) {
    await button(desk, /^(Generate pairings|Pair round \d)$/).click();
    await button(desk, `Publish round ${round}`).click();
    for (const phone of round === 1 ? phones.values() : [])
      await button(phone, "Follow live").click();
    for (const phone of phones.values())
      await expect(text(phone, `Round ${round} of 2`)).toBeVisible();

    const resting = new Set(points.keys());
    for (const table of [1, 2]) {
      const row = await button(desk, new RegExp(`^Table ${table},`)).innerText();
      const names = [...points.keys()].filter((name) => row.includes(name));
      await playTable(phones, names);
      names.forEach((name) => resting.delete(name));
      win(names[0] as string);
    }
    resting.forEach(win);
    for (const [name, total] of points)
      await expect(button(spectator, new RegExp(`, ${name}, ${total} points`))).toBeVisible();
    await button(desk, new RegExp(`^Close round ${round}`)).click();
  }
  await button(desk, "Finish tournament").click();
  await expect(text(spectator, "Completed")).toBeVisible();
  await expect(text(spectator, /^Final$/)).toBeVisible();
});

import { api } from "../core/contracts/api";
import { listFromText, parseArmyList } from "../core/lists";
import { EXPORTS } from "../core/lists/testing/exports";
import { screenPaths } from "../core/screenPaths";
import { eventWithPlayers } from "../server/testing/events";
import { registrationOf, snapshotOf, submitNewList } from "../server/testing/lists";
import type { TestServer } from "../server/testing/testServer";
import { button, expect, field, goTo, test, text } from "./support";
import { listRow, saveList } from "./support/lists";
import { pressBack } from "./support/taps";

const ORIGINAL = EXPORTS["official app"].text;
const SWAPPED = ORIGINAL.replace("2x Wagon cannon", "2x Zzap lobba");
const SWAP = "2× Wagon cannon → 2× Zzap lobba";

async function eventWithPastedList(server: TestServer) {
  const event = await eventWithPlayers(server, ["Ada"]);
  const ada = event.player("Ada");
  const { list } = await submitNewList(ada, listFromText(ORIGINAL, parseArmyList(ORIGINAL), ""));
  return { ...event, ada, list };
}

test("a swapped weapon is resubmitted in three taps, and named to the organizer", async ({
  server,
  device,
}) => {
  const { organizer, tournament, ada } = await eventWithPastedList(server);
  const review = `${screenPaths.eventPage(tournament.id, "review")}/${ada.registrationId}`;
  const desk = await device(organizer, review);
  await button(desk, "Approve").click();
  await expect(text(desk, "1 of 1 approved")).toBeVisible();
  const permissions = ["clipboard-read", "clipboard-write"];
  const phone = await device(ada, screenPaths.event(tournament.id), { permissions });
  await phone.evaluate((copied) => navigator.clipboard.writeText(copied), SWAPPED);

  await button(phone, "Paste new version").click();
  await button(phone, "Paste from clipboard").click();
  await expect(text(phone, SWAP)).toBeVisible();
  await button(phone, "Resubmit").click();
  await expect(text(phone, "Resubmitted to Winter Open.")).toBeVisible();
  expect((await registrationOf(ada)).listChanged).toBe(false);
  expect((await ada.call(api.listLists, { query: {} })).items).toHaveLength(1);

  // Opened before the queue has the news, a list rightly stays at the version that was known.
  await expect(text(desk, "0 of 1 approved")).toBeVisible();
  await goTo(desk, review);
  await expect(text(desk, SWAP)).toBeVisible();
});

test("any paste of a known list asks, and a new footer changes nothing", async ({
  server,
  device,
}) => {
  const { ada, list } = await eventWithPastedList(server);
  const phone = await device(ada, "/lists/paste");
  await field(phone, "List text").fill(ORIGINAL.replace("v900", "v901"));
  await expect(text(phone, "Update Tin Parade?")).toBeVisible();
  await button(phone, "Update").click();
  await expect(text(phone, /^This is the same as Tin Parade/)).toBeVisible();

  await field(phone, "List text").fill("Tin Parade (995 points)\nOrks\nlost in the post");
  await expect(text(phone, /so it can't replace Tin Parade/)).toBeVisible();
  await expect(button(phone, "Save")).toBeDisabled();

  await field(phone, "List text").fill(SWAPPED);
  await saveList(phone);
  await expect(text(phone, `Tin Parade: Gun Wagon: ${SWAP}.`)).toBeVisible();
  await expect(listRow(phone, list.name)).toHaveCount(1);
});

test("from Submit list, a paste ends in Save and submit", async ({ server, device }) => {
  const { tournament, player } = await eventWithPlayers(server, ["Ada"]);
  const phone = await device(player("Ada"), screenPaths.event(tournament.id));
  await button(phone, "Submit list").click();
  await button(phone, "Paste a list").click();
  await field(phone, "List text").fill(EXPORTS["New Recruit, WTC-compact"].text);
  await expect(text(phone, /^995 points$/)).toBeVisible();
  await button(phone, "Save and submit").click();
  await expect(text(phone, "Submitted to Winter Open.")).toBeVisible();
  await expect(text(phone, "Awaiting review")).toBeVisible();
});

test("a correction keeps the wargear, and an edited text keeps the correction", async ({
  server,
  device,
}) => {
  const { ada, list } = await eventWithPastedList(server);
  const phone = await device(ada, `/lists/${list.id}`);
  await button(phone, /^Scrap Baron/).click();
  await field(phone, "Unit points").fill("300");
  await saveList(phone);

  await listRow(phone, list.name).click();
  await button(phone, "Edit the text").click();
  await field(phone, "List text").fill(SWAPPED);
  await pressBack(phone);
  await expect(text(phone, /isn't saved yet/)).toBeVisible();
  await button(phone, "Go on with it").click();
  await button(phone, "Resubmit").click();
  await expect
    .poll(async () => (await snapshotOf(ada)).submission)
    .toMatchObject({ rawText: SWAPPED, units: [{ points: 300 }, {}, {}] });

  await goTo(phone, screenPaths.event((await registrationOf(ada)).tournamentId));
  await listRow(phone, list.name).click();
  await expect(phone.getByRole("dialog")).toContainText(/Scrap Baron \(300 points\).*Big wrench/s);
});

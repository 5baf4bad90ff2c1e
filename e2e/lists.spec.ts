import { api } from "../core/contracts/api";
import { MAX_LIST_TEXT_BYTES } from "../core/lists";
import { EXPORTS, UNITS } from "../core/lists/testing/exports";
import type { Person } from "../server/testing/client";
import { editList, listBody } from "../server/testing/lists";
import { button, expect, field, goTo, test, text } from "./support";
import { VENUE_HOST } from "./support/chromium";
import { addUnit, addUnitTo, listRow, saveList } from "./support/lists";

const RED = "rgb(194, 31, 31)";

const listsOf = async (owner: Person) => (await owner.call(api.listLists, { query: {} })).items;

test("the empty state, and a total over the limit in red", async ({ server, device }) => {
  const ada = await server.signUp("Ada");
  const page = await device(ada, "/lists");
  await expect(text(page, "Build or import your first list.")).toBeVisible();

  await button(page, "Build a list").click();
  await field(page, "List name").fill("Green Tide");
  await button(page, /^Faction/).click();
  await button(page, "Orks").click();
  await field(page, "Detachment").fill("War Horde");
  await button(page, "Add a detachment").click();
  await field(page, "Detachment 2").fill("Bully Boyz");
  await addUnit(page, "Boyz", 20, 1000);
  await button(page, "Duplicate Boyz").click();
  await expect(text(page, "2,000 / 2,000")).not.toHaveCSS("color", RED);
  // The keyboard alone leads from field to field.
  await button(page, "Add a unit").click();
  await expect(field(page, "Unit name")).toBeFocused();
  await page.keyboard.type("Grots\n");
  await expect(field(page, "Models")).toBeFocused();
  await field(page, "Models").fill("10");
  await page.keyboard.press("Enter");
  await expect(field(page, "Unit points")).toBeFocused();
  await page.keyboard.type("50\n");
  await expect(field(page, "Unit name")).toBeEmpty();
  await expect(text(page, "2,050 / 2,000")).toHaveCSS("color", RED);
  await expect(text(page, "50 over the limit")).toBeVisible();

  await saveList(page);
  await expect(text(page, "2,050")).toHaveCSS("color", RED);
  await expect
    .poll(() => listsOf(ada))
    .toMatchObject([{ faction: "Orks", detachments: ["War Horde", "Bully Boyz"] }]);
});

test("an unsaved list outlives the app, and a fault in it is shown at its field", async ({
  server,
  device,
}) => {
  const page = await device(await server.signUp(), "/lists");
  await button(page, "Build a list").click();
  await addUnit(page, "Warboss", 0, 65);
  await page.reload();
  await expect(text(page, "65 / 2,000")).toBeVisible();

  await goTo(page, "/lists");
  await listRow(page, "Untitled list Not saved").click();
  await button(page, "Save").click();
  await expect(text(page, "Fill this in.")).toBeVisible();
  await expect(text(page, "Enter a whole number from 1 to 1,000.")).toBeVisible();
  await field(page, "List name").fill("Mended");
  await field(page, "Models").clear();
  await field(page, "Models").pressSequentially("10");
  await expect(text(page, "10 models")).toBeVisible();
  await saveList(page);
  await expect(listRow(page, "Mended")).toBeVisible();
  await expect(text(page, "Not saved")).toBeHidden();
});

test("lists are made, edited and deleted offline, and sync later", async ({ server, device }) => {
  const ada = await server.signUp();
  for (const name of ["Kept", "Doomed"])
    await ada.call(api.createList, { body: listBody({ name }) });
  const page = await device(ada, "/lists");
  await expect(listRow(page, "Kept")).toBeVisible();

  await page.context().setOffline(true);
  await addUnitTo(page, "Kept");
  await listRow(page, "Doomed").click();
  await button(page, "Delete list").click();
  await button(page, "Delete").click();
  await button(page, "Create a list").click();
  await button(page, "Build a list").click();
  await field(page, "List name").fill("Fresh");
  await saveList(page);
  await expect(text(page, "Not synced")).toHaveCount(2);
  await expect(listRow(page, "Doomed")).toBeHidden();

  await page.context().setOffline(false);
  await expect(text(page, "Not synced")).toHaveCount(0);
  const synced = (await listsOf(ada)).map(({ name, units }) => [name, units.length]);
  expect(Object.fromEntries(synced)).toEqual({ Fresh: 0, Kept: 4 });
});

test("edits on two devices are both kept, and the player is told", async ({ server, device }) => {
  const ada = await server.signUp();
  const list = await ada.call(api.createList, { body: listBody() });
  const page = await device(ada, "/lists");
  await expect(listRow(page, list.name)).toBeVisible();

  await page.context().setOffline(true);
  await addUnitTo(page, list.name, "Scarabs");
  await addUnitTo(page, list.name, "Wraiths");
  await editList(ada, list, { pointsLimit: 1000 });
  await page.context().setOffline(false);

  await expect(text(page, "Not synced")).toBeHidden();
  await expect(text(page, "Edited on two devices")).toBeVisible();
  await button(page, "Keep both").click();
  await expect
    .poll(async () => (await listsOf(ada)).map((each) => [each.name, each.units.length]))
    .toEqual([
      [`${list.name} (copy)`, 5],
      [list.name, 3],
    ]);
  await expect(text(page, "Edited on two devices")).toBeHidden();
});

test("a list from the clipboard is read, corrected and saved with its original", async ({
  server,
  device,
}) => {
  const ada = await server.signUp();
  const original = EXPORTS["official app"].text;
  const permissions = ["clipboard-read", "clipboard-write"];
  const page = await device(ada, "/lists", { permissions });
  await button(page, "Paste a list").click();
  await page.evaluate((pasted) => navigator.clipboard.writeText(pasted), original);
  await button(page, "Paste from clipboard").click();
  await expect(text(page, "Iron Stampede, Night Looters")).toBeVisible();
  await expect(text(page, "995 / 1,000 points")).toBeVisible();

  await button(page, "Edit first").click();
  await button(page, "Remove Gun Wagon").click();
  await expect(text(page, /no longer match the pasted text/)).toBeVisible();
  await saveList(page);
  await expect
    .poll(() => listsOf(ada))
    .toMatchObject([{ source: "paste", rawText: original, units: UNITS.slice(0, 2) }]);
});

test("on plain http any text is saved, up to 200 KB", async ({ server, device }) => {
  const ada = await server.signUp();
  const page = await device(ada, "/lists/paste", { host: VENUE_HOST });
  await button(page, "Paste from clipboard").click();
  await expect(text(page, /Press and hold in the field/)).toBeVisible();

  await field(page, "List text").fill("x".repeat(MAX_LIST_TEXT_BYTES + 1));
  await expect(text(page, "Use at most 200 KB of text.")).toBeVisible();
  await expect(button(page, "Save")).toBeDisabled();

  await field(page, "List text").fill("whatever fits in the case");
  await expect(text(page, /No units were found/)).toBeVisible();
  await saveList(page);
  await expect.poll(() => listsOf(ada)).toMatchObject([{ rawText: "whatever fits in the case" }]);
});

test("a double tap on a unit's bin removes that unit alone", async ({ server, device }) => {
  const ada = await server.signUp("Ada");
  const list = await ada.call(api.createList, { body: listBody() });
  const page = await device(ada, `/lists/${list.id}`);
  await button(page, "Remove Overlord").dblclick();
  await expect(text(page, "Removed Overlord.")).toBeVisible();
  await expect(button(page, /^Remove /)).toHaveCount(list.units.length - 1);
});

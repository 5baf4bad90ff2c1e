import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { byId, eventWithPlayers, publishEvent } from "../server/testing/events";
import {
  editList,
  listBody,
  passListDeadline,
  registrationOf,
  snapshotOf,
} from "../server/testing/lists";
import { publishNextRound } from "../server/testing/rounds";
import { button, expect, field, goTo, test, text, wifi } from "./support";
import { VENUE_HOST } from "./support/chromium";
import { addUnit, addUnitTo, eventWithSubmittedList, listRow, saveList } from "./support/lists";

const ALERT = "List changed for Winter Open";
const BADGE = "Changed after submit";

test("a submitted list is edited, the alert shows, and Resubmit clears it", async ({
  server,
  device,
}) => {
  const { organizer, tournament, player } = await eventWithPlayers(server, ["Ada"]);
  const ada = player("Ada");
  await ada.call(api.createList, { body: listBody() });
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "review"));
  const tablet = await device(ada, screenPaths.lists);
  // Plain http, as at a venue, where the browser offers no SHA-256.
  const phone = await device(ada, screenPaths.event(tournament.id), { host: VENUE_HOST });

  await button(phone, "Submit list").click();
  await expect(phone.getByRole("dialog")).toContainText("Take and Hold");
  await button(phone, "Submit").click();
  await expect(text(phone, "Necrons · Awakened Dynasty · Take and Hold")).toBeVisible();
  await expect(text(desk, "Necrons · Awakened Dynasty")).toBeVisible();

  await button(phone, "Edit list").click();
  await button(phone, "Remove Overlord").click();
  await addUnit(phone, "Immortals", 5, 70);
  await addUnit(phone, "Scarabs", 3, 50);
  await saveList(phone);
  await expect(text(phone, ALERT)).toBeVisible();
  await expect(text(phone, "2 units added, 1 removed, +35 points")).toBeVisible();
  await expect(text(phone, "Lists close in 6 days.")).toBeVisible();
  await expect(text(tablet, ALERT)).toBeVisible();
  await expect(tablet.getByRole("tab", { name: /Lists.*1 needs attention/ })).toBeVisible();
  await expect(text(desk, BADGE)).toBeVisible();

  await button(phone, "Compare").click();
  await expect(phone.getByRole("dialog")).toContainText("590 → 625");
  await button(phone, "Close").click();

  await button(phone, "Resubmit").click();
  await expect(text(phone, ALERT)).toBeHidden();
  await expect(text(tablet, ALERT)).toBeHidden();
  await expect(text(desk, BADGE)).toBeHidden();
  await expect(text(desk, "625")).toBeVisible();
});

test("offline the alert shows at once, and Resubmit waits through a restart", async ({
  server,
  device,
}) => {
  const { ada, list } = await eventWithSubmittedList(server);
  const page = await device(ada, screenPaths.lists);
  await expect(text(page, "Winter Open · Awaiting review")).toBeVisible();

  wifi(page).cut();
  await addUnitTo(page, list.name);
  await expect(text(page, "1 unit added, +35 points")).toBeVisible();
  await button(page, "Resubmit").click();
  await expect(text(page, "Submission pending for Winter Open")).toBeVisible();
  await page.reload();
  await expect(text(page, "Submission pending for Winter Open")).toBeVisible();
  expect((await registrationOf(ada)).submittedHash).toBe(list.contentHash);

  wifi(page).heal();
  await expect(text(page, "Submission pending")).toBeHidden();
  await expect(text(page, ALERT)).toBeHidden();
  expect((await snapshotOf(ada)).submission?.units).toHaveLength(4);
});

test("when the deadline comes first, the player learns what stands and can ask to reopen", async ({
  server,
  device,
}) => {
  const { ada, list, organizer, tournament } = await eventWithSubmittedList(server);
  const page = await device(ada, screenPaths.lists);
  await expect(text(page, "Winter Open · Awaiting review")).toBeVisible();
  await page.context().setOffline(true);
  await addUnitTo(page, list.name);
  await button(page, "Resubmit").click();
  await expect(text(page, "Submission pending")).toBeVisible();

  passListDeadline(server);
  await page.context().setOffline(false);
  await expect(text(page, "The deadline for Winter Open came first")).toBeVisible();
  await expect(text(page, "The version that you submitted 7 days ago stands.")).toBeVisible();
  await expect(button(page, "Resubmit")).toBeHidden();
  await button(page, "Ask to reopen").click();
  await field(page, "Reason").fill("No signal on the train");
  await button(page, "Send request").click();
  await expect(text(page, "You've asked the organizer")).toBeVisible();

  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "review"));
  await button(desk, /^Ada.*Asks to reopen/).click();
  await button(desk, "Keep the old list").click();
  await expect(text(page, "The organizer declined your late request.")).toBeVisible();
  await button(desk, "Reopen for this player").click();
  await button(page, "Resubmit").click();
  await expect(text(page, ALERT)).toBeHidden();
  expect(await registrationOf(ada)).toMatchObject({ listChanged: false, listReopened: false });
});

test("restoring the submitted version clears the alert, and can be undone", async ({
  server,
  device,
}) => {
  const { ada, list } = await eventWithSubmittedList(server);
  await editList(ada, list, { name: "Second Thoughts" });
  const page = await device(ada, screenPaths.lists);

  await button(page, "Restore submitted version").click();
  await button(page, "Undo my edits").click();
  await button(page, "Undo").click();
  await expect(listRow(page, "Second Thoughts Changed")).toBeVisible();

  await button(page, "Restore submitted version").click();
  await button(page, "Undo my edits").click();
  await expect(listRow(page, list.name)).toBeVisible();
  await expect(text(page, ALERT)).toBeHidden();
  await expect(text(page, "Not synced")).toBeHidden();
  expect((await registrationOf(ada)).listChanged).toBe(false);
  expect((await ada.call(api.listLists, { query: {} })).items).toHaveLength(1);
});

test("each event has its own alert, and Resubmit all clears the rest", async ({
  server,
  device,
}) => {
  const { ada, list, organizer } = await eventWithSubmittedList(server);
  for (const name of ["Spring Open", "Summer Open"]) {
    const { id } = await ada.call(api.join, byId((await publishEvent(organizer, { name })).id));
    await ada.call(api.submitList, { ...byId(id), body: { listId: list.id } });
  }
  const page = await device(ada, screenPaths.lists);
  await addUnitTo(page, list.name);
  const alerts = text(page, /^List changed for/);
  await expect(alerts).toHaveCount(3);

  await button(page, "Resubmit").first().click();
  await expect(alerts).toHaveText([/Spring Open/, /Summer Open/]);
  await button(page, "Resubmit all").click();
  await expect(text(page, "Resubmitted to 2 events.")).toBeVisible();
  await expect(alerts).toHaveCount(0);
});

test("during play a list is changed from its sheet, and a late one is refused there", async ({
  server,
  device,
}) => {
  const event = await eventWithSubmittedList(server);
  const { ada, list, tournament } = event;
  await ada.call(api.createList, { body: listBody({ name: "Plan B" }) });
  await publishNextRound(event);
  const page = await device(ada, `${screenPaths.event(tournament.id)}?tab=players`);

  await listRow(page, list.name).click();
  await button(page, "Switch list").click();
  await listRow(page, "Plan B").click();
  passListDeadline(server);
  await button(page, "Submit").click();
  await expect(page.getByRole("dialog")).toContainText("The list deadline has passed.");
  expect((await registrationOf(ada)).listId).toBe(list.id);
});

test("edits queued while two tabs are open arrive once, and make no copy", async ({
  server,
  device,
}) => {
  const { ada } = await eventWithSubmittedList(server);
  const first = await device(ada, "/lists");
  const second = await first.context().newPage();
  await second.goto("/");
  await goTo(second, "/lists");
  await expect(listRow(first, "Silent Legion")).toBeVisible();
  await expect(listRow(second, "Silent Legion")).toBeVisible();

  await first.context().setOffline(true);
  for (const unit of ["One", "Two", "Three"]) await addUnitTo(first, "Silent Legion", unit);
  await button(second, "Resubmit").click();
  await expect(text(second, /^Submission pending/)).toBeVisible();
  const saves: unknown[] = [];
  first
    .context()
    .on("response", (reply) => reply.request().method() === "PUT" && saves.push(reply));
  await first.context().setOffline(false);

  await expect(text(second, /^Submission pending/)).toBeHidden();
  expect(saves).toHaveLength(3);
  expect((await ada.call(api.listLists, { query: {} })).items).toHaveLength(1);
  expect(await registrationOf(ada)).toMatchObject({ listChanged: false });
});

test("a double tap on Save ends on the alert, not on the tab beneath", async ({
  server,
  device,
}) => {
  const { ada } = await eventWithSubmittedList(server);
  const page = await device(ada, "/lists");
  await listRow(page, "Silent Legion").click();
  await addUnit(page, "Lokhust Destroyers", 3, 35);
  await button(page, "Save").dblclick();
  await expect(button(page, "Resubmit")).toBeVisible();
  await expect(page).toHaveURL("/lists");
});

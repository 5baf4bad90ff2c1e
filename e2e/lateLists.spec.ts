import { readFile } from "node:fs/promises";
import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { byId, publishEvent } from "../server/testing/events";
import { editList, passListDeadline, registrationOf, submit } from "../server/testing/lists";
import { button, expect, field, goTo, test, text } from "./support";
import { eventWithSubmittedList, listRow } from "./support/lists";

test("a late change is read and accepted, and a rival sees it once lists are published", async ({
  server,
  device,
}) => {
  const { organizer, tournament, ada, list, player } = await eventWithSubmittedList(server);
  await organizer.call(api.editTournament, { ...byId(tournament.id), body: { pointsLimit: 600 } });
  passListDeadline(server);
  await editList(ada, list, { units: [...list.units, { name: "Scarabs", count: 3, points: 40 }] });
  const phone = await device(ada, screenPaths.lists);
  const rival = await device(player("Ben"), `${screenPaths.event(tournament.id)}?tab=players`);
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "review"));
  await expect(text(rival, /^Necrons$/)).toBeVisible();

  await button(phone, "Ask to reopen").click();
  await expect(phone.getByRole("dialog")).toContainText("30 points over the limit of 600");
  await field(phone, "Reason").fill("I forgot the scarabs");
  await button(phone, "Send request").click();
  await expect(button(phone, "Take request back")).toBeVisible();

  await expect(desk.getByRole("progressbar")).toHaveAttribute("aria-valuenow", "0");
  await button(desk, /^Ada.*Asks to reopen/).click();
  await expect(text(desk, /^I forgot the scarabs$/)).toBeVisible();
  await expect(text(desk, "Added: 3 models, 40 points")).toBeVisible();
  await field(desk, "Note to the player (optional)").fill("Just this once");
  await button(desk, "Accept").click();
  await expect(button(desk, "Approve")).toBeEnabled();
  await expect(text(phone, "List changed for Winter Open")).toBeHidden();
  expect(await registrationOf(ada)).toMatchObject({ listLate: true, answerNote: "Just this once" });

  await goTo(desk, screenPaths.eventPage(tournament.id, "review"));
  await button(desk, "Publish lists").click();
  await button(desk, "Publish").click();
  await expect(text(rival, "Necrons · Awakened Dynasty")).toBeVisible();
  const downloading = rival.waitForEvent("download");
  await button(rival, "Download all lists").click();
  const content = await readFile(await (await downloading).path(), "utf8");
  expect(content).toMatch(/Ada · Necrons · late.*Scarabs/s);
});

test("Restore keeps its Undo when it raises another event's alert", async ({ server, device }) => {
  const { organizer, tournament, ada, list } = await eventWithSubmittedList(server);
  await ada.call(api.setNotificationPref, {
    params: { type: "listChangedAfterSubmit" },
    body: { enabled: true },
  });
  const spring = await publishEvent(organizer, { name: "Spring Open" });
  const { id: registrationId } = await ada.call(api.join, byId(spring.id));
  await editList(ada, list, { name: "Second Thoughts" });
  await submit(Object.assign(ada, { registrationId }), list);
  const page = await device(ada, screenPaths.event(tournament.id));

  await button(page, "Restore submitted version").click();
  await expect(text(page, "differ from what you submitted to Spring Open")).toBeVisible();
  await button(page, "Undo my edits").click();
  await expect.poll(async () => (await registrationOf(ada)).listChanged).toBe(true);
  await button(page, "Undo").click();
  await goTo(page, screenPaths.lists);
  await expect(listRow(page, "Second Thoughts Changed")).toBeVisible();
});

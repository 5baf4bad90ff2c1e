import { EXPORTS, UNITS } from "../core/lists/testing/exports";
import { screenPaths } from "../core/screenPaths";
import { editList, registrationOf, submit, submitNewList } from "../server/testing/lists";
import { button, expect, field, test, text } from "./support";
import { eventWithSubmittedList } from "./support/lists";

test("the organizer rejects one list and approves the next, and the player reads why", async ({
  server,
  device,
}) => {
  const { organizer, tournament, ada, player } = await eventWithSubmittedList(server);
  const ben = player("Ben");
  // Pasted, then edited: the wagon is still in the text, and no longer in the list.
  const pasted = { rawText: EXPORTS["official app"].text, units: UNITS.slice(0, 2) };
  const { list } = await submitNewList(ben, { ...pasted, pointsLimit: 500 });
  const phone = await device(ben, screenPaths.event(tournament.id));
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "review"));

  await button(desk, "Review 2 lists").click();
  // A list that fails a check comes first.
  await expect(text(desk, "675 / 500 points, 175 over")).toBeVisible();
  await expect(text(desk, "Gun Wagon")).toBeHidden();
  await button(desk, "Reject").click();
  await button(desk, "Reject list").click();
  await expect(text(desk, "Say what the player has to fix.")).toBeVisible();
  await field(desk, "Note to the player").fill("Drop the raiders");
  await button(desk, "Reject list").click();
  await expect(text(desk, "20x Necron Warriors")).toBeVisible();
  await button(desk, "Approve").click();

  await expect(text(desk, "1 of 2 approved")).toBeVisible();
  await expect(text(phone, /^Drop the raiders$/)).toBeVisible();
  expect((await registrationOf(ada)).listStatus).toBe("approved");
  await button(desk, "Rejected 1").click();
  await expect(button(desk, /^Ada/)).toBeHidden();

  await submit(ben, await editList(ben, list, { units: UNITS.slice(0, 1) }));
  await button(desk, "Review 1 list").click();
  await expect(text(desk, "Since the version you rejected")).toBeVisible();
  await expect(text(desk, "Removed: 10 models, 380 points")).toBeVisible();
});

test("a version that arrives during a review waits to be read", async ({ server, device }) => {
  const { organizer, tournament, ada, list } = await eventWithSubmittedList(server);
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "review"));
  await button(desk, /^Ada/).click();
  await expect(button(desk, "Approve")).toBeEnabled();

  await submit(ada, await editList(ada, list, { name: "Slipped In" }));
  await expect(text(desk, "A newer version has arrived")).toBeVisible();
  await expect(button(desk, "Approve")).toBeDisabled();
  await expect(text(desk, "Slipped In")).toBeHidden();

  await button(desk, "Show it").click();
  await expect(text(desk, /^Slipped In$/)).toBeVisible();
  await button(desk, "Approve").click();
  await expect.poll(async () => (await registrationOf(ada)).listStatus).toBe("approved");
});

test("before round 1 the organizer is told whose lists aren't ready", async ({
  server,
  device,
}) => {
  const { organizer, tournament, ada, list } = await eventWithSubmittedList(server);
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "control"));
  await expect(text(desk, "Missing (1): Ben")).toBeVisible();
  await editList(ada, list, { name: "Edited" });
  await expect(text(desk, "Changed (1): Ada")).toBeVisible();
});

import type { Page } from "@playwright/test";
import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { byId, eventWithPlayers, publishEvent } from "../server/testing/events";
import { editList, submit } from "../server/testing/lists";
import { matchAtTableOne } from "../server/testing/matches";
import { generateNextRound } from "../server/testing/rounds";
import {
  SOCKET,
  WRITES,
  button,
  closeSheets,
  expect,
  field,
  goTo,
  test,
  text,
  typeScore,
  wifi,
} from "./support";
import { eventWithSubmittedList } from "./support/lists";

/** The app itself tries once more while its socket is live. */
const ONE_TAP = { only: WRITES, times: 2 };
const NO_ANSWER = "No answer came from the server. Try again.";

async function typeSlip(page: Page, table: number, vpA: number, vpB: number) {
  await field(page, "Table").focus();
  await page.keyboard.type(`${table}\n${vpA}\n${vpB}\n`, { delay: 20 });
  await expect(field(page, "Table")).toHaveValue("");
}

test("a result confirmed on a hanging line outlasts its sheet and a reload", async ({
  server,
  device,
}) => {
  const { organizer, match, reload } = await matchAtTableOne(server);
  const desk = await device(organizer, screenPaths.match(match.id));
  await button(desk, "Enter result").click();
  await typeScore(desk, 80, 20);
  wifi(desk).hang();
  await button(desk, "Confirm result").click();
  await closeSheets(desk);
  await expect(text(desk, "Score pending")).toBeVisible();

  await desk.reload();
  await goTo(desk, "/");
  await expect(text(desk, "Ana 80, Bo 20")).toBeVisible();
  wifi(desk).heal();
  await expect.poll(reload).toMatchObject({ state: "confirmed", vpA: 80, vpB: 20 });
  await expect(text(desk, "Score pending")).toBeHidden();
});

test("offline, a second slip for a table is set aside, and stays through a search", async ({
  server,
  device,
}) => {
  const { organizer, tournament, match, reload } = await matchAtTableOne(server);
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "control"));
  await button(desk, "Type in paper slips").click();
  wifi(desk).cut();
  await typeSlip(desk, match.table, 80, 20);
  await typeSlip(desk, match.table, 35, 66);
  const setAside = text(desk, /slip says Ana 35, Bo 66/);
  await expect(setAside).toContainText("Ana 80, Bo 20");

  await button(desk, "Find a player").click();
  await button(desk, "Stop searching").click();
  wifi(desk).heal();
  await expect.poll(reload).toMatchObject({ state: "confirmed", vpA: 80, vpB: 20 });
  await expect(setAside).toBeVisible();
  await button(desk, "Use the slip").click();
  await expect.poll(reload).toMatchObject({ vpA: 35, vpB: 66 });
  await expect(setAside).toBeHidden();
});

test("an open result sheet never reverses what the players agree meanwhile", async ({
  server,
  device,
}) => {
  const { organizer, match, ana, bo, score, reload } = await matchAtTableOne(server);
  await score(ana, 80, 20);
  const [untouched, typedIn, cutOff] = [
    await device(organizer, screenPaths.match(match.id)),
    await device(organizer, screenPaths.match(match.id)),
    await device(organizer, screenPaths.match(match.id)),
  ];
  for (const desk of [untouched, typedIn, cutOff]) await button(desk, "Enter result").click();
  await typeScore(typedIn, 75, 20);
  wifi(cutOff).cut({ only: SOCKET });
  await score(ana, 20, 80);
  await score(bo, 20, 80);

  await expect(field(untouched, "VP for Ana")).toHaveValue("20");
  await expect(text(typedIn, "This table has just changed")).toBeVisible();
  await expect(button(typedIn, "Save correction")).toBeDisabled();
  await button(cutOff, "Confirm result").click();
  await expect(text(cutOff, "A different result was confirmed in the meantime.")).toBeVisible();
  expect(await reload()).toMatchObject({ vpA: 20, vpB: 80 });

  await button(typedIn, "Keep my entry").click();
  await field(typedIn, "Reason").fill("Slow play");
  await button(typedIn, "Save correction").click();
  await expect.poll(reload).toMatchObject({ vpA: 75, vpB: 20 });
  const log = await organizer.call(api.listLog, { ...byId(match.tournamentId), query: {} });
  expect(JSON.stringify(log.items[0])).toContain("Slow play");
});

test("a queued report doesn't replace its player's later one from another device", async ({
  server,
  device,
}) => {
  const { match, ana, score, reload } = await matchAtTableOne(server);
  const phone = await device(ana, screenPaths.match(match.id));
  wifi(phone).cut();
  await button(phone, "Report score").click();
  await typeScore(phone, 50, 40);
  await button(phone, "Send score").click();
  await score(ana, 60, 40);

  wifi(phone).heal();
  await expect(text(phone, "You have reported other numbers from another device.")).toBeVisible();
  expect((await reload()).reportA).toEqual({ vpA: 60, vpB: 40 });
  await button(phone, "Send mine anyway").click();
  await expect.poll(async () => (await reload()).reportA).toEqual({ vpA: 50, vpB: 40 });
});

test("a score that the server keeps failing on holds up no other", async ({ server, device }) => {
  const { organizer, tournament, round, match, reload } = await matchAtTableOne(server);
  const other = round.matches.find(({ id }) => id !== match.id)!;
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "control"));
  await button(desk, "Type in paper slips").click();
  wifi(desk).fail({ only: new RegExp(`^POST .*${other.id}`) });
  await typeSlip(desk, other.table, 10, 20);
  await typeSlip(desk, match.table, 80, 20);
  await expect.poll(reload).toMatchObject({ state: "confirmed", vpA: 80 });
  await goTo(desk, "/");
  await expect(text(desk, /keeps trying. The server said/)).toBeVisible();
});

test("pairing an outdated draft again asks before it drops swaps", async ({ server, device }) => {
  const event = await eventWithPlayers(server, 4);
  const { organizer, tournament } = event;
  const { id, version, matches } = await generateNextRound(event);
  const swap = [matches[0]!.playerAId, matches[1]!.playerAId] as [string, string];
  await organizer.call(api.setSwaps, { ...byId(id), body: { swaps: [swap], version } });
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "control"));
  await (await server.signUp("Late")).call(api.join, byId(tournament.id));
  await button(desk, "Pair again").click();
  await expect(text(desk, "Your swap will be lost.")).toBeVisible();
});

test("a rejection's note outlasts a look at the newer version", async ({ server, device }) => {
  const { organizer, tournament, ada, list } = await eventWithSubmittedList(server);
  const path = `${screenPaths.eventPage(tournament.id, "review")}/${ada.registrationId}`;
  const desk = await device(organizer, path);
  await button(desk, "Reject").click();
  await field(desk, "Note to the player").fill("Drop the raiders");
  await closeSheets(desk);
  await submit(ada, await editList(ada, list, { name: "Second Try" }));
  await button(desk, "Show it").click();
  await button(desk, "Reject").click();
  await expect(field(desk, "Note to the player")).toHaveValue("Drop the raiders");
});

test("after a lost reply, a second Add time adds nothing, and a later one does", async ({
  server,
  device,
}) => {
  const { organizer, tournament, round } = await matchAtTableOne(server);
  await organizer.call(api.startClock, { ...byId(round.id), body: { minutes: 60 } });
  await organizer.call(api.pauseClock, byId(round.id));
  const minutesLeft = async () =>
    Math.round((await organizer.call(api.getRound, byId(round.id))).clock!.remainingMs / 60_000);
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "control"));

  await button(desk, "Change time").click();
  wifi(desk).loseReplies(ONE_TAP);
  await button(desk, "Add time").click();
  await expect(text(desk, NO_ANSWER)).toBeVisible();
  await button(desk, "Add time").click();
  await expect(button(desk, "Add time")).toBeHidden();
  expect(await minutesLeft()).toBe(65);

  await button(desk, "Change time").click();
  await button(desk, "Add time").click();
  await expect.poll(minutesLeft).toBe(70);
});

test("after a lost reply, a second Save makes no second tournament or piece", async ({
  server,
  device,
}) => {
  const organizer = await server.signUp("Olivia");
  const desk = await device(organizer, "/events/new");
  await field(desk, "Name").fill("Spring Open");
  wifi(desk).loseReplies(ONE_TAP);
  await button(desk, "Save").click();
  await expect(text(desk, NO_ANSWER)).toBeVisible();
  await button(desk, "Save").click();
  await expect(button(desk, "Publish")).toBeVisible();
  const { items } = await organizer.call(api.listTournaments, { query: { scope: "organizing" } });
  expect(items).toHaveLength(1);

  const { id } = items[0]!;
  const pieces = async () => (await organizer.call(api.listTerrain, byId(id))).items.length;
  const before = await pieces();
  await goTo(desk, screenPaths.eventPage(id, "terrain"));
  await button(desk, "Add piece").click();
  wifi(desk).loseReplies(ONE_TAP);
  await button(desk, "Save").click();
  await expect(text(desk, NO_ANSWER)).toBeVisible();
  await field(desk, "Depth").fill("2");
  await button(desk, "Save").click();
  await expect(text(desk, /^Your earlier try did arrive/)).toBeVisible();
  expect(await pieces()).toBe(before + 1);
});

test("a write that fails after its sheet has closed says so", async ({ server, device }) => {
  const { organizer, tournament } = await matchAtTableOne(server);
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "control"));
  await button(desk, /^Start (the )?clock/).click();
  wifi(desk).hang({ only: WRITES });
  await desk
    .getByRole("dialog")
    .getByRole("button", { name: /^Start/ })
    .click();
  await closeSheets(desk);
  await expect(text(desk, /^No answer came to your last change/)).toBeVisible({ timeout: 30_000 });
});

test("an editor doesn't overwrite a setting that was changed while it was open", async ({
  server,
  device,
}) => {
  const organizer = await server.signUp("Olivia");
  const { id } = await publishEvent(organizer);
  const name = async () => (await organizer.call(api.getTournament, byId(id))).name;
  const desk = await device(organizer, screenPaths.eventPage(id, "edit"));
  await field(desk, "Name").fill("Mine");
  await organizer.call(api.editTournament, { ...byId(id), body: { name: "Theirs" } });
  await button(desk, "Save").click();
  await expect(text(desk, /changed elsewhere in the meantime/)).toBeVisible();
  expect(await name()).toBe("Theirs");
  await button(desk, "Save").click();
  await expect.poll(name).toBe("Mine");
});

test("one lost reply is made up for unasked, and the error of two goes by itself", async ({
  server,
  device,
}) => {
  const { organizer, tournament } = await eventWithPlayers(server, 4);
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "control"));
  await expect(text(desk, /^Live$/)).toBeVisible();
  wifi(desk).loseReplies(ONE_TAP);
  await button(desk, "Generate pairings").click();
  await expect(button(desk, "Publish round 1")).toBeVisible();
  await expect(text(desk, NO_ANSWER)).toBeHidden();

  wifi(desk).loseReplies({ only: WRITES, times: 1 });
  await button(desk, "Publish round 1").click();
  await expect(text(desk, "Round 1 is published.")).toBeVisible();
});

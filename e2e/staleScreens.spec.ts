import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { byId, eventWithPlayers, inDays } from "../server/testing/events";
import { editList } from "../server/testing/lists";
import { matchAtTableOne } from "../server/testing/matches";
import { publishNextRound, publishSeating, takeBack } from "../server/testing/rounds";
import { SOCKET, button, expect, field, goTo, test, text, wifi } from "./support";
import { eventWithSubmittedList } from "./support/lists";

test("new names reach the match group, a match and the board", async ({ server, device }) => {
  const event = await eventWithPlayers(server, ["Ana", "Bo", "Cy"]);
  const { organizer, tournament, player } = event;
  const body = { walkIns: [{ displayName: "Walker" }] };
  const { items } = await organizer.call(api.addWalkIns, { ...byId(tournament.id), body });
  const { matches } = await publishSeating(event, [
    ["Ana", "Bo"],
    ["Cy", "Walker"],
  ]);
  const live = await device(null, screenPaths.eventPage(tournament.id, "live"));
  const board = await device(null, screenPaths.eventPage(tournament.id, "board"));
  const anas = matches.find(({ nameA }) => nameA === "Ana")!;
  const match = await device(player("Ana"), screenPaths.match(anas.id));

  await player("Bo").call(api.updateMe, { body: { displayName: "Robert" } });
  for (const page of [live, board, match]) await expect(text(page, "Robert").first()).toBeVisible();
  await organizer.call(api.editWalkIn, { ...byId(items[0]!.id), body: { displayName: "Wanda" } });
  await player("Cy").call(api.deleteMe);
  for (const page of [live, board]) {
    await expect(text(page, "Wanda").first()).toBeVisible();
    await expect(text(page, "Deleted player").first()).toBeVisible();
  }
});

test("an extended list deadline brings Resubmit back to the Lists tab", async ({
  server,
  device,
}) => {
  const { organizer, tournament, ada, list } = await eventWithSubmittedList(server);
  const setDeadline = (days: number) =>
    organizer.call(api.editTournament, {
      ...byId(tournament.id),
      body: { listDeadline: inDays(days) },
    });
  await editList(ada, list, { name: "Edited" });
  await setDeadline(-1);
  const phone = await device(ada, screenPaths.lists);
  await expect(text(phone, /The list deadline passed/)).toBeVisible();
  await setDeadline(3);
  await expect(button(phone, "Resubmit")).toBeVisible();
});

test("with the socket down, the standings follow the organizer's own actions", async ({
  server,
  device,
}) => {
  const { organizer, tournament, round } = await matchAtTableOne(server);
  for (const { id } of round.matches) {
    await organizer.call(api.overrideResult, { ...byId(id), body: { vpA: 80, vpB: 20 } });
  }
  const desk = await device(organizer, `${screenPaths.event(tournament.id)}?tab=standings`);
  await expect(text(desk, "Provisional")).toBeVisible();
  wifi(desk).cut({ only: SOCKET });
  await goTo(desk, screenPaths.eventPage(tournament.id, "control"));
  await button(desk, "Close round 1").click();
  await goTo(desk, screenPaths.eventPage(tournament.id, "roster"));
  await button(desk, /^Ana/).click();
  await button(desk, /^Drop/).click();
  await expect(desk.getByRole("dialog")).toBeHidden();
  await goTo(desk, screenPaths.event(tournament.id));
  await expect(text(desk, "Provisional")).toBeHidden();
  await expect(text(desk, /^Dropped$/)).toBeVisible();
});

test("a cancelled event is no longer live, in play or on the clock", async ({ server, device }) => {
  const { organizer, tournament, round, match, ana } = await matchAtTableOne(server);
  await organizer.call(api.startClock, { ...byId(round.id), body: {} });
  await ana.call(api.startMatch, byId(match.id));
  const pages = [
    await device(ana, screenPaths.match(match.id)),
    await device(null, screenPaths.eventPage(tournament.id, "live")),
    await device(null, screenPaths.eventPage(tournament.id, "board")),
    await device(organizer, screenPaths.eventPage(tournament.id, "control")),
  ];
  await organizer.call(api.cancelTournament, byId(tournament.id));
  for (const page of pages) {
    await expect(text(page, /was cancelled/).first()).toBeVisible();
    await expect(text(page, /^(Live|Being played|In play)$/)).toHaveCount(0);
    await expect(page.getByRole("timer")).toHaveCount(0);
  }
});

test("an error goes when its cause does", async ({ server, device }) => {
  const { tournament, player } = await eventWithPlayers(server, ["Ana", "Bo"], { playerLimit: 2 });
  const phone = await device(await server.signUp("Cy"), screenPaths.event(tournament.id));
  await button(phone, "Join").click();
  await expect(text(phone, "Tournament full.")).toBeVisible();
  await player("Bo").call(api.withdraw, byId(player("Bo").registrationId));
  await expect(text(phone, "1 of 2 players")).toBeVisible();
  await expect(text(phone, "Tournament full.")).toBeHidden();

  wifi(phone).cut();
  await button(phone, "Join").click();
  await expect(text(phone, "You're offline.")).toBeVisible();
  wifi(phone).heal();
  await expect(text(phone, /You're offline|No answer came/)).toBeHidden({ timeout: 30_000 });
});

test("a match that was taken back leads to the player's new table", async ({ server, device }) => {
  const event = await matchAtTableOne(server);
  const phone = await device(event.ana, screenPaths.match(event.match.id));
  await takeBack(event, event.round);
  await expect(text(phone, "This match was taken back")).toBeVisible();
  await expect(button(phone, "Retry")).toBeHidden();

  await publishSeating(event, [
    ["Bo", "Di"],
    ["Ana", "Cy"],
  ]);
  await expect(text(phone, /^You now play Cy at table/)).toBeVisible();
  await button(phone, /^Go to table/).click();
  await expect(button(phone, "Start game")).toBeVisible();
});

test("the round and its map open offline, though only the Events tab was seen", async ({
  server,
  device,
}) => {
  const event = await eventWithPlayers(server, ["Ana", "Bo"]);
  await publishNextRound(event);
  const phone = await device(event.player("Ana"), "/");
  await expect
    .poll(() => phone.evaluate(() => localStorage.getItem("cache")))
    .toContain("/terrain");
  await expect
    .poll(() => phone.evaluate(() => localStorage.getItem("cache")))
    .toContain("/rounds/:id");
  wifi(phone).cut();
  await phone.reload();
  await button(phone, /against Bo/).click();
  await button(phone, /^Your table: /).click();
  await expect(button(phone, /, 10 from the left, 6 from the top/)).toBeVisible();
});

test("scores that can't leave for long are shown, to be read out at the desk", async ({
  server,
  device,
}) => {
  const { match, ana } = await matchAtTableOne(server);
  const phone = await device(ana, screenPaths.match(match.id));
  await phone.clock.install();
  wifi(phone).cut();
  await button(phone, "Report score").click();
  await field(phone, "VP for Ana").fill("72");
  await field(phone, "VP for Bo").fill("60");
  await button(phone, "Send score").click();
  await expect(text(phone, "Score pending")).toBeVisible();
  await expect(phone.getByRole("dialog")).toBeHidden();
  await phone.clock.fastForward("03:05");
  await expect(phone.getByRole("dialog", { name: "Take these to the desk" })).toContainText("72");
});

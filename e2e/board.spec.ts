import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { byId, eventWithPlayers } from "../server/testing/events";
import { bare, finishRound, publishNextRound } from "../server/testing/rounds";
import { button, expect, test, text } from "./support";

const wall = { viewport: { width: 1920, height: 1080 } };

test("the board needs no sign-in, and follows an event from pairings to final standings", async ({
  server,
  devices,
}) => {
  const event = await eventWithPlayers(server, 4, { roundCount: 1 });
  const page = await devices.add(wall);
  await page.addInitScript(`const request = WakeLock.prototype.request;
    WakeLock.prototype.request = function (type) {
      window.keptAwake = type;
      return request.call(this, type);
    }`);
  // Before the first round, only its link leads a visitor here.
  await page.goto(screenPaths.eventPage(event.tournament.id, "board"));
  const heading = (name: string) => page.getByRole("heading", { name, exact: true });
  await expect(text(page, "No rounds yet")).toBeVisible();
  await expect(page.getByRole("img", { name: /QR code/ })).toBeVisible();
  await expect.poll(() => page.evaluate("window.keptAwake")).toBe("screen");

  const round = await publishNextRound(event);
  await event.organizer.call(api.startClock, bare(round.id));
  await expect(heading("Round 1 tables")).toBeVisible();
  await expect(page.getByRole("timer")).toContainText("2:59:");

  const body = { vpA: 72, vpB: 60 };
  await event.organizer.call(api.scoreMatch, { ...byId(round.matches[0]!.id), body });
  await expect(text(page, /^Final$/)).toBeVisible();
  await expect(heading("Standings")).toBeVisible({ timeout: 30_000 });
  await expect(text(page, "3 pts")).toHaveCount(1);

  await finishRound(event, round);
  await expect(heading("Final standings")).toBeVisible();
  await expect(text(page, "3 pts")).toHaveCount(2);
});

test("a large event finds its tables by name, with every player on some page", async ({
  server,
  device,
}) => {
  const event = await eventWithPlayers(server, 60);
  await publishNextRound(event);
  const page = await device(
    event.organizer,
    screenPaths.eventPage(event.tournament.id, "board"),
    wall,
  );
  await button(page, "Stop paging").click();
  await expect(page.getByRole("heading", { name: "Round 1: find your table" })).toBeVisible();

  const names = () => text(page, /^Player \d+$/).allTextContents();
  const counter = text(page, /^\d \/ 2$/);
  const [firstNames, firstCount] = [await names(), await counter.innerText()];
  await button(page, "Next page").click();
  await expect(counter).not.toHaveText(firstCount);
  expect(new Set([...firstNames, ...(await names())]).size).toBe(60);
  await expect(text(page, /^Player \d+$/).last()).toBeInViewport({ ratio: 1 });
});

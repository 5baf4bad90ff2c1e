import type { Page } from "@playwright/test";
import { screenPaths } from "../core/screenPaths";
import { matchAtTableOne } from "../server/testing/matches";
import { takeBack } from "../server/testing/rounds";
import { button, expect, field, goTo, test, text, typeScore, wifi } from "./support";

async function report(page: Page, ana: number, bo: number) {
  await button(page, "Report score").click();
  await typeScore(page, ana, bo);
  await button(page, "Send score").click();
}

const SCORES = { only: /^POST .*\/score$/ };

const isSavedOnDevice = (page: Page, wanted: string) =>
  expect.poll(() => page.evaluate(() => localStorage.getItem("cache"))).toContain(wanted);

test("72–60, confirmed by both players, gives the first 3 points", async ({ server, device }) => {
  const { tournament, match, ana, bo } = await matchAtTableOne(server);
  const path = screenPaths.match(match.id);
  const [anasPhone, bosPhone] = [await device(ana, path), await device(bo, path)];
  const standings = await device(null, screenPaths.event(tournament.id));
  await standings.getByRole("tab", { name: "Standings" }).click();

  await button(anasPhone, "Start game").click();
  await button(bosPhone, "Finish game").click();
  await expect(text(anasPhone, "no score yet")).toBeVisible();
  await report(anasPhone, 72, 60);
  await expect(text(bosPhone, "Ana wins by 12 VP")).toBeVisible();
  await expect(button(standings, /Ana, 0 points/)).toBeVisible();
  await button(bosPhone, "Confirm score").click();

  await expect(text(anasPhone, /^Result confirmed/)).toBeVisible();
  await expect(button(standings, /^Rank 1, Ana, 3 points/)).toBeVisible();
});

test("a score entered offline is pending, then delivered", async ({ server, device }) => {
  const { match, ana, reload } = await matchAtTableOne(server);
  const page = await device(ana, screenPaths.match(match.id));
  await expect(button(page, "Start game")).toBeVisible();

  await page.context().setOffline(true);
  await report(page, 72, 60);
  await expect(text(page, "Score pending")).toBeVisible();
  expect((await reload()).state).toBe("waiting");

  await page.context().setOffline(false);
  await expect(text(page, "Waiting for Bo")).toBeVisible();
  expect((await reload()).reportA).toEqual({ vpA: 72, vpB: 60 });
});

test("an offline score survives a restart and a lost reply, and counts once", async ({
  server,
  device,
}) => {
  const { match, ana, reload } = await matchAtTableOne(server);
  const page = await device(ana, screenPaths.match(match.id));
  await isSavedOnDevice(page, "rotationDeg");
  wifi(page).cut();
  await report(page, 72, 60);
  await expect(text(page, "Score pending")).toBeVisible();

  await page.reload();
  await expect(text(page, "Score pending")).toBeVisible();
  await expect(button(page, /10 from the left, 6 from the top/)).toBeVisible();

  wifi(page).heal();
  // A device checks the server's identity before it sends its token.
  wifi(page).cut({ only: /^(GET|SOCKET) (?!\/api\/identity)/ });
  wifi(page).loseReplies({ ...SCORES, times: 1 });
  await expect(text(page, "Waiting for Bo")).toBeVisible({ timeout: 30_000 });
  const reportIds = wifi(page)
    .calls.filter(({ line, reply }) => reply && SCORES.only.test(line))
    .map(({ body }) => JSON.parse(body).reportId);
  expect(reportIds).toEqual([reportIds[0], reportIds[0]]);
  expect(await reload()).toMatchObject({
    reportA: { vpA: 72, vpB: 60 },
    version: match.version + 1,
  });
});

test("a match never opened before opens offline from the last known round", async ({
  server,
  device,
}) => {
  const { tournament, ana } = await matchAtTableOne(server);
  const page = await device(ana, screenPaths.eventPage(tournament.id, "live"));
  await isSavedOnDevice(page, "rotationDeg");
  wifi(page).cut();
  await page.reload();

  await button(page, /^Your table: 1/).click();
  await expect(page.getByRole("heading", { name: "Table 1" })).toBeVisible();
  await expect(text(page, /^As of /)).toBeVisible();
  await expect(button(page, /10 from the left, 6 from the top/)).toBeVisible();
});

test("the organizer's result stands, and the player sees both on any screen", async ({
  server,
  device,
}) => {
  const { match, organizer, ana, score, reload } = await matchAtTableOne(server);
  const page = await device(ana, screenPaths.match(match.id));
  wifi(page).cut(SCORES);
  await report(page, 72, 60);
  await expect(text(page, "Score pending")).toBeVisible();
  await goTo(page, "/stats");
  await score(organizer, 50, 55);
  wifi(page).heal();

  const sheet = page.getByRole("dialog", { name: "Your score wasn't recorded" });
  await expect(sheet.getByRole("group", { name: "You entered" })).toContainText("Ana72Bo60");
  await expect(sheet.getByRole("group", { name: "The result that stands" })).toContainText(
    "Ana50Bo55",
  );
  await button(page, "Got it").click();
  await expect(sheet).toBeHidden();
  expect(await reload()).toMatchObject({ vpA: 50, vpB: 55 });
});

test("a pending score whose round is taken back is shown with its numbers", async ({
  server,
  device,
}) => {
  const event = await matchAtTableOne(server);
  const page = await device(event.ana, screenPaths.match(event.match.id));
  wifi(page).cut(SCORES);
  await report(page, 72, 60);
  await takeBack(event, event.round);
  wifi(page).heal();

  const sheet = page.getByRole("dialog", { name: "Your score wasn't recorded" });
  await expect(sheet).toContainText("taken back");
  await expect(sheet).toContainText("Ana72Bo60");
  await button(page, "Got it").click();
  await expect(text(page, "This match was taken back")).toBeVisible();
  await expect(button(page, "Report score")).toBeHidden();
});

test("the organizer sees both sides of a mismatch, settles it and corrects it", async ({
  server,
  device,
}) => {
  const { match, organizer, ana, bo, score } = await matchAtTableOne(server);
  const path = screenPaths.match(match.id);
  const [desk, bosPhone] = [await device(organizer, path), await device(bo, path)];
  await score(ana, 72, 60);
  await button(bosPhone, "Other numbers").click();
  await typeScore(bosPhone, 60, 72);
  await bosPhone.keyboard.press("Escape");
  await button(bosPhone, "Other numbers").click();
  await expect(bosPhone.getByLabel("VP for Bo"), "closing the sheet loses nothing").toHaveValue(
    "72",
  );
  await button(bosPhone, "Send score").click();
  await expect(text(bosPhone, "The scores differ")).toBeVisible();

  await button(desk, "Enter result").click();
  await button(desk, "Use these numbers, from Ana").click();
  await button(desk, "Confirm result").click();
  await expect(text(bosPhone, "Ana wins by 12 VP")).toBeVisible();
  await expect(text(bosPhone, "You had entered Ana 60, Bo 72.")).toBeVisible();

  await button(desk, "Correct result").click();
  await expect(desk.getByLabel("VP for Ana")).toBeFocused();
  for (const vp of ["40", "80"]) {
    await desk.keyboard.type(vp);
    await desk.keyboard.press("Enter");
  }
  await expect(text(bosPhone, "You win by 40 VP")).toBeVisible();
});

test("a Start that found no connection stops saying so once it is back", async ({
  server,
  device,
}) => {
  const { match, ana } = await matchAtTableOne(server);
  const page = await device(ana, screenPaths.match(match.id));
  await expect(field(page, "Connection: Live")).toBeVisible();
  await page.context().setOffline(true);
  await button(page, "Start game").click();
  await expect(text(page, "You're offline.").first()).toBeVisible();
  await page.context().setOffline(false);
  await expect(text(page, "You're offline.")).toHaveCount(0);
});

test("with the browser's storage full, an offline score is still kept", async ({
  server,
  device,
}) => {
  const { match, ana, reload } = await matchAtTableOne(server);
  const page = await device(ana, screenPaths.match(match.id));
  await expect.poll(() => page.evaluate(() => localStorage.getItem("cache"))).toContain(match.id);
  wifi(page).cut(SCORES);
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem(`filler-${size}`, "x".repeat(size));
      } catch {
        // Too large for what is left; half of it may fit.
      }
    }
  });
  await button(page, "Report score").click();
  await page.getByLabel("VP for Ana").fill("72");
  await page.getByLabel("VP for Bo").fill("60");
  await button(page, "Send score").click();
  await expect(text(page, "Score pending")).toBeVisible();

  await page.reload();
  wifi(page).heal();
  await expect.poll(async () => (await reload()).reportA).toEqual({ vpA: 72, vpB: 60 });
});

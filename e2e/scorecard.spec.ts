import type { Page } from "@playwright/test";
import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { byId } from "../server/testing/events";
import { matchAtTableOne } from "../server/testing/matches";
import { WRITES, button, expect, field, goTo, tab, test, text, wifi } from "./support";

/** Longer than a double tap, which presses nothing. */
const BETWEEN_TAPS_MS = 550;

async function scoreTurn(page: Page, name: string, round: number, ...values: number[]) {
  await button(page, new RegExp(`^${name}: primary, battle round ${round}:`)).click();
  for (const vp of values) {
    await page.waitForTimeout(BETWEEN_TAPS_MS);
    await button(page, `${vp} VP`).click();
  }
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function expectTotals(page: Page, ana: number, bo: number) {
  await expect(field(page, `Ana: ${ana} VP on the scorecard`)).toBeVisible();
  await expect(field(page, `Bo: ${bo} VP on the scorecard`)).toBeVisible();
}

test("two phones keep one card, though one is offline for a battle round", async ({
  server,
  device,
}) => {
  const { tournament, match, ana, bo, reload } = await matchAtTableOne(server);
  const anas = await device(ana, screenPaths.match(match.id));
  const bos = await device(bo, screenPaths.match(match.id));
  const hall = await device(null, screenPaths.eventPage(tournament.id, "live"));

  await scoreTurn(anas, "Ana", 1, 0, 4);
  await expectTotals(bos, 14, 10);
  await expect(button(hall, /^Table 1,.*Battle round 1, running score 14 to 10$/)).toBeVisible();

  wifi(bos).cut();
  await scoreTurn(bos, "Bo", 2, 10, 3);
  await scoreTurn(bos, "Ana", 2, 5, 7);
  await scoreTurn(anas, "Ana", 2, 15, 7);
  await expectTotals(bos, 26, 23);
  await expect(text(bos, /^4 entries are saved on this device/)).toBeVisible();
  wifi(bos).heal();

  await expect(text(bos, "You entered 5, but the card has 15.")).toBeVisible();
  for (const page of [anas, bos]) await expectTotals(page, 36, 23);
  await button(bos, "Use mine: 5").click();
  for (const page of [anas, bos]) await expectTotals(page, 26, 23);

  await scoreTurn(anas, "Bo", 5, 1, 0);
  await button(anas, "Report the totals: Ana 26, Bo 24").click();
  await button(bos, "Confirm score").click();
  await expect.poll(reload).toMatchObject({ state: "confirmed", vpA: 26, vpB: 24 });
  await button(hall, /^Table 1, Ana 26 against Bo 24, Final$/).click();
  await expect(field(hall, "Bo: primary, battle round 2: 10")).toBeVisible();
});

test("a call waits on an offline phone, and its table sees the judge coming", async ({
  server,
  device,
}) => {
  const { tournament, match, ana, organizer } = await matchAtTableOne(server);
  const anas = await device(ana, screenPaths.match(match.id));
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "live"));

  wifi(anas).cut();
  await button(anas, "Call a judge").click();
  await expect(text(anas, "Your call hasn't left this phone")).toBeVisible();
  wifi(anas).heal();
  await expect(text(anas, "A judge has been called")).toBeVisible();
  await button(desk, "On my way to table 1").click();
  await expect(text(anas, / is on the way$/).first()).toBeVisible();
  await button(desk, "Table 1 is dealt with").click();
  await expect(button(anas, "Call a judge")).toBeEnabled();
});

test("the desk's word, its clock and running scores reach a visitor", async ({
  server,
  device,
}) => {
  const event = await matchAtTableOne(server);
  const { tournament, round, match, ana, organizer, score, reload } = event;
  const live = screenPaths.eventPage(tournament.id, "live");
  const [desk, hall] = [await device(organizer, live), await device(null, live)];

  await button(desk, "Announce").click();
  await field(desk, "Message").fill("Lunch is at one.");
  await button(desk, "Pin announcement").click();
  await expect(text(hall, "Lunch is at one.")).toBeVisible();

  await button(desk, "Start and layout").click();
  await field(desk, "Start time").fill("2999-05-01T09:30");
  await button(desk, "Layout B").click();
  await button(desk, "Save").click();
  await expect(text(hall, /^Starts .*9:30/)).toBeVisible();

  const body = { side: "b", cell: "primary1", vp: 9, was: null } as const;
  await ana.call(api.enterCell, { ...byId(match.id), body });
  await organizer.call(api.startClock, { ...byId(round.id), body: { minutes: 1 } });
  await organizer.call(api.extendClock, { ...byId(round.id), body: { minutes: -1 } });
  await expect(button(desk, /^Behind ?2$/)).toBeVisible();

  await goTo(hall, `${screenPaths.event(tournament.id)}?tab=standings`);
  await hall.getByRole("switch", { name: "As it stands" }).click();
  await expect(text(hall, "1 running or unconfirmed score is counted")).toBeVisible();

  await score(ana, 10, 19);
  await button(desk, /^Accept reports/).click();
  await button(desk, "Accept 1 report").click();
  await expect.poll(reload).toMatchObject({ state: "confirmed", vpA: 10, vpB: 19 });
});

test("a table gets extra minutes, and a repair warns before it gives up the card", async ({
  server,
  device,
}) => {
  const { tournament, match, ana, organizer } = await matchAtTableOne(server);
  const body = { side: "a", cell: "primary1", vp: 9, was: null } as const;
  await ana.call(api.enterCell, { ...byId(match.id), body });
  const phone = await device(ana, screenPaths.eventPage(tournament.id, "live"));
  const desk = await device(organizer, screenPaths.match(match.id));

  await button(desk, "Extra minutes").click();
  wifi(desk).loseReplies({ only: WRITES, times: 1 });
  await button(desk, "Give extra time").click();
  await expect(text(phone, "+10 min")).toBeVisible();
  await expect(text(phone, /19.*10/).first()).toBeVisible();

  await goTo(desk, screenPaths.eventPage(tournament.id, "control"));
  await button(desk, "Repair").click();
  await tab(desk, "Exchange two").click();
  await button(desk, /^Move/).click();
  await desk.getByText("Bo · Table 1").click();
  await button(desk, /^To the seat of/).click();
  await desk.getByText("Di · Table 2").last().click();
  await expect(text(desk, /^Table 1 has started.*with its scorecard/)).toBeVisible();
  await button(desk, "Publish the change").click();
  await expect(button(phone, /^Table 1, Ana against Di, Waiting$/)).toBeVisible();
});

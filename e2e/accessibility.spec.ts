import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { api } from "../core/contracts/api";
import { demoApi } from "../core/contracts/demo";
import { demoRoutes, stageDemo } from "../server/demo";
import { Person } from "../server/testing/client";
import { byId } from "../server/testing/events";
import { generateNextRound } from "../server/testing/rounds";
import type { TestServer } from "../server/testing/testServer";
import { expect, goTo, test } from "./support";

/** A route, and the buttons that open its sheets or switch its view. */
type Stop = [path: string, ...buttons: (string | RegExp)[]];

const grounds = { light: "rgb(250, 250, 250)", dark: "rgb(24, 24, 27)" };

async function stage(server: TestServer) {
  await stageDemo(server.context);
  const signIn = async (role: "organizer" | "player") =>
    new Person(server.url, await server.visitor.call(demoApi.signIn, { body: { role } }));
  const [organizer, player] = [await signIn("organizer"), await signIn("player")];

  const { items } = await organizer.call(api.listTournaments, { query: { scope: "organizing" } });
  const named = (start: string) => items.find(({ name }) => name.startsWith(start))!;
  const pathOf = (start: string) => `/events/${named(start).id}`;
  const byRequest = { ...byId(named("Northern").id), body: { access: "request" } } as const;
  await organizer.call(api.editTournament, byRequest);
  await generateNextRound({ organizer, tournament: named("Northern") });
  await player.call(api.join, byId(named("Void").id));
  const queue = await organizer.call(api.listReviewQueue, byId(named("Northern").id));

  return {
    people: { organizer, player, visitor: null },
    finished: pathOf("Ashfall"),
    running: pathOf("Ironhold"),
    coming: pathOf("Northern"),
    ticketed: pathOf("Void"),
    registrationId: queue.items[0]!.registration.id,
    matchId: (await player.call(api.listRunningEvents)).items[0]!.match!.id,
    listId: (await player.call(api.listLists)).items[0]!.id,
  };
}

type Demo = Awaited<ReturnType<typeof stage>>;

const tours: Record<keyof Demo["people"], (demo: Demo) => Stop[]> = {
  visitor: ({ running, finished }) => [
    ["/"],
    ["/sign-in"],
    [running],
    [finished, /^Rank 1,/],
    [`${running}/board`],
    ["/stats", /^Rank 1,/, "Faction"],
  ],
  player: ({ running, coming, ticketed, matchId, listId }) => [
    ["/"],
    [coming, "Details", "Share", "Withdraw"],
    [`${ticketed}/checkout`],
    [`${running}/live`, /^Table \d/],
    [`/matches/${matchId}`, "Report score", /10 from the left, 6 from the top/],
    ["/lists", "Create a list"],
    [`/lists/${listId}`],
    ["/lists/paste"],
    ["/lists/import"],
    ["/profile"],
    ["/settings"],
    ["/notifications"],
  ],
  organizer: ({ running, coming, ticketed, registrationId }) => [
    ["/events/new", /^Time zone/],
    [coming],
    [`${coming}/edit`],
    [`${coming}/invite`],
    [`${coming}/staff`],
    [`${coming}/requests`],
    [`${coming}/review`],
    [`${coming}/review/${registrationId}`, "Reject"],
    [`${coming}/control`, "Rules", /^Why table 1\?/],
    [`${ticketed}/tickets`, "Coupons", "Add coupon"],
    [`${running}/control`, "More", "Repair", /^Table \d/],
    [`${running}/roster`, "Add a walk-in", "Paste names", /^Alex Marlowe/],
    [`${running}/terrain`, /10 from the left, 6 from the top/],
    [`${running}/log`, /^Round 3 published/],
  ],
};

// These two run in the page. Text that is still fading in has less contrast than it will have.
const finishAnimations = `document.getAnimations()
  .filter(({ effect }) => effect.getTiming().iterations !== Infinity)
  .forEach((animation) => animation.finish())`;

// Strips are meant to scroll sideways. Anything else beyond the edge is scrolled to, or cut off.
const findTooWide = `(function search(parent) {
  return [...parent.children].flatMap((child) => {
    if (child.getBoundingClientRect().right > innerWidth + 1) return child.outerHTML.slice(0, 300);
    const { overflowX, overflowY, textOverflow } = getComputedStyle(child);
    const isStrip = overflowX === "auto" && overflowY === "hidden";
    return isStrip || textOverflow === "ellipsis" ? [] : search(child);
  });
})(document.body)`;

/** A theme changes nothing but colours, so the other rules need only one of them. */
const COLOUR_RULES = ["color-contrast", "link-in-text-block"];

async function findViolations(page: Page, onlyColours: boolean) {
  // Axe is a megabyte, which a page needs only once.
  const axeSource = (await page.evaluate("'axe' in window")) ? ";" : undefined;
  const axe = new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] });
  return (await (onlyColours ? axe.withRules(COLOUR_RULES) : axe).analyze()).violations;
}

async function inspect(page: Page, place: string) {
  await expect(page.getByRole("heading").last()).toBeVisible();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  for (const [colorScheme, ground] of Object.entries(grounds)) {
    await page.emulateMedia({ colorScheme: colorScheme as keyof typeof grounds });
    await expect(page.locator("[role=main]").last()).toHaveCSS("background-color", ground);
    await page.evaluate(finishAnimations);
    const violations = await findViolations(page, colorScheme === "dark");
    const faults = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect.soft(faults, `faults in ${place}, ${colorScheme}`).toEqual([]);
  }
  expect.soft(await page.evaluate(findTooWide), `too wide in ${place}`).toEqual([]);
}

async function inspectBehind(page: Page, name: string | RegExp, path: string) {
  const wanted = { name, exact: true };
  await page.getByRole("button", wanted).or(page.getByRole("tab", wanted)).first().click();
  await inspect(page, `${path}, ${name}`);
  await page.keyboard.press("Escape");
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test.use({ serverOptions: { demoRoutes } });

for (const role of ["organizer", "player", "visitor"] as const) {
  test(`the ${role}'s screens are accessible in both themes at 320 points`, async ({
    server,
    device,
  }) => {
    test.slow();
    const demo = await stage(server);
    const page = await device(demo.people[role], "/", { viewport: { width: 320, height: 1200 } });
    for (const [path, ...buttons] of tours[role](demo)) {
      await goTo(page, path);
      await inspect(page, path);
      for (const name of buttons) await inspectBehind(page, name, path);
    }
  });
}

import { type Locator, type Page, expect } from "@playwright/test";
import { api } from "../../core/contracts/api";
import { sideOf } from "../../core/matches/sides";
import { latestPublished } from "../../core/rounds/published";
import { screenPaths } from "../../core/screenPaths";
import type { Person } from "../../server/testing/client";
import { byId } from "../../server/testing/events";
import { clientOf, deviceOf } from "./devices";
import { button, field, tab, titled } from "./locators";

const TABS: Record<string, string> = {
  "/": "Events",
  "/lists": "Lists",
  "/stats": "Stats",
  "/profile": "Profile",
};

const EVENT_BUTTONS: Record<string, RegExp> = {
  staff: /^Staff/,
  board: /^Venue board/,
  checkout: /^(Pay|Join)$/,
  control: /^Round control/,
  edit: /^Edit$/,
  invite: /^Invite$/,
  live: /^Follow live/,
  log: /^Log$/,
  requests: /^Requests/,
  review: /^List review/,
  roster: /^Roster/,
  terrain: /^Battlefield/,
  tickets: /^Tickets and coupons/,
};

export const pathOf = (page: Page) => new URL(page.url()).pathname;

/** Taps something that leads to another screen. */
async function follow(page: Page, link: Locator | (() => Promise<void>)) {
  const from = pathOf(page);
  await (typeof link === "function" ? link() : link.click());
  await page.waitForURL(({ pathname }) => pathname !== from);
}

/** A banner lies over the header for seconds. The keyboard then stands in for a phone's gesture. */
export async function pressBack(page: Page) {
  const back = button(page, "Back");
  const banners = await page.locator("[role=alert]:not([role=main] *)").count();
  await (banners > 0 ? back.press("Enter") : back.click());
}

/** As Android's back button does. A question has no Close. */
export async function closeSheets(page: Page) {
  const sheets = page.getByRole("dialog");
  // Found in one step, since a sheet may be closing by itself.
  const topSheet = async () => (await sheets.elementHandles()).at(-1);
  for (let sheet = await topSheet(); sheet; sheet = await topSheet()) {
    await page.keyboard.press("Escape");
    await sheet.waitForElementState("hidden");
  }
}

async function backTo(page: Page, isThere: (path: string) => boolean) {
  await closeSheets(page);
  while (!isThere(pathOf(page)) && !(pathOf(page) in TABS)) {
    await follow(page, () => pressBack(page));
  }
}

async function openTab(page: Page, path: string) {
  await backTo(page, () => false);
  if (pathOf(page) !== path) await follow(page, tab(page, TABS[path]!));
}

async function openEvent(page: Page, id: string) {
  const isThere = (path: string) => path === screenPaths.event(id);
  await backTo(page, isThere);
  if (isThere(pathOf(page))) return;

  const event = await clientOf(page).call(api.getTournament, byId(id));
  const { status = "withdrawn" } = event.myRegistration ?? {};
  const own = !["withdrawn", "rejected"].includes(status) || event.access === "invite";
  const scope = event.myRole ? "Organizing" : own ? "Mine" : "Discover";
  await openTab(page, "/");
  if ((await tab(page, scope).getAttribute("aria-selected")) !== "true") {
    await tab(page, scope).click();
  }
  if (scope === "Discover") {
    const finished = button(page, "Finished");
    const showsFinished = (await finished.getAttribute("aria-pressed")) === "true";
    if (showsFinished !== (event.state === "completed")) await finished.click();
  }
  await follow(page, titled(page, event.name).filter({ hasText: /of \d+$/ }));
}

async function openEventPage(page: Page, id: string, name: string) {
  await openEvent(page, id);
  if (name === "board") {
    // Only staff have a button for it here.
    const { myRole } = await clientOf(page).call(api.getTournament, byId(id));
    if (!myRole) await openEventPage(page, id, "live");
  }
  await follow(page, button(page, EVENT_BUTTONS[name]!).first());
}

async function openMatch(page: Page, id: string) {
  const match = await clientOf(page).call(api.getMatch, byId(id));
  await goTo(page, screenPaths.eventPage(match.tournamentId, "live"));
  const { items } = await clientOf(page).call(api.listRounds, byId(match.tournamentId));
  const isLatest = latestPublished(items)?.id === match.roundId;
  if (isLatest && sideOf(match, deviceOf(page).user?.id)) {
    return follow(page, button(page, /^Your table: /));
  }
  if (!isLatest) await button(page, new RegExp(`^Round ${match.roundNumber}\\b`)).click();
  await button(page, new RegExp(`^Table ${match.table},`)).click();
  await follow(page, button(page, "Open match"));
}

async function openReview(page: Page, id: string, registrationId: string) {
  const { items } = await clientOf(page).call(api.listPlayers, byId(id));
  const { displayName = "" } = items.find((one) => one.registrationId === registrationId) ?? {};
  await goTo(page, screenPaths.eventPage(id, "review"));
  await button(page, /^All/).click();
  await follow(page, titled(page, displayName));
}

async function openList(page: Page, id: string) {
  await openTab(page, "/lists");
  if (id !== "paste" && id !== "import") {
    const { name } = await clientOf(page).call(api.getList, byId(id));
    return follow(page, titled(page, name));
  }
  await button(page, "Create a list").click();
  const way = id === "paste" ? "Paste a list" : "Import lists";
  await follow(page, page.getByRole("dialog").getByRole("button", { name: way }));
}

const fromTab = (path: string, name: string) => async (page: Page) => {
  await openTab(page, path);
  await follow(page, button(page, name).first());
};

const ways: [RegExp, (page: Page, ...parts: string[]) => Promise<void>][] = [
  [/^(\/|\/lists|\/stats|\/profile)$/, openTab],
  [/^\/settings$/, fromTab("/profile", "Settings")],
  [/^\/notifications$/, fromTab("/profile", "Notifications")],
  [/^\/sign-in$/, fromTab("/profile", "Sign in")],
  [/^\/events\/new$/, fromTab("/", "Create")],
  [/^\/events\/([^/]+)$/, openEvent],
  [/^\/events\/([^/]+)\/review\/([^/]+)$/, openReview],
  [/^\/events\/([^/]+)\/([^/]+)$/, openEventPage],
  [/^\/matches\/([^/]+)$/, openMatch],
  [/^\/lists\/([^/]+)$/, openList],
];

/** Reaches the screen with this address by taps alone, from wherever the device is. */
export async function goTo(page: Page, address: string) {
  const { pathname, searchParams } = new URL(address, page.url());
  const [pattern, walk] = ways.find(([candidate]) => candidate.test(pathname)) ?? [];
  if (!pattern || !walk) throw new Error(`No way by taps to ${address} is known.`);
  if (pathOf(page) !== pathname) await walk(page, ...pattern.exec(pathname)!.slice(1));
  expect(pathOf(page)).toBe(pathname);
  const pane = searchParams.get("tab");
  if (pane) await page.getByRole("tab", { name: new RegExp(`^${pane}$`, "i") }).click();
}

/** On the sign-in screen: asks for a code and types it. */
export async function enterAddressAndCode(page: Page, email: string) {
  await field(page, "E-mail address").fill(email);
  await button(page, "Send code").click();
  await field(page, "Code").waitFor();
  await field(page, "Code").fill((await deviceOf(page).site.codeFor?.(email)) ?? "");
}

/** Ends on the Profile tab. */
export async function signIn(page: Page, person: Person) {
  await goTo(page, "/sign-in");
  await enterAddressAndCode(page, person.email);
  await page.waitForURL("/profile");
  deviceOf(page).user = person;
}

export async function signOut(page: Page) {
  await goTo(page, "/settings");
  await button(page, "Sign out").click();
  await button(page, /^Sign out (of this device|and lose unsent work)$/).click();
  await expect(button(page, "Sign out")).toBeHidden();
  deviceOf(page).user = null;
}

/** Into the open form of Ana and Bo's table. */
export async function typeScore(page: Page, ana: number, bo: number) {
  await field(page, "VP for Ana").fill(String(ana));
  await field(page, "VP for Bo").fill(String(bo));
}

import type { Page } from "@playwright/test";

/** Other tabs, and screens further down the stack, stay in the page behind the one that shows. */
const inFront = (page: Page) => page.locator(":not([aria-hidden=true] [role=main] *)");

export const text = (page: Page, wanted: string | RegExp) =>
  page.getByText(wanted).and(inFront(page)).filter({ visible: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

export const field = (page: Page, label: string | RegExp) =>
  page.getByLabel(label, { exact: true }).and(inFront(page)).filter({ visible: true });

/** A tab of the bar at the foot, or a segment. */
export const tab = (page: Page, name: string) =>
  page.getByRole("tab", { name: new RegExp(`^${name}(,|$)`) });

/** A row or a card, by its title. */
export const titled = (page: Page, title: string) =>
  page.getByRole("button").filter({ has: page.getByText(title, { exact: true }) });

import type { Page } from "@playwright/test";
import { diffArrays } from "diff";
import type { Devices } from "../support/devices";
import { SCREEN } from "./actor";

/**
 * Runs in the page: the screen's words, values and states, from top to bottom. A list recycles its
 * rows, so their order in the document says nothing.
 */
const readScreen = `(() => {
  const lines = [];
  const visit = (node) => {
    const style = getComputedStyle(node);
    if (node.ariaHidden === "true" || style.display === "none" || style.opacity === "0") return;
    if (node.scrollTop > 0) node.scrollTop = 0;
    const { top, left } = node.getBoundingClientRect();
    const say = (text) => top >= 0 && top < innerHeight && lines.push({ top, left, text });
    if (node.role === "alert") return say("alert: " + node.textContent);
    const states = ["disabled", "busy", "selected", "pressed", "checked"].filter(
      (state) => node.getAttribute("aria-" + state) === "true",
    );
    if (node.ariaLabel || states.length) {
      say("[" + [node.ariaLabel ?? node.textContent, ...states].join(", ") + "]");
    }
    if (node.matches("input, textarea, select")) return say("= " + (node.type === "checkbox" ? node.checked : node.value));
    if ([...node.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE)) say(node.textContent);
    else [...node.children].forEach(visit);
  };
  for (const part of document.querySelectorAll("[role=main], [role=navigation]")) {
    if (part.checkVisibility() && !part.closest("[aria-hidden=true]")) visit(part);
  }
  return lines.sort((a, b) => Math.round(a.top - b.top) || a.left - b.left).map(({ text }) => text);
})()`;

/** What a screen rightly says only to somebody who was there, and what stands there otherwise. */
const OF_THE_MOMENT: [RegExp, string][] = [
  [/^(\d+:\d\d):\d\d$/, "$1"],
  [/^New: round \d$/, "Waiting"],
  // The form for paper slips, which stays open once it has been asked for.
  [/^(Type in paper slips|Paper slips|\[?Table]?|= |.*(First|Second) player]?|Save slip)$/, ""],
  [/^Table \d entered: .*|^Type the table and each player's VP.*/, ""],
];

/** Leaves out alerts with one of these `answers` to a tap, which a fresh device never made. */
export async function read(page: Page, answers: string[]) {
  const lines = await page.evaluate<string[]>(readScreen);
  return lines
    .filter((line) => !line.startsWith("alert: ") || !answers.some((one) => line.includes(one)))
    .map((line) => OF_THE_MOMENT.reduce((rest, [from, to]) => rest.replace(from, to), line))
    .filter((line) => line.trim() !== "");
}

export function addressOf(page: Page) {
  const { pathname, search } = new URL(page.url());
  return pathname + search;
}

/** A new device that has this one's sign-in and nothing else. */
export async function freshTwin(devices: Devices, page: Page) {
  const session = await page.evaluate(() => localStorage.getItem("session"));
  return devices.add({ ...SCREEN, serviceWorkers: "block" }, session ? { session } : {});
}

/** The address doesn't say which segment, filter or round is chosen. */
export async function makeSameChoices(page: Page, fresh: Page) {
  const [main, other] = [page.getByRole("main"), fresh.getByRole("main")];
  const choices = [
    [main.getByRole("tab", { selected: true }), other.getByRole("tab", { selected: false })],
    [main.getByRole("button", { pressed: true }), other.getByRole("button", { pressed: false })],
  ] as const;
  for (const [chosen, offered] of choices) {
    for (const words of await chosen.allTextContents()) {
      const index = (await offered.allTextContents()).indexOf(words);
      // It may be chosen by itself meanwhile, as its data comes in.
      if (index >= 0)
        await offered
          .nth(index)
          .click({ timeout: 2000 })
          .catch(() => {});
    }
  }
}

/** Undefined if both read the same. */
export function differenceOf(open: string[], fresh: string[]) {
  const parts = diffArrays(fresh, open);
  if (parts.every(({ added, removed }) => !added && !removed)) return undefined;
  return parts
    .flatMap(({ added, removed, value }) => {
      if (added) return value.map((line) => `  open:  ${line}`);
      if (removed) return value.map((line) => `  fresh: ${line}`);
      const shortened = value.length > 4 ? [value[0], "…", ...value.slice(-2)] : value;
      return shortened.map((line) => `         ${line}`);
    })
    .join("\n");
}

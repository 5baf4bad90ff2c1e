import type { Locator, Page } from "@playwright/test";
import { errorReplySchema } from "../../core/contracts/errors";
import type { Person } from "../../server/testing/client";
import { WRITES, button, field, signIn } from "../support";
import { type Devices, deviceOf } from "../support/devices";
import { pathOf } from "../support/taps";
import type { Call } from "../support/wifi";

/** Tall, so that a list draws all its rows. */
export const SCREEN = { viewport: { width: 390, height: 1500 } };

/** Runs in the page. A refusal may come and go between two steps. */
const watchNotices = `{
  const seen = new WeakMap();
  setInterval(() => {
    for (const node of document.querySelectorAll("[role=alert], [role=status], [role=dialog]")) {
      if (node.closest("[aria-hidden=true]") || !node.checkVisibility() || seen.get(node) === node.textContent) continue;
      seen.set(node, node.textContent);
      noteShown(node.textContent);
    }
  }, 50);
}`;

/** The buttons that put away what a device has to tell its user, or leave a match that has gone. */
const ACKNOWLEDGEMENTS =
  /^(Got it|Dismiss|Discard it|Keep both|Go to table \d|Open the match group)$/;

export const FAILURES = ["No answer came", "taking too long", "had a problem"];

const FORMS = /^\/(events\/new|events\/[^/]+\/edit|lists\/[^/]+|sign-in)$/;

/** The server's words for the writes that it refused. */
export const refusalsOf = (calls: Call[]) =>
  calls
    .filter(({ line, reply }) => WRITES.test(line) && reply && reply.status >= 400)
    .map(({ reply }) => errorReplySchema.parse(JSON.parse(reply!.body)).error.message);

/** A person with a device. */
export class Actor {
  /** Every banner, notice and sheet so far. */
  readonly shown: string[] = [];
  signIns = 0;
  /** Set when a tap came to nothing, until the screen has stopped saying so. */
  hasFailedWrite = false;

  private constructor(
    readonly name: string,
    readonly page: Page,
    readonly owner: Person | null,
  ) {}

  static async arrive(devices: Devices, name: string, owner: Person | null) {
    const actor = new Actor(name, await devices.add(SCREEN), owner);
    await actor.page.exposeFunction("noteShown", (text: string) => actor.shown.push(text));
    await actor.page.addInitScript(watchNotices);
    await actor.page.goto("/");
    if (owner) await signIn(actor.page, owner);
    return actor;
  }

  get wifi() {
    return deviceOf(this.page).wifi;
  }

  get user() {
    return deviceOf(this.page).user;
  }

  /** What may rightly stay on screen after a tap. "You're offline." may not, once the line is back. */
  get answers() {
    return [...refusalsOf(this.wifi.calls), ...(this.hasFailedWrite ? FAILURES : [])];
  }

  /** How long a control may take to appear. Behind a fault it may never do. */
  setPatience(ms: number) {
    this.page.setDefaultTimeout(ms);
    this.page.setDefaultNavigationTimeout(ms);
  }

  /** Closes sheets and leaves forms, throwing away what was typed and not saved. */
  async putFormsAway() {
    const { page } = this;
    const sheet = page.getByRole("dialog").last();
    for (let tries = 0; tries < 20; tries++) {
      const inSheet = await sheet.isVisible();
      if (!inSheet && !FORMS.test(pathOf(page))) return;
      const answer = (inSheet ? sheet : page).getByRole("button", { name: /^(Got it|Discard)$/ });
      // A button may go by itself while the finger is on its way.
      const tap = (target: Locator) =>
        target
          .first()
          .click({ timeout: 4000 })
          .catch(() => {});
      if (await answer.count()) await tap(answer);
      else await (inSheet ? page.keyboard.press("Escape") : tap(button(page, "Back")));
      await page.waitForTimeout(100);
    }
    throw new Error(`${this.name} can't get out of a sheet or a form at ${pathOf(page)}.`);
  }

  /** Leaves only what any device of this user would show. */
  async clearDesk() {
    await this.putFormsAway();
    const alerts = await this.page.getByRole("alert").allTextContents();
    this.hasFailedWrite &&= FAILURES.some((failure) => alerts.join().includes(failure));
    const notices = button(this.page, ACKNOWLEDGEMENTS);
    if (await notices.count()) await notices.first().click();
    for (const box of await field(this.page, /^(Table|VP for .*)$/).all()) {
      if (await box.inputValue()) await box.clear();
    }
  }
}

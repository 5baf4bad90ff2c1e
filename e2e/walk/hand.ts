import type { Locator } from "@playwright/test";
import { setTimeout as sleep } from "node:timers/promises";
import { SOCKET, WRITES, button, doubleTap, field, goTo } from "../support";
import type { Wifi } from "../support/wifi";
import { type Actor, FAILURES } from "./actor";
import type { Claim, Intent } from "./claims";
import type { Dice } from "./dice";

const once = { only: WRITES, times: 1 };

export const faults = {
  "one reply lost": (wifi) => wifi.loseReplies(once),
  "two replies lost": (wifi) => wifi.loseReplies({ only: WRITES, times: 2 }),
  "one write cut": (wifi) => wifi.cut(once),
  "one 500": (wifi) => wifi.fail(once),
  "line cut": (wifi) => wifi.cut(),
  "line hung": (wifi) => wifi.hang(),
  "replies lost": (wifi) => wifi.loseReplies(),
  "replies held": (wifi) => wifi.holdReplies(),
  "500s": (wifi) => wifi.fail(),
  "socket down": (wifi) => wifi.cut({ only: SOCKET }),
  "socket hung": (wifi) => wifi.hang({ only: SOCKET }),
  "slow replies": (wifi) => wifi.delay(700, { only: /^(?!SOCKET)/ }),
} satisfies Record<string, (wifi: Wifi) => void>;

export type FaultName = keyof typeof faults;

const ANSWER_MS = 1500;

/** One actor's taps in one step, as clumsy and as unlucky as the dice say. */
export class Hand {
  /** What happened, for the list of steps. */
  readonly notes: string[] = [];
  readonly claims: Claim[] = [];
  readonly struck: FaultName[] = [];

  constructor(
    private readonly actor: Actor,
    private readonly dice: Dice,
    private readonly step: string,
  ) {}

  get page() {
    return this.actor.page;
  }

  /** The sheet on top. */
  get sheet() {
    return this.page.getByRole("dialog").last();
  }

  goTo(path: string) {
    return goTo(this.page, path);
  }

  button(name: string | RegExp) {
    return button(this.page, name).first();
  }

  inSheet(name: string | RegExp) {
    return this.sheet.getByRole("button", { name, exact: true });
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  async type(label: string | RegExp, value: string | number) {
    await field(this.page, label).last().fill(String(value));
    this.notes.push(`types ${value}`);
  }

  strike(name: FaultName) {
    faults[name](this.actor.wifi);
    this.struck.push(name);
    this.notes.push(name);
  }

  /** The tap that saves. The app has accepted it once `isDone`, by default when the button goes. */
  async commit(target: Locator, intent: Intent, isDone = () => target.isHidden()) {
    const { actor, dice } = this;
    const [unlucky, double, impatient] = [dice.chance(0.5), dice.chance(0.3), dice.chance(0.2)];
    const fault = dice.pick(Object.keys(faults) as FaultName[]);
    await target.click({ trial: true });
    if (unlucky) this.strike(fault);

    const before = { calls: actor.wifi.calls.length, shown: actor.shown.length };
    const claim = { ...intent, actor, before, step: this.step, accepted: false };
    this.claims.push(claim);
    const inSheet = await this.sheet.isVisible();
    await (double ? doubleTap(target) : target.click());
    if (double) this.notes.push("double tap");
    claim.accepted = intent.kept !== undefined;
    if (impatient && inSheet) {
      this.notes.push("closes the sheet early");
      return this.page.keyboard.press("Escape");
    }

    const answered = async () => {
      for (const end = Date.now() + ANSWER_MS; Date.now() < end; await sleep(50)) {
        if (await isDone()) return true;
      }
      return false;
    };
    let done = await answered();
    const failed = this.page
      .getByRole("alert")
      .filter({ hasText: new RegExp(["offline", ...FAILURES].join("|")) });
    if (!done && (await failed.count()) > 0) {
      if (dice.chance(0.7)) actor.wifi.heal();
      this.notes.push(actor.wifi.isHealthy ? "line back, taps again" : "taps again");
      await target.click();
      done = await answered();
    }
    claim.accepted ||= done;
    this.notes.push(claim.accepted ? "accepted" : "not accepted");
  }
}

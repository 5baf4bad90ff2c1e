import type { Browser, BrowserContext, BrowserContextOptions, Page } from "@playwright/test";
import { Client, type Person } from "../../server/testing/client";
import { Wifi } from "./wifi";

/** A server on loopback, and the sign-in codes that it has mailed. */
export interface Site {
  url: string;
  codeFor?(email: string): string | Promise<string>;
}

export interface DeviceOptions extends Omit<BrowserContextOptions, "baseURL"> {
  /** In place of the test's own server. */
  site?: Site;
  /** The name by which the browser knows the server. */
  host?: string;
}

interface Device {
  site: Site;
  wifi: Wifi;
  /** Who has signed in by taps. */
  user: Person | null;
}

const known = new WeakMap<BrowserContext, Device>();

export function deviceOf(page: Page) {
  const device = known.get(page.context());
  if (!device) throw new Error("This page is on none of the test's devices.");
  return device;
}

export const wifi = (page: Page) => deviceOf(page).wifi;

/** Asks the server what the device's user would know by heart, such as an event's name. */
export function clientOf(page: Page) {
  const { user, site } = deviceOf(page);
  return user ?? new Client(site.url);
}

/** The whole browser reports going offline as a change of connection too. The headless shell doesn't. */
const reportConnectionChanges = `for (const type of ["online", "offline"]) {
  addEventListener(type, () => navigator.connection?.dispatchEvent(new Event("change")));
}`;

/** Browser contexts, each with storage and Wi-Fi of its own. */
export class Devices {
  /** Uncaught errors in the app. */
  readonly crashes: string[] = [];
  private readonly open = new Set<BrowserContext>();

  constructor(
    private readonly browser: Browser,
    private readonly site: Site,
  ) {}

  /** A blank page on a new device. `stored` is what its storage holds already. */
  async add(
    { site = this.site, host = "127.0.0.1", ...options }: DeviceOptions = {},
    stored: Record<string, string> = {},
  ) {
    const wifi = await Wifi.start(Number(new URL(site.url).port));
    const origin = `http://${host}:${wifi.port}`;
    const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
    const context = await this.browser.newContext({
      baseURL: origin,
      storageState: { cookies: [], origins: localStorage.length ? [{ origin, localStorage }] : [] },
      ...options,
    });
    known.set(context, { site, wifi, user: null });
    this.open.add(context);
    context.on("weberror", (error) => this.crashes.push(String(error.error().stack)));
    await context.addInitScript(reportConnectionChanges);
    return context.newPage();
  }

  async remove(context: BrowserContext) {
    this.open.delete(context);
    await context.close();
    await known.get(context)?.wifi.close();
  }

  close() {
    return Promise.all([...this.open].map((context) => this.remove(context)));
  }
}

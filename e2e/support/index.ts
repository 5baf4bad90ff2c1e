import {
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
  test as base,
  expect,
} from "@playwright/test";
import type { Person } from "../../server/testing/client";
import { type TestServer, startTestServer } from "../../server/testing/testServer";
import { openDevice, webFolder } from "./device";

interface Fixtures {
  serverOptions: Parameters<typeof startTestServer>[0];
  /** A server of the test's own, with the web build. */
  server: TestServer;
  /** Opens a screen on a new device, as this person or as a visitor. */
  open(person: Person | null, path: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startTestServer({ webFolder, ...serverOptions });
    await use(server);
    await server.close();
  },

  async open({ browser, server }, use) {
    const devices: BrowserContext[] = [];
    const crashes: string[] = [];
    await use(async (person, path, options) => {
      const device = await openDevice(
        browser,
        options?.baseURL ?? server.url,
        person?.session,
        options,
      );
      devices.push(device);
      device.on("weberror", (error) => crashes.push(String(error.error().stack)));
      const page = await device.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(crashes, "uncaught errors in the app").toEqual([]);
  },
});

export { expect };

/** Screens further down the stack stay in the page, hidden. These find only what shows. */
export const text = (page: Page, wanted: string | RegExp) =>
  page.getByText(wanted).filter({ visible: true });

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });

import { type Page, test as base, expect } from "@playwright/test";
import type { Person } from "../../server/testing/client";
import { type TestServer, startTestServer } from "../../server/testing/testServer";
import { webFolder } from "./builtApp";
import { type DeviceOptions, Devices } from "./devices";
import { goTo, signIn } from "./taps";

interface Fixtures {
  serverOptions: Parameters<typeof startTestServer>[0];
  /** A server of the test's own, with the web build. */
  server: TestServer;
  devices: Devices;
  /** A new device opens the app, signs in unless it is a visitor's, and taps its way to `path`. */
  device(person: Person | null, path?: string, options?: DeviceOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, use) {
    const server = await startTestServer({ webFolder, ...serverOptions });
    await use(server);
    await server.close();
  },

  async devices({ browser, server }, use) {
    const devices = new Devices(browser, server);
    await use(devices);
    await devices.close();
    expect(devices.crashes, "uncaught errors in the app").toEqual([]);
  },

  async device({ devices }, use) {
    await use(async (person, path = "/", options) => {
      const page = await devices.add(options);
      await page.goto("/");
      if (person) await signIn(page, person);
      await goTo(page, path);
      return page;
    });
  },
});

export { expect };
export { wifi } from "./devices";
export { doubleTap } from "./doubleTap";
export { button, field, tab, text, titled } from "./locators";
export { closeSheets, goTo, signIn, signOut, typeScore } from "./taps";
export { READS, SOCKET, WRITES } from "./wifi";

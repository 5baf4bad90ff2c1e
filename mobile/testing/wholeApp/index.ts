// The app as it ships, from its real root and routes, against the real server on loopback.
// A test file that uses this names ./environment.mjs as its @jest-environment.
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import path from "node:path";
import { Linking } from "react-native";
import type { Person } from "../../../server/testing/client";
import type { TestServer } from "../../../server/testing/testServer";
import { APP_SCHEME } from "../../utils/appLink";
import { chooseServer } from "../../utils/serverAddress";
import { session } from "../../utils/session";
import "../calls";
import { checkNativeRules } from "./nativeRules";
import { PATIENCE_MS, backstage, connectToLoopback } from "./network";
import { measureSheets } from "./sheets";

export { backstage, meanwhile } from "./network";

export const APP_FOLDER = path.join(__dirname, "../../app");

export let server: TestServer;

jest.setTimeout(5 * PATIENCE_MS);

beforeAll(connectToLoopback);
beforeEach(async () => {
  server = await backstage.startTestServer();
  await chooseServer(server.url);
});
afterEach(() => server.close());

/** Starts the app on this screen or link, as this person or as a visitor. */
export async function launch(person: Person | null, link = "/") {
  if (person) await session.update(() => person.session);
  // Given no address of its own, the router asks the system which link started the app.
  const url = link.startsWith("/") ? `${APP_SCHEME}:/${link}` : link;
  jest.spyOn(require("expo-linking"), "getLinkingURL").mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const app = renderRouter(APP_FOLDER, { initialUrl: null as never });
  // The router's helper stops the clock, which the server doesn't share.
  await act(async () => {
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
  });
  return app;
}

/** Waits until `find` finds something, and then checks the whole screen as a phone would. */
export async function until<Found>(wanted: string, find: () => Found) {
  const found = await waitFor(
    () => {
      measureSheets();
      const result = find();
      if (!result) throw new Error(`Waited in vain for ${wanted}.`);
      return result;
    },
    {
      timeout: PATIENCE_MS,
      onTimeout: (error) => new Error(`${error.message} The screen says:\n${screenText()}`),
    },
  );
  checkNativeRules();
  return found;
}

const screenText = () =>
  screen
    .queryAllByText(/./)
    .map(({ children }) => children.filter((child) => typeof child === "string").join(""))
    .join(" | ");

type Name = string | RegExp;

export const see = (text: Name) => until(`"${text}"`, () => screen.queryAllByText(text)[0]);
export const gone = (text: Name) =>
  until(`"${text}" to go`, () => screen.queryAllByText(text).length === 0);
export const field = (label: Name) =>
  until(`the field "${label}"`, () => screen.queryByLabelText(label));
export const button = (name: Name) =>
  until(`the button "${name}"`, () => screen.queryByRole("button", { name, disabled: false }));

export async function tap(name: Name) {
  const target = await button(name);
  await act(async () => fireEvent.press(target));
}

export async function type(label: Name, text: string) {
  const target = await field(label);
  await act(async () => fireEvent.changeText(target, text));
}

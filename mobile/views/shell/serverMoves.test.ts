/** @jest-environment ./testing/wholeApp/environment.mjs */
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import axios, { type AxiosAdapter } from "axios";
import { router } from "expo-router";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { api } from "../../../core/contracts/api";
import { screenPaths } from "../../../core/screenPaths";
import type { TestServer } from "../../../server/testing/testServer";
import {
  backstage,
  button,
  gone,
  launch,
  meanwhile,
  see,
  tap,
  type,
  until,
} from "../../testing/wholeApp";
import { chooseServer, serverAddress } from "../../utils/serverAddress";
import { session } from "../../utils/session";
import { countUnsent } from "../../utils/unsent";

const STRANGER = "Another server answers at this address";

let folder: string;
let running: TestServer[];
let direct: AxiosAdapter;
/** What answers at these addresses passes every call on to another. */
const relays = new Map<string, string>();
const sentTokensTo = new Set<string>();

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), "tournament-test-"));
  running = [];
  direct = axios.defaults.adapter as AxiosAdapter;
  axios.defaults.adapter = (config) => {
    const [address = "", path] = config.url?.split(/(?=\/api\/)/) ?? [];
    if (config.headers.get("Authorization")) sentTokensTo.add(address);
    return direct({ ...config, url: `${relays.get(address) ?? address}${path}` });
  };
});

afterEach(async () => {
  axios.defaults.adapter = direct;
  relays.clear();
  sentTokensTo.clear();
  await Promise.all(running.map((each) => each.close()));
  rmSync(folder, { recursive: true });
});

/** The same data each time, at a new address. */
async function startLaptop() {
  const laptop = await backstage.startTestServer({ location: { kind: "sqlite", folder } });
  running.push(laptop);
  return laptop;
}

async function enterAddress(address: string) {
  await tap(/^Change server/);
  await type("Server address", address);
  await tap("Connect");
}

// First, while the device has no key of any server.
test("a phone signed in under 0.1.0 knows its server again at a new address", async () => {
  const before = await startLaptop();
  const ada = await before.signUp();
  await before.stop();
  const after = await startLaptop();
  await chooseServer(before.url);
  await launch(ada, "/settings");
  expect(await AsyncStorage.getItem("device/knownServer")).toBeNull();

  await enterAddress(after.url);
  await until("the new address", () => serverAddress() === after.url);
  expect(session.get().token).toBe(ada.token);
});

test("the sign-in and an unsent score follow the server, and reach no one else", async () => {
  const before = await startLaptop();
  const { match, ana } = await backstage.matchAtTableOne(before);
  await chooseServer(before.url);
  await launch(ana, screenPaths.match(match.id));
  await see("Live");
  await meanwhile(before.stop());
  await tap("Report score");
  await type("VP for Ana", "80");
  await type("VP for Bo", "55");
  await tap("Send score");
  await see("Score pending");

  const [after, other] = await meanwhile(Promise.all([startLaptop(), backstage.startTestServer()]));
  running.push(other);
  sentTokensTo.clear();
  relays.set(before.url, after.url).set("http://127.0.0.1:9", after.url);
  act(() => router.navigate("/"));
  await see(STRANGER);

  await tap("Change address");
  await enterAddress("http://127.0.0.1:9");
  await see(/doesn't know this address as its own/);
  await type("Server address", other.url);
  await tap("Connect");
  await button("Sign out and connect");
  expect([serverAddress(), countUnsent(), [...sentTokensTo]]).toEqual([before.url, 1, []]);

  await type("Server address", after.url);
  await tap("Connect");
  await until("the score to leave", () => countUnsent() === 0);
  await gone(STRANGER);
  expect([session.get().token, [...sentTokensTo]]).toEqual([ana.token, [after.url]]);
  const { reportA } = await meanwhile(after.visitor.call(api.getMatch, backstage.byId(match.id)));
  expect(reportA).toEqual({ vpA: 80, vpB: 55 });
});

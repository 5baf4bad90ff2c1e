import { execFileSync } from "node:child_process";
import { Platform } from "react-native";
import { APP_SCHEME } from "./utils/appLink";

/** The native projects' settings, after every plugin has had its turn. */
function introspect() {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", APP_VARIANT: "" };
  const json = execFileSync(process.execPath, command, { cwd: __dirname, env, encoding: "utf8" });
  return JSON.parse(json)._internal.modResults[Platform.OS];
}

const native = introspect();

function testIos() {
  const { infoPlist, entitlements } = native;

  test("has the scene without which it would die at launch", () => {
    const scenes = infoPlist.UIApplicationSceneManifest.UISceneConfigurations;
    expect(scenes.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  test("has no entitlement, so that a free team can sign it", () => {
    expect(entitlements).toEqual({});
  });

  test("allows plain http on the local network only, and asks for nothing else", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
    const questions = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
    expect(questions).toEqual(["NSLocalNetworkUsageDescription"]);
  });

  test("opens the web page's links", () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(APP_SCHEME);
  });

  test("is never mirrored", () => {
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });
}

function testAndroid() {
  const { manifest } = native.manifest;
  const [application] = manifest.application;

  test("allows plain http", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBe("true");
  });

  test("itself asks only for the network and vibration", () => {
    const permissions: { $: Record<string, string> }[] = manifest["uses-permission"];
    const kept = permissions.filter(({ $ }) => $["tools:node"] !== "remove");
    expect(kept.map(({ $ }) => $["android:name"])).toEqual([
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  test("opens the web page's links", () => {
    expect(application.activity[0]["intent-filter"]).toContainEqual(
      expect.objectContaining({ data: [{ $: { "android:scheme": APP_SCHEME } }] }),
    );
  });

  test("is never mirrored", () => {
    expect(native.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: "ExpoLocalization_supportsRTL" }),
      _: "false",
    });
  });
}

describe(`the ${Platform.OS} project`, Platform.OS === "ios" ? testIos : testAndroid);

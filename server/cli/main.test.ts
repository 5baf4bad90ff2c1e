import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { demoApi } from "../../core/contracts/demo";
import manifest from "../../package.json" with { type: "json" };
import { assertRefused } from "../testing/client";
import { freePort } from "../testing/postgresServer";
import { runCommand } from "../testing/serverProcess";
import { useFolder, useProcess, useStorage } from "../testing/useProcess";
import { readSettings } from "./settings";

test("--version and --help answer", async () => {
  assert.deepEqual(await runCommand(["--version"], {}), {
    status: 0,
    output: `${manifest.version}\n`,
  });
  assert.match((await runCommand(["--help"], {})).output, /backup[^]*DATABASE_URL/);
});

test("a bad setting is named, and its value is not repeated", () => {
  const bad = {
    PORT: "eighty",
    DATABASE_URL: "mysql://root:secret@db/x",
    SMTP_URL: "secret",
    PUBLIC_URL: "example.org",
    TRUST_PROXY: "yes",
    PAYMENT_OUTCOME: "maybe",
  };
  for (const [name, value] of Object.entries(bad)) {
    assert.throws(() => readSettings({ [name]: value }), {
      message: new RegExp(`^${name} must(?!.*secret)`),
    });
  }
  assert.equal(readSettings({ PORT: "", DATABASE_URL: " " }).PORT, 3000);
});

test("a busy port and unusable storage each end with one clear line", async (t) => {
  const { port } = await useProcess(t, await useStorage(t));
  const file = join(useFolder(t), "file");
  writeFileSync(file, "");
  const failures = [
    [{ DATA_DIR: useFolder(t), PORT: port }, /^Port \d+ is in use.*\n$/],
    [{ DATA_DIR: file }, /^The database in DATA_DIR .* can't be opened: .+\n$/],
    [
      { DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/x` },
      /^The database at DATABASE_URL can't be opened: .+\n$/,
    ],
  ] as const;
  for (const [env, message] of failures) {
    const { status, output } = await runCommand([], env);
    assert.equal(status, 1);
    assert.match(output, message);
  }
});

test("request logs hold no token, code or address, and stored data has no demo sign-in", async (t) => {
  const server = await useProcess(t, { ...(await useStorage(t)), LOG_LEVEL: "info" });
  const person = await server.signUp();
  await (await person.openSocket()).subscribe({ account: true });
  await person.call(api.getMe);
  await assertRefused(
    server.visitor.call(demoApi.signIn, { body: { role: "organizer" } }),
    "notFound",
  );
  await server.stop();

  const code = /Sign-in code for \S+: (\d+)/.exec(server.output())?.[1];
  const log = server
    .output()
    .split("\n")
    .filter((line) => line.startsWith("{"))
    .join("\n");
  assert.match(log, /\/api\/auth\/sign-in/);
  assert.doesNotMatch(log, new RegExp(`${person.token}|${person.email}|"${code}"`));
});

test("behind a proxy, the caller is the address that the proxy saw", async (t) => {
  for (const [TRUST_PROXY, caller] of [
    ["0", "127.0.0.1"],
    ["1", "198.51.100.7"],
  ]) {
    const server = await useProcess(t, { DATA_DIR: useFolder(t), LOG_LEVEL: "info", TRUST_PROXY });
    await fetch(`${server.url}/api/health`, {
      headers: { "x-forwarded-for": "203.0.113.9, 198.51.100.7" },
    });
    await server.stop();
    assert.equal(/"remoteAddress":"([^"]+)"/.exec(server.output())?.[1], caller);
  }
});

test("seasons are added, listed and removed by command", async (t) => {
  const storage = await useStorage(t);
  const season = (...args: string[]) => runCommand(["season", ...args], storage);
  assert.equal((await season("add", "Winter League", "2027-11-01", "2028-02-29")).status, 0);
  assert.match((await season("list")).output, /2027-11-01 to 2028-02-29 {2}Winter League/);
  assert.equal((await season("remove", "Winter League")).status, 0);
  assert.equal((await season("remove", "Winter League")).status, 1);
});

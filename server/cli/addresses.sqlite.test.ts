import assert from "node:assert/strict";
import { renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { Client } from "../testing/client";
import { eventually } from "../testing/eventually";
import { sourceCommand } from "../testing/serverProcess";
import { useFolder, useLaptop, useProcess } from "../testing/useProcess";

/** Reaches a server only if it listens on more than 127.0.0.1. */
const fromElsewhere = (port: string) => new Client(`http://127.0.0.2:${port}`).call(api.getHealth);

test("by default only this computer is served, and the start says how to change that", async (t) => {
  const { server } = await useLaptop(t, { HOST: undefined });
  assert.equal(
    (await server.visitor.call(api.getHealth)).publicUrl,
    `http://localhost:${server.port}`,
  );
  await assert.rejects(fromElsewhere(server.port), { code: "ECONNREFUSED" });
  assert.match(server.output(), /Only this computer[^]*npm run venue/);
  assert.doesNotMatch(server.output(), /On phones/);
});

test("with --venue phones are served, and their address follows the laptop's", async (t) => {
  const DATA_DIR = useFolder(t);
  const [networks, standIn] = [join(DATA_DIR, "networks.json"), join(DATA_DIR, "networks.cjs")];
  function moveTo(addresses: Record<string, string>) {
    const entries = Object.entries(addresses).map(([name, address]) => [
      name,
      [{ address, family: "IPv4" }],
    ]);
    writeFileSync(`${networks}.new`, JSON.stringify(Object.fromEntries(entries)));
    renameSync(`${networks}.new`, networks);
  }
  writeFileSync(
    standIn,
    `require("os").networkInterfaces = () => JSON.parse(require("fs").readFileSync(${JSON.stringify(networks)}));`,
  );
  moveTo({});
  const env = { DATA_DIR, HOST: undefined, NODE_OPTIONS: `--require ${standIn}` };
  const server = await useProcess(t, env, [...sourceCommand, "--venue"]);
  assert.match(server.output(), /on no network/);
  const socket = await (await server.signUp()).openSocket();
  await socket.subscribe({ account: true });

  for (const wlan0 of ["192.0.2.20", "192.0.2.31"]) {
    moveTo({ docker0: "198.51.100.1", eth0: "169.254.3.4", wlan0 });
    await socket.next("resync");
    const url = `http://${wlan0}:${server.port}`;
    assert.equal((await fromElsewhere(server.port)).publicUrl, url);
    await eventually(() => assert.ok(server.output().includes(`On phones, open ${url} or scan`)));
  }
});

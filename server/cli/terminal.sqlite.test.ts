import assert from "node:assert/strict";
import { copyFileSync, existsSync } from "node:fs";
import { type TestContext, test } from "node:test";
import { api } from "../../core/contracts/api";
import { sqliteFileIn } from "../db/files";
import type { Client } from "../testing/client";
import { eventually } from "../testing/eventually";
import { sourceCommand } from "../testing/serverProcess";
import { through, useFolder, useLaptop, useProcess } from "../testing/useProcess";

const [CTRL_S, CTRL_Q] = ["\x13", "\x11"];

/** The server in a real terminal, which closes when the returned process is killed. */
async function inTerminal(t: TestContext) {
  const env = { DATA_DIR: useFolder(t), LOG_LEVEL: "info" };
  const terminal = ["python3", "-c", "import pty, sys; pty.spawn(sys.argv[1:])"];
  const server = await useProcess(t, env, [...terminal, ...sourceCommand]);
  return { server, file: sqliteFileIn(env.DATA_DIR) };
}

async function askForCodes(visitor: Client, count: number) {
  for (let index = 0; index < count; index++) {
    await visitor.call(api.requestCode, { body: { email: `player${index}@example.com` } });
  }
}

test("closing the terminal, even a paused one, leaves everything in the one file", async (t) => {
  const { server, file } = await inTerminal(t);
  const ada = await server.signUp("Ada");
  server.child.stdin.write(CTRL_S);
  await askForCodes(server.visitor, 3);
  await server.stop("SIGKILL");
  await eventually(() => assert.ok(!existsSync(`${file}-wal`)));

  const DATA_DIR = useFolder(t);
  copyFileSync(file, sqliteFileIn(DATA_DIR));
  const spare = await useProcess(t, { DATA_DIR });
  assert.equal((await through(spare, ada).call(api.getMe)).displayName, "Ada");
});

test("Ctrl-S holds back the output and not the server", async (t) => {
  const { server } = await inTerminal(t);
  server.child.stdin.write(CTRL_S);
  await askForCodes(server.visitor, 40);
  await server.visitor.call(api.getHealth);
  assert.doesNotMatch(server.output(), /player39@/);
  server.child.stdin.write(CTRL_Q);
  const body = {
    email: "player39@example.com",
    code: await server.codeFor("player39@example.com"),
  };
  await server.visitor.call(api.signIn, { body });
});

test("an output that is closed, or that nobody reads, stops neither serving nor stopping", async (t) => {
  for (const how of ["destroy", "pause"] as const) {
    const { server, file } = await useLaptop(t, { LOG_LEVEL: "info" });
    server.child.stdout[how]();
    server.child.stderr[how]();
    await askForCodes(server.visitor, 5);
    for (let call = 0; call < 100; call++) {
      await server.visitor.send(api.getHealth, { query: { filler: "x".repeat(8000) } });
    }
    await server.visitor.call(api.getHealth);
    server.child.kill("SIGHUP");
    await eventually(() => assert.notEqual(server.child.exitCode ?? server.child.signalCode, null));
    assert.ok(!existsSync(`${file}-wal`));
    server.child.stdout.destroy();
    server.child.stderr.destroy();
  }
});

import { buildSync } from "esbuild";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { Client, signUpThrough } from "./client";

const inProject = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

/** Bundled with its packages, the command starts in half the time. Here it finds the rest. */
const bundle = inProject(`node_modules/.cache/test-command-${crypto.randomUUID()}.mjs`);

function bundleSource() {
  const entryPoints = [inProject("server/cli/main.ts")];
  buildSync({
    entryPoints,
    outfile: bundle,
    bundle: true,
    // These two look for files beside their own.
    external: ["better-sqlite3", "@fastify/swagger-ui"],
    banner: { js: `const require = (await import("node:module")).createRequire(import.meta.url);` },
    platform: "node",
    format: "esm",
  });
  process.on("exit", () => rmSync(bundle, { force: true }));
}

export const sourceCommand = [process.execPath, bundle];
export const builtCommand = [process.execPath, inProject("dist/cli.js")];

export const scratchFolder = () => mkdtempSync(join(tmpdir(), "tournament-test-"));

type Env = Record<string, string | undefined>;

/** The developer's own settings must never reach a test. */
const cleanEnv = (env: Env) => ({ PATH: process.env.PATH, HOST: "127.0.0.1", PORT: "0", ...env });

function launch(command: string[], env: Env) {
  const [program = "", ...args] = command;
  if (args.includes(bundle) && !existsSync(bundle)) bundleSource();
  const child = spawn(program, args, { env: cleanEnv(env) });
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
  const exited = once(child, "close").then(([status]) => status as number | null);

  async function printed(find: (output: string) => string | undefined) {
    for (;;) {
      const found = find(output);
      if (found) return found;
      if (child.stdout.closed) throw new Error(`The server ended early:\n${output}`);
      await Promise.race([once(child.stdout, "data"), exited]);
    }
  }
  return { child, exited, printed, output: () => output };
}

/** Runs one of the commands that end by themselves. */
export async function runCommand(args: string[], env: Env) {
  const { exited, output } = launch([...sourceCommand, ...args], env);
  return { status: await exited, output: output() };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** The real command in a process of its own, on loopback. */
export async function startServerProcess(env: Env, command = sourceCommand) {
  const { child, exited, printed, output } = launch(command, env);
  const url = await printed((text) => /running at (\S+)\s/.exec(text)?.[1]);
  const visitor = new Client(url);
  const codesTaken = new Map<string, number>();
  /** Each call waits for the address's next code. */
  function codeFor(email: string) {
    const nth = (codesTaken.get(email) ?? 0) + 1;
    codesTaken.set(email, nth);
    return printed(
      (text) => text.split(`Sign-in code for ${email}: `)[nth]?.match(/^(\d+)\s/)?.[1],
    );
  }
  return {
    url,
    port: new URL(url).port,
    pid: child.pid,
    visitor,
    child,
    exited,
    output,
    codeFor,
    signUp: (displayName = "Player", nationality = "GB") =>
      signUpThrough(visitor, `${crypto.randomUUID()}@example.com`, codeFor, {
        displayName,
        nationality,
      }),
    /** Resolves with the exit status. */
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}

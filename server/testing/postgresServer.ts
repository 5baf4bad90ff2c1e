import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";
const isRoot = process.getuid?.() === 0;

function findPrograms() {
  const debian = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folder = [
    ...(process.env.PATH ?? "").split(delimiter),
    ...debian.map((version) => join(DEBIAN_VERSIONS, version, "bin")),
  ].find((candidate) => existsSync(join(candidate, "initdb")));
  if (!folder) throw new Error("PostgreSQL was not found. Install it, or put initdb on the PATH.");
  return folder;
}

export async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

/** For a server that never has to outlast a power cut, or its hundreds of small databases. */
const HASTY = ["fsync=off", "full_page_writes=off", "autovacuum=off", "jit=off"];

/** A throw-away PostgreSQL on loopback. */
export async function startPostgres({ durable = true } = {}) {
  const programs = findPrograms();
  const folder = mkdtempSync(join(tmpdir(), "tournament-postgres-"));
  const port = await freePort();

  // PostgreSQL refuses to run as root.
  if (isRoot) execFileSync("chown", ["postgres", folder]);
  const run = (program: string, ...args: string[]) => {
    const path = join(programs, program);
    const options = { cwd: folder, stdio: "pipe" } as const;
    if (isRoot) execFileSync("runuser", ["-u", "postgres", "--", path, ...args], options);
    else execFileSync(path, args, options);
  };
  const data = join(folder, "data");
  const control = (...args: string[]) =>
    run("pg_ctl", "-D", data, "-l", join(folder, "log"), "-w", ...args);
  const settings = ["max_connections=300", ...(durable ? [] : HASTY)].join(" -c ");
  const start = () => control("-o", `-p ${port} -h 127.0.0.1 -k ${folder} -c ${settings}`, "start");
  const crash = () => control("-m", "immediate", "stop");

  run("initdb", "-D", data, "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-sync");
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove() {
      if (existsSync(join(data, "postmaster.pid"))) crash();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}

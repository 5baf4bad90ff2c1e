// Runs the core and server tests. With --postgres, the server's run on a throw-away PostgreSQL.
// Files named *.postgres.test.ts are about PostgreSQL itself, and run only then.
// Any other arguments name the test files to run.
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { startPostgres } from "../server/testing/postgresServer";

const { values, positionals } = parseArgs({
  options: { postgres: { type: "boolean" } },
  allowPositionals: true,
});

const testsIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".test.ts"))
    .filter((file) => values.postgres || !file.endsWith(".postgres.test.ts"))
    .map((file) => join(folder, file));

const folders = values.postgres ? ["server"] : ["core", "server"];
const files = positionals.length > 0 ? positionals : folders.flatMap(testsIn);
const postgres = values.postgres ? await startPostgres() : undefined;
try {
  const { status } = spawnSync(
    process.execPath,
    ["--import", "tsx", "--test", "--test-reporter=spec", ...files],
    { stdio: "inherit", env: { ...process.env, TEST_DATABASE_URL: postgres?.url } },
  );
  process.exitCode = status ?? 1;
} finally {
  postgres?.remove();
}

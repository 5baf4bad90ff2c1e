// Runs the core and server tests. With --postgres, the server's run on a throw-away PostgreSQL.
// Files named *.postgres.test.ts or *.sqlite.test.ts are about that engine, and run only with it.
// Other arguments name the files to run. --name picks tests by title, and --verbose lists each.
import { type Plugin, build } from "esbuild";
import { spawnSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readFileSync, readdirSync, rmSync } from "node:fs";
import { join, relative, resolve, sep } from "node:path";
import { pathToFileURL } from "node:url";
import { parseArgs } from "node:util";
import { startPostgres } from "../server/testing/postgresServer";

const { values, positionals } = parseArgs({
  options: {
    postgres: { type: "boolean" },
    name: { type: "string" },
    verbose: { type: "boolean" },
    workers: { type: "string" },
  },
  allowPositionals: true,
});

const otherEngine = values.postgres ? "sqlite" : "postgres";
const testsIn = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".test.ts") && !file.endsWith(`.${otherEngine}.test.ts`))
    .map((file) => join(folder, file));

const folders = values.postgres ? ["server"] : ["core", "server"];
const files = positionals.length > 0 ? positionals : folders.flatMap(testsIn);

/** A module goes on finding the files beside its source. */
const keepOwnAddress: Plugin = {
  name: "keep own address",
  setup: (bundler) =>
    bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => ({
      loader: "ts",
      contents: readFileSync(path, "utf8").replaceAll(
        "import.meta.url",
        JSON.stringify(pathToFileURL(path)),
      ),
    })),
};

/** Loading and warming up the server costs more than most files' tests, so several share that. */
const FILES_PER_PROCESS = 12;
const BATCH_TIMEOUT_MS = 30 * 60_000;

/** A bundle loads in a quarter of the time of tsx. */
async function bundleBatch(batch: string[], outfile: string) {
  const loaders = batch
    .map((file) => relative(".", file).replaceAll(sep, "/"))
    .map((file) => `"${file}": () => import("./${file}")`);
  await build({
    stdin: {
      contents: `import { runBatch } from "./tools/testBatch.mjs"; await runBatch({ ${loaders} });`,
      resolveDir: ".",
    },
    outfile,
    bundle: true,
    packages: "external",
    platform: "node",
    format: "esm",
    sourcemap: true,
    sourcesContent: false,
    plugins: [keepOwnAddress],
  });
  return outfile;
}

function bundleBatches(folder: string) {
  const count = Math.ceil(files.length / FILES_PER_PROCESS);
  return Promise.all(
    Array.from({ length: count }, (_, batch) =>
      bundleBatch(
        files.filter((_, index) => index % count === batch),
        join(folder, `batch${batch}.mjs`),
      ),
    ),
  );
}

// From here the bundles find their packages.
mkdirSync("node_modules/.cache", { recursive: true });
// The runner of a newer Node passes over a relative path into node_modules.
const scratch = resolve(mkdtempSync("node_modules/.cache/tests-"));
const postgres = values.postgres ? await startPostgres({ durable: false }) : undefined;
try {
  const batches = await bundleBatches(scratch);
  const options = [
    "--enable-source-maps",
    "--min-semi-space-size=32",
    "--single-threaded-gc",
    "--test",
    `--test-timeout=${BATCH_TIMEOUT_MS}`,
    `--test-reporter=${values.verbose ? "spec" : "./tools/testReporter.mjs"}`,
    ...(values.name ? [`--test-name-pattern=${values.name}`] : []),
    ...(values.workers ? [`--test-concurrency=${values.workers}`] : []),
  ];
  const { status } = spawnSync(process.execPath, [...options, ...batches], {
    stdio: "inherit",
    env: { ...process.env, TEST_DATABASE_URL: postgres?.url },
  });
  process.exitCode = status ?? 1;
} finally {
  postgres?.remove();
  rmSync(scratch, { recursive: true, force: true });
}

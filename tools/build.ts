// Builds dist/: the server as one file, and the web app beside it. Skips what is up to date.
import { buildSync } from "esbuild";
import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { cpSync, existsSync, readFileSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join, relative, sep } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";

const WEB = "dist/web";
const STAMP = "dist/web.sha256";
const NOT_SOURCE = /^(node_modules|dist|ios|android|testing|\..*)$|\.test\.|\.tsbuildinfo$/;

const filesIn = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
    const path = join(folder, entry.name);
    return NOT_SOURCE.test(entry.name) ? [] : entry.isDirectory() ? filesIn(path) : [path];
  });

function fingerprint(files: string[]) {
  const hash = createHash("sha256");
  for (const file of files) hash.update(file).update(readFileSync(file));
  return hash.digest("hex");
}

function exportWebApp() {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  execFileSync(process.execPath, [expo, "export", "--platform", "web"], {
    cwd: "mobile",
    stdio: "inherit",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", NODE_ENV: "production" },
  });
  rmSync(WEB, { recursive: true, force: true });
  cpSync("mobile/dist", WEB, { recursive: true });
}

function buildServiceWorker(version: string) {
  const files = filesIn(WEB)
    .filter((file) => /\.(js|css|ttf)$/.test(file))
    .map((file) => `/${relative(WEB, file).replaceAll(sep, "/")}`);
  buildSync({
    entryPoints: ["mobile/serviceWorker.js"],
    outfile: join(WEB, "serviceWorker.js"),
    define: { BUILD_VERSION: JSON.stringify(version), BUILD_FILES: JSON.stringify(files) },
  });
}

function precompress() {
  for (const file of filesIn(WEB).filter((each) => /\.(js|css|html|ttf|ico)$/.test(each))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(content));
  }
}

buildSync({
  entryPoints: ["server/cli/main.ts"],
  outfile: "dist/cli.js",
  bundle: true,
  packages: "external",
  platform: "node",
  format: "esm",
  target: "node20.19",
});

const version = fingerprint([
  ...filesIn("core"),
  ...filesIn("mobile"),
  "package-lock.json",
  "tools/build.ts",
]);
if (!existsSync(STAMP) || readFileSync(STAMP, "utf8") !== version) {
  console.log("Building the web app.");
  rmSync(STAMP, { force: true });
  exportWebApp();
  buildServiceWorker(version);
  precompress();
  writeFileSync(STAMP, version);
}

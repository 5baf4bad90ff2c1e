// Kills the built server again and again during a busy event, and checks that nothing is lost.
import { rmSync } from "node:fs";
import { parseArgs } from "node:util";
import { runKillDrill } from "../server/testing/killDrill";
import { startPostgres } from "../server/testing/postgresServer";
import { builtCommand, scratchFolder } from "../server/testing/serverProcess";

const { values } = parseArgs({
  options: { kills: { type: "string", default: "100" }, postgres: { type: "boolean" } },
});

const folder = scratchFolder();
const postgres = values.postgres ? await startPostgres() : undefined;
try {
  const env = { DATA_DIR: folder, DATABASE_URL: postgres?.url };
  const { acknowledged, cutOff } = await runKillDrill(Number(values.kills), env, builtCommand);
  console.log(
    `${values.kills} kills cut off ${cutOff} calls. All ${acknowledged} acknowledged writes are there.`,
  );
} finally {
  postgres?.remove();
  rmSync(folder, { recursive: true, force: true });
}

#!/usr/bin/env node
import { Command } from "commander";
import { Refusal } from "../../core/contracts/errors";
import manifest from "../../package.json" with { type: "json" };
import { OperatorError } from "../operatorError";
import { backUpCommand, moveToPostgresCommand, restoreCommand } from "./data";
import { serveDemo } from "./demo";
import { seasonCommand } from "./seasons";
import { serve } from "./serve";
import { readSettings, settingsHelp } from "./settings";

const program = new Command("tournament-manager")
  .description("Serves the Tournament Manager app and its API on one port.")
  .version(manifest.version)
  .addHelpText("after", `\nSettings, from the environment:\n${settingsHelp}`)
  .showHelpAfterError("Run tournament-manager --help for the commands and settings.");

program
  .command("serve", { isDefault: true })
  .description("run the server (the default)")
  .action(() => serve(readSettings()));

program
  .command("demo")
  .description("run with made-up events, in memory")
  .action(() => serveDemo(readSettings()));

program
  .command("backup [file]")
  .description("copy the database to a file, also while the server runs")
  .action((file?: string) => backUpCommand(readSettings(), file));

program
  .command("restore <file>")
  .description("replace the data with a backup's, after backing up what is there")
  .action((file: string) => restoreCommand(readSettings(), file));

program
  .command("move-to-postgres")
  .description("copy the SQLite database in DATA_DIR to the empty PostgreSQL at DATABASE_URL")
  .action(() => moveToPostgresCommand(readSettings()));

program.addCommand(seasonCommand);

try {
  await program.parseAsync();
} catch (error) {
  const expected =
    error instanceof OperatorError ||
    error instanceof Refusal ||
    (error instanceof Error && "code" in error);
  console.error(expected ? error.message : error);
  process.exit(1);
}

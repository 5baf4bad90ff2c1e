#!/usr/bin/env node
import { Command } from "commander";
import { format } from "node:util";
import { Refusal } from "../../core/contracts/errors";
import manifest from "../../package.json" with { type: "json" };
import { OperatorError } from "../operatorError";
import { signInCodeCommand } from "./accounts";
import { backUpCommand, moveToPostgresCommand } from "./data";
import { serveDemo } from "./demo";
import type { ServeFlags } from "./prepareServer";
import { type RemoveFlags, removeAccountCommand, removeEventCommand } from "./removal";
import { restoreCommand } from "./restore";
import { seasonCommand } from "./seasons";
import { serve } from "./serve";
import { readSettings, settingsHelp } from "./settings";

const program = new Command("tournament-manager")
  .description("Serves the Tournament Manager app and its API on one port.")
  .version(manifest.version)
  .option("--venue", "let phones on this network connect, over plain http")
  .addHelpText("after", `\nSettings, from the environment:\n${settingsHelp}`)
  .showHelpAfterError("Run tournament-manager --help for the commands and settings.");

program
  .command("serve", { isDefault: true })
  .description("run the server (the default)")
  .action(() => serve(readSettings(), program.opts<ServeFlags>()));

program
  .command("demo")
  .description("run with made-up events, in memory")
  .action(() => serveDemo(readSettings(), program.opts<ServeFlags>()));

program
  .command("backup [file]")
  .description("copy the database to a file, also while the server runs")
  .action((file?: string) => backUpCommand(readSettings(), file));

program
  .command("restore <file>")
  .description("go back to a backup, or to the newest in a folder; what is there is kept")
  .action((file: string) => restoreCommand(readSettings(), file));

program
  .command("move-to-postgres")
  .description("copy the SQLite database in DATA_DIR to the empty PostgreSQL at DATABASE_URL")
  .action(() => moveToPostgresCommand(readSettings()));

program
  .command("sign-in-code <email>")
  .description("print a code for someone whose mail doesn't arrive")
  .action((email: string) => signInCodeCommand(readSettings(), email));

program
  .command("remove-account <email>")
  .description("delete a spammer's account, with all the events that it organizes")
  .option("--yes", "do it; without this, only show what would go")
  .action((email: string, flags: RemoveFlags) =>
    removeAccountCommand(readSettings(), email, flags),
  );

program
  .command("remove-event <link>")
  .description("delete one event, named by its link or id")
  .option("--yes", "do it; without this, only show what would go, and whose it is")
  .action((link: string, flags: RemoveFlags) => removeEventCommand(readSettings(), link, flags));

program.addCommand(seasonCommand);

try {
  await program.parseAsync();
} catch (error) {
  const expected =
    error instanceof OperatorError ||
    error instanceof Refusal ||
    (error instanceof Error && "code" in error);
  // Not through `console`, which a server has made write in the background.
  process.stderr.write(`${format(expected ? error.message : error)}\n`);
  process.exit(1);
}

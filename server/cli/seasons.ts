import { Command } from "commander";
import type { Db } from "../db/database";
import { defineSeason, removeSeason } from "../features/stats/defineSeason";
import { listSeasons } from "../features/stats/seasons";
import { withStore } from "./openConfigured";
import { locationOf, readSettings } from "./settings";

const print = (describe: (db: Db) => Promise<string>) =>
  withStore(locationOf(readSettings()), async ({ db }) => console.log(await describe(db)));

export const seasonCommand = new Command("season").description(
  "list, add or remove the seasons of the stats",
);

seasonCommand
  .command("list")
  .description("show every season")
  .action(() =>
    print(async (db) => {
      const lines = (await listSeasons(db)).map(
        ({ startDate, endDate, name }) => `${startDate} to ${endDate}  ${name}`,
      );
      return lines.join("\n") || "There are no seasons yet.";
    }),
  );

seasonCommand
  .command("add <name> <first-day> <last-day>")
  .description("define a season, or change its days (YYYY-MM-DD)")
  .action((name: string, startDate: string, endDate: string) =>
    print(async (db) => {
      const { season, moved } = await defineSeason(db, { name, startDate, endDate });
      return `Defined ${season.name}. Tournaments that changed season: ${moved}.`;
    }),
  );

seasonCommand
  .command("remove <name>")
  .description("return a season's tournaments to their calendar years")
  .action((name: string) =>
    print(async (db) => {
      const { season, moved } = await removeSeason(db, name);
      return `Removed ${season.name}. Tournaments that changed season: ${moved}.`;
    }),
  );

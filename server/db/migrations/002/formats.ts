import type { Kysely } from "kysely";
import { defaultsTo } from "../columns";

export async function addFormats({ schema }: Kysely<unknown>) {
  const tournaments = schema.alterTable("tournaments");
  const ranking = '["points","strengthOfSchedule","vpDifference","averageVp"]';
  const battleScale = '{"drawWithin":5,"step":5,"bye":20}';
  await tournaments.addColumn("ranking", "text", defaultsTo(ranking)).execute();
  await tournaments.addColumn("pairingOrder", "text", defaultsTo("standings")).execute();
  await tournaments.addColumn("battleScale", "text", defaultsTo(battleScale)).execute();
  await tournaments.addColumn("rotateTables", "integer", defaultsTo(0)).execute();
  await tournaments.addColumn("pointsLimit", "integer").execute();
  await schema.alterTable("registrations").addColumn("club", "text").execute();
}

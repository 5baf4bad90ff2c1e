import type { Kysely } from "kysely";

/** A player's games of one event are found without reading the other tables'. */
export async function indexMatchesByPlayerAndEvent({ schema }: Kysely<unknown>) {
  for (const player of ["playerAId", "playerBId"]) {
    await schema
      .createIndex(`matches_${player}_tournamentId`)
      .on("matches")
      .columns([player, "tournamentId"])
      .execute();
    await schema.dropIndex(`matches_${player}`).execute();
  }
}

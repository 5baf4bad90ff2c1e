import type { Db } from "../../db/database";
import { loadGames } from "../rounds/basis";
import { loadField } from "./queries";

export async function loadRoster(db: Db, tournamentId: string) {
  const field = await loadField(db, tournamentId);
  const games = await loadGames(db, tournamentId);
  const applicants = await db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .select(["registrations.id as registrationId", "displayName", "nationality"])
    .where("tournamentId", "=", tournamentId)
    .where("status", "=", "requested")
    .orderBy("registrations.createdAt")
    .execute();
  const players = field
    .map((player) => ({
      ...player,
      owesTicket: false,
      noteCount: 0,
      hasPlayed: games.has(player.playerId),
    }))
    .sort((one, other) => one.displayName.localeCompare(other.displayName));
  return { players, applicants };
}

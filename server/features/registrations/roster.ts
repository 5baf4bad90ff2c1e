import { compareNames } from "../../../core/compareNames";
import type { api } from "../../../core/contracts/api";
import { grants } from "../../../core/rights";
import type { Read } from "../access/calls";
import { loadGames } from "../matches/queries";
import { type Entrant, loadEntrants } from "./queries";
import { loadJoinRequests } from "./requests";

export const inOrderOfNames = <Named extends { displayName: string }>(people: Named[]) =>
  people.sort((one, other) => compareNames(one.displayName, other.displayName));

export async function loadRoster({ db, tournament: { id }, role }: Read<typeof api.getRoster>) {
  const games = await loadGames(db, id);
  const seats = await db
    .selectFrom("registrations")
    .select((eb) => [
      "id",
      "paymentStatus",
      eb
        .selectFrom("playerNotes")
        .select(eb.fn.countAll<number>().as("count"))
        .whereRef("registrationId", "=", "registrations.id")
        .as("noteCount"),
    ])
    .where("tournamentId", "=", id)
    .execute();
  const open = await db
    .selectFrom("rounds")
    .select(["number", "presentOnly"])
    .where("tournamentId", "=", id)
    .where("state", "=", "published")
    .executeTakeFirst();
  const isLeftOut = ({ checkedIn, playerId }: Entrant) =>
    open?.presentOnly === 1 && !checkedIn && games.get(playerId)?.at(-1)?.round !== open.number;
  const seatsById = new Map(seats.map((seat) => [seat.id, seat]));
  const players = (await loadEntrants(db, id)).map((player) => {
    const seat = seatsById.get(player.registrationId);
    return {
      ...player,
      hasPlayed: games.has(player.playerId),
      leftOut: isLeftOut(player),
      owesTicket: seat?.paymentStatus === "pending",
      noteCount: seat?.noteCount ?? 0,
    };
  });
  const requests = grants(role, "requests") ? await loadJoinRequests(db, id) : [];
  return {
    players: inOrderOfNames(players),
    applicants: requests.filter(({ rejected, waitlisted }) => !rejected && !waitlisted),
  };
}

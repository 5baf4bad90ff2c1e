import { api } from "../../../../core/contracts/api";
import type { Leader } from "../../../../core/contracts/stats";
import { type Client, Person } from "../../../testing/client";
import { type EventPlayer, byId, publishEvent } from "../../../testing/events";

/** A published event among people who play in others too. */
export async function eventAmong(
  organizer: Person,
  people: Person[],
  overrides?: Parameters<typeof publishEvent>[1],
) {
  const tournament = await publishEvent(organizer, overrides);
  const players: EventPlayer[] = [];
  for (const person of people) {
    const { id: registrationId } = await person.call(api.join, byId(tournament.id));
    players.push(Object.assign(new Person(person.baseUrl, person.session), { registrationId }));
  }
  return { organizer, tournament, players };
}

/** Every page of it. They are small, so that players level on points fall across their ends. */
export async function readLeaderboard(client: Client, seasonId?: string) {
  const leaders: Leader[] = [];
  let cursor: string | undefined;
  do {
    const page = await client.call(api.getLeaderboard, { query: { seasonId, cursor, limit: 3 } });
    leaders.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return leaders;
}

import { api } from "../../core/contracts/api";
import type { Person } from "./client";
import { byId, eventWithPlayers } from "./events";
import { publishSeating } from "./rounds";
import type { TestServer } from "./testServer";

/** A running event with Ana against Bo at table 1, and Cy against Di at table 2. */
export async function matchAtTableOne(
  server: TestServer,
  overrides?: Parameters<typeof eventWithPlayers>[2],
) {
  const event = await eventWithPlayers(server, ["Ana", "Bo", "Cy", "Di"], overrides);
  const round = await publishSeating(event, [
    ["Ana", "Bo"],
    ["Cy", "Di"],
  ]);
  const match = round.matches.find(({ nameA }) => nameA === "Ana");
  if (!match) throw new Error("Ana has no table.");
  return {
    ...event,
    round,
    match,
    ana: event.player("Ana"),
    bo: event.player("Bo"),
    score: (person: Person, vpA: number, vpB: number, reportId?: string) =>
      person.call(api.scoreMatch, { ...byId(match.id), body: { vpA, vpB, reportId } }),
    reload: () => event.organizer.call(api.getMatch, byId(match.id)),
  };
}

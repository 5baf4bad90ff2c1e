import { api } from "../../core/contracts/api";
import type { RequestOf } from "../../core/contracts/endpoint";
import { DAY_MS } from "../time";
import type { Person } from "./client";
import type { TestServer } from "./testServer";

type TournamentBody = RequestOf<typeof api.createTournament>["body"];

export const byId = (id: string) => ({ params: { id } });
export const on = <const Body>({ id }: { id: string }, body: Body) => ({ ...byId(id), body });

export const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

/** Registration closes in 5 days, lists in 6, and play starts in 7. */
export const tournamentBody = (overrides: Partial<TournamentBody> = {}): TournamentBody => ({
  name: "Winter Open",
  access: "open",
  format: "inPerson",
  startAt: inDays(7),
  registrationDeadline: inDays(5),
  listDeadline: inDays(6),
  playerLimit: 256,
  roundCount: 3,
  ...overrides,
});

export async function publishEvent(organizer: Person, overrides?: Partial<TournamentBody>) {
  const draft = await organizer.call(api.createTournament, { body: tournamentBody(overrides) });
  return organizer.call(api.publishTournament, byId(draft.id));
}

export type EventPlayer = Person & { registrationId: string };

/** A published event that these players (names, or a count) have joined. */
export async function eventWithPlayers(
  server: Pick<TestServer, "signUp">,
  roster: number | string[],
  overrides?: Partial<TournamentBody>,
) {
  const organizer = await server.signUp("Olivia Organizer");
  const tournament = await publishEvent(organizer, overrides);
  const names =
    typeof roster === "number"
      ? Array.from({ length: roster }, (_, i) => `Player ${i + 1}`)
      : roster;
  const players: EventPlayer[] = [];
  for (const name of names) {
    const player = await server.signUp(name);
    const { id } = await player.call(api.join, byId(tournament.id));
    players.push(Object.assign(player, { registrationId: id }));
  }
  /** The player with this user id or name. */
  const player = (key: string | null) => {
    const found = players.find(({ id, name }) => id === key || name === key);
    if (!found) throw new Error(`${key} is not in this event.`);
    return found;
  };
  return { organizer, tournament, players, player };
}

export type TestEvent = Awaited<ReturnType<typeof eventWithPlayers>>;

import { api } from "../../core/contracts/api";
import { Client, Person } from "./client";
import { type EventPlayer, type TestEvent, byId } from "./events";

type Event = Pick<TestEvent, "organizer" | "tournament">;

/** Gives the walk-in's registration. */
export async function addWalkIn({ organizer, tournament }: Event, displayName: string) {
  const body = { walkIns: [{ displayName }] };
  return (await organizer.call(api.addWalkIns, { ...byId(tournament.id), body })).items[0]!;
}

/** A request that presents the walk-in's new pass. */
export async function passFor({ organizer }: Event, registrationId: string) {
  return { body: { code: (await organizer.call(api.issuePass, byId(registrationId))).code } };
}

/** A walk-in who has used their pass. */
export async function addGuest(event: Event, displayName: string): Promise<EventPlayer> {
  const { baseUrl } = event.organizer;
  const { id } = await addWalkIn(event, displayName);
  const session = await new Client(baseUrl).call(api.redeemPass, await passFor(event, id));
  return Object.assign(new Person(baseUrl, session), { registrationId: id });
}

export async function openDoor({ organizer, tournament }: Event) {
  return (await organizer.call(api.openDoor, byId(tournament.id))).link!;
}

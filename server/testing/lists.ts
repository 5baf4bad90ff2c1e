import { api } from "../../core/contracts/api";
import type { ArmyList, ListInput } from "../../core/contracts/lists";
import type { NotificationType } from "../../core/contracts/notifications";
import { DAY_MS } from "../time";
import type { Client, Person } from "./client";
import { type EventPlayer, byId } from "./events";
import type { TestServer } from "./testServer";

/** 590 points of 2,000. */
export const listBody = (overrides: Partial<ListInput> = {}): ListInput => ({
  name: "Silent Legion",
  faction: "Necrons",
  detachments: ["Awakened Dynasty"],
  disposition: "Take and Hold",
  pointsLimit: 2000,
  units: [
    { name: "Overlord", count: 1, points: 85 },
    { name: "Necron Warriors", count: 20, points: 200 },
    { name: "Void Dragon", count: 1, points: 305 },
  ],
  ...overrides,
});

export const submit = (player: EventPlayer, list: Pick<ArmyList, "id">) =>
  player.call(api.submitList, { ...byId(player.registrationId), body: { listId: list.id } });

/** Creates a list and submits it to the player's event. */
export async function submitNewList(player: EventPlayer, overrides?: Partial<ListInput>) {
  const list = await player.call(api.createList, { body: listBody(overrides) });
  return { list, registration: await submit(player, list) };
}

export const editList = (owner: Person, list: ArmyList, change: Partial<ListInput>) =>
  owner.call(api.updateList, { ...byId(list.id), body: { ...list, ...change } });

export const registrationOf = (player: EventPlayer) =>
  player.call(api.getRegistration, byId(player.registrationId));

export const snapshotOf = (player: EventPlayer, reader: Client = player) =>
  reader.call(api.getSubmittedList, byId(player.registrationId));

/** The titles of this person's notifications of one type. */
export async function noticesOf(person: Person, wanted: NotificationType) {
  const { items } = await person.call(api.listNotifications, { query: {} });
  return items.filter(({ type }) => type === wanted).map(({ title }) => title);
}

export const passListDeadline = (server: Pick<TestServer, "advanceClock">) =>
  server.advanceClock(6.5 * DAY_MS);

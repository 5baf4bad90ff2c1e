import { randomUUID } from "node:crypto";
import { api } from "../../../core/contracts/api";
import type { doorEndpoints } from "../../../core/contracts/door";
import { byId } from "../../testing/events";
import { anyone, signedIn, staff } from "../roles";
import type { Scene } from "../scene";
import { type Rows, after, onEvent, onRegistration } from "./row";

async function newWalkIn({ organizer, tournament }: Scene) {
  const body = { walkIns: [{ displayName: randomUUID() }] };
  const { items } = await organizer.call(api.addWalkIns, { ...byId(tournament.id), body });
  return byId(items[0]?.id ?? "");
}

/** The privacy tests make every read at every stage, and a draft round must not go stale by it. */
async function anyWalkIn(scene: Scene) {
  if (scene.stage === "none") return byId("");
  const { players } = await scene.organizer.call(api.getRoster, byId(scene.tournament.id));
  const known = players.find(({ walkIn }) => walkIn)?.registrationId;
  return known || scene.has("paired") ? byId(known ?? "") : newWalkIn(scene);
}

/** A code tells its holder the event's name, also of a private event. */
const withOpenName = (scene: Scene) => scene.edit({ name: "Open secret" });

async function aPass(scene: Scene) {
  await withOpenName(scene);
  const { code } = await scene.organizer.call(api.issuePass, await newWalkIn(scene));
  return { body: { code } };
}

const openDoor = ({ organizer, tournament }: Scene) =>
  organizer.call(api.openDoor, byId(tournament.id));

async function theDoor(scene: Scene) {
  await withOpenName(scene);
  return { body: { code: (await openDoor(scene)).link?.code ?? "" } };
}

const present = { body: { checkedIn: true } };

const checkIn = ({ organizer, registrationId }: Scene) =>
  organizer.call(api.setCheckIn, { ...byId(registrationId), ...present });

export const doorRows: Rows<typeof doorEndpoints> = {
  getPass: { may: staff, at: "published", request: anyWalkIn },
  issuePass: { may: staff, at: "published", request: anyWalkIn },
  printPasses: after(anyWalkIn, onEvent(staff, "published")),
  previewPass: { may: anyone, at: "published", request: aPass },
  redeemPass: { may: anyone, at: "published", request: aPass },

  getDoor: onEvent(staff, "published"),
  openDoor: onEvent(staff, "published"),
  closeDoor: after(openDoor, onEvent(staff, "published")),
  previewDoor: { may: anyone, at: "published", request: theDoor },
  joinAsGuest: {
    may: anyone,
    at: "published",
    request: async (scene) => ({
      body: { ...(await theDoor(scene)).body, displayName: randomUUID() },
    }),
  },
  arrive: { may: signedIn, at: "published", request: theDoor },

  setCheckIn: onRegistration(staff, "joined", present),
  clearCheckIns: after(checkIn, onEvent(staff, "joined")),
};

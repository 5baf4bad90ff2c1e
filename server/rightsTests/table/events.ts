import { api } from "../../../core/contracts/api";
import { byId, inDays, tournamentBody } from "../../testing/events";
import {
  anyone,
  entrants,
  onlookers,
  organizer,
  owner,
  ownerAndOrganizer,
  signedIn,
} from "../roles";
import { type Scene, marks } from "../scene";
import { type Rows, after, onEvent, onRegistration, plain } from "./row";

const closeRegistration = (scene: Scene) => scene.edit({ registrationDeadline: inDays(-1) });

/** Of somebody who is waiting for the organizer's answer. */
async function requestedSeat(scene: Scene) {
  await closeRegistration(scene);
  return byId((await scene.cast.invitee.call(api.requestLateEntry, byId(scene.tournament.id))).id);
}

const walkIn = { displayName: "Walk-in", faction: "Orks", nationality: "DE" };

async function walkInSeat({ organizer, tournament }: Scene) {
  const body = { walkIns: [walkIn] };
  const { items } = await organizer.call(api.addWalkIns, { ...byId(tournament.id), body });
  return byId(items[0]?.id ?? "");
}

async function holdUnpaidSeat(scene: Scene) {
  await scene.edit({ priceMinor: 2000, currency: "EUR" });
  scene.registrationId = (await scene.cast.owner.call(api.join, byId(scene.tournament.id))).id;
}

async function buySeat(scene: Scene) {
  await holdUnpaidSeat(scene);
  await scene.cast.owner.call(api.payTicket, { ...byId(scene.registrationId), body: {} });
}

const drop = (scene: Scene) => scene.organizer.call(api.dropPlayer, byId(scene.registrationId));

const withCoupon = { body: { couponCode: marks.coupon } };

export const eventRows = {
  listTournaments: plain(anyone, { query: {} }),
  createTournament: plain(signedIn, { body: tournamentBody() }),
  getTournament: onEvent(onlookers, "published"),
  editTournament: onEvent(organizer, "joined", { body: { roundCount: 5 } }),
  deleteDraftTournament: onEvent(organizer, "draft"),
  publishTournament: onEvent(organizer, "draft"),
  cancelTournament: onEvent(organizer, "joined"),

  join: onEvent(entrants, "published"),
  getRegistration: onRegistration(ownerAndOrganizer, "joined"),
  withdraw: onRegistration(owner, "joined"),
  listPlayers: onEvent(onlookers, "joined"),
  listJoinRequests: onEvent(organizer, "joined"),
  approveJoinRequest: { may: organizer, at: "joined", request: requestedSeat },
  rejectJoinRequest: { may: organizer, at: "joined", request: requestedSeat },

  invite: onEvent(organizer, "joined", { body: { addresses: "guest@example.com" } }),
  listInvitations: onEvent(organizer, "published"),
  revokeInvitation: {
    may: organizer,
    at: "joined",
    async request({ organizer, tournament }) {
      const { items } = await organizer.call(api.listInvitations, byId(tournament.id));
      return byId(items.find(({ status }) => status === "sent")?.id ?? "");
    },
  },

  quoteTicket: after(holdUnpaidSeat, onRegistration(owner, "published", withCoupon)),
  payTicket: after(holdUnpaidSeat, onRegistration(owner, "published", withCoupon)),
  markTicketPaid: after(holdUnpaidSeat, onRegistration(organizer, "published")),
  refundTicket: after(buySeat, onRegistration(organizer, "published")),
  getTicket: onRegistration(ownerAndOrganizer, "joined"),
  listTickets: onEvent(organizer, "joined"),
  listCoupons: onEvent(organizer, "joined"),
  createCoupon: onEvent(organizer, "joined", {
    body: { code: "CLUB", percentOff: 10, maxUses: 1 },
  }),
  removeCoupon: { may: organizer, at: "joined", request: ({ couponId }) => byId(couponId) },

  getRoster: onEvent(organizer, "joined"),
  dropPlayer: onRegistration(ownerAndOrganizer, "playing"),
  reinstatePlayer: after(drop, onRegistration(organizer, "playing")),
  fixTable: onRegistration(organizer, "paired", { body: { table: 7 } }),
  requestLateEntry: after(closeRegistration, onEvent(entrants, "published")),
  admitLateEntry: { may: organizer, at: "playing", request: requestedSeat },
  addWalkIns: onEvent(organizer, "joined", { body: { walkIns: [walkIn] } }),
  editWalkIn: {
    may: organizer,
    at: "joined",
    request: async (scene) => ({
      ...(await walkInSeat(scene)),
      body: { ...walkIn, faction: null },
    }),
  },
  removePlayer: onRegistration(organizer, "joined"),
} satisfies Partial<Rows>;

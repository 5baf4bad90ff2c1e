import { api } from "../../../core/contracts/api";
import { byId, inDays, tournamentBody } from "../../testing/events";
import {
  anyone,
  entrants,
  onlookers,
  organizers,
  owner,
  player,
  playerAndOrganizers,
  playerAndStaff,
  signedIn,
  signedInOnlookers,
  staff,
} from "../roles";
import type { Scene } from "../scene";
import { marks } from "../scene";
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
  await scene.edit({ priceMinor: 2000, currency: "EUR", payment: "gateway" });
  scene.registrationId = (await scene.cast.player.call(api.join, byId(scene.tournament.id))).id;
}

async function buySeat(scene: Scene) {
  await holdUnpaidSeat(scene);
  await scene.cast.player.call(api.payTicket, { ...byId(scene.registrationId), body: {} });
}

const drop = (scene: Scene) => scene.organizer.call(api.dropPlayer, byId(scene.registrationId));

const withCoupon = { body: { couponCode: marks.coupon } };

export const eventRows = {
  getAccountState: { may: anyone, at: "none", request: ({ cast }) => byId(cast.player.id) },

  listTournaments: plain(anyone, { query: {} }),
  createTournament: plain(signedIn, { body: tournamentBody() }),
  duplicateTournament: onEvent(organizers, "joined", { body: tournamentBody() }),
  getTournament: onEvent(onlookers, "published"),
  editTournament: onEvent(organizers, "joined", { body: { roundCount: 5 } }),
  deleteDraftTournament: onEvent(owner, "draft"),
  publishTournament: onEvent(organizers, "draft"),
  cancelTournament: onEvent(owner, "joined"),

  listStaff: onEvent(owner, "draft"),
  addStaff: onEvent(owner, "joined", {
    body: { email: "new@example.com", role: "judge" } as const,
  }),
  removeStaff: {
    may: owner,
    at: "joined",
    async request({ organizer, tournament }) {
      const body = { email: "passing@example.com", role: "judge" } as const;
      return byId((await organizer.call(api.addStaff, { ...byId(tournament.id), body })).id);
    },
  },

  join: onEvent(entrants, "published"),
  joinWaitlist: onEvent(entrants, "published"),
  getRegistration: onRegistration(playerAndStaff, "joined"),
  withdraw: onRegistration(player, "joined"),
  listPlayers: onEvent(onlookers, "joined"),
  listJoinRequests: onEvent(organizers, "joined"),
  approveJoinRequest: { may: organizers, at: "joined", request: requestedSeat },
  rejectJoinRequest: { may: organizers, at: "joined", request: requestedSeat },

  invite: onEvent(organizers, "joined", { body: { addresses: "guest@example.com" } }),
  listInvitations: onEvent(organizers, "published"),
  revokeInvitation: {
    may: organizers,
    at: "joined",
    async request({ organizer, tournament }) {
      const { items } = await organizer.call(api.listInvitations, byId(tournament.id));
      return byId(items.find(({ status }) => status === "sent")?.id ?? "");
    },
  },

  quoteTicket: after(holdUnpaidSeat, onRegistration(player, "published", withCoupon)),
  payTicket: after(holdUnpaidSeat, onRegistration(player, "published", withCoupon)),
  markTicketPaid: after(holdUnpaidSeat, onRegistration(organizers, "published")),
  refundTicket: after(buySeat, onRegistration(organizers, "published")),
  getTicket: onRegistration(playerAndOrganizers, "joined"),
  listTickets: onEvent(organizers, "joined"),
  listCoupons: onEvent(organizers, "joined"),
  createCoupon: onEvent(organizers, "joined", {
    body: { code: "CLUB", percentOff: 10, maxUses: 1 },
  }),
  removeCoupon: { may: organizers, at: "joined", request: ({ couponId }) => byId(couponId) },

  getRoster: onEvent(staff, "joined"),
  dropPlayer: onRegistration(playerAndStaff, "playing"),
  reinstatePlayer: after(drop, onRegistration(staff, "playing")),
  fixTable: onRegistration(organizers, "paired", { body: { table: 7 } }),
  setClub: onRegistration(playerAndStaff, "joined", { body: { club: "Owls" } }),
  requestLateEntry: after(closeRegistration, onEvent(signedInOnlookers, "published")),
  admitLateEntry: { may: organizers, at: "playing", request: requestedSeat },
  addWalkIns: onEvent(staff, "joined", { body: { walkIns: [walkIn] } }),
  editWalkIn: {
    may: staff,
    at: "joined",
    request: async (scene) => ({
      ...(await walkInSeat(scene)),
      body: { ...walkIn, faction: null },
    }),
  },
  listPlayerNotes: onRegistration(staff, "joined"),
  addPlayerNote: onRegistration(staff, "joined", { body: { text: marks.staffNote } }),
  removePlayerNote: { may: staff, at: "joined", request: ({ noteId }) => byId(noteId) },
  removePlayer: onRegistration(organizers, "joined"),
} satisfies Partial<Rows>;

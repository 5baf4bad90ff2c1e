import { api } from "../../../core/contracts/api";
import { Person } from "../../../server/testing/client";
import { byId } from "../../../server/testing/events";
import { finishRound, publishNextRound, takeBack } from "../../../server/testing/rounds";
import { HOUR_MS, MINUTE_MS } from "../../../server/time";
import type { Crowd, Seat } from "./crowd";

/** Tries something, whether or not it is allowed now. Without a subject for it, it gives nothing. */
type Move = (crowd: Crowd, seats: Seat[]) => Promise<unknown> | undefined;

const anybody =
  (act: (person: Person, crowd: Crowd) => Promise<unknown>): Move =>
  (crowd) =>
    act(crowd.pick(crowd.people)!, crowd);

type SeatAction = (seat: ReturnType<typeof byId>, crowd: Crowd) => Promise<unknown>;

const onSeat =
  (fits: (seat: Seat) => boolean, act: SeatAction): Move =>
  (crowd, seats) => {
    // Now and then a seat that doesn't fit, as on a screen that is out of date.
    const seat = crowd.pick(crowd.draw(5) ? seats.filter(fits) : seats);
    return seat && act(byId(seat.id), crowd);
  };

const onOwnSeat =
  (
    fits: (seat: Seat) => boolean,
    act: (person: Person, ...rest: Parameters<SeatAction>) => Promise<unknown>,
  ): Move =>
  (crowd, seats) => {
    const seat = crowd.pick(seats.filter(fits));
    const person = crowd.people.find(({ id }) => id === seat?.userId);
    return person && seat && act(person, byId(seat.id), crowd);
  };

const isIn = ({ status }: Seat) => status !== "withdrawn";
const asks = ({ status }: Seat) => status === "requested" || status === "waitlisted";
const owes = ({ paymentStatus }: Seat) => paymentStatus === "pending";
const isOffered = (seat: Seat) => seat.status === "waitlisted" && seat.holdExpiresAt !== null;

const newName = ({ steps, draw }: Crowd) => `Guest ${steps.length}-${draw(1000)}`;

async function doorCode({ organizer, at }: Crowd) {
  return (await organizer.call(api.openDoor, at)).link!.code;
}

async function comeAsGuest(crowd: Crowd) {
  const { visitor, url } = crowd.server;
  const body = { code: await doorCode(crowd), displayName: newName(crowd) };
  crowd.people.push(new Person(url, await visitor.call(api.joinAsGuest, { body })));
}

/** On a new phone, or on one that is signed in, whose account then takes the seat. */
async function usePass(seat: ReturnType<typeof byId>, crowd: Crowd) {
  const { organizer, server, people, draw, pick } = crowd;
  const { code } = await organizer.call(api.issuePass, seat);
  const phone = draw(2) ? server.visitor : pick(people)!;
  const session = await phone.call(api.redeemPass, { body: { code } });
  if (session.token !== phone.token) people.push(new Person(server.url, session));
}

async function signInAsGuest(guest: Person, { server, people, pick }: Crowd) {
  const { email } = pick(people.filter((person) => person.email))!;
  await guest.call(api.requestCode, { body: { email } });
  await guest.call(api.signIn, { body: { email, code: server.codeFor(email) } });
}

const latestRound = async ({ organizer, at }: Crowd) =>
  (await organizer.call(api.listRounds, at)).items.at(-1);

async function advanceRound(crowd: Crowd) {
  const round = await latestRound(crowd);
  if (round?.state === "published") return finishRound(crowd, { ...round, matches: [] });
  if (round?.state === "draft") await takeBack(crowd, round);
  return publishNextRound(crowd);
}

async function takeRoundBack(crowd: Crowd) {
  const round = await latestRound(crowd);
  return round && takeBack(crowd, round);
}

const edit =
  (change: (crowd: Crowd) => object): Move =>
  (crowd) =>
    crowd.organizer.call(api.editTournament, { ...crowd.at, body: change(crowd) });

const wait =
  (ms: number): Move =>
  async ({ server }) =>
    server.advanceClock(ms);

/** Each with how often it is tried. */
export const moves: Record<string, [weight: number, Move]> = {
  join: [14, anybody((person, { at }) => person.call(api.join, at))],
  waitlist: [14, anybody((person, { at }) => person.call(api.joinWaitlist, at))],
  "take offer": [6, onOwnSeat(isOffered, (person, _, { at }) => person.call(api.join, at))],
  "ask late": [2, anybody((person, { at }) => person.call(api.requestLateEntry, at))],
  withdraw: [5, onOwnSeat(isIn, (person, seat) => person.call(api.withdraw, seat))],
  drop: [2, onOwnSeat(isIn, (person, seat) => person.call(api.dropPlayer, seat))],
  pay: [
    10,
    onOwnSeat(owes, (person, seat, { pick }) =>
      person.call(api.payTicket, {
        ...seat,
        body: { couponCode: pick([undefined, "HALF", "FREE"]) },
      }),
    ),
  ],
  arrive: [
    3,
    anybody(async (person, crowd) =>
      person.call(api.arrive, { body: { code: await doorCode(crowd) } }),
    ),
  ],
  "come as guest": [3, comeAsGuest],
  "use pass": [4, onSeat(isIn, usePass)],
  "guest signs in": [
    3,
    (crowd) => {
      const guest = crowd.pick(crowd.people.filter(({ email }) => !email));
      return guest && signInAsGuest(guest, crowd);
    },
  ],
  "delete account": [0.5, anybody((person) => person.call(api.deleteMe))],

  approve: [6, onSeat(asks, (seat, { organizer }) => organizer.call(api.approveJoinRequest, seat))],
  admit: [2, onSeat(asks, (seat, { organizer }) => organizer.call(api.admitLateEntry, seat))],
  reject: [1, onSeat(asks, (seat, { organizer }) => organizer.call(api.rejectJoinRequest, seat))],
  remove: [3, onSeat(isIn, (seat, { organizer }) => organizer.call(api.removePlayer, seat))],
  "mark paid": [4, onSeat(owes, (seat, { organizer }) => organizer.call(api.markTicketPaid, seat))],
  refund: [
    3,
    onSeat(
      ({ paymentStatus }) => paymentStatus === "paid",
      (seat, { organizer }) => organizer.call(api.refundTicket, seat),
    ),
  ],
  reinstate: [
    2,
    onSeat(
      ({ dropped }) => dropped === 1,
      (seat, { organizer }) => organizer.call(api.reinstatePlayer, seat),
    ),
  ],
  "walk-in": [
    3,
    (crowd) =>
      crowd.organizer.call(api.addWalkIns, {
        ...crowd.at,
        body: { walkIns: [{ displayName: newName(crowd) }] },
      }),
  ],
  invite: [
    5,
    anybody(({ email }, { organizer, at }) =>
      organizer.call(api.invite, { ...at, body: { addresses: email } }),
    ),
  ],
  revoke: [
    1,
    async ({ organizer, at, pick }) => {
      const invitation = pick((await organizer.call(api.listInvitations, at)).items);
      return invitation && organizer.call(api.revokeInvitation, byId(invitation.id));
    },
  ],
  coupon: [
    3,
    ({ organizer, at, draw }) => {
      const coupon = draw(2) ? { code: "HALF", percentOff: 50 } : { code: "FREE", percentOff: 100 };
      return organizer.call(api.createCoupon, { ...at, body: { ...coupon, maxUses: 1 } });
    },
  ],
  "change limit": [3, edit(({ draw }) => ({ playerLimit: 2 + draw(6) }))],
  "change price": [1, edit(({ pick }) => ({ priceMinor: pick([null, 1500]), currency: "EUR" }))],
  "change way to pay": [1, edit(({ pick }) => ({ payment: pick(["direct", "gateway"]) }))],
  "change access": [1, edit(({ pick }) => ({ access: pick(["open", "request", "invite"]) }))],
  "publish or close round": [1.5, advanceRound],
  "take back": [2, takeRoundBack],
  cancel: [0.1, ({ organizer, at }) => organizer.call(api.cancelTournament, at)],

  "20 minutes pass": [3, wait(20 * MINUTE_MS)],
  "25 hours pass": [2, wait(25 * HOUR_MS)],
};

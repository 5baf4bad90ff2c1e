import type { Tournament } from "../contracts/tournaments";

// For how long a seat is kept for somebody who is not on the roster yet. Round 1 ends every hold.

export const CHECKOUT_MINUTES = 15;

/** For a seat that comes at an hour which its player didn't choose. */
export const OFFER_HOURS = 48;

/** The end of a hold that no clock ends. */
export const UNTIL_ROUND_ONE = "9999-12-31T00:00:00.000Z";

const minutesAfter = (now: string, minutes: number) =>
  new Date(Date.parse(now) + minutes * 60_000).toISOString();

export const checkoutEnd = (now: string) => minutesAfter(now, CHECKOUT_MINUTES);
export const offerEnd = (now: string) => minutesAfter(now, OFFER_HOURS * 60);

/** Of a ticket that is paid to the organizer. Whoever comes after their day gets as long as an offer. */
export function reservationEnd({ payBy }: Pick<Tournament, "payBy">, now: string) {
  if (payBy === null) return UNTIL_ROUND_ONE;
  return payBy > now ? payBy : offerEnd(now);
}

import type { Registration } from "../../../../core/contracts/registrations";
import { isRegistrationOpen, mayPay } from "../../../../core/events/entry";
import { screenPaths } from "../../../../core/screenPaths";
import { formatMoney } from "../../../../core/tickets/money";
import { HOLD_MINUTES, hasSeat, paysAtDoor, ticketPrice } from "../../../../core/tickets/price";
import type { TournamentRecord } from "../../../db/tables/tournaments";
import { isPublic } from "../../access/rights";
import type { Story } from "../story";
import { type HappeningOf } from "../story";
import { wasCancelled } from "./event";
import { tell, tellAhead } from "./tell";

type SeatChange = HappeningOf<"registration">;

function whatIsOwed(tournament: TournamentRecord, seat: Registration) {
  const price = ticketPrice(tournament);
  if (!price) return "You have a seat.";
  const amount = formatMoney(price, "en-GB");
  return paysAtDoor(seat)
    ? `You have a seat. Pay ${amount} for your ticket to the organizer.`
    : `Pay for your ticket of ${amount} to secure your seat, which is held for ${HOLD_MINUTES} minutes.`;
}

/** What somebody else, or the clock, did to a player's seat. */
function describeSeat(tournament: TournamentRecord, before: Registration, after: Registration) {
  const { name } = tournament;
  const refunded = after.paymentStatus === "refunded" && before.paymentStatus !== "refunded";
  const refund = refunded ? " Your payment is refunded." : "";
  if (before.status !== after.status) {
    if (after.status === "registered") {
      return {
        title: `Your request to join ${name} was approved`,
        body: whatIsOwed(tournament, after),
      };
    }
    if (after.status === "rejected") {
      return {
        title: `Your request to join ${name} was declined`,
        body: "The organizer has not given you a seat.",
      };
    }
    if (after.seatLoss === "removed") {
      return {
        title: `You were removed from ${name}`,
        body: `The organizer has freed your seat.${refund}`,
      };
    }
    if (after.seatLoss === "lapsed") {
      return {
        title: `You have lost your seat at ${name}`,
        body: `It was not paid in time.${refund}`,
      };
    }
  }
  if (refunded) {
    const body = hasSeat(after)
      ? "You keep your place and your results."
      : "You no longer have a seat.";
    return { title: `Your ticket for ${name} is refunded`, body };
  }
  if (before.dropped === after.dropped) return undefined;
  return after.dropped
    ? {
        title: `You were dropped from ${name}`,
        body: "Your results stand. You won't be paired again.",
      }
    : { title: `You're back in ${name}`, body: "You will be paired in the next round." };
}

/** A private event's page is closed to somebody who has no place in it. */
const pathFor = (tournament: TournamentRecord, seat: Registration) =>
  isPublic(tournament) || seat.status === "registered"
    ? screenPaths.event(tournament.id)
    : screenPaths.events;

async function ofSeat(story: Story, { before, after }: SeatChange) {
  const { work, tournament, user } = story;
  if (user && after.status === "requested" && before?.status !== "requested") {
    const isLate = !isRegistrationOpen(tournament, work.now);
    return tell(story, "joinRequest", await story.staffWith("requests"), {
      title: `${user.displayName} ${isLate ? "asks for a late entry" : "asks to join"}`,
      body: tournament.name,
      mentions: [user.id],
      path: screenPaths.eventPage(tournament.id, isLate ? "roster" : "requests"),
    });
  }
  const news = before && !wasCancelled(story) && describeSeat(tournament, before, after);
  if (news)
    await tellAhead(story, "seatChanged", [after.userId], {
      ...news,
      path: pathFor(tournament, after),
    });
}

export async function tellOfSeats(story: Story) {
  const { work, tournament } = story;
  for (const change of story.seats) await ofSeat(story, change);
  for (const { registration } of story.of("holdEnded")) {
    await tellAhead(story, "seatChanged", [registration.userId], {
      title: `Your seat at ${tournament.name} is no longer held`,
      body: mayPay(tournament, registration, work.now)
        ? "It was not paid in time. You can still pay while there is room."
        : "It was not paid in time. You can ask for a late entry.",
      path: screenPaths.event(tournament.id),
    });
  }
}

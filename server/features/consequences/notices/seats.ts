import type { Registration } from "../../../../core/contracts/registrations";
import { isRegistrationOpen } from "../../../../core/events/entry";
import { screenPaths } from "../../../../core/screenPaths";
import { isOwedRefund } from "../../../../core/tickets/price";
import type { TournamentRecord } from "../../../db/tables/tournaments";
import { isPublic } from "../../access/rights";
import { findUser } from "../../accounts/users";
import { sendLetter } from "../../notifications/mail";
import type { HappeningOf, Story } from "../story";
import { wasCancelled } from "./event";
import {
  describeHoldEnd,
  describeNewTerms,
  describeOffer,
  describeSeat,
  describeVoidOffer,
} from "./seatNews";
import { tell, tellAhead } from "./tell";

type SeatChange = HappeningOf<"registration">;

/** A private event's page is closed to somebody who has no place in it. */
const pathFor = (tournament: TournamentRecord, seat: Registration) =>
  isPublic(tournament) || seat.status === "registered"
    ? screenPaths.event(tournament.id)
    : screenPaths.events;

/** Whoever joins a waitlist asks for this mail, so it has no switch. */
async function ofOffer(story: Story, seat: Registration) {
  const { work, tournament } = story;
  const isOffered = seat.holdExpiresAt !== null;
  // They may have joined the line anew, their own offer having run out.
  if (!isOffered && tournament.state === "published") return;
  const news = {
    ...(isOffered ? describeOffer(tournament, seat) : describeVoidOffer(tournament)),
    path: screenPaths.event(tournament.id),
  };
  await tell(story, "seatChanged", [seat.userId], news);
  const { email } = await findUser(work.db, seat.userId);
  if (email) await sendLetter(work, { ...news, to: email });
}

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
  if (!before || wasCancelled(story)) return;
  if (
    user?.id === after.userId &&
    !isOwedRefund(tournament, before) &&
    isOwedRefund(tournament, after)
  ) {
    return tell(story, "seatChanged", await story.staffWith("tickets"), {
      title: `${user.displayName} has left ${tournament.name}`,
      body: "You owe them what they paid for their ticket.",
      mentions: [user.id],
      path: screenPaths.eventPage(tournament.id, "tickets"),
    });
  }
  if (
    after.status === "waitlisted" &&
    before.status === "waitlisted" &&
    before.holdExpiresAt !== after.holdExpiresAt
  ) {
    return ofOffer(story, after);
  }
  const news = story.changed("payment", "payBy")
    ? (describeSeat(tournament, before, after) ?? describeNewTerms(tournament, after))
    : describeSeat(tournament, before, after);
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
      ...describeHoldEnd(tournament, registration, work.now),
      path: screenPaths.event(tournament.id),
    });
  }
}

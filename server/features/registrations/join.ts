import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import { isRegistrationOpen } from "../../../core/events/entry";
import { screenPaths } from "../../../core/screenPaths";
import { awaitsPayment, hasSeat, holdsSeat } from "../../../core/tickets/price";
import type { Context } from "../../context";
import { type Work, transact } from "../../work";
import { lockAccount } from "../accounts/users";
import { acceptInvitation } from "../invitations/changes";
import { validInvitationsOf } from "../invitations/queries";
import { notify } from "../notifications/notify";
import {
  type TournamentRecord,
  assertVisible,
  isOrganizer,
  lockTournament,
} from "../tournaments/access";
import { assertSeatFor, putRegistration } from "./changes";
import { findRegistrationOf } from "./queries";
import { giveSeat } from "./seats";

export const registrationClosed = ({ state }: TournamentRecord) =>
  new Refusal(
    "deadline",
    state === "cancelled" ? "This tournament was cancelled." : "Registration has closed.",
  );

async function requestSeat(work: Work, tournament: TournamentRecord, user: User) {
  await assertSeatFor(work, tournament, user.id);
  await notify(work, "joinRequest", [
    {
      userId: tournament.organizerId,
      title: `${user.displayName} asks to join`,
      body: tournament.name,
      mentions: [user.id],
      path: screenPaths.eventPage(tournament.id, "requests"),
    },
  ]);
  return putRegistration(work, tournament, user.id, { status: "requested" });
}

/** Takes a seat, or asks for one where the organizer decides. Repeating it changes nothing. */
export const join = (context: Context, user: User, tournamentId: string) =>
  transact(context, async (work) => {
    await lockAccount(work, user.id);
    const tournament = await lockTournament(work, tournamentId);
    if (tournament.state === "draft") {
      await assertVisible(work.db, tournament, user);
      throw new Refusal("conflict", "Registration opens when the tournament is published.");
    }
    const own = await findRegistrationOf(work.db, tournament.id, user.id);
    if (own && (hasSeat(own) || holdsSeat(own, work.now))) return own;

    const invitation = await validInvitationsOf(work.db, user)
      .select("status")
      .where("tournamentId", "=", tournament.id)
      .executeTakeFirst();
    const welcome =
      invitation !== undefined || isOrganizer(tournament, user) || (own && awaitsPayment(own));
    if (tournament.access === "invite" && !welcome) {
      throw new Refusal(
        "invalidInvite",
        `This tournament is invite-only, and ${user.email} has no invitation.`,
      );
    }
    if (own?.status === "rejected" && invitation?.status !== "sent") {
      throw new Refusal("forbidden", "The organizer declined your request.");
    }
    const mustAsk = tournament.access === "request" && !welcome;
    if (mustAsk && own?.status === "requested") return own;
    if (!isRegistrationOpen(tournament, work.now)) throw registrationClosed(tournament);
    if (mustAsk) return requestSeat(work, tournament, user);

    if (invitation) await acceptInvitation(work, tournament, user.email);
    return giveSeat(work, tournament, user.id);
  });

import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import { screenPaths } from "../../../core/screenPaths";
import { hasSeat } from "../../../core/tickets/price";
import type { Context } from "../../context";
import { transact } from "../../work";
import { lockAccount } from "../accounts/users";
import { notify } from "../notifications/notify";
import { assertNotOver } from "../rounds/change";
import { assertVisible, lockTournament } from "../tournaments/access";
import { assertSeatFor, putRegistration } from "./changes";
import { findRegistrationOf } from "./queries";
import { changePlayer, savePlayer } from "./rosterChange";

// The player asks and the organizer admits. So nobody is entered against their will, and the
// organizer learns nothing about who has an account.

export const requestLateEntry = (context: Context, user: User, tournamentId: string) =>
  transact(context, async (work) => {
    await lockAccount(work, user.id);
    const tournament = await lockTournament(work, tournamentId);
    await assertVisible(work.db, tournament, user);
    assertNotOver(tournament);
    const earlier = await findRegistrationOf(work.db, tournamentId, user.id);
    if (earlier && (hasSeat(earlier) || earlier.status === "requested")) return earlier;
    if (earlier?.status === "rejected") {
      throw new Refusal("forbidden", "The organizer has declined your request.");
    }
    if (tournament.state !== "running" && work.now <= tournament.registrationDeadline) {
      throw new Refusal("conflict", "Registration has not closed yet.");
    }

    await notify(work, "joinRequest", [
      {
        userId: tournament.organizerId,
        title: `${user.displayName} asks for a late entry`,
        body: tournament.name,
        mentions: [user.id],
        path: screenPaths.eventPage(tournamentId, "roster"),
      },
    ]);
    return putRegistration(work, tournament, user.id, { status: "requested", holdExpiresAt: null });
  });

export const admitLateEntry = (context: Context, user: User, id: string) =>
  changePlayer(context, { id, user }, async (change) => {
    const { work, tournament, registration } = change;
    if (hasSeat(registration)) return registration;
    assertNotOver(tournament);
    if (registration.status !== "requested") {
      throw new Refusal("conflict", "This player is not asking for a seat.");
    }
    await assertSeatFor(work, tournament, registration.userId);
    return savePlayer(change, "lateEntryAdded", {
      status: "registered",
      dropped: 0,
      paymentStatus: registration.paymentStatus === "paid" ? "paid" : "none",
    });
  });

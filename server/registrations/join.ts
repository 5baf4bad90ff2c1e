import type { User } from "../../core/contracts/accounts";
import { Refusal } from "../../core/contracts/errors";
import type { Context } from "../context";
import { assertVisible, changeTournament } from "../tournaments/access";
import { assertSeatFor, putRegistration } from "./changes";
import { findRegistrationOf } from "./queries";

export const join = (context: Context, user: User, tournamentId: string) =>
  changeTournament(context, tournamentId, async (work, tournament) => {
    await assertVisible(work.db, tournament, user);
    const existing = await findRegistrationOf(work.db, tournament.id, user.id);
    if (existing?.status === "registered") return existing;
    if (tournament.state !== "published" || work.now > tournament.registrationDeadline) {
      throw new Refusal("deadline", "Registration has closed.");
    }
    await assertSeatFor(work, tournament, user.id);
    return putRegistration(work, tournament, user.id, { status: "registered" });
  });

import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Context } from "../../context";
import type { Work } from "../../work";
import { recordAction } from "../log/recordAction";
import { updateRegistration } from "../registrations/changes";
import { resultsChanged } from "../standings/resultsChanged";
import { refreshListChanged } from "../submissions/changed";
import { returnPayments } from "../tickets/refunds";
import { type TournamentRecord, changeAsOrganizer } from "./access";
import { setTournamentState } from "./lifecycle";
import { cancellationMail, mailEach } from "./mails";
import { describeTournament } from "./queries";

async function refundAndTellPlayers(work: Work, tournament: TournamentRecord) {
  const entrants = await work.db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .selectAll("registrations")
    .select("users.email")
    .where("tournamentId", "=", tournament.id)
    .where("status", "in", ["requested", "registered"])
    .execute();
  const readers: { to: string; refunded: boolean }[] = [];
  for (const { email, ...row } of entrants) {
    const refunded = row.paymentStatus === "paid";
    if (refunded) {
      await updateRegistration(work, tournament, row.id, await returnPayments(work, row));
    }
    if (email) readers.push({ to: email, refunded });
  }
  work.afterCommit((context) =>
    mailEach(
      context,
      readers.map((reader) => cancellationMail(context, tournament, reader)),
    ),
  );
}

export const cancelTournament = (context: Context, user: User, id: string) =>
  changeAsOrganizer(context, id, user, async (work, tournament) => {
    if (tournament.state === "cancelled") return describeTournament(work.db, tournament, user);
    if (tournament.state === "completed") {
      throw new Refusal("conflict", "This tournament is over, so it can't be cancelled.");
    }
    // Cancelled events can be seen by anyone, and a draft must stay private.
    if (tournament.state === "draft") {
      throw new Refusal("conflict", "A draft was never announced. Delete it instead.");
    }
    const cancelled = await setTournamentState(work, tournament, "cancelled");
    await refundAndTellPlayers(work, cancelled);
    await refreshListChanged(work, id);
    await resultsChanged(work, cancelled);
    await recordAction(work, tournament, user, {
      action: "tournamentCancelled",
      before: { tournament },
      after: { tournament: cancelled },
    });
    return describeTournament(work.db, cancelled, user);
  });

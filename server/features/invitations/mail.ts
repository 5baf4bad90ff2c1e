import { expressionBuilder } from "kysely";
import { isRegistrationOpen } from "../../../core/events/entry";
import { screenPaths } from "../../../core/screenPaths";
import type { Tables } from "../../db/database";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { record } from "../../happenings";
import { enqueue } from "../../jobs/enqueue";
import { defineMailJob } from "../../jobs/mail";
import { type Work, transact } from "../../work";
import { loadNames } from "../access/people";
import { findTournament } from "../access/records";
import { toMail } from "../notifications/mail";
import { isVoid } from "./queries";

function howToEnter(tournament: TournamentRecord, now: string, to: string) {
  if (tournament.state === "draft")
    return "Registration has not opened yet. You will get another mail when it does.";
  const aim = isRegistrationOpen(tournament, now) ? "To take your seat" : "To ask for a late entry";
  return `${aim}, open the link and sign in as ${to}.`;
}

export const invitationTitle = ({ name, state }: TournamentRecord) =>
  state === "draft" ? `You're invited to ${name}, which opens soon` : `You're invited to ${name}`;

interface Dispatch {
  tournamentId: string;
  email: string;
  inviterId: string;
}

const isItsRow = ({ tournamentId, email }: Dispatch) =>
  expressionBuilder<Tables, "invitations">().and({ tournamentId, email });

const invitationJob = defineMailJob<Dispatch>({
  name: "invitation",
  async compose(context, dispatch) {
    const { db, clock } = context;
    const { email: to, inviterId } = dispatch;
    const invitation = await db
      .selectFrom("invitations")
      .select("status")
      .where(isItsRow(dispatch))
      .executeTakeFirst();
    if (!invitation) return undefined;
    const tournament = await findTournament(db, dispatch.tournamentId);
    if (isVoid(invitation, tournament)) return undefined;
    const inviter = (await loadNames(db, [inviterId])).get(inviterId);
    return toMail(context, {
      to,
      title: invitationTitle(tournament),
      body: `${inviter} invites you to play in ${tournament.name}.\n\n${howToEnter(tournament, clock.now().toISOString(), to)}`,
      path: screenPaths.event(tournament.id),
    });
  },
  // Without the tournament's lock: no shared reply holds this, and a hall's mails come in hundreds.
  report: (context, dispatch, delivered) =>
    transact(context, async (work) => {
      const marked = await work.db
        .updateTable("invitations")
        .set({ mail: delivered ? "delivered" : "failed" })
        .where(isItsRow(dispatch))
        .returning("id")
        .executeTakeFirst();
      if (!marked) return;
      const tournament = await findTournament(work.db, dispatch.tournamentId);
      record({ work, tournament, user: null }, { type: "invitations" });
    }),
});

/** Nobody waits for the mail server: the result shows in the organizers' list when it comes. */
export const mailInvitation = (work: Work, dispatch: Dispatch) =>
  enqueue(work, invitationJob, dispatch, {
    key: `${dispatch.tournamentId} ${dispatch.email}`,
    about: dispatch.email,
  });

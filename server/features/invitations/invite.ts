import { randomBytes, randomUUID } from "node:crypto";
import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { InvitationOutcome } from "../../../core/contracts/invitations";
import { readAddresses } from "../../../core/events/addresses";
import { isOver } from "../../../core/events/entry";
import { screenPaths } from "../../../core/screenPaths";
import type { Context } from "../../context";
import { type Work, transact } from "../../work";
import { type Allowance, DAY_MS, spendAllowance } from "../accounts/allowances";
import { notify } from "../notifications/notify";
import { type TournamentRecord, changeAsOrganizer } from "../tournaments/access";
import { invitationMail, mailEach } from "../tournaments/mails";
import { announceInvitations } from "./changes";
import { loadInvitations } from "./queries";

const invitationsPerAccount: Allowance = {
  name: "invitations",
  limit: 1000,
  periodMs: DAY_MS,
  refusal: "You can send 1,000 invitations a day. Share the tournament's link, or go on tomorrow.",
};

async function storeInvitations({ db, now }: Work, tournamentId: string, emails: string[]) {
  const fresh = { status: "sent", mail: "sending", createdAt: now } as const;
  await db
    .insertInto("invitations")
    .values(
      emails.map((email) => ({
        ...fresh,
        id: randomUUID(),
        tournamentId,
        email,
        token: randomBytes(24).toString("base64url"),
      })),
    )
    .onConflict((conflict) => conflict.columns(["tournamentId", "email"]).doUpdateSet(fresh))
    .execute();
}

async function notifyInvitees(
  work: Work,
  tournament: TournamentRecord,
  organizer: User,
  emails: string[],
) {
  const accounts = await work.db
    .selectFrom("users")
    .select("id")
    .where("email", "in", emails)
    .execute();
  const userIds = accounts.map(({ id }) => id);
  const notice = {
    title: `You're invited to ${tournament.name}`,
    body: `${organizer.displayName} invites you to play.`,
    mentions: [organizer.id],
    path: screenPaths.event(tournament.id),
  };
  await notify(
    work,
    "inviteReceived",
    userIds.map((userId) => ({ ...notice, userId })),
  );
  // One message each: the ids of many would outgrow what a single one may carry between processes.
  for (const userId of userIds)
    work.sendTo([userId], { type: "invitationsChanged" }, tournament.id);
}

/** The organizer doesn't wait for the mail server: each result shows in their list as it comes. */
function mailInvitees(
  context: Context,
  tournament: TournamentRecord,
  organizer: User,
  emails: string[],
) {
  const organizerName = organizer.displayName;
  const mails = emails.map((to) => invitationMail(context, tournament, { to, organizerName }));
  return mailEach(context, mails, ({ to }, delivered) =>
    transact(context, async (work) => {
      await work.db
        .updateTable("invitations")
        .set({ mail: delivered ? "delivered" : "failed" })
        .where("tournamentId", "=", tournament.id)
        .where("email", "=", to)
        .execute();
      announceInvitations(work, tournament);
    }),
  );
}

export const invite = (context: Context, user: User, tournamentId: string, text: string) =>
  changeAsOrganizer(
    context,
    tournamentId,
    user,
    async (work, tournament): Promise<InvitationOutcome> => {
      if (isOver(tournament)) {
        throw new Refusal("deadline", "This tournament is over.");
      }
      const { addresses, unreadable } = readAddresses(text);
      const reached = new Set(
        (await loadInvitations(work.db, tournament, work.now))
          .filter(
            ({ status, mail }) => status === "accepted" || (status === "sent" && mail !== "failed"),
          )
          .map(({ email }) => email),
      );
      const invited = addresses.filter((email) => !reached.has(email));
      if (invited.length > 0) {
        await spendAllowance(work, invitationsPerAccount, user.id, invited.length);
        await storeInvitations(work, tournament.id, invited);
        await notifyInvitees(work, tournament, user, invited);
        announceInvitations(work, tournament);
        work.afterCommit(() => mailInvitees(context, tournament, user, invited));
      }
      return {
        invited,
        alreadyInvited: addresses.filter((email) => reached.has(email)),
        unreadable,
      };
    },
  );

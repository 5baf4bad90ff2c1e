import { randomBytes, randomUUID } from "node:crypto";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { InvitationOutcome } from "../../../core/contracts/invitations";
import { readAddresses } from "../../../core/events/addresses";
import { isOver } from "../../../core/events/entry";
import { countOf } from "../../db/countOf";
import { type EventChange, record } from "../../happenings";
import { DAY_MS } from "../../time";
import type { Work } from "../../work";
import type { CallerChange, Write } from "../access/calls";
import { noSuchPart } from "../access/subjects";
import { type Allowance, spendAllowance } from "../accounts/allowances";
import { loadInvitations } from "./queries";

const invitationsPerAccount: Allowance = {
  name: "invitations",
  limit: 1000,
  periodMs: DAY_MS,
  refusal: "You can send 1,000 invitations a day. Share the tournament's link, or go on tomorrow.",
};

const MOST_INVITATIONS = 1000;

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

export async function invite(change: Write<typeof api.invite>): Promise<InvitationOutcome> {
  const { work, tournament, user, body } = change;
  if (isOver(tournament)) throw new Refusal("deadline", "This tournament is over.");
  const { addresses, unreadable } = readAddresses(body.addresses);
  const reached = new Set(
    (await loadInvitations(work.db, tournament, work.now))
      .filter(({ status, mail, left }) =>
        status === "accepted" ? !left : status === "sent" && mail !== "failed",
      )
      .map(({ email }) => email),
  );
  const invited = addresses.filter((email) => !reached.has(email));
  if (invited.length > 0) {
    await spendAllowance(work, invitationsPerAccount, user.id, invited.length);
    await storeInvitations(work, tournament.id, invited);
    const stored = work.db.selectFrom("invitations").where("tournamentId", "=", tournament.id);
    if ((await countOf(stored)) > MOST_INVITATIONS) {
      throw new Refusal("conflict", "An event can invite 1,000 addresses. Share its link instead.");
    }
    record(change, { type: "invitations", sent: invited });
  }
  return { invited, alreadyInvited: addresses.filter((email) => reached.has(email)), unreadable };
}

/** Those who were invited to a draft have been promised word of its publication. */
export async function renewInvitations(change: EventChange) {
  const { work, tournament } = change;
  const renewed = await work.db
    .updateTable("invitations")
    .set({ mail: "sending", createdAt: work.now })
    .where("tournamentId", "=", tournament.id)
    .where("status", "=", "sent")
    .returning("email")
    .execute();
  if (renewed.length > 0)
    record(change, { type: "invitations", sent: renewed.map(({ email }) => email) });
}

export async function revokeInvitation(change: CallerChange) {
  const { work, tournament, params } = change;
  const invitations = await loadInvitations(work.db, tournament, work.now);
  const invitation = invitations.find(({ id }) => id === params.id);
  if (!invitation) throw noSuchPart("invitations");
  if (invitation.status === "accepted" && !invitation.left) {
    throw new Refusal("conflict", "This player has joined. Remove them in Roster instead.");
  }
  await work.db
    .updateTable("invitations")
    .set({ status: "expired" })
    .where("id", "=", params.id)
    .execute();
  record(change, { type: "invitations", revoked: [invitation.email] });
}

/** Marks these players' invitations as accepted, or lets them expire. */
export async function closeInvitationsOf(
  change: EventChange,
  userIds: string[],
  status: "accepted" | "expired",
) {
  if (userIds.length === 0) return;
  const {
    work: { db },
    tournament,
  } = change;
  const closed = await db
    .updateTable("invitations")
    .set({ status })
    .where("tournamentId", "=", tournament.id)
    .where("email", "in", db.selectFrom("users").select("email").where("id", "in", userIds))
    .where("status", "not in", [status, "expired"])
    .returning("email")
    .execute();
  if (closed.length === 0) return;
  const revoked = status === "expired" ? closed.map(({ email }) => email) : [];
  record(change, { type: "invitations", revoked });
}

import { screenPaths } from "../../../core/screenPaths";
import { ticketPrice } from "../../../core/tickets/price";
import type { Context } from "../../context";
import type { Mail } from "../../gateways/mail";
import type { TournamentRecord } from "./access";

const MAILS_AT_ONCE = 5;

/** A mail about a tournament: a few paragraphs, then the link to it. */
function eventMail(
  context: Context,
  tournament: TournamentRecord,
  { to, subject, paragraphs }: { to: string; subject: string; paragraphs: string[] },
): Mail {
  const link = context.publicUrl() + screenPaths.event(tournament.id);
  return {
    to,
    subject,
    text: [...paragraphs, link].join("\n\n"),
    summary: `Mail to ${to}: ${subject} ${link}`,
  };
}

export const invitationMail = (
  context: Context,
  tournament: TournamentRecord,
  { to, organizerName }: { to: string; organizerName: string },
) =>
  eventMail(context, tournament, {
    to,
    subject: `You're invited to ${tournament.name}`,
    paragraphs: [
      `${organizerName} invites you to play in ${tournament.name}.`,
      `To take your seat, open the link and sign in as ${to}.`,
    ],
  });

export const approvalMail = (context: Context, tournament: TournamentRecord, to: string) =>
  eventMail(context, tournament, {
    to,
    subject: `Your request to join ${tournament.name} was approved`,
    paragraphs: [
      ticketPrice(tournament) ? "Pay for your ticket to secure your seat." : "You have a seat.",
    ],
  });

export const cancellationMail = (
  context: Context,
  tournament: TournamentRecord,
  { to, refunded }: { to: string; refunded: boolean },
) =>
  eventMail(context, tournament, {
    to,
    subject: `${tournament.name} is cancelled`,
    paragraphs: [
      `The organizer has cancelled ${tournament.name}.`,
      ...(refunded ? ["Your ticket is refunded."] : []),
    ],
  });

/** Sends a few at a time, as mail servers ask. One failure doesn't stop the rest. */
export async function mailEach(
  { mailer, log }: Context,
  mails: Mail[],
  report?: (mail: Mail, delivered: boolean) => Promise<void>,
) {
  const waiting = mails.values();
  const sendWaiting = async () => {
    for (const mail of waiting) {
      const delivered = await mailer.send(mail).then(
        () => true,
        (error: unknown) => {
          log.warn(error, "A mail could not be sent");
          return false;
        },
      );
      await report?.(mail, delivered);
    }
  };
  await Promise.all(Array.from({ length: MAILS_AT_ONCE }, sendWaiting));
}

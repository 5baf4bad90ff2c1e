export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so that nothing a user typed can become markup. */
  text: string;
  /** The one line that stands for the mail where it is printed and not sent. */
  summary: string;
}

export interface Mailer {
  /**
   * Throws `PermanentFailure` if the mail itself is refused, and `MailNotSent` if it may go later.
   * After any other error it may still arrive.
   */
  send(mail: Mail, signal?: AbortSignal): Promise<void>;
  /** It neither waits nor fails, so a sign-in code needs no place in the queue. */
  instant?: boolean;
}

export class MailNotSent extends Error {}

/** The mail server works, and asks for this mail again later, as in greylisting. */
export class MailDeferred extends MailNotSent {}

/** In each process. Mail servers commonly take 10 from one client. */
export const MAIL_CONNECTIONS = 5;

export const terminalMailer: Mailer = {
  instant: true,
  send: async ({ summary }) => console.log(summary),
};

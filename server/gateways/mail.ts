import { createTransport } from "nodemailer";
import { PermanentFailure } from "./permanentFailure";

export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so that nothing a user typed can become markup. */
  text: string;
  /** The one line that stands for the mail where it is printed and not sent. */
  summary: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export const MAIL_CONNECTIONS = 5;
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to, subject, text }).catch((error: Error) => {
        const { responseCode = 0 } = error as { responseCode?: number };
        throw responseCode >= 500 ? new PermanentFailure(error.message) : error;
      });
    },
  };
}

export const terminalMailer: Mailer = { send: async ({ summary }) => console.log(summary) };

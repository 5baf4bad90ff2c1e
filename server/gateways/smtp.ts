import { createTransport } from "nodemailer";
import { MAIL_CONNECTIONS, MailDeferred, MailNotSent, type Mailer } from "./mail";
import { PermanentFailure } from "./permanentFailure";

interface SmtpError extends Error {
  code?: string;
  command?: string;
  responseCode?: number;
  syscall?: string;
}

/** A server at its limit of connections says so in place of its greeting. */
const isTurnedAway = ({ command, responseCode }: SmtpError) => command === "CONN" && !!responseCode;

function classify(error: SmtpError) {
  const { code = "", command, responseCode = 0, syscall, message } = error;
  const aboutThisMail = ["EENVELOPE", "EMESSAGE"].includes(code) && command !== "MAIL FROM";
  if (Math.floor(responseCode / 100) === 4 && code !== "ETLS") return new MailDeferred(message);
  if (aboutThisMail) return new PermanentFailure(message);
  if (command === "STARTTLS") {
    return new MailNotSent(
      `The mail server offers no TLS, so no password or mail is sent to it. Give SMTP_URL its port for STARTTLS (587) or for smtps:// (465). ${message}`,
    );
  }
  const neverBegan = responseCode > 0 || syscall === "connect" || ["EDNS", "ETLS"].includes(code);
  return neverBegan ? new MailNotSent(message) : error;
}

/** Sends on fewer connections, for the rest of a burst, once the server has turned one away. */
function withinServersLimit(send: Mailer["send"]): Mailer["send"] {
  const sending = new Set<Promise<void>>();
  let allowed = MAIL_CONNECTIONS;
  let inBurst = 0;
  return async (mail, signal) => {
    if (inBurst++ === 0) allowed = MAIL_CONNECTIONS;
    try {
      for (;;) {
        while (sending.size >= allowed) await Promise.race(sending).catch(() => {});
        const sent: Promise<void> = send(mail, signal).finally(() => sending.delete(sent));
        sending.add(sent);
        try {
          return await sent;
        } catch (error) {
          if (!isTurnedAway(error as SmtpError) || sending.size === 0) throw error;
          allowed = sending.size;
        }
      }
    } finally {
      inBurst--;
    }
  };
}

export const isOnThisComputer = (url: string) =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname);

/** Off this computer, nothing is sent without TLS and a certificate that holds. */
export function createSmtpMailer(url: string, from: string, local = isOnThisComputer(url)): Mailer {
  const transport = createTransport({
    url,
    pool: true,
    maxConnections: MAIL_CONNECTIONS,
    requireTLS: !local,
    // A local relay often offers STARTTLS with a certificate of its own making.
    ...(local && { tls: { rejectUnauthorized: false } }),
    connectionTimeout: 10_000,
    greetingTimeout: 30_000,
    socketTimeout: 60_000,
    idleTimeout: 10_000,
  });
  const send = withinServersLimit(async ({ to, subject, text }, signal) => {
    await transport.sendMail({ from, to, subject, text, signal });
  });
  return {
    send: (mail, signal) =>
      send(mail, signal).catch((error: SmtpError) => Promise.reject(classify(error))),
  };
}

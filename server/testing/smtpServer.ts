import { type ParsedMail, simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import type { TestContext } from "node:test";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

const reply = (responseCode: number, text: string) =>
  Object.assign(new Error(text), { responseCode });

/** A real mail server on loopback. A test changes what it returns to make it misbehave. */
export async function useSmtpServer(t: TestContext, options: SMTPServerOptions = {}) {
  const received: { to: string; mail: ParsedMail }[] = [];
  const state = {
    received,
    /** Addresses that it has no mailbox for. */
    refused: new Set<string>(),
    greylisting: false,
    /** It has each mail at once, and says so only when this resolves. */
    acknowledge: (): Promise<unknown> => Promise.resolve(),
    connections: 0,
    passwords: [] as { password?: string | null; encrypted: boolean }[],
    latestTo: (email: string) => received.findLast(({ to }) => to === email)?.mail,
  };
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    authOptional: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    logger: false,
    onAuth({ username, password }, { secure }, answer) {
      state.passwords.push({ password, encrypted: secure });
      answer(null, { user: username });
    },
    onRcptTo({ address }, _session, answer) {
      if (state.refused.has(address)) return answer(reply(550, "No such mailbox"));
      answer(state.greylisting ? reply(451, "Greylisted, try again later") : null);
    },
    onData(stream, { envelope }, answer) {
      simpleParser(stream)
        .then((mail) =>
          envelope.rcptTo.forEach(({ address }) => received.push({ to: address, mail })),
        )
        .then(() => state.acknowledge())
        .then(() => answer(), answer);
    },
    ...options,
  });
  // A client that hangs up, as on a bad certificate, is no fault of the test's.
  smtp.on("error", () => {});
  const listener = smtp.listen(0, "127.0.0.1").on("connection", () => state.connections++);
  await once(listener, "listening");
  const close = () => new Promise<void>((resolve) => smtp.close(resolve));
  t.after(close);
  const { port } = listener.address() as AddressInfo;
  return Object.assign(state, { url: `smtp://127.0.0.1:${port}`, close });
}

import { api } from "../../core/contracts/api";
import { type AppOptions, buildApp } from "../app";
import { type StoreLocation, openStore } from "../db/store";
import { openSession } from "../features/accounts/sessions";
import { type ProfileChange, updateProfile } from "../features/accounts/users";
import type { Mail } from "../gateways/mail";
import { transact } from "../work";
import { Client, Person } from "./client";
import { freshStore } from "./testStore";

interface TestServerOptions extends Partial<Omit<AppOptions, "store">> {
  location?: StoreLocation;
  host?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server on a free loopback port, with a clock that can be moved and a kept mailbox. */
export async function startTestServer({
  location,
  host = "127.0.0.1",
  ...overrides
}: TestServerOptions = {}) {
  const store = await (location ? openStore(location) : freshStore());
  const mailbox: Mail[] = [];
  let clockOffsetMs = 0;
  let people = 0;
  let url = "";
  let isClosing = false;
  // Closing cuts off the calls that are under way, whose errors tell nothing.
  const log = { write: (line: string) => void (isClosing || process.stdout.write(line)) };

  const listen = async (port: number) => {
    const built = await buildApp({
      store,
      clock: { now: () => new Date(Date.now() + clockOffsetMs) },
      mailer: { instant: true, send: async (mail) => void mailbox.push(mail) },
      publicUrl: () => url,
      logger: { level: "error", stream: log },
      ...overrides,
    });
    url = await built.app.listen({ host, port });
    return built;
  };
  let running = await listen(0);
  const visitor = new Client(url);

  const stop = async () => {
    const closing = running.app.close();
    running.app.websocketServer.clients.forEach((socket) => socket.terminate());
    running.app.server.closeAllConnections();
    await closing;
  };
  const codeFor = (email: string) =>
    mailbox
      .findLast(({ to }) => to === email)
      ?.summary.split(" ")
      .at(-1) ?? "";

  const openAccount = (email: string, profile: ProfileChange) =>
    transact(running.context, async (work) => {
      const { token, user } = await openSession(work, email);
      const change = api.updateMe.body.parse(profile);
      const named = api.updateMe.reply.parse(await updateProfile(work.db, user, change));
      return new Person(url, { token, user: named });
    });

  return {
    url,
    visitor,
    mailbox,
    codeFor,
    get context() {
      return running.context;
    },
    advanceClock: (ms: number) => void (clockOffsetMs += ms),
    /** Runs every job that is due, and waits for whatever else goes on after a reply. */
    async settle() {
      const { followUps, jobs } = running.context;
      do {
        await Promise.all(followUps);
        await jobs.runDue();
      } while (followUps.size > 0);
    },
    /** A new account, signed in. The way through the mailed code would be a third of a test. */
    signUp: (displayName = `Player ${people + 1}`, nationality = "GB") =>
      openAccount(`person${++people}@example.com`, { displayName, nationality }),
    openAccount,
    /** Goes down and keeps the data, until `resume`. */
    stop,
    async resume() {
      running = await listen(Number(new URL(url).port));
    },
    async close() {
      isClosing = true;
      await stop();
      await store.close();
    },
  };
}

import { Kysely, PostgresDialect } from "kysely";
import { Socket } from "node:net";
import pg from "pg";
import type { Tables } from "./database";
import { databaseFault } from "./faults";

// The app gives up on a call after 12 seconds, and should have its 503 before that.
const CONNECT_TIMEOUT_MS = 10_000;
/** PostgreSQL ends a slow statement itself, which keeps the connection. */
const STATEMENT_TIMEOUT_MS = 9_000;
/** Past this, not even that refusal came. */
const ANSWER_TIMEOUT_MS = 10_000;
/** A machine that vanishes mid-transaction must not keep its tournament locked. */
const ABANDONED_TRANSACTION_MS = 10_000;
const GOODBYE_MS = 1000;

// Counts and sums arrive as text otherwise; ours stay far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export const silence = () => databaseFault("ETIMEDOUT", "PostgreSQL stopped answering.");

/** Calls `onLate` unless the promise settles in time. */
export function unlessLate<Result>(promise: Promise<Result>, ms: number, onLate: () => void) {
  let settled = false;
  // If it was this process that stalled, the answer is already waiting, and is read first.
  const timer = setTimeout(() => setImmediate(() => settled || onLate()), ms);
  return promise.finally(() => {
    settled = true;
    clearTimeout(timer);
  });
}

/** The sockets of some connections. A silent peer never agrees to close, so they can be cut. */
export class Lines {
  private readonly sockets = new Set<Socket>();

  readonly open = () => {
    const socket = new Socket();
    this.sockets.add(socket);
    return socket.once("close", () => this.sockets.delete(socket));
  };

  readonly cut = () => this.sockets.forEach((socket) => socket.destroy(silence()));

  closeBy(goodbye: Promise<void>) {
    return unlessLate(goodbye, GOODBYE_MS, this.cut);
  }
}

/** The driver's own `query_timeout` would hand the stuck connection to the next caller. */
function limitAnswerTime(client: pg.PoolClient) {
  const query = client.query.bind(client) as (text: string, values: unknown[]) => Promise<unknown>;
  const cut = () => (client as unknown as pg.Client).connection.stream.destroy(silence());
  Object.assign(client, {
    query: (text: string, values: unknown[]) =>
      unlessLate(query(text, values), ANSWER_TIMEOUT_MS, cut),
  });
}

/** A `patient` pool is for migrations and commands, whose statements may take minutes. */
export function openPostgres(connectionString: string, { patient }: { patient: boolean }) {
  const lines = new Lines();
  const pool = new pg.Pool({
    connectionString,
    stream: lines.open,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    idle_in_transaction_session_timeout: ABANDONED_TRANSACTION_MS * (patient ? 6 : 1),
    statement_timeout: !patient && STATEMENT_TIMEOUT_MS,
  });
  // A lost connection fails its query and is replaced. Unheard, its event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => {
    client.on("error", () => {});
    if (!patient) limitAnswerTime(client);
  });
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return { db, dropConnections: lines.cut, close: () => lines.closeBy(db.destroy()) };
}

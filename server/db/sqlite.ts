import Database from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  type LimitNode,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  SqliteQueryCompiler,
  sql,
} from "kysely";
import { setTimeout as pause } from "node:timers/promises";
import type { Db, Tables } from "./database";
import { databaseFault, isBusy } from "./faults";
import { type Handle, keepingStatements } from "./statements";

export const IN_MEMORY = ":memory:";

/** How long a statement waits for another program's lock. */
const LOCK_WAIT_MS = 5000;
const LOCK_RETRY_MS = 20;

/** Has a say in the statements of one connection. */
export interface Supervisor {
  /** Throws to refuse. Asked before each transaction, and each write outside one. */
  beforeWrite(): void;
  onError(error: unknown): void;
}

/** SQLite's own wait for a lock would stop the event loop, so this driver waits in its place. */
class PatientDriver extends SqliteDriver {
  private connection!: DatabaseConnection;
  private inUse = false;
  private readonly waiting: (() => void)[] = [];

  constructor(
    private readonly database: Handle,
    private readonly supervisor?: Supervisor,
  ) {
    super({ database });
  }

  override async init() {
    await super.init();
    const connection = await super.acquireConnection();
    this.connection = {
      executeQuery: (query) => this.execute(connection, query),
      streamQuery: (query, size) => connection.streamQuery(query, size),
    };
  }

  /** Kysely's own lock wakes all who wait at each release, which takes seconds for a hall's sockets. */
  override async acquireConnection() {
    if (this.inUse) await new Promise<void>((resolve) => this.waiting.push(resolve));
    this.inUse = true;
    return this.connection;
  }

  override async releaseConnection() {
    const next = this.waiting.shift();
    if (next) next();
    else this.inUse = false;
  }

  /** Takes the write lock at once, so that a command in another process can't fail us midway. */
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }

  private async execute<Row>(connection: DatabaseConnection, query: CompiledQuery) {
    for (const giveUpAt = performance.now() + LOCK_WAIT_MS; ;) {
      const alone = !this.database.inTransaction;
      try {
        if (alone && query.query.kind !== "SelectQueryNode") this.supervisor?.beforeWrite();
        return await connection.executeQuery<Row>(query);
      } catch (error) {
        this.supervisor?.onError(error);
        if (!alone || !isBusy(error) || performance.now() > giveUpAt) throw error;
      }
      // Reads need no lock, and have the connection meanwhile.
      await this.releaseConnection();
      await pause(LOCK_RETRY_MS);
      await this.acquireConnection();
    }
  }
}

/** Without this, a failed migration stays half applied. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** SQLite plans a statement anew at each run if its limit is a bare parameter. */
class PlanKeepingCompiler extends SqliteQueryCompiler {
  protected override visitLimit(node: LimitNode) {
    super.visitLimit(node);
    this.append(" + 0");
  }
}

class DurableDialect extends SqliteDialect {
  constructor(
    private readonly database: Handle,
    private readonly supervisor?: Supervisor,
  ) {
    super({ database });
  }
  override createDriver() {
    return new PatientDriver(this.database, this.supervisor);
  }
  override createQueryCompiler() {
    return new PlanKeepingCompiler();
  }
  override createAdapter() {
    return new TransactionalDdlAdapter();
  }
}

function connect(file: string) {
  const database = new Database(file, { timeout: LOCK_WAIT_MS });
  try {
    database.pragma("journal_mode = WAL");
    database.pragma("synchronous = FULL");
    // On macOS a plain fsync leaves the data in the drive's cache. Others ignore this.
    database.pragma("fullfsync = ON");
    database.pragma("foreign_keys = ON");
    // What a deleted account held must not linger in the file's free pages.
    database.pragma("secure_delete = ON");
    database.pragma("busy_timeout = 0");
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

export const openSqlite = (file: string, supervisor?: Supervisor): Db =>
  new Kysely<Tables>({ dialect: new DurableDialect(keepingStatements(connect(file)), supervisor) });

export const isSqlite = (db: Db) => db.getExecutor().adapter instanceof SqliteAdapter;

/** Reads every page, and throws SQLITE_CORRUPT at the first that is wrong. */
export async function assertIntact(db: Db) {
  const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(db);
  const verdict = rows[0]?.quick_check ?? "";
  if (verdict !== "ok") throw databaseFault("SQLITE_CORRUPT", verdict);
}

/**
 * Moves what the `-wal` file holds into the database, and empties it of all that was since deleted.
 * It does less while another program reads. Call it outside a transaction, on either engine.
 */
export async function emptyWriteAheadLog(db: Db) {
  if (isSqlite(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

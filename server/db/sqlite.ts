import Database from "better-sqlite3";
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
} from "kysely";
import { LRUCache } from "lru-cache";
import type { Db, Tables } from "./database";

export const IN_MEMORY = ":memory:";

/** Takes the write lock at once, so that a command in another process can't fail us midway. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

/** Without this, a failed migration stays half applied. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class DurableDialect extends SqliteDialect {
  constructor(private readonly database: SqliteDatabase) {
    super({ database });
  }
  override createDriver() {
    return new ImmediateDriver({ database: this.database });
  }
  override createAdapter() {
    return new TransactionalDdlAdapter();
  }
}

export function openSqlite(file: string): Db {
  const database = new Database(file);
  database.pragma("journal_mode = WAL");
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  // What a deleted account held must not linger in the file's free pages.
  database.pragma("secure_delete = ON");

  // Kysely prepares each query afresh, which costs more than running most of them.
  const statements = new LRUCache<string, Database.Statement>({
    maxSize: 500_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => database.prepare(sql),
  });
  const cachingDatabase = {
    prepare: (sql: string) => statements.memo(sql),
    close: () => void database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
  return new Kysely<Tables>({ dialect: new DurableDialect(cachingDatabase) });
}

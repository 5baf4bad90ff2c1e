import type Database from "better-sqlite3";
import type { SqliteDatabase, SqliteStatement } from "kysely";
import { LRUCache } from "lru-cache";

export type Handle = SqliteDatabase & { readonly inTransaction: boolean };

const CHANGES_TABLES = /^\s*(create|alter|drop)\b/i;

/** The driver makes each row's object column by column, which takes longer than most queries. */
function reading(statement: Database.Statement<unknown[], unknown[]>): SqliteStatement {
  let columns: string[] = [];
  let blank = {};

  function toRow(values: unknown[]) {
    // Also after another process has added a column.
    if (values.length !== columns.length) {
      columns = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(columns.map((name) => [name, null]));
    }
    const row: Record<string, unknown> = { ...blank };
    for (let index = 0; index < values.length; index++) row[columns[index]!] = values[index];
    return row;
  }

  statement.raw();
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => statement.all(parameters).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values);
    },
  };
}

/** Kysely prepares each query afresh, which costs more than running most of them. */
export function keepingStatements(database: Database.Database): Handle {
  const statements: LRUCache<string, SqliteStatement> = new LRUCache({
    maxSize: 500_000,
    sizeCalculation: (_, text) => text.length,
  });
  return {
    prepare(text) {
      const kept = statements.get(text);
      if (kept) return kept;
      const fresh = database.prepare<unknown[], unknown[]>(text);
      const statement = fresh.reader ? reading(fresh) : fresh;
      if (CHANGES_TABLES.test(text)) statements.clear();
      else statements.set(text, statement);
      return statement;
    },
    close: () => void database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

import type Database from "better-sqlite3";
import type { SqliteDatabase, SqliteStatement } from "kysely";
import { LRUCache } from "lru-cache";
import { compileFunction } from "node:vm";

export type Handle = SqliteDatabase & { readonly inTransaction: boolean };

const CHANGES_TABLES = /^\s*(create|alter|drop)\b/i;

type RowMaker = (values: unknown[]) => unknown;

/** An object literal is built ten times as fast as an object that is filled column by column. */
function rowMaker(columns: Database.ColumnDefinition[]) {
  const fields = columns.map(({ name }, index) => `${JSON.stringify(name)}: values[${index}]`);
  return compileFunction(`return { ${fields.join()} };`, ["values"]) as RowMaker;
}

/** The driver takes longer to make a row's object than to run most queries. */
function reading(statement: Database.Statement<unknown[], unknown[]>): SqliteStatement {
  let made: { width: number; make: RowMaker } | undefined;

  function toRow(values: unknown[]) {
    // Also after another process has added a column.
    if (values.length !== made?.width) {
      made = { width: values.length, make: rowMaker(statement.columns()) };
    }
    return made.make(values);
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

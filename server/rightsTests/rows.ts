import { randomBytes, randomUUID } from "node:crypto";
import type { Db } from "../db/database";
import { sha256 } from "../features/accounts/sessions";
import { readRows } from "../testing/rows";
import { tableNames } from "../testing/testStore";

/** On a new server, all but those which describe the installation. */
export async function emptyTablesOf(db: Db) {
  const all = await readRows(db, await tableNames());
  return all.filter(([, rows]) => rows.length === 0).map(([table]) => table);
}

const UUID = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";

/** A copy with other ids and tokens, so that nothing which the server has cached applies to it. */
export function withNewIds<Value>(value: Value, tokens: string[]): Value {
  const renamed = new Map<string, string>();
  for (const token of tokens) {
    const fresh = randomBytes(32).toString("base64url");
    renamed.set(token, fresh).set(sha256(token), sha256(fresh));
  }
  const names = new RegExp([UUID, ...renamed.keys()].join("|"), "g");
  return JSON.parse(
    JSON.stringify(value).replace(names, (name) => {
      if (!renamed.has(name)) renamed.set(name, randomUUID());
      return renamed.get(name) ?? name;
    }),
  );
}

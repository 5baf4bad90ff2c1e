import { type SelectQueryBuilder, sql } from "kysely";

/** The number of rows that a query without a selection finds. */
export async function countOf<Schema, Table extends keyof Schema>(
  query: SelectQueryBuilder<Schema, Table, object>,
) {
  const row = await query.select(sql<number>`count(*)`.as("count")).executeTakeFirstOrThrow();
  return (row as { count: number }).count;
}

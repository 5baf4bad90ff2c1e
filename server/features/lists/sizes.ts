import { sql } from "kysely";
import { Refusal } from "../../../core/contracts/errors";
import { listLimits } from "../../../core/contracts/lists";
import type { Db } from "../../db/database";
import type { ContentColumns } from "../../db/tables/lists";

const MEGABYTE = 1024 * 1024;
/** Stands for a row's other columns, and for what a reply sends along with it. */
const ROW_BYTES = 1024;

const largeColumns = ["rawText", "units", "detachments"] as const;

/** Of a stored list or snapshot. Both databases know it without reading the text. */
export const storedBytes = (table: "lists" | "submissions") =>
  sql<number>`(${sql.lit(ROW_BYTES)} + ${sql.join(
    largeColumns.map((column) => sql`coalesce(octet_length(${sql.ref(`${table}.${column}`)}), 0)`),
    sql` + `,
  )})`;

const bytesOf = (columns: ContentColumns) =>
  largeColumns.reduce((sum, column) => sum + Buffer.byteLength(columns[column]), ROW_BYTES);

/** An account that an earlier release let past a limit can still save whatever doesn't add to it. */
export async function assertRoomForList(
  db: Db,
  { ownerId, id }: { ownerId: string; id: string },
  columns: ContentColumns,
) {
  const lists = await db
    .selectFrom("lists")
    .select(["id", storedBytes("lists").as("bytes")])
    .where("ownerId", "=", ownerId)
    .execute();
  const { listsPerAccount, bytesPerAccount } = listLimits;
  const earlier = lists.find((list) => list.id === id);
  if (!earlier && lists.length >= listsPerAccount) {
    const message = `An account holds ${listsPerAccount} lists. Delete one to make room.`;
    throw new Refusal("conflict", message);
  }
  const growth = bytesOf(columns) - (earlier?.bytes ?? 0);
  if (growth > 0 && lists.reduce((sum, { bytes }) => sum + bytes, growth) > bytesPerAccount) {
    const message = `An account holds ${bytesPerAccount / MEGABYTE} MB of lists. Delete or shorten one to make room.`;
    throw new Refusal("conflict", message);
  }
}

export async function assertRoomForSnapshot(db: Db, userId: string, columns: ContentColumns) {
  const { bytes } = await db
    .selectFrom("registrations")
    .innerJoin("submissions", "submissions.registrationId", "registrations.id")
    .select((eb) => eb.fn.sum<number | null>(storedBytes("submissions")).as("bytes"))
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
  const most = listLimits.submittedBytesPerAccount;
  if ((bytes ?? 0) + bytesOf(columns) > most) {
    const message = `This account has submitted ${most / MEGABYTE} MB of lists, which is all that one can.`;
    throw new Refusal("conflict", message);
  }
}

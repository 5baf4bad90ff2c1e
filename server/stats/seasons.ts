import type { Db } from "../db/database";

export async function seasonIdAt(_db: Db, startAt: string, _timeZone: string) {
  return startAt.slice(0, 4);
}

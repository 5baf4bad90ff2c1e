import { readdir, rm, stat, statfs } from "node:fs/promises";
import { join } from "node:path";
import { HOUR_MS } from "../time";

export const AUTOMATIC = "automatic";
export const NEWEST_KEPT = 10;
/** Of these days the last backup stays too, however many rounds are closed today. */
const DAYS_KEPT = 5;
/** What a backup leaves free, since the event itself needs the disk more. */
const SPARE_BYTES = 20 * 1024 * 1024;

/** Newest first. */
export const automaticBackupsIn = async (shelf: string) =>
  (await readdir(shelf))
    .filter((name) => /^\d{4}-/.test(name) && name.endsWith(`Z-${AUTOMATIC}.sqlite`))
    .sort()
    .reverse();

export async function assertRoom(folder: string, bytes: number) {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < bytes + SPARE_BYTES) throw new Error("The disk is too full.");
}

/** Removes old automatic backups, and what an interrupted backup left. Others are the operator's. */
export async function thinOut(shelf: string) {
  const names = await automaticBackupsIn(shelf);
  const dayOf = (name = "") => name.slice(0, "YYYY-MM-DD".length);
  const lastOfDay = names.filter((name, index) => dayOf(name) !== dayOf(names[index - 1]));
  const kept = new Set([...names.slice(0, NEWEST_KEPT), ...lastOfDay.slice(0, DAYS_KEPT)]);
  for (const name of names) if (!kept.has(name)) await rm(join(shelf, name), { force: true });

  for (const name of await readdir(shelf)) {
    if (!/\.sqlite\.[\w-]{36}\.partial/.test(name)) continue;
    const { mtimeMs = Date.now() } = (await stat(join(shelf, name)).catch(() => null)) ?? {};
    if (Date.now() - mtimeMs > HOUR_MS) await rm(join(shelf, name), { force: true });
  }
}

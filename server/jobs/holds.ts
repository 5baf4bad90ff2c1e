import { randomUUID } from "node:crypto";
import { type Clock, instantAfter } from "../context";
import type { Db, Row } from "../db/database";
import { prepared } from "../db/prepared";

export type JobRow = Row<"jobs">;

/** How long the jobs of a process that was killed wait for another. */
export const HOLD_MS = 20_000;

const released = { heldBy: null, heldUntil: null };

const selectDueKinds = prepared((db, kinds: string[], now: string) =>
  db
    .selectFrom("jobs")
    .select("kind")
    .distinct()
    .where("kind", "in", kinds)
    .where("runAt", "<=", now),
);

/** One process's claims on the table. Each statement changes one row, so none can deadlock. */
export class Holds {
  private readonly holder = randomUUID();

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
  ) {}

  /** Most looks find nothing, and this spares them a query for each kind. */
  async dueKinds(kinds: string[]) {
    const rows = await selectDueKinds(this.db, kinds, this.now());
    return rows.map(({ kind }) => kind);
  }

  /** Takes the oldest due job of a kind that no process is running. */
  async take(kind: string, except: string[]): Promise<JobRow | undefined> {
    for (;;) {
      const now = this.now();
      let due = this.db
        .selectFrom("jobs")
        .select(["id", "revision", "attempts"])
        .where("kind", "=", kind)
        .where("runAt", "<=", now)
        .where((eb) => eb("heldUntil", "is", null).or("heldUntil", "<=", now));
      if (except.length > 0) due = due.where("id", "not in", except);
      const seen = await due.orderBy("runAt").limit(1).executeTakeFirst();
      if (!seen) return undefined;

      const taken = await this.db
        .updateTable("jobs")
        .set({ ...this.held(), attempts: seen.attempts + 1 })
        .where((eb) => eb.and(seen))
        .returningAll()
        .executeTakeFirst();
      if (taken) return taken;
    }
  }

  async extend({ id }: JobRow) {
    await this.own(id).set(this.held()).execute();
  }

  /** A row that was enqueued anew meanwhile stays, and is free to run. */
  async finish(row: JobRow) {
    const gone = await this.db
      .deleteFrom("jobs")
      .where("id", "=", row.id)
      .where("revision", "=", row.revision)
      .returning("id")
      .executeTakeFirst();
    if (!gone) await this.release(row);
  }

  async postpone(row: JobRow, pauseMs: number) {
    const postponed = await this.own(row.id)
      .set({ ...released, runAt: instantAfter(this.now(), pauseMs) })
      .where("revision", "=", row.revision)
      .returning("id")
      .executeTakeFirst();
    if (!postponed) await this.release(row);
  }

  async release({ id }: JobRow) {
    await this.own(id).set(released).execute();
  }

  private now() {
    return this.clock.now().toISOString();
  }

  private held() {
    return { heldBy: this.holder, heldUntil: instantAfter(this.now(), HOLD_MS) };
  }

  private own(id: string) {
    return this.db.updateTable("jobs").where("id", "=", id).where("heldBy", "=", this.holder);
  }
}

import { EventEmitter } from "node:events";
import { statSync } from "node:fs";
import { databaseFault, isDamage } from "./faults";
import type { Supervisor } from "./sqlite";

/** Tells a file from another of the same name. */
export function idOfFile(file: string) {
  try {
    return String(statSync(file, { bigint: true }).ino);
  } catch {
    return undefined;
  }
}

/**
 * SQLite goes on writing to a file that was deleted, and to the sound pages of a damaged one. Such
 * writes would be acknowledged and then lost, so they are refused, and wait on the devices.
 */
export class FileWatch extends EventEmitter<{ lost: []; damaged: [] }> implements Supervisor {
  private ids?: [database?: string, log?: string];
  private damaged = false;
  private lost = false;

  constructor(readonly file: string) {
    super();
  }

  /** Call once the database is open. */
  start() {
    this.ids = [idOfFile(this.file), idOfFile(`${this.file}-wal`)];
  }

  /** Lets everything through again. */
  stop() {
    this.ids = undefined;
  }

  beforeWrite() {
    if (!this.ids) return;
    if (!this.lost && !this.isInPlace(...this.ids)) {
      this.lost = true;
      this.emit("lost");
    }
    if (this.lost) throw databaseFault("SQLITE_READONLY_DBMOVED", `${this.file} is gone.`);
    if (this.damaged) throw databaseFault("SQLITE_CORRUPT", `${this.file} is damaged.`);
  }

  onError(error: unknown) {
    if (this.damaged || !isDamage(error)) return;
    this.damaged = true;
    this.emit("damaged");
  }

  forgetDamage() {
    this.damaged = false;
  }

  private isInPlace(database?: string, log?: string) {
    return (
      idOfFile(this.file) === database &&
      idOfFile(`${this.file}-wal`) === log &&
      statSync(this.file).size > 0
    );
  }
}

const FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ENOSPC|53100)$/;
const DAMAGED = /^SQLITE_(CORRUPT\w*|NOTADB)$/;
// Among PostgreSQL's: 57014 and 25P03 are timeouts, and 25006 is a primary turned standby.
const OUT_OF_REACH =
  /^(SQLITE_(BUSY|IOERR|READONLY|CANTOPEN)\w*|ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08\w{3}|53300|57P0\d|40P01|57014|25P03|25006)$/;
// node-postgres gives these no code.
const CONNECTION_LOST =
  /Connection terminated|not queryable|timeout exceeded when trying|timeout expired/;

const codeOf = (error: unknown) => (error as NodeJS.ErrnoException | undefined)?.code ?? "";

/** A fault that we found ourselves, under the code that a driver would give it. */
export const databaseFault = (code: string, message: string) =>
  Object.assign(new Error(message), { code });

export const isDamage = (error: unknown) => DAMAGED.test(codeOf(error));
export const isBusy = (error: unknown) => codeOf(error).startsWith("SQLITE_BUSY");

/** Names a fault of the database that passes, or returns nothing for any other error. */
export function describeDatabaseFault(error: unknown) {
  if (FULL.test(codeOf(error)))
    return "The server's disk is full, so this was not saved. Tell the organizer.";
  if (isDamage(error)) return "The server's database is damaged. Tell the organizer.";
  if (OUT_OF_REACH.test(codeOf(error)) || CONNECTION_LOST.test((error as Error).message)) {
    return "The server can't reach its database. Try again in a moment.";
  }
}

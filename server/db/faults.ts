const FULL = /^(SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ENOSPC|53100)$/;
const OUT_OF_REACH =
  /^(SQLITE_(BUSY|IOERR|READONLY|CANTOPEN)\w*|ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|08\w{3}|53300|57P0\d|40P01)$/;
// node-postgres gives these no code.
const CONNECTION_LOST = /Connection terminated|not queryable|timeout exceeded when trying/;

/** Names a fault of the database that passes, or returns nothing for any other error. */
export function describeDatabaseFault(error: unknown) {
  const { code = "", message = "" } = error as NodeJS.ErrnoException;
  if (FULL.test(code))
    return "The server's disk is full, so this was not saved. Tell the organizer.";
  if (OUT_OF_REACH.test(code) || CONNECTION_LOST.test(message)) {
    return "The server can't reach its database. Try again in a moment.";
  }
}

import type { JsonText } from "./columns";

export interface InstallationTables {
  /** Has one row. */
  installation: {
    /** Makes this server the same one to devices, at any address and on any machine. */
    secret: string;
    /** New whenever the data may have gone back in time. */
    epoch: string;
    /** The SQLite file that was last served from. A backup has none. */
    fileId: string | null;
    /** Sums up the closed rounds as of the latest automatic backup. */
    backedUpRounds: string | null;
  };
  /** Live messages on their way from a command to the server, on SQLite. */
  relayedEnvelopes: { position: number; envelopes: JsonText };
}

import type { Instant, JsonText } from "./columns";

export interface JobTables {
  /** What is still to do. A job that is done, or given up, has no row. */
  jobs: {
    id: string;
    kind: string;
    payload: JsonText;
    /** The user id or the address whose deletion takes the job with it. */
    about: string | null;
    /** Changes when the job is enqueued anew under its key. */
    revision: string;
    attempts: number;
    dueAt: Instant;
    /** The next attempt. */
    runAt: Instant;
    /** The process that is running it, for as long as it keeps saying so. */
    heldBy: string | null;
    heldUntil: Instant | null;
  };
}

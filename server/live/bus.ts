import { EventEmitter } from "node:events";
import type { LiveMessage } from "../../core/contracts/live";
import type { Db } from "../db/database";
import type { ScoresMessage } from "./gathering";

export interface Insiders {
  userIds: string[];
  message: LiveMessage;
}

export type Envelope =
  | {
      kind: "broadcast";
      tournamentId: string;
      sequence: number;
      message: LiveMessage;
      insiders?: Insiders;
    }
  | {
      kind: "direct";
      userIds: string[];
      tournamentId?: string;
      message: LiveMessage;
      /** The sockets that follow the tournament have it already. */
      wasBroadcast?: boolean;
    }
  | { kind: "gather"; tournamentId: string; message: ScoresMessage }
  | { kind: "recheck"; tournamentId?: string; userId?: string }
  /** Envelopes may have been lost: those for these users, else this tournament's, else anyone's. */
  | { kind: "resync"; userIds?: string[]; tournamentId?: string };

/** Carries envelopes from the transaction that made them to every server process. */
export interface LiveBus {
  /** Call inside the transaction; call the function that it returns once that has committed. */
  stage(db: Db, envelopes: Envelope[]): Promise<() => void>;
  listen(listener: (envelopes: Envelope[]) => void): void;
  close(): Promise<void>;
}

export function createProcessBus(): LiveBus {
  const emitter = new EventEmitter<{ envelopes: [Envelope[]] }>();
  return {
    stage: async (_db, envelopes) => () => emitter.emit("envelopes", envelopes),
    listen: (listener) => emitter.on("envelopes", listener),
    close: async () => void emitter.removeAllListeners(),
  };
}

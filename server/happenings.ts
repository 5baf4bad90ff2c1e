import type { User } from "../core/contracts/accounts";
import type { LogAction } from "../core/contracts/log";
import type { Match } from "../core/contracts/matches";
import type { Registration } from "../core/contracts/registrations";
import type { RoundSummary } from "../core/contracts/rounds";
import type { Scorecard } from "../core/contracts/scorecards";
import type { StaffRole } from "../core/contracts/staff";
import type { TournamentRecord } from "./db/tables/tournaments";
import type { Work } from "./work";

// A writer stores its change and records here what happened. All that follows from it is derived
// in one place, `features/consequences`, before the transaction commits.

type Person = Pick<User, "displayName" | "nationality">;

/** Without `before` something is new, and without `after` it is gone. */
type Deed =
  | { type: "tournament"; before: TournamentRecord; after: TournamentRecord }
  | { type: "draftCreated" }
  | { type: "eventErased"; formerUserIds: string[] }
  | {
      type: "registration";
      before?: Registration;
      after: Registration;
      walkIn?: { before: Person; after: Person };
    }
  | { type: "holdEnded"; registration: Registration }
  /** The door itself, the pass of a `registration`, or the marks of `playerIds` at once. */
  | { type: "door"; registration?: Registration; playerIds?: string[] }
  | { type: "note"; registration: Registration }
  | {
      type: "round";
      id: string;
      before?: RoundSummary;
      after?: RoundSummary;
      matches?: { before?: Match[]; after?: Match[] };
    }
  | { type: "match"; before: Match; after: Match; reason?: string }
  | { type: "scorecard"; match: Match; scorecard: Scorecard }
  | { type: "judgeCall"; match: Match; step: "called" | "taken" | "ended" }
  | { type: "announcement" }
  /** Of a player's army list that is submitted to this event. */
  | { type: "listEdited"; userId: string }
  | { type: "listReminder"; registrations: Registration[] }
  /** The name or nationality of somebody who has entered the event or is on its staff. */
  | { type: "profile"; userId: string; hasEntered: boolean; deleted: boolean }
  | { type: "staff"; email: string; after?: StaffRole }
  | { type: "invitations"; sent?: string[]; revoked?: string[] }
  /** A payment of this player's, or else a coupon. */
  | { type: "tickets"; payerId?: string }
  | { type: "terrain" };

/** A transaction on one tournament. */
export interface EventChange {
  work: Work;
  tournament: TournamentRecord;
  /** Null where the server acts by itself. */
  user: User | null;
}

export type EventHappening = Deed & Omit<EventChange, "work"> & { action?: LogAction };

/** What concerns one account, whatever its events. */
export type AccountHappening =
  | { type: "account"; userId: string }
  | { type: "list"; userId: string; listId: string; contentHash: string | null };

export type Happening = EventHappening | AccountHappening;

/** With an `action` it goes into the log, as one entry with those of the same action. */
export function record({ work, tournament, user }: EventChange, deed: Deed, action?: LogAction) {
  work.happenings.push({ ...deed, tournament, user, action });
}

import type { ArmyList } from "../../../core/contracts/lists";
import type { Verdict } from "../../../core/contracts/review";
import type { Instant, JsonText } from "./columns";

export interface ContentColumns {
  name: string;
  faction: string;
  detachments: JsonText;
  disposition: string;
  pointsLimit: number;
  units: JsonText;
  rawText: string;
  contentHash: string;
}

export interface ListTables {
  lists: ContentColumns & {
    id: string;
    ownerId: string;
    source: ArmyList["source"];
    externalId: string | null;
    copyOf: string | null;
    updatedAt: Instant;
  };
  /** Snapshots. Their content never changes, and they outlive the list. */
  submissions: ContentColumns & {
    id: string;
    registrationId: string;
    totalPoints: number;
    /** What the pasted text gives as the total. Null too for a snapshot of release 0.1.0. */
    textTotal: number | null;
    verdict: Verdict["verdict"] | null;
    note: string | null;
    submittedAt: Instant;
  };
}

import type { StaffRole } from "../../../core/contracts/staff";
import type { Instant } from "./columns";

export interface StaffTables {
  /** By address, so that somebody can be named before they have an account. The owner has no row. */
  staff: { id: string; tournamentId: string; email: string; role: StaffRole };
  playerNotes: {
    id: string;
    registrationId: string;
    authorId: string;
    text: string;
    createdAt: Instant;
  };
}

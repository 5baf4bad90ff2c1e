import type { Generated, Selectable } from "kysely";
import type { Invitation } from "../../../core/contracts/invitations";
import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import type { Flag, Instant, JsonText } from "./columns";

export interface TournamentTables {
  tournaments: {
    id: string;
    organizerId: string;
    seasonId: string;
    name: string;
    description: string;
    access: Tournament["access"];
    format: Tournament["format"];
    venue: string | null;
    timeZone: string;
    startAt: Instant;
    registrationDeadline: Instant;
    listDeadline: Instant;
    playerLimit: number;
    roundCount: number;
    scoring: JsonText;
    pairingRules: JsonText;
    ranking: Generated<JsonText>;
    pairingOrder: Generated<Tournament["pairingOrder"]>;
    battleScale: Generated<JsonText>;
    rotateTables: Generated<Flag>;
    pointsLimit: number | null;
    listsPublishedTo: Tournament["listsPublishedTo"];
    priceMinor: number | null;
    currency: string | null;
    payment: Generated<Tournament["payment"]>;
    paymentInstructions: Generated<string>;
    payBy: Instant | null;
    state: Tournament["state"];
    /** Grows with every transaction on the tournament. */
    version: Generated<number>;
    /** The number of its latest broadcast. */
    sequence: Generated<number>;
    /** The name and the venue, in the form that searches compare. */
    searchKey: Generated<string>;
    publishedAt: Instant | null;
    createdAt: Instant;
  };
  registrations: {
    id: string;
    tournamentId: string;
    userId: string;
    status: Registration["status"];
    paymentStatus: Generated<Registration["paymentStatus"]>;
    paidVia: Registration["paidVia"];
    holdExpiresAt: Instant | null;
    /** Orders the waitlist. */
    waitTurn: number | null;
    seatLoss: Registration["seatLoss"];
    dropped: Generated<Flag>;
    checkedIn: Generated<Flag>;
    fixedTable: number | null;
    club: string | null;
    /** Drawn at random once; it orders players who are level on every measure. */
    lot: number;
    listId: string | null;
    submissionId: string | null;
    reviewedSubmissionId: string | null;
    submittedHash: string | null;
    listStatus: Generated<Registration["listStatus"]>;
    listChanged: Generated<Flag>;
    listReopened: Generated<Flag>;
    listLate: Generated<Flag>;
    reopenRequested: Generated<Flag>;
    reopenReason: string | null;
    wantedSubmissionId: string | null;
    wantedListId: string | null;
    reopenAnswer: Registration["reopenAnswer"];
    answerNote: string | null;
    reviewNote: string | null;
    faction: string | null;
    detachments: Generated<JsonText>;
    disposition: string | null;
    createdAt: Instant;
  };
  invitations: {
    id: string;
    tournamentId: string;
    email: string;
    token: string;
    /** Stored as expired only when revoked: a deadline that has passed can still be moved. */
    status: Invitation["status"];
    mail: Generated<Invitation["mail"]>;
    createdAt: Instant;
  };
}

type Encoded = "scoring" | "pairingRules" | "ranking" | "battleScale" | "rotateTables";

/** A tournament's row, with its JSON and flags read. */
export type TournamentRecord = Omit<Selectable<TournamentTables["tournaments"]>, Encoded> &
  Pick<Tournament, Encoded>;

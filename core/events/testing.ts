import { defaultBattleScale, presets } from "../contracts/formats";
import type { Registration } from "../contracts/registrations";
import { type Tournament, defaultPairingRules, defaultScoring } from "../contracts/tournaments";
import { type Role, capabilitiesOf } from "../rights";

/** What a tournament says to a reader in this role. */
export const asStaff = (myRole: Role | null) => ({
  myRole,
  myCapabilities: capabilitiesOf(myRole),
});

/** An open event, far in the future, that Olivia organizes. */
export const tournamentWith = (overrides: Partial<Tournament> = {}): Tournament => ({
  id: "open",
  organizerId: "olivia",
  organizerName: "Olivia",
  seasonId: "2099",
  name: "Winter Open",
  description: "",
  access: "open",
  format: "inPerson",
  venue: "Town Hall",
  timeZone: "UTC",
  startAt: "2099-01-10T09:00:00.000Z",
  registrationDeadline: "2099-01-08T09:00:00.000Z",
  listDeadline: "2099-01-09T09:00:00.000Z",
  playerLimit: 16,
  roundCount: 3,
  scoring: defaultScoring,
  pairingRules: defaultPairingRules,
  ...presets.standard,
  battleScale: defaultBattleScale,
  rotateTables: false,
  pointsLimit: null,
  listsPublishedTo: null,
  priceMinor: null,
  currency: null,
  payment: "direct",
  paymentInstructions: "",
  payBy: null,
  state: "published",
  playerCount: 0,
  heldCount: 0,
  waitingCount: 0,
  myWaitlistPlace: null,
  myRegistration: null,
  ...asStaff(null),
  ...overrides,
});

/** Ada's seat in that event. */
export const registrationWith = (overrides: Partial<Registration> = {}): Registration => ({
  id: "ada-seat",
  tournamentId: "open",
  userId: "ada",
  status: "registered",
  paymentStatus: "none",
  paidVia: null,
  holdExpiresAt: null,
  seatLoss: null,
  dropped: false,
  fixedTable: null,
  checkedIn: false,
  club: null,
  listId: null,
  submissionId: null,
  submittedHash: null,
  listStatus: "none",
  listChanged: false,
  listReopened: false,
  listLate: false,
  reopenRequested: false,
  reopenReason: null,
  wantedSubmissionId: null,
  wantedListId: null,
  reopenAnswer: null,
  answerNote: null,
  reviewNote: null,
  faction: null,
  detachments: [],
  disposition: null,
  ...overrides,
});

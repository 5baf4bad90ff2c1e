import type { api } from "../../core/contracts/api";
import type { LiveMessage } from "../../core/contracts/live";

// The one table of what outdates what. A write or a live message names its changes, and the
// replies that depend on them are fetched again. A new call or message doesn't compile without a row.

export type Change =
  /** A tournament's own fields and state. */
  | "settings"
  /** Who is on the roster, under which name and faction. */
  | "roster"
  /** One registration, as its player and the staff see it. */
  | "registration"
  /** Who plays whom. */
  | "seating"
  /** The standings, beyond what a confirmed match tells. */
  | "ranking"
  /** Anything that goes into the log, or that a draft's pairing rests on. */
  | "history"
  | "invitations"
  /** Payments and coupons. */
  | "tickets"
  | "staff"
  | "notes"
  /** The door and the passes. */
  | "door"
  | "terrain"
  | "judgeCalls"
  | "announcement"
  | "lists"
  /** The user's own name, wherever it shows. */
  | "profile"
  /** The user's own settings. */
  | "account"
  | "notifications"
  | "listAccount"
  /** Events that this device doesn't follow. No message tells of them. */
  | "otherEvents";

type Api = typeof api;
export type ReadName = {
  [Name in keyof Api]: Api[Name]["method"] extends "GET" ? Name : never;
}[keyof Api];
type WriteName = Exclude<keyof Api, ReadName>;

export const readDependsOn: Record<ReadName, Change[]> = {
  getHealth: [],
  getCodeDelivery: [],
  proveIdentity: [],
  getAccountState: [],
  getMe: ["profile", "account"],
  listStaff: ["staff"],
  listPlayerNotes: ["notes"],
  listNotifications: ["notifications"],
  listNotificationPrefs: ["account"],
  listTournaments: ["settings", "registration", "invitations", "otherEvents"],
  listRunningEvents: ["settings", "registration"],
  getTournament: ["settings", "roster", "registration", "invitations", "profile"],
  getRegistration: ["registration"],
  listJoinRequests: ["roster", "registration"],
  listPlayers: ["settings", "roster", "registration", "profile"],
  getRoster: ["settings", "roster", "registration", "seating", "notes", "door", "profile"],
  getDoor: ["door"],
  getPass: ["door", "registration"],
  printPasses: [],
  listInvitations: ["invitations", "registration"],
  getTicket: ["tickets", "settings", "registration"],
  listTickets: ["tickets", "settings", "roster", "registration", "profile"],
  listCoupons: ["tickets", "registration"],
  listLists: ["lists"],
  getList: ["lists"],
  listEventEntries: ["settings", "registration"],
  getSubmittedList: ["settings", "roster", "registration"],
  downloadLists: [],
  listReviewQueue: ["settings", "door", "roster", "registration", "profile"],
  getListAccount: ["listAccount"],
  listSyncedResults: ["listAccount"],
  listRounds: ["settings"],
  getRound: ["settings", "seating", "roster", "profile"],
  getMatch: [],
  getScorecard: [],
  getRunningScores: [],
  listJudgeCalls: ["judgeCalls", "settings", "seating", "roster", "profile"],
  getAnnouncement: ["announcement"],
  getPreview: ["settings", "roster", "registration", "seating", "history", "profile"],
  previewRepair: ["settings", "roster", "registration", "seating", "history", "profile"],
  listLog: ["settings", "roster", "registration", "seating", "history", "profile"],
  getStandings: ["roster", "ranking", "history"],
  getLedger: ["roster", "ranking", "profile"],
  getPrintout: [],
  listTerrain: ["terrain"],
  getStats: ["otherEvents"],
  getLeaderboard: ["otherEvents"],
  getCareer: ["otherEvents"],
};

const ofPlayers: Change[] = ["roster", "registration"];
const ofProgress: Change[] = ["settings", "seating", "ranking"];

/** Beyond the match or round in the reply, which is patched in. */
export const writeChanges: Record<WriteName, Change[]> = {
  requestCode: [],
  signIn: [],
  signOut: [],
  deleteMe: [],
  registerDevice: [],
  updateMe: ["profile"],
  setNotificationPref: ["account"],
  createTournament: ["otherEvents"],
  duplicateTournament: ["otherEvents"],
  editTournament: ["settings", "ranking"],
  deleteDraftTournament: ["otherEvents"],
  cancelTournament: ofProgress,
  publishTournament: ["settings", "invitations"],
  join: ofPlayers,
  joinWaitlist: ofPlayers,
  withdraw: ofPlayers,
  approveJoinRequest: ofPlayers,
  rejectJoinRequest: ofPlayers,
  requestLateEntry: ofPlayers,
  admitLateEntry: ofPlayers,
  dropPlayer: ofPlayers,
  reinstatePlayer: ofPlayers,
  fixTable: ofPlayers,
  setClub: ["registration"],
  addWalkIns: ofPlayers,
  editWalkIn: ofPlayers,
  removePlayer: ofPlayers,
  issuePass: ["door"],
  previewPass: [],
  redeemPass: [...ofPlayers, "ranking", "lists"],
  openDoor: ["door"],
  closeDoor: ["door"],
  previewDoor: [],
  joinAsGuest: [],
  arrive: ofPlayers,
  setCheckIn: ["registration"],
  clearCheckIns: ["registration"],
  addStaff: ["staff"],
  removeStaff: ["staff", "settings"],
  addPlayerNote: ["notes"],
  removePlayerNote: ["notes"],
  invite: ["invitations"],
  revokeInvitation: ["invitations", ...ofPlayers],
  quoteTicket: [],
  payTicket: ofPlayers,
  markTicketPaid: ofPlayers,
  refundTicket: ofPlayers,
  createCoupon: ["tickets"],
  removeCoupon: ["tickets"],
  createList: ["lists"],
  updateList: ["lists"],
  deleteList: ["lists", "registration"],
  submitList: ofPlayers,
  requestReopen: ["registration"],
  withdrawReopenRequest: ["registration"],
  answerReopenRequest: ofPlayers,
  closeList: ["registration"],
  publishLists: ["settings"],
  remindOfLists: ["history"],
  reviewList: ["registration"],
  reopenList: ["registration"],
  connectListAccount: ["listAccount"],
  disconnectListAccount: ["listAccount"],
  retrySyncedResults: ["listAccount"],
  importLists: ["lists"],
  createRound: [],
  generateRound: ["seating"],
  pairNextRound: [],
  setSwaps: [],
  publishRound: ofProgress,
  repairRound: ["ranking", "history"],
  closeRound: ofProgress,
  takeBackRound: ofProgress,
  endEarly: ofProgress,
  resumeTournament: ofProgress,
  setPairingRules: ["settings"],
  startClock: ["history"],
  pauseClock: ["history"],
  extendClock: ["history"],
  planRound: ["seating"],
  acceptReports: ["history"],
  setExtraTime: [],
  enterCell: [],
  callJudge: ["judgeCalls"],
  takeJudgeCall: ["judgeCalls"],
  endJudgeCall: ["judgeCalls"],
  setAnnouncement: ["announcement"],
  startMatch: [],
  finishMatch: [],
  scoreMatch: ["history"],
  overrideResult: ["history"],
  forfeitMatch: ["history"],
  addTerrainPiece: ["terrain"],
  updateTerrainPiece: ["terrain"],
  removeTerrainPiece: ["terrain"],
};

/** Beyond the match or round in the message, which is patched in. */
export const messageChanges: Record<LiveMessage["type"], Change[]> = {
  matchStarted: [],
  matchFinished: [],
  matchUpdated: [],
  scorecardChanged: [],
  runningScores: [],
  judgeCallsChanged: ["judgeCalls"],
  announcementChanged: ["announcement"],
  resultConfirmed: ["history"],
  roundPublished: ["seating"],
  roundChanged: ["seating"],
  roundTakenBack: ofProgress,
  standingsUpdated: ["ranking", "history"],
  tournamentChanged: ["settings"],
  playersChanged: ["roster"],
  registrationChanged: ["registration"],
  invitationsChanged: ["invitations"],
  listSaved: ["lists"],
  listChanged: ["registration"],
  terrainChanged: ["terrain"],
  notification: ["notifications"],
  notificationsRemoved: ["notifications"],
  accountChanged: ["account"],
  logChanged: ["history"],
  doorChanged: ["door", "registration"],
  notesChanged: ["notes"],
  staffChanged: ["staff"],
  ticketsChanged: ["tickets"],
};

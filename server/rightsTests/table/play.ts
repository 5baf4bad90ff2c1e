import { api } from "../../../core/contracts/api";
import { defaultPairingRules } from "../../../core/contracts/tournaments";
import { byId } from "../../testing/events";
import { bare, previewOf } from "../../testing/rounds";
import {
  onlookers,
  only,
  organizers,
  signedIn,
  signedInOnlookers,
  staff,
  tableAndStaff,
} from "../roles";
import type { Scene } from "../scene";
import { type Rows, after, onEvent, onMatch, onRound, plain } from "./row";

const score = { vpA: 72, vpB: 60 };
const piece = { shape: "rect", x: 10, y: 6, width: 6, depth: 4 } as const;

async function confirmResults({ organizer, roundId }: Scene) {
  for (const { id } of (await organizer.call(api.getRound, byId(roundId))).matches) {
    await organizer.call(api.overrideResult, { ...byId(id), body: score });
  }
}

const startClock = ({ organizer, roundId }: Scene) => organizer.call(api.startClock, bare(roundId));

const callJudge = ({ cast, matchId }: Scene) => cast.player.call(api.callJudge, byId(matchId));

const addLatecomer = ({ organizer, tournament }: Scene) =>
  organizer.call(api.addWalkIns, {
    ...byId(tournament.id),
    body: { walkIns: [{ displayName: "Latecomer" }] },
  });

const end = ({ organizer, tournament }: Scene) => organizer.call(api.endEarly, byId(tournament.id));

async function firstPiece({ organizer, tournament: { id } }: Scene) {
  const { items } = await organizer.call(api.listTerrain, byId(id));
  return { params: { id, pieceId: items[0]?.id ?? "" } };
}

export const playRows = {
  listRounds: onEvent(onlookers, "published"),
  getRound: onRound(onlookers, "playing"),
  createRound: onEvent(organizers, "joined"),
  generateRound: {
    may: organizers,
    at: "joined",
    request: async ({ organizer, tournament }) =>
      bare((await organizer.call(api.createRound, byId(tournament.id))).id),
  },
  pairNextRound: onEvent(organizers, "joined", { body: {} }),
  getPreview: onRound(organizers, "paired"),
  setSwaps: {
    may: organizers,
    at: "paired",
    async request(scene) {
      const { cast, roundId } = scene;
      const { version } = await previewOf(scene, roundId);
      return { ...byId(roundId), body: { version, swaps: [[cast.player.id, cast.fourth.id]] } };
    },
  },
  publishRound: onRound(organizers, "paired", { body: {} }),
  previewRepair: onRound(organizers, "playing", { query: {} }),
  repairRound: after(addLatecomer, onRound(organizers, "playing", { body: {} })),
  closeRound: after(confirmResults, onRound(organizers, "playing")),
  takeBackRound: {
    may: organizers,
    at: "playing",
    request: ({ tournament, roundId }) => ({ params: { id: tournament.id, roundId } }),
  },
  setPairingRules: onEvent(organizers, "joined", {
    body: { pairingRules: defaultPairingRules.toReversed() },
  }),
  endEarly: onEvent(organizers, "between"),
  resumeTournament: after(end, onEvent(organizers, "between")),
  listLog: onEvent(staff, "paired", { query: {} }),

  listRunningEvents: plain(signedIn),
  planRound: onRound(organizers, "playing", { body: { layout: "B" } as const }),
  acceptReports: {
    may: staff,
    at: "playing",
    async request({ cast, matchId, roundId }) {
      await cast.player.call(api.scoreMatch, { ...byId(matchId), body: score });
      return { ...byId(roundId), body: { reports: [{ ...score, matchId }] } };
    },
  },
  startClock: onRound(staff, "playing", { body: {} }),
  pauseClock: after(startClock, onRound(staff, "playing")),
  extendClock: after(startClock, onRound(staff, "playing", { body: { minutes: 5 } })),

  getMatch: onMatch(onlookers, "playing"),
  startMatch: onMatch(tableAndStaff, "playing"),
  finishMatch: onMatch(tableAndStaff, "playing"),
  scoreMatch: onMatch(tableAndStaff, "playing", { body: score }),
  overrideResult: onMatch(staff, "playing", { body: score }),
  setExtraTime: onMatch(staff, "playing", { body: { extraMinutes: 10 } }),
  forfeitMatch: onMatch(staff, "playing", { body: { forfeit: "a" } as const }),

  getScorecard: onMatch(onlookers, "playing"),
  enterCell: onMatch(tableAndStaff, "playing", {
    body: { side: "a", cell: "primary2", vp: 5, was: null } as const,
  }),
  getRunningScores: onRound(onlookers, "playing"),

  // The privacy tests make every read at every stage, also where there is no table to call from.
  listJudgeCalls: after(
    async (scene) => scene.stage === "playing" && callJudge(scene),
    onEvent(signedInOnlookers, "playing"),
  ),
  callJudge: onMatch(only("opponent", "player"), "playing"),
  takeJudgeCall: after(callJudge, onMatch(staff, "playing")),
  endJudgeCall: after(callJudge, onMatch(tableAndStaff, "playing")),
  getAnnouncement: onEvent(onlookers, "published"),
  setAnnouncement: onEvent(staff, "published", { body: { text: "Lunch is at one." } }),

  getStandings: onEvent(onlookers, "published"),
  getLedger: onEvent(onlookers, "published"),
  getPrintout: onEvent(onlookers, "playing", {
    query: { kind: "pairingsByTable", format: "csv" } as const,
  }),

  listTerrain: onEvent(onlookers, "published"),
  addTerrainPiece: onEvent(organizers, "joined", { body: piece }),
  updateTerrainPiece: {
    may: organizers,
    at: "joined",
    request: async (scene) => ({ ...(await firstPiece(scene)), body: piece }),
  },
  removeTerrainPiece: { may: organizers, at: "joined", request: firstPiece },
} satisfies Partial<Rows>;

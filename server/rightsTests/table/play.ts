import { api } from "../../../core/contracts/api";
import { defaultPairingRules } from "../../../core/contracts/tournaments";
import { byId } from "../../testing/events";
import { bare, previewOf } from "../../testing/rounds";
import { onlookers, organizer, signedIn, tableAndOrganizer } from "../roles";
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

const end = ({ organizer, tournament }: Scene) => organizer.call(api.endEarly, byId(tournament.id));

async function firstPiece({ organizer, tournament: { id } }: Scene) {
  const { items } = await organizer.call(api.listTerrain, byId(id));
  return { params: { id, pieceId: items[0]?.id ?? "" } };
}

export const playRows = {
  listRounds: onEvent(onlookers, "published"),
  getRound: onRound(onlookers, "playing"),
  createRound: onEvent(organizer, "joined"),
  generateRound: {
    may: organizer,
    at: "joined",
    request: async ({ organizer, tournament }) =>
      bare((await organizer.call(api.createRound, byId(tournament.id))).id),
  },
  pairNextRound: onEvent(organizer, "joined", { body: {} }),
  getPreview: onRound(organizer, "paired"),
  setSwaps: {
    may: organizer,
    at: "paired",
    async request(scene) {
      const { cast, roundId } = scene;
      const { version } = await previewOf(scene, roundId);
      return { ...byId(roundId), body: { version, swaps: [[cast.owner.id, cast.fourth.id]] } };
    },
  },
  publishRound: onRound(organizer, "paired", { body: {} }),
  closeRound: after(confirmResults, onRound(organizer, "playing")),
  takeBackRound: {
    may: organizer,
    at: "playing",
    request: ({ tournament, roundId }) => ({ params: { id: tournament.id, roundId } }),
  },
  setPairingRules: onEvent(organizer, "joined", {
    body: { pairingRules: defaultPairingRules.toReversed() },
  }),
  endEarly: onEvent(organizer, "between"),
  resumeTournament: after(end, onEvent(organizer, "between")),
  listLog: onEvent(organizer, "paired", { query: {} }),

  listRunningEvents: plain(signedIn),
  startClock: onRound(organizer, "playing", { body: {} }),
  pauseClock: after(startClock, onRound(organizer, "playing")),
  extendClock: after(startClock, onRound(organizer, "playing", { body: { minutes: 5 } })),

  getMatch: onMatch(onlookers, "playing"),
  startMatch: onMatch(tableAndOrganizer, "playing"),
  finishMatch: onMatch(tableAndOrganizer, "playing"),
  scoreMatch: onMatch(tableAndOrganizer, "playing", { body: score }),
  overrideResult: onMatch(organizer, "playing", { body: score }),
  forfeitMatch: onMatch(organizer, "playing", { body: { forfeit: "a" } as const }),

  getStandings: onEvent(onlookers, "published"),
  getLedger: onEvent(onlookers, "published"),
  getPrintout: onEvent(onlookers, "playing", {
    query: { kind: "pairingsByTable", format: "csv" } as const,
  }),

  listTerrain: onEvent(onlookers, "published"),
  addTerrainPiece: onEvent(organizer, "joined", { body: piece }),
  updateTerrainPiece: {
    may: organizer,
    at: "joined",
    request: async (scene) => ({ ...(await firstPiece(scene)), body: piece }),
  },
  removeTerrainPiece: { may: organizer, at: "joined", request: firstPiece },
} satisfies Partial<Rows>;

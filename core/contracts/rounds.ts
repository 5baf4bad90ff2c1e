import { z } from "zod";
import { draftEndpoints, previewSchema, roundVersion } from "./drafts";
import { defineEndpoints } from "./endpoint";
import { id, idParams, itemsOf, was } from "./fields";
import { logEndpoints } from "./log";
import { matchSchema } from "./matches";
import { roundClockSchema } from "./roundClock";
import { pairingRulesSchema, tournamentSchema } from "./tournaments";

export const layoutSchema = z.enum(["A", "B", "C"]);

export const roundSummarySchema = z.object({
  id: z.string(),
  tournamentId: z.string(),
  number: z.number(),
  state: z.enum(["draft", "published", "closed"]),
  clock: roundClockSchema.nullable(),
  layout: layoutSchema.nullable().default(null).describe("Of each pair of missions"),
  startsAt: z.string().nullable().default(null),
  version: z.number().describe("Grows when the state, the seating, the plan or the clock changes"),
});
export type RoundSummary = z.output<typeof roundSummarySchema>;

export const roundSchema = roundSummarySchema.extend({ matches: z.array(matchSchema) });
export type Round = z.output<typeof roundSchema>;

const generationSchema = z.object({
  replaces: roundVersion.optional().describe("The version to throw away, swaps included"),
  presentOnly: z
    .boolean()
    .optional()
    .describe(
      "Leave out whoever is not checked in. A draft keeps its choice; at first it is false",
    ),
});
export type Generation = z.output<typeof generationSchema>;

const organizerCall = { method: "POST", auth: "required", params: idParams } as const;

export const roundEndpoints = defineEndpoints({
  ...draftEndpoints,
  ...logEndpoints,
  listRounds: {
    method: "GET",
    path: "/tournaments/:id/rounds",
    summary: "The rounds so far; a draft only for organizers",
    allowed: ["viewer"],
    auth: "optional",
    params: idParams,
    reply: itemsOf(roundSummarySchema),
  },
  getRound: {
    method: "GET",
    path: "/rounds/:id",
    summary: "A round with its matches",
    allowed: ["viewer"],
    auth: "optional",
    params: idParams,
    reply: roundSchema,
  },
  createRound: {
    ...organizerCall,
    path: "/tournaments/:id/rounds",
    summary: "The next round as an empty draft, or the draft that exists",
    allowed: ["pairing"],
    reply: roundSchema,
  },
  generateRound: {
    ...organizerCall,
    path: "/rounds/:id/generate",
    summary: "Pair a draft round. One that is paired and up to date stays, unless named to replace",
    allowed: ["pairing"],
    body: generationSchema,
    reply: roundSchema,
  },
  pairNextRound: {
    ...organizerCall,
    path: "/tournaments/:id/pairings",
    summary: "Create the next round's draft if need be, pair it and preview it, in one call",
    allowed: ["pairing"],
    body: generationSchema,
    reply: z.object({ round: roundSummarySchema, preview: previewSchema.nullable() }),
  },
  publishRound: {
    ...organizerCall,
    path: "/rounds/:id/publish",
    summary: "Show a draft's pairings to everyone",
    allowed: ["pairing"],
    body: z.object({
      version: roundVersion.optional().describe("Refuse if the draft is no longer this version"),
    }),
    reply: roundSchema,
  },
  closeRound: {
    ...organizerCall,
    path: "/rounds/:id/close",
    summary: "Close a round whose results are all confirmed; the last one completes the tournament",
    allowed: ["pairing"],
    reply: roundSchema,
  },
  takeBackRound: {
    method: "DELETE",
    path: "/tournaments/:id/rounds/:roundId",
    summary: "Take back the latest round, or discard a draft. Its scores stay in the log",
    allowed: ["pairing"],
    auth: "required",
    params: idParams.extend({ roundId: id }),
  },
  setPairingRules: {
    ...organizerCall,
    method: "PUT",
    path: "/tournaments/:id/pairing-rules",
    summary: "Change the rules for the rounds still to be paired",
    allowed: ["pairing"],
    body: z.object({ pairingRules: pairingRulesSchema, was }),
    reply: tournamentSchema,
  },
  endEarly: {
    ...organizerCall,
    path: "/tournaments/:id/end",
    summary: "Complete a tournament between rounds",
    allowed: ["pairing"],
    reply: tournamentSchema,
  },
  resumeTournament: {
    ...organizerCall,
    path: "/tournaments/:id/resume",
    summary: "Go on with a tournament that was ended early",
    allowed: ["pairing"],
    reply: tournamentSchema,
  },
});

export const roundMessages = [
  z.object({ type: z.literal("roundPublished"), round: roundSummarySchema }),
  z.object({ type: z.literal("roundChanged"), round: roundSummarySchema }),
  z.object({ type: z.literal("roundTakenBack"), roundId: z.string() }),
] as const;

import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { idParams, instant, line, optionalLine, text, wholeNumber } from "./fields";
import { registrationSchema } from "./registrations";

export const MAX_PLAYERS = 256;
export const MAX_ROUNDS = 10;

export const victoryPoints = wholeNumber(0, 100);
export const accessSchema = z.enum(["open", "request", "invite"]);
export const formatSchema = z.enum(["inPerson", "online"]);
export const pairingRuleSchema = z.enum(["repeat", "faction", "nationality"]);

export const scoringSchema = z.object({
  win: wholeNumber(0, 1000),
  draw: wholeNumber(0, 1000),
  loss: wholeNumber(0, 1000),
  byeVp: victoryPoints,
});
export type Scoring = z.output<typeof scoringSchema>;

export const pairingRulesSchema = z
  .array(z.object({ rule: pairingRuleSchema, enabled: z.boolean() }))
  .refine(
    (rules) => rules.length === 3 && new Set(rules.map(({ rule }) => rule)).size === 3,
    "List repeat, faction and nationality once each.",
  );
export type PairingRules = z.output<typeof pairingRulesSchema>;

export const defaultScoring: Scoring = { win: 3, draw: 1, loss: 0, byeVp: 60 };
export const defaultPairingRules: PairingRules = [
  { rule: "repeat", enabled: true },
  { rule: "faction", enabled: false },
  { rule: "nationality", enabled: false },
];

export const tournamentInputSchema = z.object({
  name: line(120),
  description: text(10_000).default(""),
  access: accessSchema,
  format: formatSchema,
  venue: optionalLine(300).nullable().default(null),
  timeZone: line(64).default("UTC"),
  startAt: instant,
  registrationDeadline: instant,
  listDeadline: instant,
  playerLimit: wholeNumber(2, MAX_PLAYERS),
  roundCount: wholeNumber(1, MAX_ROUNDS),
  scoring: scoringSchema.default(defaultScoring),
  pairingRules: pairingRulesSchema.default(defaultPairingRules),
  priceMinor: wholeNumber(0, 100_000_000).nullable().default(null),
  currency: line(3).nullable().default(null),
});
export type TournamentInput = z.output<typeof tournamentInputSchema>;

export const tournamentSchema = z.object({
  id: z.string(),
  organizerId: z.string(),
  organizerName: z.string(),
  seasonId: z.string(),
  name: z.string(),
  description: z.string(),
  access: accessSchema,
  format: formatSchema,
  venue: z.string().nullable(),
  timeZone: z.string(),
  startAt: z.string(),
  registrationDeadline: z.string(),
  listDeadline: z.string(),
  playerLimit: z.number(),
  roundCount: z.number(),
  scoring: scoringSchema,
  pairingRules: pairingRulesSchema,
  priceMinor: z.number().nullable(),
  currency: z.string().nullable(),
  state: z.enum(["draft", "published", "running", "completed", "cancelled"]),
  playerCount: z.number().describe("Players in the field who have not dropped"),
  myRegistration: registrationSchema.nullable(),
});
export type Tournament = z.output<typeof tournamentSchema>;

export const tournamentEndpoints = defineEndpoints({
  createTournament: {
    method: "POST",
    path: "/tournaments",
    summary: "Create a draft tournament",
    auth: "required",
    body: tournamentInputSchema,
    reply: tournamentSchema,
  },
  getTournament: {
    method: "GET",
    path: "/tournaments/:id",
    summary: "A tournament, with the caller's registration",
    auth: "optional",
    params: idParams,
    reply: tournamentSchema,
  },
  publishTournament: {
    method: "POST",
    path: "/tournaments/:id/publish",
    summary: "Open a draft for registration",
    auth: "required",
    params: idParams,
    reply: tournamentSchema,
  },
});

export const tournamentMessages = [z.object({ type: z.literal("tournamentChanged") })] as const;

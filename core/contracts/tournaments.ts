import { z } from "zod";
import { isTimeZone } from "../events/timeZones";
import { capabilities, roles } from "../rights";
import { isCurrencyCode } from "../tickets/currencies";
import { defineEndpoints } from "./endpoint";
import {
  idParams,
  instant,
  line,
  optionalLine,
  pageOf,
  pageQuery,
  text,
  was,
  wholeNumber,
} from "./fields";
import { battleScaleSchema, formatFields, pairingOrderSchema, rankingSchema } from "./formats";
import { registrationSchema, waitlistPlace } from "./registrations";

export const MAX_PLAYERS = 256;
export const MAX_ROUNDS = 10;

export const victoryPoints = wholeNumber(0, 100);
export const accessSchema = z.enum(["open", "request", "invite"]);
export const formatSchema = z.enum(["inPerson", "online"]);
export const pairingRuleSchema = z.enum(["repeat", "faction", "nationality"]);

export const scoringSchema = z
  .object({
    win: wholeNumber(0, 1000),
    draw: wholeNumber(0, 1000),
    loss: wholeNumber(0, 1000),
    byeVp: victoryPoints,
  })
  .refine(({ win, draw }) => draw <= win, { path: ["draw"], error: "A draw can't beat a win." })
  .refine(({ draw, loss }) => loss <= draw, { path: ["loss"], error: "A loss can't beat a draw." });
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

export const listAudienceSchema = z.enum(["players", "everyone"]);

export const paymentWaySchema = z
  .enum(["direct", "gateway"])
  .describe("Whether tickets are paid to the organizer, or by card or wallet");

const stateSchema = z.enum(["draft", "published", "running", "completed", "cancelled"]);

/** Without defaults, so that an edit leaves alone what it doesn't name. */
const settings = {
  name: line(120),
  description: text(10_000),
  access: accessSchema,
  format: formatSchema,
  venue: optionalLine(300).nullable(),
  timeZone: line(64).refine(isTimeZone, "Choose a time zone, such as Europe/London."),
  startAt: instant,
  registrationDeadline: instant,
  listDeadline: instant,
  playerLimit: wholeNumber(2, MAX_PLAYERS),
  roundCount: wholeNumber(1, MAX_ROUNDS),
  scoring: scoringSchema,
  pairingRules: pairingRulesSchema,
  ranking: rankingSchema,
  pairingOrder: pairingOrderSchema,
  battleScale: battleScaleSchema,
  rotateTables: z.boolean().describe("Keep players from tables that they have played on"),
  pointsLimit: wholeNumber(1, 100_000).nullable().describe("What lists are measured against"),
  priceMinor: wholeNumber(0, 100_000_000).nullable(),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine(isCurrencyCode, "Choose a currency, such as EUR.")
    .nullable(),
  payment: paymentWaySchema,
  paymentInstructions: text(1000).describe("How to pay the organizer"),
  payBy: instant
    .nullable()
    .describe("Ends the seats not yet paid to the organizer. Null for round 1"),
};

export const settingNames = Object.keys(settings) as (keyof typeof settings)[];

export const currencyRule = {
  holds: (price: { priceMinor: number | null; currency: string | null }) =>
    !price.priceMinor || price.currency !== null,
  message: "Choose a currency for the price.",
};

export const tournamentInputSchema = z
  .object({
    ...settings,
    description: settings.description.default(""),
    venue: settings.venue.default(null),
    timeZone: settings.timeZone.default("UTC"),
    scoring: settings.scoring.default(defaultScoring),
    pairingRules: settings.pairingRules.default(defaultPairingRules),
    ...formatFields,
    rotateTables: settings.rotateTables.default(false),
    pointsLimit: settings.pointsLimit.default(null),
    priceMinor: settings.priceMinor.default(null),
    currency: settings.currency.default(null),
    payment: settings.payment.default("direct"),
    paymentInstructions: settings.paymentInstructions.default(""),
    payBy: settings.payBy.default(null),
  })
  .refine(currencyRule.holds, { path: ["currency"], error: currencyRule.message });
export type TournamentInput = z.output<typeof tournamentInputSchema>;

const tournamentChangeSchema = z.object(settings).partial();
export type TournamentChange = z.output<typeof tournamentChangeSchema>;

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
  ...formatFields,
  rotateTables: z.boolean().default(false),
  pointsLimit: z.number().nullable().default(null),
  listsPublishedTo: listAudienceSchema
    .nullable()
    .default(null)
    .describe("The organizer's choice. From round 1, the players read lists whatever it is"),
  priceMinor: z.number().nullable(),
  currency: z.string().nullable(),
  payment: paymentWaySchema.default("direct"),
  paymentInstructions: z
    .string()
    .default("")
    .describe("Empty for all but organizers and players who owe for a ticket"),
  payBy: z.string().nullable().default(null),
  state: stateSchema,
  playerCount: z.number().describe("Players on the roster who have not dropped"),
  heldCount: z.number().default(0).describe("Seats that are kept for somebody to pay for or take"),
  waitingCount: z.number().default(0).describe("On the waitlist, and still to be offered a seat"),
  myWaitlistPlace: waitlistPlace,
  myRegistration: registrationSchema.nullable(),
  invited: z.boolean().optional().describe("Whether the caller's address was invited"),
  invitationWaits: z.boolean().optional().describe("Whether they have yet to accept it"),
  myRole: z.enum(roles).nullable().default(null),
  myCapabilities: z
    .array(z.enum(capabilities))
    .default([])
    .describe("What that role lets the caller do"),
});
export type Tournament = z.output<typeof tournamentSchema>;

const listedTournamentSchema = tournamentSchema.extend({
  group: z.enum(["recent", "running", "upcoming", "past"]).describe("Its part of the listing"),
  shutOut: z
    .boolean()
    .optional()
    .describe("A private event in which the caller lost their place: listed, but closed to them"),
});
export type ListedTournament = z.output<typeof listedTournamentSchema>;

const listingQuery = pageQuery.extend({
  scope: z
    .enum(["discover", "mine", "organizing"])
    .default("discover")
    .describe(
      "Public events; those you entered, asked to join or are invited to; or those you are staff of",
    ),
  order: z
    .enum(["newest", "soonest"])
    .default("newest")
    .describe("By publication or by start. Finished events come last in both"),
  format: formatSchema.optional(),
  state: stateSchema.optional(),
  from: instant.optional().describe("The earliest start"),
  to: instant.optional().describe("The latest start"),
  search: optionalLine(120).optional().describe("Words of the name or the venue"),
});
export type ListingQuery = z.output<typeof listingQuery>;

export const tournamentEndpoints = defineEndpoints({
  listTournaments: {
    method: "GET",
    path: "/tournaments",
    summary: "Find tournaments",
    auth: "optional",
    query: listingQuery,
    reply: pageOf(listedTournamentSchema),
  },
  createTournament: {
    method: "POST",
    path: "/tournaments",
    summary: "Create a draft tournament",
    auth: "required",
    body: tournamentInputSchema,
    reply: tournamentSchema,
  },
  duplicateTournament: {
    method: "POST",
    path: "/tournaments/:id/duplicate",
    summary: "Create your own draft with this one's settings and terrain, on new dates",
    allowed: ["settings"],
    auth: "required",
    params: idParams,
    body: tournamentChangeSchema.required({
      startAt: true,
      registrationDeadline: true,
      listDeadline: true,
    }),
    reply: tournamentSchema,
  },
  getTournament: {
    method: "GET",
    path: "/tournaments/:id",
    summary: "A tournament, with the caller's registration",
    allowed: ["viewer"],
    auth: "optional",
    params: idParams,
    reply: tournamentSchema,
  },
  editTournament: {
    method: "PATCH",
    path: "/tournaments/:id",
    summary: "Change the settings that the body names",
    allowed: ["settings"],
    auth: "required",
    params: idParams,
    body: tournamentChangeSchema.extend({ was }),
    reply: tournamentSchema,
  },
  deleteDraftTournament: {
    method: "DELETE",
    path: "/tournaments/:id",
    summary: "Delete a draft",
    allowed: ["cancel"],
    auth: "required",
    params: idParams,
  },
  cancelTournament: {
    method: "POST",
    path: "/tournaments/:id/cancel",
    summary: "Call a tournament off, tell its players and refund what the gateway took",
    allowed: ["cancel"],
    auth: "required",
    params: idParams,
    reply: tournamentSchema,
  },
  publishTournament: {
    method: "POST",
    path: "/tournaments/:id/publish",
    summary: "Open a draft for registration",
    allowed: ["settings"],
    auth: "required",
    params: idParams,
    reply: tournamentSchema,
  },
});

export const tournamentMessages = [
  z.object({ type: z.literal("tournamentChanged") }),
  // To the organizers, and to those whom it lets in or shuts out.
  z.object({ type: z.literal("invitationsChanged") }),
] as const;

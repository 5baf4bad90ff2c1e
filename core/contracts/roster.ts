import { z } from "zod";
import { displayName, nationality } from "./accounts";
import { defineEndpoints } from "./endpoint";
import { idParams, itemsOf, optionalLine, was, wholeNumber } from "./fields";
import { playerSchema, registrationSchema } from "./registrations";
import { MAX_PLAYERS } from "./tournaments";

export const tableNumber = wholeNumber(1, 999);

export const clubName = optionalLine(100)
  .nullable()
  .describe("Clubmates are kept apart in round 1");

export const walkInSchema = z.object({
  displayName,
  faction: optionalLine(100).nullable().default(null),
  nationality: nationality.nullable().default(null),
  // An edit that leaves these out keeps them.
  club: clubName.optional(),
  disposition: optionalLine(100).nullable().optional(),
});
export type WalkIn = z.output<typeof walkInSchema>;

export const rosterPlayerSchema = playerSchema.extend({
  fixedTable: z.number().nullable(),
  club: z.string().nullable().default(null),
  hasPlayed: z.boolean().describe("Seated in a published round"),
  owesTicket: z.boolean().default(false).describe("Admitted late, and yet to pay at the door"),
  checkedIn: z.boolean().default(false),
  leftOut: z.boolean().default(false).describe("Of the open round, until they are checked in"),
  noteCount: z.number().default(0),
});
export type RosterPlayer = z.output<typeof rosterPlayerSchema>;

export const applicantSchema = playerSchema.pick({
  registrationId: true,
  displayName: true,
  nationality: true,
});
export type Applicant = z.output<typeof applicantSchema>;

const onRegistration = {
  method: "POST",
  auth: "required",
  params: idParams,
  reply: registrationSchema,
} as const;

export const rosterEndpoints = defineEndpoints({
  getRoster: {
    method: "GET",
    path: "/tournaments/:id/roster",
    summary: "The roster, and for organizers those who have asked to enter it",
    allowed: ["roster"],
    auth: "required",
    params: idParams,
    reply: z.object({ players: z.array(rosterPlayerSchema), applicants: z.array(applicantSchema) }),
  },
  dropPlayer: {
    ...onRegistration,
    path: "/registrations/:id/drop",
    summary: "Leave the later rounds and keep the results",
    allowed: ["player", "roster"],
  },
  reinstatePlayer: {
    ...onRegistration,
    path: "/registrations/:id/reinstate",
    summary: "Bring a dropped player back",
    allowed: ["roster"],
  },
  fixTable: {
    ...onRegistration,
    method: "PUT",
    path: "/registrations/:id/fixed-table",
    summary: "Keep a player at one table number, or release them with null",
    allowed: ["pairing"],
    body: z.object({ table: tableNumber.nullable(), was }),
  },
  setClub: {
    ...onRegistration,
    method: "PUT",
    path: "/registrations/:id/club",
    summary: "Name the club that a player is in, or none with null",
    allowed: ["player", "roster"],
    body: z.object({ club: clubName, was }),
  },
  requestLateEntry: {
    ...onRegistration,
    path: "/tournaments/:id/late-entries",
    summary: "Ask the organizer for a seat after registration has closed",
    allowed: ["viewer"],
  },
  admitLateEntry: {
    ...onRegistration,
    path: "/registrations/:id/admit",
    summary:
      "Approve a request as a late entry. Once the checkout has closed, a ticket is owed at the door",
    allowed: ["requests"],
  },
  addWalkIns: {
    method: "POST",
    path: "/tournaments/:id/walk-ins",
    summary: "Add players who have no account: all of them, or none",
    allowed: ["roster"],
    auth: "required",
    params: idParams,
    body: z.object({
      walkIns: z
        .array(walkInSchema)
        .min(1, "Name at least one player.")
        .max(MAX_PLAYERS, `Add at most ${MAX_PLAYERS} players.`),
    }),
    reply: itemsOf(registrationSchema),
  },
  editWalkIn: {
    ...onRegistration,
    method: "PUT",
    path: "/registrations/:id/walk-in",
    summary: "Correct a walk-in's name, faction, nationality, club or disposition",
    allowed: ["roster"],
    body: walkInSchema.extend({ was }),
  },
  removePlayer: {
    ...onRegistration,
    method: "DELETE",
    path: "/registrations/:id",
    summary: "Remove a player who is in no published round",
    allowed: ["requests"],
  },
});

import { z } from "zod";
import { sessionSchema } from "./accounts";
import { defineEndpoints } from "./endpoint";
import { idParams, line } from "./fields";
import { registrationSchema } from "./registrations";
import { walkInSchema } from "./roster";
import { textFileSchema } from "./standings";

// A code always travels in a body, since addresses end up in logs. So two reads here are POSTs.

const presented = z.object({ code: line(200) });

const linkSchema = z.object({
  code: z.string(),
  url: z.string().describe("Holds the code after its `#`"),
});
export type CodeLink = z.output<typeof linkSchema>;

const eventSchema = z.object({ tournamentId: z.string(), eventName: z.string() });

const doorSchema = z.object({ link: linkSchema.nullable().describe("Null while it is closed") });

const forStaff = { allowed: ["roster"], auth: "required", params: idParams } as const;

export const doorEndpoints = defineEndpoints({
  getPass: {
    ...forStaff,
    method: "GET",
    path: "/registrations/:id/pass",
    summary: "A walk-in's pass as it stands",
    reply: z.object({
      tournamentId: z.string(),
      link: linkSchema.nullable().describe("Null once it has been used"),
    }),
  },
  issuePass: {
    ...forStaff,
    method: "POST",
    path: "/registrations/:id/pass",
    summary: "Make a new pass for a walk-in, which ends the earlier one and its sign-in",
    secretReply: true,
    reply: linkSchema,
  },
  printPasses: {
    ...forStaff,
    method: "GET",
    path: "/tournaments/:id/passes",
    summary: "A page to print, with every pass that has not been used",
    reply: textFileSchema,
  },
  previewPass: {
    method: "POST",
    path: "/auth/pass/preview",
    summary: "Whose a pass is. This doesn't use it up",
    auth: "optional",
    secretReply: true,
    body: presented,
    reply: eventSchema.extend({
      displayName: z.string(),
      isOwn: z.boolean().describe("The seat is the caller's already"),
    }),
  },
  redeemPass: {
    method: "POST",
    path: "/auth/pass",
    summary:
      "Trade a pass for a guest's token. With an account's token, take the walk-in's seat into that account",
    auth: "optional",
    secretReply: true,
    body: presented,
    reply: sessionSchema,
  },

  getDoor: {
    ...forStaff,
    method: "GET",
    path: "/tournaments/:id/door",
    summary: "The door's code, while it is open",
    reply: doorSchema,
  },
  openDoor: {
    ...forStaff,
    method: "PUT",
    path: "/tournaments/:id/door",
    summary: "Let whoever has the door's code take a seat or check in",
    secretReply: true,
    reply: doorSchema,
  },
  closeDoor: {
    ...forStaff,
    method: "DELETE",
    path: "/tournaments/:id/door",
    summary: "End the door's code for good",
  },
  previewDoor: {
    method: "POST",
    path: "/door/preview",
    summary: "The event behind a door's code, and where the caller stands with it",
    auth: "optional",
    secretReply: true,
    body: presented,
    reply: eventSchema.extend({
      price: z.object({ amountMinor: z.number(), currency: z.string() }).nullable(),
      registration: registrationSchema.nullable(),
    }),
  },
  joinAsGuest: {
    method: "POST",
    path: "/door/guests",
    summary: "Take a seat at the door with a name alone, and get a guest's token",
    auth: "none",
    secretReply: true,
    body: presented.extend(walkInSchema.pick({ displayName: true, faction: true }).shape),
    reply: sessionSchema,
  },
  arrive: {
    method: "POST",
    path: "/door/arrivals",
    summary: "Check in with the door's code. An account that has no seat takes one",
    auth: "required",
    body: presented.extend({ faction: walkInSchema.shape.faction }),
    reply: registrationSchema,
  },

  setCheckIn: {
    ...forStaff,
    method: "PUT",
    path: "/registrations/:id/check-in",
    summary: "Mark a player as present, or take the mark away",
    body: z.object({ checkedIn: z.boolean() }),
    reply: registrationSchema,
  },
  clearCheckIns: {
    ...forStaff,
    method: "DELETE",
    path: "/tournaments/:id/check-ins",
    summary: "Take every player's mark away, as for a second day",
  },
});

/** The door was opened or closed, a pass was made or used, or the marks were cleared. */
export const doorMessages = [z.object({ type: z.literal("doorChanged") })] as const;

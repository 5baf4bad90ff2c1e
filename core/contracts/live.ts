import { z } from "zod";
import { deskMessages } from "./desk";
import { doorMessages } from "./door";
import { errorDetailSchema } from "./errors";
import { id } from "./fields";
import { listMessages } from "./lists";
import { logMessages } from "./log";
import { matchMessages } from "./matches";
import { notificationMessages } from "./notifications";
import { playerNoteMessages } from "./playerNotes";
import { profileMessages } from "./profile";
import { registrationMessages } from "./registrations";
import { roundMessages } from "./rounds";
import { scorecardMessages } from "./scorecards";
import { staffMessages } from "./staff";
import { standingsMessages } from "./standings";
import { submissionMessages } from "./submissions";
import { terrainMessages } from "./terrain";
import { ticketMessages } from "./tickets";
import { tournamentMessages } from "./tournaments";

/** What to follow: one round, a whole tournament, or the signed-in account. */
const topic = {
  roundId: id.optional(),
  tournamentId: id.optional(),
  account: z.literal(true).optional(),
};
export type Topic = z.output<z.ZodObject<typeof topic>>;

export const clientFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("subscribe"), ...topic, token: z.string().max(200).nullish() }),
  z.object({ type: z.literal("unsubscribe"), ...topic }),
  z.object({ type: z.literal("ping") }),
]);
export type ClientFrame = z.output<typeof clientFrameSchema>;

const liveMessageSchema = z.discriminatedUnion("type", [
  ...matchMessages,
  ...scorecardMessages,
  ...deskMessages,
  ...doorMessages,
  ...roundMessages,
  ...standingsMessages,
  ...tournamentMessages,
  ...registrationMessages,
  ...listMessages,
  ...submissionMessages,
  ...terrainMessages,
  ...notificationMessages,
  ...staffMessages,
  ...playerNoteMessages,
  ...ticketMessages,
  ...logMessages,
  ...profileMessages,
]);
export type LiveMessage = z.output<typeof liveMessageSchema>;

const controlSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("subscribed"), ...topic, serverTime: z.string() }),
  z.object({ type: z.literal("error"), ...topic, error: errorDetailSchema }),
  z.object({ type: z.literal("pong"), serverTime: z.string() }),
  // The server itself may have missed messages: fetch again.
  z.object({ type: z.literal("resync") }),
]);

const stampSchema = z.object({
  tournamentId: z.string().optional(),
  // Counts a tournament's broadcasts, so that a follower of the whole tournament notices a gap.
  sequence: z.number().optional(),
});

const frameBodySchema = z.discriminatedUnion("type", [liveMessageSchema, controlSchema]);

export type ServerFrame = z.output<typeof frameBodySchema> & z.output<typeof stampSchema>;

/** Checks a frame, and strips whatever its schema does not name. */
export const parseServerFrame = (frame: unknown): ServerFrame =>
  Object.assign(frameBodySchema.parse(frame), stampSchema.parse(frame));

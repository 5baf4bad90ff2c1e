import { z } from "zod";
import { defineEndpoints } from "./endpoint";

export const notificationTypeSchema = z.enum([
  "pairingsPublished",
  "roundStarting",
  "matchStarted",
  "matchFinished",
  "resultConfirmNeeded",
  "listReviewed",
  "listChangedAfterSubmit",
  "inviteReceived",
  "joinRequest",
]);
export type NotificationType = z.output<typeof notificationTypeSchema>;

export const notificationPayloadSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  path: z.string().describe("The app's screen that shows the subject"),
  createdAt: z.string(),
});
export type NotificationPayload = z.output<typeof notificationPayloadSchema>;

export const notificationSchema = notificationPayloadSchema.extend({
  type: notificationTypeSchema,
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationEndpoints = defineEndpoints({});

export const notificationMessages = [
  z.object({ type: z.literal("notification"), notification: notificationSchema }),
] as const;

import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { itemsOf, line, pageOf, pageQuery } from "./fields";

export const notificationTypeSchema = z.enum([
  "pairingsPublished",
  "roundStarting",
  "matchStarted",
  "matchFinished",
  "resultConfirmNeeded",
  "listReviewed",
  "listChangedAfterSubmit",
  "listReminder",
  "inviteReceived",
  "joinRequest",
  "eventChanged",
  "seatChanged",
  "roundTakenBack",
  "playerDropped",
  "judgeCall",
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

/** A switch for each type, and one that mails a player their table. That one alone starts off. */
export const notificationSwitchSchema = z.enum([...notificationTypeSchema.options, "tableByMail"]);
export type NotificationSwitch = z.output<typeof notificationSwitchSchema>;

const notificationPrefSchema = z.object({ type: notificationSwitchSchema, enabled: z.boolean() });
export type NotificationPref = z.output<typeof notificationPrefSchema>;

export const notificationEndpoints = defineEndpoints({
  listNotifications: {
    method: "GET",
    path: "/me/notifications",
    summary: "Your notifications, the latest first",
    auth: "required",
    query: pageQuery,
    reply: pageOf(notificationSchema),
  },
  listNotificationPrefs: {
    method: "GET",
    path: "/me/notification-prefs",
    summary: "Whether you receive each type of notification",
    auth: "required",
    reply: itemsOf(notificationPrefSchema),
  },
  setNotificationPref: {
    method: "PUT",
    path: "/me/notification-prefs/:type",
    summary: "Switch one type of notification on or off",
    auth: "required",
    params: notificationPrefSchema.pick({ type: true }),
    body: notificationPrefSchema.pick({ enabled: true }),
    reply: notificationPrefSchema,
  },
  registerDevice: {
    method: "POST",
    path: "/me/devices",
    summary: "Name a device to the push gateway",
    auth: "required",
    body: z.object({ token: line(4096) }),
  },
});

export const notificationMessages = [
  z.object({ type: z.literal("notification"), notification: notificationSchema }),
  // Entries were taken out of the log, as those of a round that was taken back.
  z.object({ type: z.literal("notificationsRemoved") }),
] as const;

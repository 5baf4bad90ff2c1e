import { z } from "zod";
import { isCountryCode } from "../countries";
import { defineEndpoints } from "./endpoint";
import { emailAddress, line, personName, was } from "./fields";

export const displayName = personName;
export const nationality = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCountryCode, "Choose a country, by its two-letter code.");
export const themeSchema = z.enum(["system", "light", "dark"]);

export const profileSchema = z.object({ displayName, nationality });

export const userSchema = z.object({
  id: z.string(),
  email: z.string().describe("Empty for a guest"),
  guestOf: z.string().nullish().describe("The one tournament of a walk-in who has used a pass"),
  displayName: z.string(),
  nationality: z.string().nullable(),
  theme: themeSchema,
  named: z.boolean().describe("False until the user has chosen a display name"),
  createdAt: z.string(),
});
export type User = z.output<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.output<typeof sessionSchema>;

export const accountEndpoints = defineEndpoints({
  getCodeDelivery: {
    method: "GET",
    path: "/auth/delivery",
    summary: "Whether sign-in codes are mailed, or printed in the server's terminal",
    auth: "none",
    reply: z.object({ mailed: z.boolean() }),
  },
  requestCode: {
    method: "POST",
    path: "/auth/code",
    summary: "Mail a sign-in code",
    auth: "none",
    body: z.object({ email: emailAddress }),
  },
  signIn: {
    method: "POST",
    path: "/auth/sign-in",
    summary:
      "Trade a sign-in code for a bearer token. A guest who sends theirs brings their seat along",
    auth: "none",
    readsToken: true,
    body: z.object({
      email: emailAddress,
      code: line(32).overwrite((code) => code.replace(/[\s-]/g, "")),
    }),
    reply: sessionSchema.extend({
      seatMoved: z
        .boolean()
        .optional()
        .describe("For a guest. False if the account has a seat there"),
    }),
  },
  signOut: { method: "POST", path: "/auth/sign-out", summary: "End this token", auth: "required" },
  getMe: {
    method: "GET",
    path: "/me",
    summary: "The signed-in user",
    auth: "required",
    reply: userSchema,
  },
  updateMe: {
    method: "PATCH",
    path: "/me",
    summary: "Change your name, nationality or theme",
    auth: "required",
    body: profileSchema.extend({ theme: themeSchema }).partial().extend({ was }),
    reply: userSchema,
  },
  deleteMe: {
    method: "DELETE",
    path: "/me",
    summary: "Delete your account. Your results stay, under “Deleted player”",
    auth: "required",
  },
});

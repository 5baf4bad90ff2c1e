import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { idParams } from "./fields";

export const profileEndpoints = defineEndpoints({
  getAccountState: {
    method: "GET",
    path: "/accounts/:id",
    summary: "Whether an account was deleted, for a device whose sign-in has ended",
    auth: "none",
    params: idParams,
    reply: z.object({ deleted: z.boolean() }),
  },
});

export const profileMessages = [
  // To the account's own devices: its name, nationality, theme or a notification switch.
  z.object({ type: z.literal("accountChanged") }),
] as const;

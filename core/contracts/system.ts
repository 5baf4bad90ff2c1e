import { z } from "zod";
import { defineEndpoints } from "./endpoint";

/** Whether an address leads every device to itself, so that it is no use to share. */
export const isLocalAddress = (url: string) =>
  /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])(:|\/|$)/.test(url);

export const systemEndpoints = defineEndpoints({
  getHealth: {
    method: "GET",
    path: "/health",
    summary: "Whether the server and its database answer",
    auth: "none",
    reply: z.object({
      status: z.literal("ok"),
      publicUrl: z.string().describe("The address to share with others"),
      demo: z.boolean(),
    }),
  },
});

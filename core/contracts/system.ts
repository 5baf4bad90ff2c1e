import { z } from "zod";
import { defineEndpoints } from "./endpoint";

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

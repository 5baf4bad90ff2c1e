import { z } from "zod";
import { defineEndpoints } from "./endpoint";

export const submissionEndpoints = defineEndpoints({});

export const submissionMessages = [
  z.object({
    type: z.literal("listChanged"),
    registrationId: z.string(),
    listChanged: z.boolean(),
  }),
] as const;

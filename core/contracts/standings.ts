import { z } from "zod";
import { defineEndpoints } from "./endpoint";

export const standingsEndpoints = defineEndpoints({});

export const standingsMessages = [z.object({ type: z.literal("standingsUpdated") })] as const;

import { z } from "zod";
import { defineEndpoints } from "./endpoint";

export const terrainEndpoints = defineEndpoints({});

export const terrainMessages = [z.object({ type: z.literal("terrainChanged") })] as const;

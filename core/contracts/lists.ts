import { defineEndpoints } from "./endpoint";

export const listEndpoints = defineEndpoints({});

export const listMessages = [] as const;

import { defineEndpoints } from "./endpoint";

export const rosterEndpoints = defineEndpoints({});

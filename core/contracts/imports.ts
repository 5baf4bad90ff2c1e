import { defineEndpoints } from "./endpoint";

export const importEndpoints = defineEndpoints({});

import { defineEndpoints } from "./endpoint";

export const reviewEndpoints = defineEndpoints({});

import { defineEndpoints } from "./endpoint";

export const statsEndpoints = defineEndpoints({});

import { defineEndpoints } from "./endpoint";

export const ticketEndpoints = defineEndpoints({});

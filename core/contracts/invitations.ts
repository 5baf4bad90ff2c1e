import { defineEndpoints } from "./endpoint";

export const invitationEndpoints = defineEndpoints({});

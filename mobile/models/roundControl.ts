import type { LiveHandlers } from "./query";

export const roundControlHandlers: LiveHandlers = {};

import type { LiveHandlers } from "./query";

export const roundHandlers: LiveHandlers = {};

import type { LiveHandlers } from "./query";

export const standingsHandlers: LiveHandlers = {};

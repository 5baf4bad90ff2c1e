import type { LiveHandlers } from "./query";

export const scoreHandlers: LiveHandlers = {};

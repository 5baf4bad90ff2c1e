import type { LiveHandlers } from "./query";

export const listHandlers: LiveHandlers = {};

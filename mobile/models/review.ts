import type { LiveHandlers } from "./query";

export const reviewHandlers: LiveHandlers = {};

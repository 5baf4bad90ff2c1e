import type { LiveHandlers } from "./query";

export const terrainHandlers: LiveHandlers = {};

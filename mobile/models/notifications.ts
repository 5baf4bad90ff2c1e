import type { LiveHandlers } from "./query";

export const notificationHandlers: LiveHandlers = {};

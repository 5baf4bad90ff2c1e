import type { LiveHandlers } from "./query";

export const startLiveUpdates = (_handlers: LiveHandlers[]) => () => {};

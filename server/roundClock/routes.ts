import type { Route } from "../http/route";

export const roundClockRoutes: Route[] = [];

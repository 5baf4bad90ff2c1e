import type { Route } from "../http/route";

export const statsRoutes: Route[] = [];

import type { Route } from "../http/route";

export const rosterRoutes: Route[] = [];

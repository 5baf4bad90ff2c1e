import type { Route } from "../http/route";

export const terrainRoutes: Route[] = [];

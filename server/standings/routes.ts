import type { Route } from "../http/route";

export const standingsRoutes: Route[] = [];

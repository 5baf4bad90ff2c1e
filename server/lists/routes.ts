import type { Route } from "../http/route";

export const listRoutes: Route[] = [];

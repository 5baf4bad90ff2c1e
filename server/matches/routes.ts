import type { Route } from "../http/route";

export const matchRoutes: Route[] = [];

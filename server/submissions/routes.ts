import type { Route } from "../http/route";

export const submissionRoutes: Route[] = [];

import type { Route } from "../http/route";

export const invitationRoutes: Route[] = [];

import { accountRoutes } from "./accounts/routes";
import { healthRoute } from "./http/health";
import { importRoutes } from "./imports/routes";
import { invitationRoutes } from "./invitations/routes";
import { listRoutes } from "./lists/routes";
import { matchRoutes } from "./matches/routes";
import { notificationRoutes } from "./notifications/routes";
import { registrationRoutes } from "./registrations/routes";
import { reviewRoutes } from "./review/routes";
import { rosterRoutes } from "./roster/routes";
import { roundClockRoutes } from "./roundClock/routes";
import { roundRoutes } from "./rounds/routes";
import { runningRoutes } from "./running/routes";
import { standingsRoutes } from "./standings/routes";
import { statsRoutes } from "./stats/routes";
import { submissionRoutes } from "./submissions/routes";
import { terrainRoutes } from "./terrain/routes";
import { ticketRoutes } from "./tickets/routes";
import { tournamentRoutes } from "./tournaments/routes";

export const routes = [
  healthRoute,
  ...accountRoutes,
  ...notificationRoutes,
  ...tournamentRoutes,
  ...registrationRoutes,
  ...invitationRoutes,
  ...ticketRoutes,
  ...listRoutes,
  ...submissionRoutes,
  ...reviewRoutes,
  ...importRoutes,
  ...rosterRoutes,
  ...roundRoutes,
  ...roundClockRoutes,
  ...runningRoutes,
  ...matchRoutes,
  ...standingsRoutes,
  ...terrainRoutes,
  ...statsRoutes,
];

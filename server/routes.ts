import { accountRoutes } from "./features/accounts/routes";
import { doorRoutes } from "./features/door/routes";
import { importRoutes } from "./features/imports/routes";
import { invitationRoutes } from "./features/invitations/routes";
import { listRoutes } from "./features/lists/routes";
import { logRoutes } from "./features/log/routes";
import { matchRoutes } from "./features/matches/routes";
import { notificationRoutes } from "./features/notifications/routes";
import { printoutRoutes } from "./features/printouts/routes";
import { profileRoutes } from "./features/profile/routes";
import { registrationRoutes } from "./features/registrations/routes";
import { roundRoutes } from "./features/rounds/routes";
import { runningRoutes } from "./features/running/routes";
import { staffRoutes } from "./features/staff/routes";
import { standingsRoutes } from "./features/standings/routes";
import { statsRoutes } from "./features/stats/routes";
import { submissionRoutes } from "./features/submissions/routes";
import { terrainRoutes } from "./features/terrain/routes";
import { ticketRoutes } from "./features/tickets/routes";
import { tournamentRoutes } from "./features/tournaments/routes";
import { healthRoute } from "./http/health";
import { identityRoute } from "./http/identity";

export const routes = [
  healthRoute,
  identityRoute,
  ...accountRoutes,
  ...profileRoutes,
  ...notificationRoutes,
  ...tournamentRoutes,
  ...staffRoutes,
  ...registrationRoutes,
  ...doorRoutes,
  ...invitationRoutes,
  ...ticketRoutes,
  ...listRoutes,
  ...submissionRoutes,
  ...importRoutes,
  ...roundRoutes,
  ...runningRoutes,
  ...matchRoutes,
  ...standingsRoutes,
  ...printoutRoutes,
  ...logRoutes,
  ...terrainRoutes,
  ...statsRoutes,
];

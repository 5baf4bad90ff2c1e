import { accountRoutes } from "./features/accounts/routes";
import { importRoutes } from "./features/imports/routes";
import { invitationRoutes } from "./features/invitations/routes";
import { listRoutes } from "./features/lists/routes";
import { matchRoutes } from "./features/matches/routes";
import { notificationRoutes } from "./features/notifications/routes";
import { rosterRoutes } from "./features/registrations/rosterRoutes";
import { registrationRoutes } from "./features/registrations/routes";
import { roundClockRoutes } from "./features/rounds/clockRoutes";
import { roundRoutes } from "./features/rounds/routes";
import { runningRoutes } from "./features/running/routes";
import { standingsRoutes } from "./features/standings/routes";
import { statsRoutes } from "./features/stats/routes";
import { reviewRoutes } from "./features/submissions/reviewRoutes";
import { submissionRoutes } from "./features/submissions/routes";
import { terrainRoutes } from "./features/terrain/routes";
import { ticketRoutes } from "./features/tickets/routes";
import { tournamentRoutes } from "./features/tournaments/routes";
import { healthRoute } from "./http/health";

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

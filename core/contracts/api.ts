import { accountEndpoints } from "./accounts";
import { deskEndpoints } from "./desk";
import { doorEndpoints } from "./door";
import { importEndpoints } from "./imports";
import { invitationEndpoints } from "./invitations";
import { listEndpoints } from "./lists";
import { matchEndpoints } from "./matches";
import { notificationEndpoints } from "./notifications";
import { playerNoteEndpoints } from "./playerNotes";
import { profileEndpoints } from "./profile";
import { registrationEndpoints } from "./registrations";
import { repairEndpoints } from "./repairs";
import { reviewEndpoints } from "./review";
import { rosterEndpoints } from "./roster";
import { roundEndpoints } from "./rounds";
import { runningEndpoints } from "./running";
import { scorecardEndpoints } from "./scorecards";
import { staffEndpoints } from "./staff";
import { standingsEndpoints } from "./standings";
import { statsEndpoints } from "./stats";
import { submissionEndpoints } from "./submissions";
import { systemEndpoints } from "./system";
import { terrainEndpoints } from "./terrain";
import { ticketEndpoints } from "./tickets";
import { tournamentEndpoints } from "./tournaments";

/** Every call of the server, by name. */
export const api = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...profileEndpoints,
  ...notificationEndpoints,
  ...tournamentEndpoints,
  ...staffEndpoints,
  ...registrationEndpoints,
  ...invitationEndpoints,
  ...ticketEndpoints,
  ...listEndpoints,
  ...submissionEndpoints,
  ...reviewEndpoints,
  ...importEndpoints,
  ...rosterEndpoints,
  ...doorEndpoints,
  ...playerNoteEndpoints,
  ...roundEndpoints,
  ...repairEndpoints,
  ...runningEndpoints,
  ...matchEndpoints,
  ...scorecardEndpoints,
  ...deskEndpoints,
  ...standingsEndpoints,
  ...terrainEndpoints,
  ...statsEndpoints,
};

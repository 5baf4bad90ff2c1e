import { listHandlers } from "./lists";
import { notificationHandlers } from "./notifications";
import { reviewHandlers } from "./review";
import { roundControlHandlers } from "./roundControl";
import { roundHandlers } from "./rounds";
import { standingsHandlers } from "./standings";
import { terrainHandlers } from "./terrain";
import { tournamentHandlers } from "./tournaments";

export const liveHandlers = [
  tournamentHandlers,
  roundHandlers,
  roundControlHandlers,
  standingsHandlers,
  listHandlers,
  reviewHandlers,
  terrainHandlers,
  notificationHandlers,
];

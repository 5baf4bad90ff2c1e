import { listHandlers } from "./lists";
import { notificationHandlers } from "./notifications";
import { reviewHandlers } from "./review";
import { roundControlHandlers } from "./roundControl";
import { roundHandlers } from "./rounds";
import { scoreHandlers } from "./scores";
import { standingsHandlers } from "./standings";
import { terrainHandlers } from "./terrain";
import { tournamentHandlers } from "./tournaments";

/** Importing these also opens their stores and outboxes, so that all is loaded at start-up. */
export const liveHandlers = [
  tournamentHandlers,
  roundHandlers,
  roundControlHandlers,
  scoreHandlers,
  standingsHandlers,
  listHandlers,
  reviewHandlers,
  terrainHandlers,
  notificationHandlers,
];

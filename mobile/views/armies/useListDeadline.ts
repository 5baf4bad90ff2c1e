import type { Registration } from "../../../core/contracts/registrations";
import type { EventEntry } from "../../../core/contracts/submissions";
import { submissionWindow } from "../../../core/submissions/rules";
import { t } from "../../i18n";
import { serverNow, useServerTime } from "../../utils/serverClock";
import { fromNow } from "./wording";

const TICK_MS = 15_000;

type Event = EventEntry["tournament"];

export const windowNow = (tournament: Event, registration: Registration) =>
  submissionWindow(tournament, registration, new Date(serverNow()).toISOString());

/** Whether this player can submit, and the sentence that says so. It turns at the deadline. */
export function useListDeadline(tournament: Event, registration: Registration) {
  useServerTime(TICK_MS, Date.parse(tournament.listDeadline) + 1);
  const window = windowNow(tournament, registration);
  return {
    closed: window === "closed",
    sentence: t(`lists.deadline.${window}`, { when: fromNow(tournament.listDeadline) }),
  };
}

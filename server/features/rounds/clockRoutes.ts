import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { extendClock, pauseClock, startClock } from "../../../core/rounds/clock";
import { handle } from "../../http/route";
import { changeClock } from "./clock";

function startedClock({ clock }: RoundSummary) {
  if (!clock) throw new Refusal("conflict", "Start the clock first.");
  return clock;
}

export const roundClockRoutes = [
  handle(api.startClock, ({ context, user, params, body }) =>
    changeClock(context, params.id, user, ({ clock }, now) => startClock(clock, body.minutes, now)),
  ),
  handle(api.pauseClock, ({ context, user, params }) =>
    changeClock(context, params.id, user, (round, now) => pauseClock(startedClock(round), now)),
  ),
  handle(api.extendClock, ({ context, user, params, body }) =>
    changeClock(context, params.id, user, (round, now) => {
      if (body.version !== undefined && body.version !== round.version) {
        throw new Refusal("stale", "The clock has just changed. Check it, then try again.");
      }
      return extendClock(startedClock(round), body.minutes, now);
    }),
  ),
];

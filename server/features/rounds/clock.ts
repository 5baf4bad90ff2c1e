import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { RoundClock } from "../../../core/contracts/roundClock";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { extendClock, pauseClock, startClock } from "../../../core/rounds/clock";
import { record } from "../../happenings";
import { assertSeen } from "../../http/unseenChanges";
import { type CallerChange, type Write, write } from "../access/calls";
import { findRound } from "./queries";
import { findChangeableRound, updateRound } from "./save";

/** Sets the clock of the open round to what `rule` makes of it. */
async function changeClock(
  change: CallerChange,
  rule: (round: RoundSummary, now: string) => RoundClock,
) {
  const {
    work,
    tournament,
    params: { id },
  } = change;
  const before = await findRound(work.db, id);
  if (before.state !== "published" || tournament.state !== "running") {
    throw new Refusal("conflict", "Only the round that is being played has a clock.");
  }
  const { remainingMs, runningSince, lengthMs } = rule(before, work.now);
  if (remainingMs === before.clock?.remainingMs && runningSince === before.clock.runningSince)
    return before;

  const after = await updateRound(work.db, id, {
    clockRemainingMs: remainingMs,
    clockRunningSince: runningSince,
    clockLengthMs: lengthMs,
  });
  record(change, { type: "round", id, before, after });
  return after;
}

function startedClock({ clock }: RoundSummary) {
  if (!clock) throw new Refusal("conflict", "Start the clock first.");
  return clock;
}

async function planRound(change: Write<typeof api.planRound>) {
  const before = await findChangeableRound(change);
  if (before.state === "closed") throw new Refusal("conflict", "This round is over.");
  const { was, ...plan } = change.body;
  assertSeen(was, before, plan);
  const { layout = before.layout, startsAt = before.startsAt } = plan;
  if (layout === before.layout && startsAt === before.startsAt) return before;
  const after = await updateRound(change.work.db, before.id, { layout, startsAt });
  record(change, { type: "round", id: before.id, before, after });
  return after;
}

export const clockRoutes = [
  write(api.planRound, planRound),
  write(api.startClock, (change) =>
    changeClock(change, ({ clock }, now) => startClock(clock, change.body.minutes, now)),
  ),
  write(api.pauseClock, (change) =>
    changeClock(change, (round, now) => pauseClock(startedClock(round), now)),
  ),
  write(api.extendClock, (change) =>
    changeClock(change, (round, now) => {
      const { minutes, version = round.version } = change.body;
      if (version !== round.version) {
        throw new Refusal("stale", "The clock has just changed. Check it, then try again.");
      }
      return extendClock(startedClock(round), minutes, now);
    }),
  ),
];

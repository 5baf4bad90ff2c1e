import { api } from "../../../core/contracts/api";
import type { LogAction } from "../../../core/contracts/log";
import { MINUTE_MS, timeLeftMs } from "../../../core/rounds/clock";
import type { Scene } from "../world";
import { type Action, type Turn, isOn } from "./action";

export const isInPlay = (scene: Scene) => isOn(scene) && scene.round?.state === "published";

/** Counts the log's entries of this kind from now on. */
async function logged({ world }: Turn, wanted: LogAction) {
  const before = new Set((await world.log()).map(({ id }) => id));
  return async () =>
    (await world.log()).filter(({ id, action }) => action === wanted && !before.has(id)).length;
}

const clockOf = async ({ world }: Turn) => (await world.look()).round?.clock;

export const roundActions: Action[] = [
  {
    name: "generates pairings",
    by: ["organizer"],
    weight: (now) =>
      isOn(now) &&
      !now.draft &&
      !isInPlay(now) &&
      !now.isUnsettled("pairing") &&
      (now.round ? 12 : 20 * now.progress),
    async run(turn) {
      const { hand, world } = turn;
      await hand.goTo(world.path("control"));
      await hand.commit(hand.button("Generate pairings"), {
        subject: "pairing",
        via: [api.pairNextRound],
        count: await logged(turn, "pairingsGenerated"),
      });
    },
  },
  {
    name: "swaps two players",
    by: ["organizer"],
    weight: (now) => isOn(now) && now.draft && !now.isUnsettled("swap") && 3,
    async run(turn) {
      const { hand, world, roster, dice } = turn;
      const one = dice.pick(roster);
      const other = dice.pick(roster.filter((player) => player !== one));
      await hand.goTo(world.path("control"));
      await hand.tap(one.displayName);
      await hand.commit(
        hand.button(other.displayName),
        { subject: "swap", via: [api.setSwaps], count: await logged(turn, "playersSwapped") },
        async () => (await hand.button("Undo").isVisible()) && hand.button(/^Publish/).isEnabled(),
      );
    },
  },
  {
    name: "publishes the round",
    by: ["organizer"],
    weight: (now) => isOn(now) && now.draft && 8,
    async run(turn) {
      const { hand, world, draft } = turn;
      await hand.goTo(world.path("control"));
      const [publish, again] = [hand.button(/^Publish round/), hand.button("Pair again")];
      await publish.waitFor();
      if (await again.isVisible()) {
        hand.notes.push("out of date, pairs again");
        const intent = {
          subject: "pairing",
          via: [api.pairNextRound],
          redoes: api.pairNextRound,
          count: async () => true,
        };
        return hand.commit(again, intent);
      }
      await hand.commit(publish, {
        subject: "play",
        via: [api.publishRound],
        count: async () => (await world.look()).round?.id === draft!.id,
      });
    },
  },
  {
    name: "starts the clock",
    by: ["organizer"],
    weight: (now) => isInPlay(now) && !now.round!.clock && 2,
    async run(turn) {
      const { hand, world } = turn;
      await hand.goTo(world.path("live"));
      await hand.tap("Start clock");
      await hand.commit(hand.inSheet("Start clock"), {
        subject: "play/clock",
        via: [api.startClock],
        count: async () => !!(await clockOf(turn)),
      });
    },
  },
  {
    name: "pauses or resumes the clock",
    by: ["organizer"],
    weight: (now) => isInPlay(now) && now.round!.clock && 1,
    async run(turn) {
      const { hand, world, round } = turn;
      const running = !!round!.clock!.runningSince;
      await hand.goTo(world.path("live"));
      await hand.commit(hand.button(running ? "Pause clock" : "Resume clock"), {
        subject: "play/clock",
        via: [running ? api.pauseClock : api.startClock],
        count: async () => !!(await clockOf(turn))?.runningSince !== running,
      });
    },
  },
  {
    name: "adds time",
    by: ["organizer"],
    weight: (now) => isInPlay(now) && now.round!.clock && !now.isUnsettled("play/clock") && 2,
    async run(turn) {
      const { hand, world, round } = turn;
      const before = timeLeftMs(round!.clock!, Date.now());
      await hand.goTo(world.path("live"));
      await hand.tap("Change time");
      await hand.tap("30 min");
      await hand.commit(hand.inSheet("Add time"), {
        subject: "play/clock",
        via: [api.extendClock],
        async count() {
          const now = (await world.look()).round;
          const clock = now?.id === round!.id && now.clock;
          return !!clock && Math.round((timeLeftMs(clock, Date.now()) - before) / (30 * MINUTE_MS));
        },
      });
    },
  },
  {
    name: "closes the round",
    by: ["organizer"],
    weight: (now) =>
      isInPlay(now) && now.round!.matches.every(({ state }) => state === "confirmed") && 10,
    async run({ hand, world, round, tournament }) {
      await hand.goTo(world.path("control"));
      const isLast = round!.number >= tournament.roundCount;
      if (isLast) await hand.tap(/^Close round/);
      await hand.commit(isLast ? hand.inSheet("Finish tournament") : hand.button(/^Close round/), {
        subject: "play/state",
        via: [api.closeRound],
        async count() {
          const now = (await world.look()).round;
          return now?.id !== round!.id || now.state === "closed";
        },
      });
    },
  },
  {
    name: "takes the round back",
    by: ["organizer"],
    weight: ({ round, tournament: { state }, isUnsettled }) =>
      round &&
      state !== "cancelled" &&
      !isUnsettled("pairing") &&
      (state === "completed" ? 3 : 0.4),
    async run(turn) {
      const { hand, world } = turn;
      await hand.goTo(world.path("control"));
      await hand.tap("More");
      await hand.tap(/^Take back round/);
      await hand.commit(hand.inSheet("Take it back"), {
        subject: "",
        via: [api.takeBackRound],
        count: await logged(turn, "roundTakenBack"),
      });
    },
  },
];

import { api } from "../../../core/contracts/api";
import { byId } from "../../../server/testing/events";
import { text, titled } from "../../support";
import { type Action, type Situation, type Turn, isOn } from "./action";

const HOUR_MS = 3_600_000;

export const isRegistered = ({ entries, user }: Situation) =>
  entries.get(user!.id)?.registration?.status === "registered";

const entryBecomes = ({ world, user }: Turn, status: string) => ({
  subject: `entry/${user!.id}`,
  count: async () => (await world.look()).entries.get(user!.id)?.registration?.status === status,
});

const named = async ({ world }: Turn, name: string) =>
  (await world.look()).roster.filter(({ displayName }) => displayName === name).length;

export const eventActions: Action[] = [
  {
    name: "joins",
    by: ["player"],
    weight: (now) => now.tournament.state === "published" && !isRegistered(now) && 12,
    async run(turn) {
      const { hand, world } = turn;
      await hand.goTo(world.path());
      const intent = { ...entryBecomes(turn, "registered"), via: [api.join] };
      await hand.commit(hand.button("Join"), intent, () =>
        text(hand.page, "You're registered").isVisible(),
      );
    },
  },
  {
    name: "withdraws",
    by: ["player"],
    weight: (now) => now.tournament.state === "published" && isRegistered(now) && 1,
    async run(turn) {
      const { hand, world } = turn;
      await hand.goTo(world.path());
      await hand.tap("Withdraw");
      const intent = { ...entryBecomes(turn, "withdrawn"), via: [api.withdraw] };
      await hand.commit(hand.inSheet("Withdraw"), intent);
    },
  },
  {
    name: "adds a walk-in",
    by: ["organizer"],
    weight: (now) => isOn(now) && now.roster.length < 6 && 0.7,
    async run(turn) {
      const { hand, world } = turn;
      const name = world.unique.name("Guest");
      await hand.goTo(world.path("roster"));
      await hand.tap("Add a walk-in");
      await hand.type("Name", name);
      await hand.commit(
        hand.inSheet("Add player"),
        { subject: `walk-in/${name}`, via: [api.addWalkIns], count: () => named(turn, name) },
        () => text(hand.page, `${name} is in.`).isVisible(),
      );
    },
  },
  {
    name: "renames a walk-in",
    by: ["organizer"],
    weight: (now) => isOn(now) && !now.isUnsettled("walk-in") && 0.8,
    async run(turn) {
      const { hand, world, roster, dice } = turn;
      const { displayName } = dice.pick(roster.filter(({ walkIn }) => walkIn));
      const name = world.unique.name("Guest");
      await hand.goTo(world.path("roster"));
      await titled(hand.page, displayName).click();
      await hand.tap("Edit details");
      await hand.type("Name", name);
      await hand.commit(hand.inSheet("Save"), {
        subject: `walk-in/${name}`,
        via: [api.editWalkIn],
        count: () => named(turn, name),
      });
    },
  },
  {
    name: "moves the list deadline",
    by: ["organizer"],
    weight: (now) => isOn(now) && (Date.parse(now.tournament.listDeadline) < Date.now() ? 2 : 0.5),
    async run({ hand, world, tournament }) {
      const hours = (Date.parse(tournament.listDeadline) < Date.now() ? 1 : -1) * 30;
      const instant = new Date(Date.now() + hours * HOUR_MS + world.unique.number() * 60_000);
      const clock = (at: Date) =>
        at.toLocaleString("sv", { timeZone: tournament.timeZone }).slice(0, 16).replace(" ", "T");
      await hand.goTo(world.path("edit"));
      await hand.type("List deadline", clock(instant));
      await hand.commit(hand.button("Save"), {
        subject: "deadline",
        via: [api.editTournament],
        count: async () =>
          clock(new Date((await world.look()).tournament.listDeadline)) === clock(instant),
      });
    },
  },
  {
    name: "adds terrain",
    by: ["organizer"],
    weight: (now) => isOn(now) && 0.6,
    async run({ hand, world }) {
      const x = 1 + (world.unique.number() % 500) / 10 + 0.05;
      await hand.goTo(world.path("terrain"));
      await hand.tap("Add piece");
      await hand.type("From the left edge", x.toFixed(2));
      await hand.commit(hand.inSheet("Save"), {
        subject: `terrain/${x}`,
        via: [api.addTerrainPiece],
        async count() {
          const { items } = await world.organizer.call(api.listTerrain, byId(world.id));
          return items.filter((piece) => Math.abs(piece.x - x) < 0.01).length;
        },
      });
    },
  },
  {
    name: "drafts another tournament",
    by: ["organizer"],
    weight: () => 0.3,
    async run({ hand, world }) {
      const name = world.unique.name("Cup");
      await hand.goTo("/events/new");
      await hand.type("Name", name);
      await hand.commit(hand.button("Save"), {
        subject: `draft/${name}`,
        via: [api.createTournament],
        async count() {
          const query = { scope: "organizing" } as const;
          const { items } = await world.organizer.call(api.listTournaments, { query });
          return items.filter((event) => event.name === name).length;
        },
      });
    },
  },
  {
    name: "cancels the tournament",
    by: ["organizer"],
    weight: (now) => isOn(now) && now.progress > 0.85 && 2,
    async run({ hand, world }) {
      await hand.goTo(world.path("edit"));
      await hand.tap("Cancel tournament");
      await hand.commit(hand.inSheet("Cancel tournament"), {
        subject: "",
        via: [api.cancelTournament],
        count: async () => (await world.look()).tournament.state === "cancelled",
      });
    },
  },
];

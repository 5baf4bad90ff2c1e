import { screenPaths } from "../../../core/screenPaths";
import { tab } from "../../support";
import { pathOf, pressBack } from "../../support/taps";
import { type Action, type Situation, type Turn, isOn } from "./action";

const everyone = ["organizer", "player", "visitor"] as const;

async function visit({ hand, dice }: Turn, paths: (string | false | null | undefined)[]) {
  const path = dice.pick(paths.filter((each) => typeof each === "string"));
  hand.notes.push(path.replace(/[\da-f-]{36}/, "…"));
  await hand.goTo(path);
}

const isAtEvent = ({ actor }: Situation) => /^\/(events|matches)\//.test(pathOf(actor.page));

export const lookActions: Action[] = [
  {
    // A screen goes stale while it is left open.
    name: "watches",
    by: [...everyone],
    weight: (now) =>
      (isAtEvent(now) || pathOf(now.actor.page) === "/lists") &&
      (now.user === now.world.organizer ? 0.7 : 3),
    run: async () => {},
  },
  {
    name: "opens a tab",
    by: [...everyone],
    weight: () => 0.5,
    async run(turn) {
      const { hand, dice, user } = turn;
      await visit(turn, ["/", "/", "/lists", "/stats", "/profile", user && "/notifications"]);
      if (pathOf(hand.page) !== "/") return;
      const scope = dice.pick(["Discover", "Mine", "Organizing"]);
      hand.notes.push(scope);
      await tab(hand.page, scope).click();
    },
  },
  {
    name: "looks at the event",
    by: [...everyone],
    weight: ({ user, tournament }) => (user ? 1.5 : tournament.state !== "cancelled" && 4),
    run(turn) {
      const { world, tournament, round, dice } = turn;
      const game = round && dice.pick(round.matches.filter(({ playerBId }) => playerBId));
      return visit(turn, [
        ...["players", "rounds", "standings"].map((pane) => `${world.path()}?tab=${pane}`),
        ...(tournament.state === "running" && game
          ? [world.path("live"), world.path("live"), screenPaths.match(game.id)]
          : []),
      ]);
    },
  },
  {
    name: "opens a tool",
    by: ["organizer"],
    weight: (scene) => isOn(scene) && 1,
    run: (turn) =>
      visit(
        turn,
        (["control", "roster", "review", "log", "terrain", "tickets"] as const).map(
          turn.world.path,
        ),
      ),
  },
  {
    name: "goes back",
    by: [...everyone],
    weight: (now) => isAtEvent(now) && 0.7,
    run: ({ hand }) => pressBack(hand.page),
  },
];

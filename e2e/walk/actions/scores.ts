import { api } from "../../../core/contracts/api";
import type { Match, Score } from "../../../core/contracts/matches";
import { findOwnMatch } from "../../../core/live/tables";
import { isSameScore, otherSide, scoreOf, seatOf, sideOf } from "../../../core/matches/sides";
import { screenPaths } from "../../../core/screenPaths";
import { field } from "../../support";
import type { Intent } from "../claims";
import { type Action, type Situation, type Turn } from "./action";
import { isInPlay } from "./rounds";

const games = ({ round }: Situation) => round?.matches.filter(({ playerBId }) => playerBId) ?? [];
const unsettledGames = (now: Situation) => games(now).filter(({ state }) => state !== "confirmed");
const settledGames = (now: Situation) => games(now).filter(({ state }) => state === "confirmed");

export function ownGame(now: Situation) {
  const match = isInPlay(now) && findOwnMatch(unsettledGames(now), now.user!.id);
  const side = match && sideOf(match, now.user!.id);
  return match && side ? ({ match, side } as const) : undefined;
}

/** Undefined once its round is taken back. */
const reload = ({ world }: Turn, { id }: Match) =>
  world.organizer.call(api.getMatch, { params: { id } }).catch(() => undefined);

const keptScore = ({ vpA, vpB }: Score): Intent["kept"] => ({
  sentAs: new RegExp(`"vpA":${vpA},"vpB":${vpB}`),
  refusal: new RegExp(`(wasn't recorded|not saved).*${vpA}\\D+${vpB}`),
});

async function typeScore({ hand }: Turn, score: Score, within = hand.sheet) {
  const boxes = within.getByLabel(/^VP for /);
  await boxes.nth(0).fill(String(score.vpA));
  await boxes.nth(1).fill(String(score.vpB));
  hand.notes.push(`${score.vpA}–${score.vpB}`);
}

const openOwnGame = ({ hand, world, dice }: Turn, { id }: Match) =>
  hand.goTo(dice.pick([world.path("live"), screenPaths.match(id)]));

type Way = "sheet" | "correction" | "slip";

/** The log keeps every result of the organizer's, also one that was replaced or taken back. */
function organizersResult({ world }: Turn, match: Match, score: Score, way: Way): Intent {
  const entries = async () =>
    (await world.log()).filter(
      ({ action, after }) =>
        action.startsWith("result") && isSameScore(after.matches?.map(scoreOf)[0] ?? null, score),
    );
  return {
    // The sheet shows a pending result before it replaces it. A slip must replace nothing.
    subject: `result/${match.id}/${way === "slip" ? `${score.vpA}–${score.vpB}.` : ""}`,
    via: [api.scoreMatch, api.overrideResult],
    count: async () => (await entries()).length,
    async findHarm() {
      const replaced = (await entries())[0]?.before.matches?.[0];
      const wasAgreed = replaced?.reportA && isSameScore(replaced.reportA, replaced.reportB);
      return wasAgreed && way !== "correction" ? "replaced an agreed result unseen" : undefined;
    },
    kept: keptScore(score),
  };
}

async function settle(turn: Turn, match: Match) {
  const { hand, world } = turn;
  const score = world.unique.score();
  await hand.goTo(world.path("control"));
  await hand.tap(new RegExp(`^Table ${match.table},`));
  await typeScore(turn, score);
  const save = hand.inSheet(/^(Confirm result|Save correction)$/);
  const way = (await save.innerText()) === "Save correction" ? "correction" : "sheet";
  await hand.commit(save, organizersResult(turn, match, score, way));
}

export const scoreActions: Action[] = [
  {
    name: "starts their game",
    by: ["player"],
    weight: (now) => ownGame(now)?.match.state === "waiting" && 3,
    async run(turn) {
      const { match } = ownGame(turn)!;
      await openOwnGame(turn, match);
      await turn.hand.commit(turn.hand.button("Start game"), {
        subject: `play/${match.id}/start`,
        via: [api.startMatch],
        count: async () => (await reload(turn, match))?.state !== "waiting",
      });
    },
  },
  {
    name: "reports a score",
    by: ["player"],
    weight: (now) => ownGame(now) && 4,
    async run(turn) {
      const { hand, world, user } = turn;
      const { match, side } = ownGame(turn)!;
      const score = world.unique.score();
      await openOwnGame(turn, match);
      await hand.tap(/^(Report score|Other numbers|Change mine|Change my report)$/);
      await typeScore(turn, score);
      await hand.commit(hand.inSheet("Send score"), {
        subject: `play/${match.id}/${user!.id}`,
        via: [api.scoreMatch],
        async count() {
          const now = await reload(turn, match);
          return !!now && isSameScore(seatOf(now, side).report, score);
        },
        kept: keptScore(score),
      });
    },
  },
  {
    name: "confirms the other's score",
    by: ["player"],
    weight(now) {
      const own = ownGame(now);
      return own && seatOf(own.match, otherSide(own.side)).report && 8;
    },
    async run(turn) {
      const { hand, user } = turn;
      const { match, side } = ownGame(turn)!;
      const before = seatOf(match, side).report;
      await openOwnGame(turn, match);
      await hand.commit(hand.button(/^(Confirm score|Accept theirs)$/), {
        subject: `play/${match.id}/${user!.id}`,
        via: [api.scoreMatch],
        // The numbers are those that the device showed, which may be older than the server's.
        async count() {
          const now = await reload(turn, match);
          return (
            !!now &&
            (now.state === "confirmed" ||
              (!isSameScore(seatOf(now, side).report, before) && !!seatOf(now, side).report))
          );
        },
        kept: { sentAs: /vpA/, refusal: /wasn't recorded/ },
      });
    },
  },
  {
    name: "enters a result",
    by: ["organizer"],
    weight: (now) => isInPlay(now) && unsettledGames(now).length > 0 && 2.5,
    run: (turn) => settle(turn, turn.dice.pick(unsettledGames(turn))),
  },
  {
    name: "corrects a result",
    by: ["organizer"],
    weight: (now) => isInPlay(now) && settledGames(now).length > 0 && 1,
    run: (turn) => settle(turn, turn.dice.pick(settledGames(turn))),
  },
  {
    name: "types a slip",
    by: ["organizer"],
    weight: (now) => isInPlay(now) && unsettledGames(now).length > 0 && 2.5,
    async run(turn) {
      const { hand, world, dice } = turn;
      const match = dice.pick(dice.chance(0.8) ? unsettledGames(turn) : games(turn));
      const score = world.unique.score();
      const [opener, tableField] = [hand.button("Type in paper slips"), field(hand.page, "Table")];
      await hand.goTo(world.path("control"));
      await opener.or(tableField).first().waitFor();
      if (await tableField.isHidden()) await opener.click();
      await hand.type("Table", match.table);
      await typeScore(turn, score, hand.page.getByRole("main"));
      await hand.commit(
        hand.button("Save slip"),
        organizersResult(turn, match, score, "slip"),
        async () => (await tableField.inputValue()) === "",
      );
    },
  },
];

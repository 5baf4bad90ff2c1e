import { api } from "../../../core/contracts/api";
import type { Match } from "../../../core/contracts/matches";
import { SIDES, seatOf } from "../../../core/matches/sides";
import { screenPaths } from "../../../core/screenPaths";
import { byId } from "../../../server/testing/events";
import type { Action, Turn } from "./action";
import { isInPlay } from "./rounds";
import { ownGame } from "./scores";

const loadCalls = async ({ world }: Turn) =>
  (await world.organizer.call(api.listJudgeCalls, byId(world.id))).items;

/** A call also ends with its round, and its table may be taken back. */
async function isStillPlayed({ world }: Turn, { id }: Match) {
  const { round } = await world.look();
  return round?.state === "published" && round.matches.some((match) => match.id === id);
}

export const tableActions: Action[] = [
  {
    name: "fills in the scorecard",
    by: ["player"],
    weight: (now) => ownGame(now) && 5,
    async run(turn) {
      const { hand, world, dice } = turn;
      const { match } = ownGame(turn)!;
      // Few cells, so that the two players meet in one.
      const side = dice.pick([...SIDES]);
      const vp = world.unique.number() % 16;
      const place = `${seatOf(match, side).name}: secondary, battle round 1`;
      await hand.goTo(screenPaths.match(match.id));
      await hand.tap(new RegExp(`^${place}:`));
      await hand.commit(hand.inSheet(`${vp} VP`), {
        subject: `play/${match.id}/card/${side}`,
        via: [api.enterCell],
        async count() {
          const card = world.organizer.call(api.getScorecard, byId(match.id));
          return (await card.catch(() => undefined))?.[side].secondary1 === vp;
        },
        kept: {
          sentAs: new RegExp(`"vp":${vp},`),
          refusal: new RegExp(`You entered ${vp},|scorecard entr(y|ies) (was|were)n't recorded`),
          refusalAt: screenPaths.match(match.id),
        },
      });
    },
  },
  {
    name: "calls a judge",
    by: ["player"],
    weight: (now) => ownGame(now) && 5,
    async run(turn) {
      const { match } = ownGame(turn)!;
      const { hand } = turn;
      await hand.goTo(screenPaths.match(match.id));
      if (await hand.button("Call a judge").isDisabled()) return;
      await hand.commit(hand.button("Call a judge"), {
        subject: `play/${match.id}/call`,
        via: [api.callJudge],
        count: async () =>
          (await loadCalls(turn)).some(({ matchId }) => matchId === match.id) ||
          !(await isStillPlayed(turn, match)),
        kept: { sentAs: /^/, refusal: /judge wasn't called/ },
      });
    },
  },
  {
    name: "answers a judge call",
    by: ["organizer"],
    weight: (now) => isInPlay(now) && 2,
    async run(turn) {
      const { hand, world } = turn;
      await hand.goTo(world.path("live"));
      const [call] = await loadCalls(turn);
      if (!call) return;
      const { matchId, table, judgeId } = call;
      const name = judgeId ? `Table ${table} is dealt with` : `On my way to table ${table}`;
      await hand.commit(hand.button(name), {
        subject: `play/${matchId}/call`,
        via: [judgeId ? api.endJudgeCall : api.takeJudgeCall],
        async count() {
          const now = (await loadCalls(turn)).find((each) => each.matchId === matchId);
          return !now || now.judgeId !== judgeId;
        },
      });
    },
  },
];

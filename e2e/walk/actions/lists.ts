import { api } from "../../../core/contracts/api";
import { byId } from "../../../server/testing/events";
import { text } from "../../support";
import { addUnit } from "../../support/lists";
import type { Intent } from "../claims";
import { type Action, type Situation, type Turn, isOn } from "./action";
import { isRegistered } from "./event";

const entryOf = ({ entries, user }: Situation) => entries.get(user!.id)!;

const toReview = ({ entries }: Situation) =>
  [...entries.values()]
    .flatMap(({ registration }) => registration ?? [])
    .filter(({ status, listStatus }) => status === "registered" && listStatus === "submitted");

function submission(turn: Turn): Intent {
  const { user } = turn;
  const { id, submissionId } = entryOf(turn).registration!;
  return {
    subject: `entry/${user!.id}/list`,
    via: [api.submitList],
    count: async () =>
      (await user!.call(api.getRegistration, byId(id))).submissionId !== submissionId,
    kept: {
      sentAs: /listId/,
      refusal: /Not submitted|came first|deadline has passed/,
      refusalAt: "/lists",
    },
  };
}

export const listActions: Action[] = [
  {
    name: "adds a unit to a list",
    by: ["player"],
    weight: () => 2,
    async run(turn) {
      const { hand, user, world } = turn;
      const { lists, registration } = entryOf(turn);
      const list = lists.find(({ id }) => id === registration?.listId) ?? lists[0]!;
      const unit = world.unique.name("Squad");
      await hand.goTo(`/lists/${list.id}`);
      await addUnit(hand.page, unit, 5, 10);
      hand.notes.push(unit);
      await hand.commit(hand.button("Save"), {
        subject: `unit/${unit}`,
        via: [api.updateList, api.createList],
        // An edit that met another device's is kept in a copy.
        async count() {
          const { items } = await user!.call(api.listLists);
          return Math.max(
            ...items.map(({ units }) => units.filter(({ name }) => name === unit).length),
          );
        },
        kept: { sentAs: new RegExp(unit), refusal: /is only on this device/, refusalAt: "/lists" },
      });
    },
  },
  {
    name: "submits a list",
    by: ["player"],
    weight: (now) =>
      isOn(now) && isRegistered(now) && entryOf(now).registration?.listStatus === "none" && 4,
    async run(turn) {
      const { hand, world } = turn;
      await hand.goTo(world.path());
      await hand.tap("Submit list");
      await hand
        .inSheet(new RegExp(`^${entryOf(turn).lists[0]!.name.split(" (")[0]}`))
        .first()
        .click();
      await hand.commit(hand.inSheet("Submit"), submission(turn));
    },
  },
  {
    name: "resubmits",
    by: ["player"],
    weight: (now) =>
      isOn(now) &&
      isRegistered(now) &&
      Date.parse(now.tournament.listDeadline) > Date.now() &&
      entryOf(now).registration?.listChanged &&
      5,
    async run(turn) {
      const { hand, world, dice } = turn;
      await hand.goTo(dice.pick(["/lists", world.path()]));
      await hand.commit(hand.button("Resubmit"), submission(turn));
    },
  },
  {
    name: "reviews a list",
    by: ["organizer"],
    weight: (now) => isOn(now) && toReview(now).length > 0 && 1.5,
    async run(turn) {
      const { hand, world, dice } = turn;
      const { id, userId } = dice.pick(toReview(turn));
      const verdict = dice.pick(["approved", "rejected"]);
      await hand.goTo(`${world.path("review")}/${id}`);
      if (verdict === "rejected") {
        await hand.tap("Reject");
        await hand.type("Note to the player", world.unique.name("Fix"));
      }
      await hand.commit(
        verdict === "approved" ? hand.button("Approve") : hand.inSheet("Reject list"),
        {
          subject: `entry/${userId}/list`,
          via: [api.reviewList],
          count: async () =>
            (await world.organizer.call(api.getRegistration, byId(id))).listStatus === verdict,
        },
        () => text(hand.page, /^(Approved|Rejected) .*'s list\.$/).isVisible(),
      );
    },
  },
];

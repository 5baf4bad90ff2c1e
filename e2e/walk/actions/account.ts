import { api } from "../../../core/contracts/api";
import { signIn, signOut } from "../../support";
import type { Action } from "./action";

/** An address gets only so many codes in an hour. */
const MOST_SIGN_INS = 3;

export const accountActions: Action[] = [
  {
    name: "changes their name",
    by: ["organizer", "player"],
    weight: () => 1,
    async run({ hand, user, world }) {
      const name = world.unique.name(user!.name.split(" ")[0]!);
      await hand.goTo("/settings");
      await hand.tap(new RegExp(user!.email));
      await hand.type("Display name", name);
      await hand.commit(hand.inSheet("Save"), {
        subject: `account/${user!.id}`,
        via: [api.updateMe],
        count: async () => (await user!.call(api.getMe)).displayName === name,
      });
    },
  },
  {
    name: "signs out",
    by: ["organizer", "player"],
    // Signing out gives up unsent work, after a warning.
    weight: ({ actor, hasUnsettledWrites }) =>
      !hasUnsettledWrites && actor.signIns < MOST_SIGN_INS && (actor.owner ? 0.4 : 2),
    run: ({ hand }) => signOut(hand.page),
  },
  {
    name: "signs in",
    by: ["visitor"],
    weight: ({ actor }) => (actor.owner ? 20 : actor.signIns < MOST_SIGN_INS && 0.4),
    async run({ hand, actor, world, dice }) {
      // The visitor lends their phone, which gives a player a second device.
      const person = actor.owner ?? dice.pick(world.players);
      hand.notes.push(person.name);
      actor.wifi.heal();
      actor.setPatience(30_000);
      actor.signIns += 1;
      await signIn(hand.page, person);
    },
  },
];

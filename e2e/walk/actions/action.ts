import type { Person } from "../../../server/testing/client";
import type { Actor } from "../actor";
import type { Dice } from "../dice";
import type { Hand } from "../hand";
import type { Scene, World } from "../world";

export type Role = "organizer" | "player" | "visitor";

export interface Situation extends Scene {
  world: World;
  actor: Actor;
  user: Person | null;
  /** Whether a write to this subject has been tapped since the network last settled. */
  isUnsettled(subject: string): boolean;
  /** Whether this actor has tapped any. */
  hasUnsettledWrites: boolean;
  /** From 0 at the walk's start to 1 at its end. */
  progress: number;
}

export interface Turn extends Situation {
  hand: Hand;
  dice: Dice;
}

/** Something that a user does. It reaches its screen by taps, and saves with `hand.commit`. */
export interface Action {
  name: string;
  by: Role[];
  /** How likely it is now, where 1 is ordinary. Nothing if it makes no sense. */
  weight(situation: Situation): number | false | undefined | null;
  run(turn: Turn): Promise<unknown>;
}

export const isOn = ({ tournament: { state } }: Scene) =>
  state === "published" || state === "running";

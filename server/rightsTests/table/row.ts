import type { api } from "../../../core/contracts/api";
import type { Endpoint, RequestOf } from "../../../core/contracts/endpoint";
import { byId } from "../../testing/events";
import type { Audience } from "../roles";
import type { Scene, Stage } from "../scene";

/** Who may make a call, and how to make it so that it succeeds for them. */
export interface Row<E extends Endpoint = Endpoint> {
  may: Audience;
  at: Stage;
  /** May first bring the scene into the state that the call needs. */
  request(scene: Scene): RequestOf<E> | Promise<RequestOf<E>>;
}

export type Rows<Group extends Record<string, Endpoint> = typeof api> = {
  [Name in keyof Group]: Row<Group[Name]>;
};

/** A call that concerns no event. */
export const plain = <const Request = object>(may: Audience, request = {} as Request) =>
  ({ may, at: "none", request: () => request }) as const;

const about =
  (idOf: (scene: Scene) => string) =>
  <Rest = object>(may: Audience, at: Stage, rest = {} as Rest) => ({
    may,
    at,
    request: (scene: Scene) => ({ ...byId(idOf(scene)), ...rest }),
  });

export const onEvent = about((scene) => scene.tournament.id);
export const onRegistration = about((scene) => scene.registrationId);
export const onList = about((scene) => scene.list.id);
export const onRound = about((scene) => scene.roundId);
export const onMatch = about((scene) => scene.matchId);

/** The same row, in a scene that `prepare` has changed first. */
export const after = <Request>(
  prepare: (scene: Scene) => Promise<unknown>,
  row: { may: Audience; at: Stage; request(scene: Scene): Request },
) => ({ ...row, request: (scene: Scene) => prepare(scene).then(() => row.request(scene)) });

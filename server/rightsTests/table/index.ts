import { api } from "../../../core/contracts/api";
import type { Endpoint } from "../../../core/contracts/endpoint";
import type { Role } from "../roles";
import type { Scene } from "../scene";
import { accountRows } from "./accounts";
import { doorRows } from "./door";
import { eventRows } from "./events";
import { identityRows } from "./identity";
import { listRows } from "./lists";
import { playRows } from "./play";
import type { Row, Rows } from "./row";

/** A call without a row does not compile. */
const table: Rows = {
  ...identityRows,
  ...accountRows,
  ...eventRows,
  ...doorRows,
  ...listRows,
  ...playRows,
};

export type CallName = keyof typeof api;

export function callOf(name: CallName) {
  const endpoint: Endpoint = api[name];
  const row: Row = table[name];
  return { name, endpoint, ...row };
}

export const calls = (Object.keys(api) as CallName[]).map(callOf);

/** Makes the call as its row says, as one who may unless another role is named. */
export async function make(scene: Scene, name: CallName, role?: Role) {
  const { endpoint, may, request } = callOf(name);
  const caller = scene.as(role ?? may[scene.access].at(-1) ?? "visitor");
  const response = await caller.send(endpoint, (await request(scene)) as object);
  return { status: response.status, text: await response.text() };
}

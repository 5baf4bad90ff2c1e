import { accountActions } from "./account";
import { eventActions } from "./event";
import { listActions } from "./lists";
import { lookActions } from "./looking";
import { roundActions } from "./rounds";
import { scoreActions } from "./scores";
import { tableActions } from "./table";

export const actions = [
  ...lookActions,
  ...accountActions,
  ...eventActions,
  ...listActions,
  ...roundActions,
  ...scoreActions,
  ...tableActions,
];

import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { transact } from "../../work";
import { findOwnList, pageOfLists } from "./queries";
import { deleteList } from "./remove";
import { createList, updateList } from "./save";

export const listRoutes = [
  handle(api.listLists, ({ context, user, query }) => pageOfLists(context.db, user.id, query)),
  handle(api.getList, ({ context, user, params }) => findOwnList(context.db, user.id, params.id)),
  handle(api.createList, ({ context, user, body }) =>
    transact(context, (work) => createList(work, user.id, body)),
  ),
  handle(api.updateList, ({ context, user, params, body }) =>
    transact(context, (work) => updateList(work, user.id, params.id, body)),
  ),
  handle(api.deleteList, ({ context, user, params, query }) =>
    transact(context, (work) => deleteList(work, user.id, params.id, query.baseHash)),
  ),
];

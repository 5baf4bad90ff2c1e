import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { connect, describeConnection, disconnect } from "./connection";
import { importLists } from "./importLists";
import { retryFailedResults } from "./resultSync";
import { loadSyncedResults } from "./syncQueries";

export const importRoutes = [
  handle(api.getListAccount, ({ context, user }) => describeConnection(context, user.id)),
  handle(api.connectListAccount, async ({ context, user }) => {
    await connect(context, user.id);
    return describeConnection(context, user.id);
  }),
  handle(api.disconnectListAccount, async ({ context, user }) => {
    await disconnect(context.db, user.id);
    return { account: null };
  }),
  handle(api.importLists, async ({ context, user, body }) => ({
    items: await importLists(context, user.id, body),
  })),
  handle(api.listSyncedResults, ({ context, user }) => loadSyncedResults(context, user.id)),
  handle(api.retrySyncedResults, ({ context, user }) => retryFailedResults(context, user.id)),
];

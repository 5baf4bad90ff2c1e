import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { transact } from "../../work";
import { pageOfNotifications } from "./log";
import { loadPrefs, setPref } from "./prefs";

export const notificationRoutes = [
  handle(api.listNotifications, ({ context, user, query }) =>
    pageOfNotifications(context.db, user.id, query),
  ),
  handle(api.listNotificationPrefs, async ({ context, user }) => ({
    items: await loadPrefs(context.db, user.id),
  })),
  handle(api.setNotificationPref, ({ context, user, params, body }) =>
    transact(context, (work) => setPref(work, user.id, { ...params, ...body })),
  ),
  handle(api.registerDevice, ({ context, user, body }) =>
    context.push.registerDevice(body.token, user.id),
  ),
];

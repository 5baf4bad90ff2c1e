import { useEffect, useState } from "react";
import { z } from "zod";
import { api } from "../../core/contracts/api";
import { call } from "../utils/api";
import { onForegroundChange } from "../utils/network";
import { randomId } from "../utils/randomId";
import { session } from "../utils/session";
import { createStoredState } from "../utils/storage";
import {
  type NotificationPermission,
  askPermission,
  readPermission,
} from "../utils/systemNotifications";

const offered = createStoredState({
  key: "device/notificationsOffered",
  schema: z.boolean(),
  initial: false,
});

/** Entering an event is when notifications start to matter. After this, the system's question comes only from Settings. */
export async function offerNotificationsOnce() {
  if (offered.get()) return;
  await offered.update(() => true);
  if ((await readPermission()) === "askable") await askPermission();
}

/** Read again on each return to the app, since the system's settings may have changed it. */
export function useNotificationPermission() {
  const [permission, setPermission] = useState<NotificationPermission>();
  useEffect(() => {
    const read = () => void readPermission().then(setPermission);
    read();
    return onForegroundChange((inForeground) => inForeground && read());
  }, []);
  return { permission, ask: () => askPermission().then(readPermission).then(setPermission) };
}

/** With no push service to issue a token, the app draws its own. It goes with the sign-in. */
const deviceToken = createStoredState({
  key: "deviceToken",
  schema: z.string().nullable(),
  initial: null,
});

async function registerDevice() {
  await deviceToken.loaded;
  const token = deviceToken.get() ?? randomId();
  await deviceToken.update(() => token);
  await call(api.registerDevice, { body: { token } });
}

/** Names this device to the server's push gateway, at each start and each sign-in. */
export function useDeviceRegistration() {
  const sessionToken = session.use(({ token }) => token);
  useEffect(() => {
    // A failure costs nothing now, as notifications also come over the socket.
    if (sessionToken) registerDevice().catch(() => {});
  }, [sessionToken]);
}

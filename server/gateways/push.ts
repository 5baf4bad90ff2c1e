import type { NotificationPayload, NotificationType } from "../../core/contracts/notifications";
import type { Store } from "../db/store";

/** Called only for the types that a user has left on, and after the in-app log has the entry. */
export interface PushGateway {
  registerDevice(token: string, userId: string): Promise<void>;
  send(userId: string, type: NotificationType, payload: NotificationPayload): Promise<void>;
}

/** Reaches the user's open apps over their sockets; each shows a banner of its own. */
export function createLocalPush({ db, bus }: Store): PushGateway {
  return {
    // A socket's sign-in already says whose device it is.
    async registerDevice() {},
    async send(userId, type, payload) {
      const message = { type: "notification", notification: { type, ...payload } } as const;
      const release = await bus.stage(db, [{ kind: "direct", userIds: [userId], message }]);
      release();
    },
  };
}

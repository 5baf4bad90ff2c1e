import type { User } from "../../../core/contracts/accounts";
import type { NotificationSwitch, NotificationType } from "../../../core/contracts/notifications";
import type { Flag, Instant } from "./columns";

export interface AccountTables {
  /** Everyone who can sit at a table: walk-ins and deleted players are rows without an address. */
  users: {
    id: string;
    kind: "account" | "walkIn" | "deleted";
    email: string | null;
    /** The one event of a walk-in who has signed in with a pass. */
    guestOf: string | null;
    displayName: string;
    named: Flag;
    nationality: string | null;
    theme: User["theme"];
    createdAt: Instant;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: Instant };
  signInCodes: {
    email: string;
    length: "short" | "long";
    salt: string;
    codeHash: string;
    /** Short codes tried for the address since this one was made. */
    tries: number;
    expiresAt: Instant;
  };
  allowances: { key: string; used: number; resetsAt: Instant };
  notificationPrefs: { userId: string; type: NotificationSwitch; enabled: Flag };
  notifications: {
    id: string;
    userId: string;
    type: NotificationType;
    title: string;
    body: string;
    path: string;
    createdAt: Instant;
  };
  /** Whom a notification's text names. */
  notificationMentions: { notificationId: string; userId: string };
}

import { api } from "../../../core/contracts/api";
import { anyone, signedIn } from "../roles";
import type { Scene } from "../scene";
import { type Rows, after, plain } from "./row";

const email = "newcomer@example.com";

const connectEveryone = ({ cast }: Scene) =>
  Promise.all(Object.values(cast).map((person) => person.call(api.connectListAccount)));

export const accountRows = {
  getHealth: plain(anyone),
  getCodeDelivery: plain(anyone),
  requestCode: plain(anyone, { body: { email } }),
  signIn: {
    may: anyone,
    at: "none",
    async request({ server }) {
      await server.visitor.call(api.requestCode, { body: { email } });
      return { body: { email, code: server.codeFor(email) } };
    },
  },
  signOut: plain(signedIn),
  getMe: plain(signedIn),
  updateMe: plain(signedIn, { body: { displayName: "Ana", nationality: "PT", theme: "dark" } }),
  deleteMe: plain(signedIn),

  getStats: plain(anyone, { query: {} }),
  getLeaderboard: plain(anyone, { query: {} }),
  getCareer: plain(signedIn),

  listNotifications: plain(signedIn, { query: {} }),
  listNotificationPrefs: plain(signedIn),
  setNotificationPref: plain(signedIn, {
    params: { type: "matchStarted" },
    body: { enabled: false },
  }),
  registerDevice: plain(signedIn, { body: { token: "device" } }),

  getListAccount: plain(signedIn),
  connectListAccount: plain(signedIn),
  disconnectListAccount: after(connectEveryone, plain(signedIn)),
  importLists: after(connectEveryone, plain(signedIn, { body: {} })),
  listSyncedResults: plain(signedIn),
  retrySyncedResults: after(connectEveryone, plain(signedIn)),
} satisfies Partial<Rows>;

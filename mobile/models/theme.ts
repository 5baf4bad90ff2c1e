import { type User, themeSchema } from "../../core/contracts/accounts";
import { api } from "../../core/contracts/api";
import { call } from "../utils/api";
import { session } from "../utils/session";
import { createStoredState } from "../utils/storage";

const chosenHere = createStoredState({
  key: "device/theme",
  schema: themeSchema.nullable(),
  initial: null,
});

/** The device's own choice, or until it has one, the account's. */
export function useThemePreference() {
  const ofAccount = session.use(({ user }) => user?.theme);
  return chosenHere.use() ?? ofAccount ?? "system";
}

export async function chooseTheme(theme: User["theme"]) {
  await chosenHere.update(() => theme);
  // The account's copy only gives other devices their start, so it may fail unnoticed.
  const { token, user } = session.get();
  if (token && !user?.guestOf) await call(api.updateMe, { body: { theme } }).catch(() => {});
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { createUnsent } from "../utils/unsent";

/** What an account has typed and not sent, by the place that it is for. It outlives its screen. */
function createTyped<Value>(
  name: string,
  schema: z.ZodType<Value>,
  options?: { isCounted: boolean },
) {
  const stored = createUnsent(
    name,
    z.object({ userId: z.string(), place: z.string(), text: schema }),
    options,
  );
  const isAt = (place: string) => (item: { place: string }) => item.place === place;
  const get = (place: string) => stored.own().find(isAt(place))?.text;
  return {
    get,
    use: (place: string) => stored.useOwn().find(isAt(place))?.text,
    places: () => stored.own().map(({ place }) => place),
    usePlaces: () => stored.useOwn().map(({ place }) => place),
    /** Nothing, or an empty text, forgets the place. */
    keep: (place: string, text: Value | undefined) =>
      text ? stored.add({ place, text }, isAt(place)) : stored.removeOwn(isAt(place)),
  };
}

/** By list. */
export const pastedText = createTyped("pastedTexts", z.string());

/** Words that may never be sent. Signing out doesn't warn of them. */
const createRemark = (name: string) => createTyped(name, z.string(), { isCounted: false });

/** By the registration whose list is being rejected. */
export const rejectionNotes = createRemark("rejectionNotes");

/** By the registration that asks to submit late: the player's reason, and the staff's answer. */
export const lateReasons = createRemark("lateReasons");
export const answerNotes = createRemark("answerNotes");

/** By tournament. */
export const typedAnnouncements = createRemark("announcements");

/** By the registration that the note is on. */
export const playerNotes = createTyped("playerNotes", z.string());

const settingsSchema = z.record(z.string(), z.unknown());

/** What was changed in an editor, by tournament. */
export const unsavedSettings = createTyped("settings", settingsSchema);

const slipSchema = z.object({
  id: z.string(),
  table: z.string(),
  score: z.object({ vpA: z.number(), vpB: z.number() }),
});
export type SetAsideSlip = z.output<typeof slipSchema>;

/** Paper slips that were typed and not saved, by round. */
export const setAsideSlips = createTyped("slips", z.array(slipSchema));

/** Release 0.1.0 kept an editor's changes with no owner. They go to the stored account. */
export async function adoptUnsavedSettings() {
  const KEY = "unsavedSettings";
  try {
    const text = await AsyncStorage.getItem(KEY);
    if (!text) return;
    const { state } = z
      .object({ state: z.record(z.string(), settingsSchema) })
      .parse(JSON.parse(text));
    for (const [place, changes] of Object.entries(state))
      await unsavedSettings.keep(place, changes);
    await AsyncStorage.removeItem(KEY);
  } catch {
    // It stays where it is, and is tried again at the next start.
  }
}

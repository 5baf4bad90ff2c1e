import { setStringAsync } from "expo-clipboard";

/** Says whether the text reached the clipboard. */
export const copyText = (text: string) => setStringAsync(text).catch(() => false);

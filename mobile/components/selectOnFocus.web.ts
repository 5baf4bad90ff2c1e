import type { TextInputProps } from "react-native";

/** The library's own `selectTextOnFocus` selects a moment later, and so eats a fast first key. */
export const selectOnFocus: Pick<TextInputProps, "onFocus" | "selectTextOnFocus"> = {
  onFocus: ({ target }) => (target as unknown as HTMLInputElement).select(),
};

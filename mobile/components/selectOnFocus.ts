import type { TextInputProps } from "react-native";

/** Typing in the field replaces what it held. */
export const selectOnFocus: Pick<TextInputProps, "onFocus" | "selectTextOnFocus"> = {
  selectTextOnFocus: true,
};

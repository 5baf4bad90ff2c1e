import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ComponentType, type Ref, useContext } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { InsideSheet } from "./sheetLayout";

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet rises above the keyboard only for its library's own input. */
export function Input(props: InputProps) {
  const Control = (
    useContext(InsideSheet) ? BottomSheetTextInput : TextInput
  ) as ComponentType<InputProps>;
  return <Control {...props} />;
}

import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import {
  type ComponentType,
  type Ref,
  useContext,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { TextInput, type TextInputProps } from "react-native";
import { SheetPosition } from "./sheetLayout";

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A sheet rises above the keyboard only for its library's own input. */
const LibraryInput = BottomSheetTextInput as ComponentType<InputProps>;

function SheetInput({ ref, autoFocus, value, onChangeText, ...props }: InputProps) {
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!, []);

  // A sheet that is still on its way up may finish that move, and end behind the keyboard.
  const isUp = useContext(SheetPosition) === "up";
  const [takesFocus] = useState(autoFocus);
  useEffect(() => {
    if (takesFocus && isUp) input.current?.focus();
  }, [takesFocus, isUp]);

  // A value kept outside the sheet arrives one commit late. Shown the old one meanwhile, the
  // native field would be set back, and lose its caret or a fast next key.
  const [justTyped, setJustTyped] = useState<string>();
  useLayoutEffect(() => setJustTyped(undefined), [justTyped]);

  return (
    <LibraryInput
      {...props}
      ref={input}
      value={value === undefined ? undefined : (justTyped ?? value)}
      onChangeText={(text) => {
        setJustTyped(text);
        onChangeText?.(text);
      }}
    />
  );
}

export function Input(props: InputProps) {
  return useContext(SheetPosition) ? <SheetInput {...props} /> : <TextInput {...props} />;
}

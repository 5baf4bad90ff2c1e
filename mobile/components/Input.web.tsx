import type { MouseEvent } from "react";
import { TextInput } from "react-native";
import type { InputProps } from "./Input";

const selectAll = (field: HTMLInputElement) => field.setSelectionRange(0, field.value.length);

/** Left to itself, the click that focuses a field ends in WebKit by replacing any selection. */
function focusWithoutCaret(event: MouseEvent<HTMLInputElement>) {
  if (document.activeElement === event.currentTarget) return;
  event.preventDefault();
  event.currentTarget.focus();
}

/** The library's own `selectTextOnFocus` selects a moment later, and so eats a fast first key. */
export function Input({ selectTextOnFocus, ...props }: InputProps) {
  if (!selectTextOnFocus) return <TextInput {...props} />;
  return (
    <TextInput
      {...props}
      {...{ onMouseDown: focusWithoutCaret }}
      onFocus={(event) => {
        selectAll(event.target as unknown as HTMLInputElement);
        props.onFocus?.(event);
      }}
    />
  );
}

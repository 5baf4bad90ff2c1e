import { type Ref, useImperativeHandle, useRef } from "react";
import { View, type ViewProps } from "react-native";
import { size } from "./theme";

type Measured = Pick<HTMLElement, "clientWidth" | "clientHeight">;

/**
 * A browser gives the rows of a covered screen no height. FlashList would believe it, and then
 * draw either every row or, for good, none. So a covered row reports the height that it last had.
 */
export function ListCell({ ref, ...cell }: ViewProps & { ref?: Ref<Measured> }) {
  const element = useRef<View & HTMLElement>(null);
  useImperativeHandle(ref, () => {
    let height: number = size.row;
    return {
      get clientWidth() {
        return element.current?.clientWidth ?? 0;
      },
      get clientHeight() {
        if (element.current?.offsetParent) height = element.current.clientHeight;
        return height;
      },
    };
  }, []);
  return <View ref={element} {...cell} />;
}

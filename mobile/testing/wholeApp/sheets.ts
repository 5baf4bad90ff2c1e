import BottomSheet from "@gorhom/bottom-sheet";
import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";

export const SHEET_HEIGHT = 400;

const measured = new WeakSet<ReactTestInstance>();

const sheets = () => screen.UNSAFE_root.findAllByType(BottomSheet.type);

/** Nothing is laid out under Jest, and a sheet waits below the screen until it knows its sizes. */
export function measureSheets() {
  const { width, height } = Dimensions.get("window");
  for (const sheet of sheets().filter((each) => !measured.has(each))) {
    const [frame] = sheet.findAll(({ type, props }) => typeof type === "string" && props.onLayout);
    const [content] = sheet.findAll(
      ({ type, props }) => typeof type === "string" && props.onContentSizeChange,
    );
    frame?.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width, height } } });
    content?.props.onContentSizeChange(width, SHEET_HEIGHT);
    measured.add(sheet);
  }
}

/** How far the top of the newest sheet is from the bottom of the window. */
export function sheetRise() {
  const [body] = sheets()
    .at(-1)!
    .findAll(({ props }) => !!props.jestAnimatedStyle?.value?.transform);
  const [{ translateY }] = body!.props.jestAnimatedStyle.value.transform;
  return Dimensions.get("window").height - translateY;
}

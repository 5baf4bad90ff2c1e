/** @jest-environment ./testing/wholeApp/environment.mjs */
import { act, screen } from "@testing-library/react-native";
import {
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  Modal,
  Platform,
  TextInput,
} from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { api } from "../../../core/contracts/api";
import { screenPaths } from "../../../core/screenPaths";
import { backstage, button, field, launch, server, tap, until } from "../../testing/wholeApp";
import { SHEET_HEIGHT, sheetRise } from "../../testing/wholeApp/sheets";

const KEYBOARD_HEIGHT = 300;

async function openScoreSheet() {
  const { ana, match } = await backstage.matchAtTableOne(server);
  await ana.call(api.startMatch, backstage.byId(match.id));
  await launch(ana, screenPaths.match(match.id));
  await tap("Finish game");
  await tap("Report score");
}

const risenTo = (height: number) => until(`a sheet ${height} high`, () => sheetRise() === height);

test("the score sheet opens, then takes the focus, then rises above the keyboard", async () => {
  const risesAtFocus: number[] = [];
  jest.mocked(TextInput.prototype.focus).mockImplementation(() => risesAtFocus.push(sheetRise()));
  await openScoreSheet();
  await until("the focus", () => risesAtFocus.length > 0);
  expect(risesAtFocus).toEqual([SHEET_HEIGHT]);
  const input = await field("VP for Ana");
  expect(jest.mocked(TextInput.prototype.focus).mock.contexts).toMatchObject([
    { props: { "aria-label": "VP for Ana" } },
  ]);

  const screenY = Dimensions.get("screen").height - KEYBOARD_HEIGHT;
  act(() => {
    input.props.onFocus({ nativeEvent: { target: 1 } });
    DeviceEventEmitter.emit(Platform.OS === "ios" ? "keyboardWillShow" : "keyboardDidShow", {
      endCoordinates: { height: KEYBOARD_HEIGHT, screenY },
      duration: 0,
      easing: "keyboard",
    });
  });
  await risenTo(SHEET_HEIGHT + KEYBOARD_HEIGHT);
});

test("a sheet is in the app's own window, hides the screen from readers, and closes on Back", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await openScoreSheet();
  await risenTo(SHEET_HEIGHT);
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay)).toEqual([]);
  expect(screen.queryByRole("button", { name: "Back" })).toBeNull();

  // Android asks the newest listener first.
  const [, goBack] = listen.mock.lastCall!;
  act(() => void expect(goBack({ type: "hardwareBackPress", timeStamp: 0 })).toBe(true));
  await button("Report score");
  await until("the sheet to go", () => !screen.queryByLabelText("VP for Ana", { hidden: true }));
});

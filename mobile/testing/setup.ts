import "./quietConsole";

// React records a stack for each element, and Jest's hundred frames make that slow.
Error.stackTraceLimit = 12;

// Stand-ins for the libraries that need a phone.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("expo-crypto", () => require("./crypto"));
jest.mock("expo-notifications", () => require("./notifications"));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("expo-clipboard", () => ({
  getStringAsync: jest.fn(async () => ""),
  setStringAsync: jest.fn(async () => true),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The iOS control is one native view; the library's JavaScript version has segments to press.
jest.mock("@react-native-segmented-control/segmented-control", () =>
  require("@react-native-segmented-control/segmented-control/js/SegmentedControl.js"),
);

// Nothing is laid out under Jest, so the list is told the size of a phone and of a row.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(64),
  };
});

if ("backstage" in globalThis) {
  // The whole app's sheets really move, which the router's test library would mock away.
  require("expo-router/testing-library");
  jest.dontMock("react-native-reanimated");
  // The source, which Metro takes too. The compiled copy's worklets don't run.
  jest.doMock("@gorhom/bottom-sheet", () => require("@gorhom/bottom-sheet/src"));
  // Sheets look for the native view of their content.
  jest.spyOn(require("react-native"), "findNodeHandle", "get").mockReturnValue(() => 1);
} else {
  jest.doMock("@gorhom/bottom-sheet", () => require("./bottomSheet"));
  // Only a sheet's backdrop uses it, and it is hundreds of modules for each file to load.
  jest.doMock("react-native-reanimated", () => ({}));
  jest.doMock("expo-router", () => require("./router").expoRouter);
}

// The default of one second is too little on a busy machine. A passing test never waits it out.
require("@testing-library/react-native").configure({ asyncUtilTimeout: 10_000 });

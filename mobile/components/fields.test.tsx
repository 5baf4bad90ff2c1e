import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { Platform } from "react-native";
import { NumberField, SearchSelectField, Segments, SelectField, SwitchRow } from ".";
import { chooseOption } from "../testing/chooseOption";
import { pressNow } from "../testing/press";
import { renderScreen } from "../testing/renderScreen";
import { DateTimeField } from "../views/editor/DateTimeField";

const factions = [
  { value: "necrons", label: "Necrons" },
  { value: "tau", label: "T’au Empire" },
];

describe("NumberField", () => {
  function Price({ onChange }: { onChange: (value: number | null) => void }) {
    const [value, setValue] = useState<number | null>(5);
    const change = (next: number | null) => {
      setValue(next);
      onChange(next);
    };
    return <NumberField decimal label="Price" value={value} onChange={change} />;
  }

  test.each([
    ["12.", 12],
    ["12,50", 12.5],
    [" 7 ", 7],
    ["", null],
    ["2,000", NaN],
    ["1e3", NaN],
  ])("reads %j as %s and keeps what was typed", (text, value) => {
    const onChange = jest.fn();
    renderScreen(<Price onChange={onChange} />);
    fireEvent.changeText(screen.getByLabelText("Price"), text);
    expect(onChange).toHaveBeenLastCalledWith(value);
    expect(screen.getByLabelText("Price")).toHaveDisplayValue(text);
  });

  test("follows a value that changes from outside", () => {
    renderScreen(<NumberField label="Points" value={1} onChange={jest.fn()} />);
    screen.rerender(<NumberField label="Points" value={2000} onChange={jest.fn()} />);
    expect(screen.getByLabelText("Points")).toHaveDisplayValue("2000");
  });
});

test.each([
  ["TAU", "T’au Empire", "tau"],
  [" Squats ", "Use “Squats”", "Squats"],
])("searching a long list for %j offers %s", (query, offer, value) => {
  const onChange = jest.fn();
  renderScreen(
    <SearchSelectField
      allowTyped
      label="Faction"
      options={factions}
      value={null}
      onChange={onChange}
    />,
  );
  pressNow("Faction, Choose");
  fireEvent.changeText(screen.getByLabelText("Search"), query);
  expect(screen.queryByText("Necrons")).toBeNull();
  pressNow(offer);
  expect(onChange).toHaveBeenCalledWith(value);
  expect(screen.queryByLabelText("Search")).toBeNull();
});

test("a select gives back the option's own value", () => {
  const onChange = jest.fn();
  const options = [1000, 2000].map((value) => ({ value, label: `${value} points` }));
  renderScreen(<SelectField label="Size" options={options} value={1000} onChange={onChange} />);
  chooseOption("Size", 2000);
  expect(onChange).toHaveBeenCalledWith(2000);
});

test("segments and switches are found by their names", () => {
  const onChange = jest.fn();
  renderScreen(
    <>
      <Segments options={factions} value="necrons" onChange={onChange} />
      <SwitchRow title="Public" value={false} onChange={onChange} />
    </>,
  );
  expect(screen.getByRole("button", { name: "Necrons" })).toBeSelected();
  pressNow("T’au Empire");
  fireEvent(screen.getByRole("switch", { name: "Public" }), "valueChange", true);
  expect(onChange.mock.calls).toEqual([["tau"], [true]]);
});

test("a date is shown and picked on the event's clock", () => {
  const onChange = jest.fn();
  const picked = new Date("2027-03-02T15:30:00Z");
  const zone = { timeZoneName: "UTC" };
  renderScreen(
    <DateTimeField
      label="Starts"
      timeZone="Asia/Tokyo"
      value="2027-03-01T00:15:00Z"
      onChange={onChange}
    />,
  );
  const open = jest.mocked(DateTimePickerAndroid.open);
  open.mockImplementation(({ onValueChange }) =>
    onValueChange?.({ nativeEvent: { timestamp: +picked, utcOffset: 0 } }, picked),
  );

  pressNow(/Starts, .*9:15/);
  if (Platform.OS === "ios") {
    fireEvent(screen.UNSAFE_getByProps(zone), "valueChange", {}, picked);
    pressNow("Done");
  } else {
    expect(open.mock.calls).toMatchObject([
      [{ mode: "date", ...zone }],
      [{ mode: "time", ...zone }],
    ]);
  }
  expect(onChange.mock.calls).toEqual([["2027-03-02T06:30:00.000Z"]]);
});

import { fireEvent, screen } from "@testing-library/react-native";
import { createContext, useContext, useState } from "react";
import { Button, Sheet, Text, useAnnounce } from ".";
import { renderScreen } from "../testing/renderScreen";

const press = (name: string) => fireEvent.press(screen.getByRole("button", { name }));

const Table = createContext(0);

function Body({ onUndo }: { onUndo?: () => void }) {
  const [taps, setTaps] = useState(0);
  const announce = useAnnounce();
  const action = onUndo && { title: "Undo", onPress: onUndo };
  return (
    <>
      <Text>Table {useContext(Table)}</Text>
      <Button title={`${taps} taps`} onPress={() => setTaps(taps + 1)} />
      <Button title="Save" onPress={() => announce({ message: "Saved", action })} />
    </>
  );
}

function Owner({ onUndo }: { onUndo?: () => void }) {
  const [visible, setVisible] = useState(false);
  return (
    <Table value={12}>
      <Button title="Open" onPress={() => setVisible(true)} />
      <Sheet title="Score" visible={visible} onClose={() => setVisible(false)}>
        <Body onUndo={onUndo} />
      </Sheet>
    </Table>
  );
}

beforeEach(() => jest.useFakeTimers());

test("a sheet sees its owner's context, and starts afresh each time that it opens", () => {
  renderScreen(<Owner />);
  expect(screen.queryByText("Score")).toBeNull();
  press("Open");
  expect(screen.getByText("Table 12")).toBeOnTheScreen();
  press("0 taps");
  press("Close");
  expect(screen.queryByText("Score")).toBeNull();
  press("Open");
  expect(screen.getByText("0 taps")).toBeOnTheScreen();
});

test("a banner shows once over a sheet, and outlives it", () => {
  const onUndo = jest.fn();
  renderScreen(<Owner onUndo={onUndo} />);
  press("Open");
  press("Save");
  expect(screen.getAllByText("Saved")).toHaveLength(1);
  press("Close");
  press("Undo");
  expect(onUndo).toHaveBeenCalledTimes(1);
});

import { fireEvent, screen } from "@testing-library/react-native";
import { createContext, useContext, useState } from "react";
import { TextInput } from "react-native";
import { Button, Sheet, Text, TextField, useAnnounce } from ".";
import { pressNow } from "../testing/press";
import { renderScreen } from "../testing/renderScreen";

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
  pressNow("Open");
  expect(screen.getByText("Table 12")).toBeOnTheScreen();
  pressNow("0 taps");
  pressNow("Close");
  expect(screen.queryByText("Score")).toBeNull();
  pressNow("Open");
  expect(screen.getByText("0 taps")).toBeOnTheScreen();
});

test("a banner shows once over a sheet, and outlives it", () => {
  const onUndo = jest.fn();
  renderScreen(<Owner onUndo={onUndo} />);
  pressNow("Open");
  pressNow("Save");
  expect(screen.getAllByText("Saved")).toHaveLength(1);
  pressNow("Close");
  pressNow("Undo");
  expect(onUndo).toHaveBeenCalledTimes(1);
});

test("a field whose value is kept outside its sheet is never set back while typing", () => {
  function Form() {
    const [name, setName] = useState("A");
    return (
      <Sheet visible title="Name" onClose={() => {}}>
        <TextField label="Player" value={name} onChange={(text) => setName(text.slice(0, 2))} />
      </Sheet>
    );
  }
  renderScreen(<Form />);
  const { render } = TextInput.prototype;
  const draw = jest.spyOn(TextInput.prototype, "render");
  const shown: unknown[] = [];
  draw.mockImplementation(function (this: TextInput) {
    shown.push(this.props.value);
    return render.call(this);
  });
  fireEvent.changeText(screen.getByLabelText("Player"), "An");
  expect(new Set(shown)).toEqual(new Set(["An"]));
  draw.mockRestore();

  fireEvent.changeText(screen.getByLabelText("Player"), "Ann");
  expect(screen.getByLabelText("Player")).toHaveDisplayValue("An");
});

import { fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { GroupedList, Screen, Text } from ".";
import { renderScreen } from "../testing/renderScreen";

test("Back leads to the parent when a link opened the screen", () => {
  renderScreen(<Screen title="Roster" parent="/events/7" />);
  const back = screen.getByRole("button", { name: "Back" });
  fireEvent.press(back);
  expect(router.back).toHaveBeenCalledTimes(1);

  jest.mocked(router.canGoBack).mockReturnValueOnce(false);
  fireEvent.press(back);
  expect(router.replace).toHaveBeenCalledWith("/events/7");
});

test("a list tells each row where its section begins and ends", async () => {
  renderScreen(
    <GroupedList
      items={["A1", "A2", "A3", "B1"]}
      keyOf={(item) => item}
      sectionOf={(item) => item.charAt(0)}
      renderItem={(item, { first, last }) => (
        <Text>{`${first ? "(" : ""}${item}${last ? ")" : ""}`}</Text>
      )}
    />,
  );
  const lines = (await screen.findAllByText(/[AB]/)).map((line) => line.props.children);
  expect(lines).toEqual(["A", "(A1", "A2", "A3)", "B", "(B1)"]);
});

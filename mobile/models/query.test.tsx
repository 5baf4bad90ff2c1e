import { screen } from "@testing-library/react-native";
import { api } from "../../core/contracts/api";
import { Text } from "../components";
import { answer } from "../testing/calls";
import { renderScreen } from "../testing/renderScreen";
import { useConnection } from "../utils/socket";
import { useAnnouncement } from "./desk";

const Reader = () => <Text>{useAnnouncement("winter")}</Text>;

test.each([
  ["live", 1],
  ["reconnecting", 2],
] as const)(
  "while %s, two screens that show one reply fetch it %i times",
  async (status, times) => {
    useConnection.setState(status, true);
    const server = answer(api.getAnnouncement, () => ({ text: "Lunch" }));
    const readers = (count: number) => (
      <>
        {[...Array(count).keys()].map((key) => (
          <Reader key={key} />
        ))}
      </>
    );
    renderScreen(readers(1));
    await screen.findByText("Lunch");
    screen.rerender(readers(2));
    await screen.findAllByText("Lunch");
    expect(server).toHaveBeenCalledTimes(times);
  },
);

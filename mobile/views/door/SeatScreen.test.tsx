import { screen } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import { registrationWith, tournamentWith } from "../../../core/events/testing";
import { answer, signInAs } from "../../testing/calls";
import { renderScreen } from "../../testing/renderScreen";
import { SeatScreen } from "./SeatScreen";

test.each([false, true])("a guest is asked to check in unless they are: %s", async (checkedIn) => {
  await signInAs({ email: "", guestOf: "open" });
  answer(api.getTournament, () =>
    tournamentWith({ myRegistration: registrationWith({ checkedIn }) }),
  );
  renderScreen(<SeatScreen />, { params: { id: "open" } });
  await screen.findByText(/Your table shows here/);
  expect(screen.queryAllByText(/You aren't checked in/)).toHaveLength(checkedIn ? 0 : 1);
});

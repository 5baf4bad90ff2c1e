import { screen } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import { asStaff, registrationWith, tournamentWith } from "../../../core/events/testing";
import { UNTIL_ROUND_ONE } from "../../../core/registrations/holds";
import { answer, signInAs } from "../../testing/calls";
import { renderScreen } from "../../testing/renderScreen";
import { TicketsScreen } from "./TicketsScreen";

const unpaid = (displayName: string, holdExpiresAt: string | null) => ({
  registration: registrationWith({ id: displayName, paymentStatus: "pending", holdExpiresAt }),
  displayName,
  payment: null,
  reference: "",
  due: null,
});

test("a held seat, which isn't paired, stands above a player who plays and owes", async () => {
  await signInAs({ id: "olivia" });
  answer(api.getTournament, () =>
    tournamentWith({ priceMinor: 2000, currency: "USD", ...asStaff("owner") }),
  );
  answer(api.listTickets, () => ({ items: [unpaid("Ann", null), unpaid("Bo", UNTIL_ROUND_ONE)] }));
  renderScreen(<TicketsScreen />, { params: { id: "open" } });
  const shown = await screen.findAllByText(/^(Ann|Bo|Seat held|Owes ticket)$/);
  expect(shown.map(({ children }) => children[0])).toEqual([
    "Bo",
    "Seat held",
    "Ann",
    "Owes ticket",
  ]);
});

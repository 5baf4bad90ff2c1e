import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import { registrationWith, tournamentWith } from "../../../core/events/testing";
import { answer, signInAs } from "../../testing/calls";
import { pressNow } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { CheckoutScreen } from "./CheckoutScreen";

const price = { priceMinor: 2000, currency: "USD" };

async function checkOutWith(code: string) {
  await signInAs();
  let registration = registrationWith({
    paymentStatus: "pending",
    holdExpiresAt: "2100-01-01T00:00:00Z",
  });
  const ticket = () => ({
    registration,
    displayName: "Ada",
    payment: null,
    reference: "ADA-SEAT",
    due: null,
  });
  answer(api.getTournament, () =>
    tournamentWith({ ...price, payment: "gateway", myRegistration: registration }),
  );
  answer(api.getTicket, ticket);
  const pay = answer(api.payTicket, () => {
    registration = registrationWith({ paymentStatus: "paid" });
    return ticket();
  });
  renderScreen(<CheckoutScreen />, { params: { id: "open" } });
  fireEvent.changeText(await screen.findByLabelText("Coupon code"), code);
  return pay;
}

test("a typed coupon is applied before anything is paid, and the total seen is the one sent", async () => {
  answer(api.quoteTicket, () => ({
    ...price,
    totalMinor: 1000,
    couponCode: "HALF",
    percentOff: 50,
  }));
  const pay = await checkOutWith("half");
  pressNow("Pay with wallet");
  await screen.findByText(/10\.00/);
  expect(pay).not.toHaveBeenCalled();

  pressNow("Pay with wallet");
  await screen.findByText("You're in");
  expect(pay.mock.calls[0]?.[0].body).toEqual({
    method: "wallet",
    couponCode: "half",
    totalMinor: 1000,
  });
});

test("a total of 0 offers no way to pay", async () => {
  answer(api.quoteTicket, () => ({
    ...price,
    totalMinor: 0,
    couponCode: "GUEST",
    percentOff: 100,
  }));
  await checkOutWith("guest");
  pressNow("Apply");
  await screen.findByRole("button", { name: "Get my ticket" });
  expect(screen.queryByText("Pay by card")).toBeNull();
});

test("a coupon that is used up between Apply and Pay says so once", async () => {
  const message = "This coupon has been used up.";
  const refuse = () => {
    throw new Refusal("couponExhausted", message, "couponCode");
  };
  answer(api.quoteTicket, () => ({
    ...price,
    totalMinor: 1000,
    couponCode: "HALF",
    percentOff: 50,
  }));
  await checkOutWith("half");
  pressNow("Apply");
  await screen.findByText(/10\.00/);
  answer(api.payTicket, refuse);
  const quote = answer(api.quoteTicket, refuse);
  pressNow("Pay by card");
  await screen.findByText(message);
  expect(screen.queryByText(/10\.00/)).toBeNull();

  pressNow("Apply");
  await waitFor(() => expect(quote).toHaveBeenCalled());
  expect(await screen.findAllByText(message)).toHaveLength(1);
});

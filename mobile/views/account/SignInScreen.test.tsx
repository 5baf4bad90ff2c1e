import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import { signInLink } from "../../../core/signInCode";
import { answer, signInAs } from "../../testing/calls";
import { press } from "../../testing/press";
import { renderScreen } from "../../testing/renderScreen";
import { session } from "../../utils/session";
import { SignInScreen } from "./SignInScreen";

const user = {
  id: "zoe",
  email: "zoe@example.com",
  displayName: "Player 1234",
  nationality: null,
  theme: "system",
  named: false,
  createdAt: "2027-01-01T00:00:00.000Z",
} as const;

async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function reachCodeStep() {
  const requested = answer(api.requestCode, () => {});
  renderScreen(<SignInScreen />, { params: { from: "/lists" } });
  await type("E-mail address", " Zoe@Example.com");
  await press("Send code");
  await screen.findByText(/on their way to zoe@example.com/);
  return requested;
}

beforeEach(() => jest.clearAllMocks());

test("a first sign-in takes a pasted code, a name and a country, then goes back", async () => {
  const signIn = answer(api.signIn, () => ({ token: "new", user }));
  answer(api.updateMe, ({ body }) => ({ ...user, ...body, named: true }));
  await reachCodeStep();
  await type("Code", "Your sign-in code is 012 345");
  await type("Display name", "Zoë");
  expect(signIn.mock.calls).toMatchObject([[{ body: { email: user.email, code: "012345" } }]]);

  await press("Continue");
  await screen.findByText("Choose your country.");
  expect(router.back).not.toHaveBeenCalled();
  await press(/^Nationality/);
  await type("Search", "cote");
  await press(/Ivoire/);
  await press("Continue");
  await waitFor(() => expect(router.back).toHaveBeenCalledTimes(1));
  expect(session.get().user).toMatchObject({ displayName: "Zoë", nationality: "CI" });
});

test("a guest who signs in is not asked for their name again", async () => {
  await signInAs({ id: "guest", email: "", displayName: "Zoë", guestOf: "event-1" });
  answer(api.signIn, () => ({ token: "new", user }));
  await reachCodeStep();
  await type("Code", "012345");
  expect(await screen.findByLabelText("Display name")).toHaveDisplayValue("Zoë");
});

test("after a wrong code, a new one can be sent or the address changed", async () => {
  answer(api.signIn, () => {
    throw new Refusal("wrongCode", "That code is not right.");
  });
  const requested = await reachCodeStep();
  await type("Code", "111111");
  await screen.findByText("That code is not right.");

  await press("Send a new code");
  await screen.findByText(/A new code is on its way/);
  expect(requested).toHaveBeenCalledTimes(2);
  await press("Change address");
  expect(await screen.findByLabelText("E-mail address")).toHaveDisplayValue(user.email);
});

test("a pasted line, link or long code is read whole, and unclear text uses no try", async () => {
  const signIn = answer(api.signIn, () => {
    throw new Refusal("wrongCode", "That code is not right.");
  });
  await reachCodeStep();
  await type("Code", "092422 or 111111");
  await screen.findByText(/doesn't hold one clear code/);
  const long = "01234567890123456789";
  for (const pasted of [
    "Sign-in code for zoe2@example.com: 092422",
    signInLink("http://10.0.0.2:3000", user.email, long),
  ]) {
    await type("Code", pasted);
    await screen.findByText("That code is not right.");
  }
  expect(signIn.mock.calls).toMatchObject([
    [{ body: { code: "092422" } }],
    [{ body: { code: long } }],
  ]);
});

test("whoever is refused a new code can still enter the one that they have", async () => {
  answer(api.requestCode, () => {
    throw new Refusal("rateLimited", "Many codes were sent to this address.");
  });
  renderScreen(<SignInScreen />);
  await type("E-mail address", user.email);
  await press("Send code");
  await screen.findByText("Many codes were sent to this address.");
  await press("I have a code");
  expect(await screen.findByLabelText("Code")).toBeOnTheScreen();
  expect(screen.queryByText(/on their way/)).toBeNull();
});

test("a bad address and a dead network are each named, and the text stays", async () => {
  renderScreen(<SignInScreen />);
  await type("E-mail address", "zoe");
  await press("Send code");
  await screen.findByText("Enter an e-mail address.");
  await type("E-mail address", user.email);
  await press("Send code");
  await screen.findByText("You're offline.");
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(user.email);
});

test("a server that sends no mail says where the code is", async () => {
  answer(api.getCodeDelivery, () => ({ mailed: false }));
  answer(api.requestCode, () => {});
  renderScreen(<SignInScreen />);
  await type("E-mail address", user.email);
  await press("Send code");
  expect(await screen.findByText(/printed in its terminal/)).toBeOnTheScreen();
});

test.each([
  ["/events/e-1/checkout", "/events/e-1/checkout"],
  ["https://example.com", "/"],
  ["//example.com", "/"],
  ["/\\example.com", "/"],
  ["/sign-in", "/"],
])("opened by a link from %s, it ends at %s", async (from, path) => {
  jest.mocked(router.canGoBack).mockReturnValueOnce(false);
  await signInAs();
  renderScreen(<SignInScreen />, { params: { from } });
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith(path));
});

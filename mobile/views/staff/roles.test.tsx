import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { api } from "../../../core/contracts/api";
import { asStaff, tournamentWith } from "../../../core/events/testing";
import type { Role } from "../../../core/rights";
import { answer, signInAs } from "../../testing/calls";
import { renderScreen } from "../../testing/renderScreen";
import { EditEventScreen } from "../editor/EditorScreens";
import { InviteScreen } from "../events/InviteScreen";
import { RequestsScreen } from "../events/RequestsScreen";
import { StaffTools } from "../events/StaffTools";
import { LogScreen } from "../log/LogScreen";
import { RosterScreen } from "../roster/RosterScreen";
import { TicketsScreen } from "../tickets/TicketsScreen";
import { StaffScreen } from "./StaffScreen";

const eventFor = (role: Role | null) =>
  tournamentWith({ state: "running", access: "request", ...asStaff(role) });

function open(Page: () => React.ReactNode, role: Role | null) {
  answer(api.getTournament, () => eventFor(role));
  renderScreen(<Page />, { params: { id: "open" } });
}

beforeEach(() => signInAs());

const ofJudge = ["Round control", "Roster", "Venue board", "List review", "Log"];
const ofOrganizer = [
  ...ofJudge,
  "Requests",
  "Battlefield",
  "Tickets and coupons",
  "Invite",
  "Edit",
  "Duplicate",
];

test.each([
  ["judge", ofJudge],
  ["organizer", ofOrganizer],
  ["owner", [...ofOrganizer, "Staff"]],
] as const)("the %s sees exactly their tools", async (role, tools) => {
  renderScreen(<StaffTools tournament={eventFor(role)} />);
  expect(await screen.findAllByRole("button")).toHaveLength(tools.length);
  for (const name of tools) expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

test.each([
  ["the editor", "judge", EditEventScreen],
  ["invitations", "judge", InviteScreen],
  ["requests", "judge", RequestsScreen],
  ["tickets", "judge", TicketsScreen],
  ["the staff", "organizer", StaffScreen],
  ["the roster", null, RosterScreen],
  ["the log", null, LogScreen],
] as const)("the address of %s opens nothing for the role %s", async (_name, role, Page) => {
  open(Page, role);
  expect(await screen.findByText(/^Only .* can open this$/)).toBeOnTheScreen();
});

test("an organizer edits the event, but can't cancel it", async () => {
  open(EditEventScreen, "organizer");
  await screen.findByRole("button", { name: "Save" });
  expect(screen.queryByText("Cancel tournament")).toBeNull();
});

test("the invitation of somebody who withdrew can be revoked, and a seated player's can't", async () => {
  const accepted = { status: "accepted", mail: "delivered" } as const;
  answer(api.listInvitations, () => ({
    items: [
      { ...accepted, id: "gone", email: "gone@example.com", left: true },
      { ...accepted, id: "seated", email: "seated@example.com", left: false },
    ],
  }));
  const revoke = answer(api.revokeInvitation, () => undefined);
  open(InviteScreen, "organizer");
  fireEvent.press(await screen.findByRole("button", { name: /^Revoke/ }));
  await waitFor(() => expect(revoke.mock.calls).toMatchObject([[{ params: { id: "gone" } }]]));
});

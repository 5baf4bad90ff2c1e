import type { Page } from "@playwright/test";
import { api } from "../core/contracts/api";
import {
  byId,
  eventWithPlayers,
  inDays,
  publishEvent,
  tournamentBody,
} from "../server/testing/events";
import { publishNextRound } from "../server/testing/rounds";
import { button, expect, field, test, text } from "./support";

const confirm = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

test("a fifth player is refused by an event for four", async ({ server, device }) => {
  const organizer = await device(await server.signUp("Olivia"));
  await expect(text(organizer, "No tournaments yet")).toBeVisible();
  await button(organizer, "Create").click();
  await field(organizer, "Name").fill("Club Night");
  await field(organizer, "Player limit").fill("4");
  await button(organizer, "Save").click();
  await button(organizer, "Publish").click();
  await expect(button(organizer, "Publish")).toBeHidden();

  for (const name of ["Ann", "Bob", "Cat", "Dan", "Eve"]) {
    const player = await device(await server.signUp(name));
    await button(player, /Club Night/).click();
    await button(player, "Join").click();
    await expect(
      text(player, name === "Eve" ? "Tournament full." : "You're registered"),
    ).toBeVisible();
  }
  await expect(text(organizer, "4 of 4 players")).toBeVisible();
  await expect(text(organizer, "Dan")).toBeVisible();
});

test("the editor saves every field, in the event's own time zone", async ({ server, device }) => {
  const olivia = await server.signUp("Olivia");
  const page = await device(olivia, "/events/new", { timezoneId: "Europe/London" });
  await field(page, "Player limit").fill("300");
  await button(page, "Save").click();
  await expect(text(page, "Fill this in.")).toBeVisible();
  await expect(text(page, "Enter a whole number from 2 to 256.")).toBeVisible();

  await field(page, "Name").fill("Tokyo Masters");
  await field(page, "Description").fill("Bring dice.");
  await field(page, "Access").selectOption({ label: "Request to join" });
  await field(page, "Venue").fill("Akiba Hall");
  await field(page, "Start").fill("2035-03-03T09:00");
  await field(page, "List deadline").fill("2035-03-01T23:00");
  await button(page, /^Time zone/).click();
  await page.getByRole("dialog").getByRole("searchbox").fill("tokyo");
  await button(page, "Asia/Tokyo").click();
  await field(page, "Player limit").fill("24");
  await field(page, "Rounds").fill("5");
  await field(page, "Win").fill("4");
  await field(page, "Ticket price").fill("2500");
  await field(page, "Currency").selectOption("JPY");
  await button(page, "Save").click();

  await expect(text(page, /9:00.*GMT\+9/)).toBeVisible();
  const { items } = await olivia.call(api.listTournaments, { query: { scope: "organizing" } });
  expect(items).toMatchObject([
    {
      state: "draft",
      description: "Bring dice.",
      access: "request",
      venue: "Akiba Hall",
      startAt: "2035-03-03T00:00:00.000Z",
      registrationDeadline: "2035-03-03T00:00:00.000Z",
      listDeadline: "2035-03-01T14:00:00.000Z",
      playerLimit: 24,
      roundCount: 5,
      scoring: { win: 4 },
      priceMinor: 2500,
      currency: "JPY",
    },
  ]);
});

test("an edit is refused beside its field, and unsaved text isn't lost unasked", async ({
  server,
  device,
}) => {
  const { organizer, tournament } = await eventWithPlayers(server, 3);
  for (const byLink of [false, true]) {
    const page = await device(organizer, `/events/${tournament.id}/edit`);
    // A link leaves no screen behind the editor.
    if (byLink) await page.reload();
    await field(page, "Player limit").fill("2");
    await button(page, "Save").click();
    await expect(text(page, /3 seats are taken/)).toBeVisible();

    await button(page, "Back").click();
    await confirm(page, "Keep editing");
    await expect(field(page, "Player limit")).toHaveValue("2");
    await button(page, "Back").click();
    await confirm(page, "Discard");
    await expect(text(page, "3 of 256 players")).toBeVisible();
  }
});

test("a player sees a cancellation at once, and a deleted draft is gone", async ({
  server,
  device,
}) => {
  const { organizer, tournament, player } = await eventWithPlayers(server, ["Ann"]);
  const ann = await device(player("Ann"), `/events/${tournament.id}`);
  await expect(text(ann, "You're registered")).toBeVisible();
  const editor = await device(organizer, `/events/${tournament.id}/edit`);
  await button(editor, "Cancel tournament").click();
  await confirm(editor, "Cancel tournament");
  await expect(text(ann, /The organizer cancelled/)).toBeVisible();

  await organizer.call(api.createTournament, { body: tournamentBody({ name: "Second Thoughts" }) });
  const page = await device(organizer);
  await page.getByRole("tab", { name: "Organizing" }).click();
  await button(page, /Second Thoughts/).click();
  await button(page, "Edit").click();
  await button(page, "Delete draft").click();
  await confirm(page, "Delete draft");
  await expect(button(page, /Winter Open/)).toBeVisible();
  await expect(text(page, "Second Thoughts")).toBeHidden();
});

test("a visitor searches and filters Discover", async ({ server, device }) => {
  const organizer = await server.signUp();
  await publishEvent(organizer, { name: "Hall Brawl", startAt: inDays(2) });
  await publishEvent(organizer, { name: "Web League", format: "online", startAt: inDays(20) });
  const page = await device(null);
  const rows = button(page, /Hall Brawl|Web League/);
  await expect(rows).toHaveCount(2);

  await button(page, "Online").click();
  await expect(rows).toHaveText([/Web League/]);
  await button(page, "Next 7 days").click();
  await button(page, "Clear filters").click();
  await page.getByRole("searchbox").pressSequentially("brawl");
  await expect(rows).toHaveText([/Hall Brawl/]);
});

test("request-to-join: the organizer approves one player and rejects another", async ({
  server,
  device,
}) => {
  const olivia = await server.signUp("Olivia");
  await olivia.call(api.setNotificationPref, {
    params: { type: "joinRequest" },
    body: { enabled: false },
  });
  const { id } = await publishEvent(olivia, { access: "request" });
  const organizer = await device(olivia, `/events/${id}`);
  const ann = await device(await server.signUp("Ann"), `/events/${id}`);
  const bob = await device(await server.signUp("Bob"), `/events/${id}`);
  for (const player of [ann, bob]) {
    await button(player, "Request to join").click();
    await expect(text(player, "Request sent")).toBeVisible();
  }

  await button(organizer, /^Requests\s*2/).click();
  await button(organizer, "Approve, Ann").click();
  await expect(text(ann, "You're registered")).toBeVisible();
  await button(organizer, "Reject, Bob").click();
  await expect(text(bob, "Request declined")).toBeVisible();
});

test("invite-only: the invitee finds the event and joins, and nobody else can", async ({
  server,
  device,
}) => {
  const [olivia, ann] = [await server.signUp("Olivia"), await server.signUp("Ann")];
  const { id } = await publishEvent(olivia, { name: "Invitational", access: "invite" });
  const organizer = await device(olivia, `/events/${id}`);
  await button(organizer, "Invite").click();
  await field(organizer, "E-mail addresses").fill(
    `Ann <${ann.email.toUpperCase()}>\nbob at example.com`,
  );
  await button(organizer, "Send invitations").click();
  await expect(text(organizer, /Not an address.*“bob at example.com”/)).toBeVisible();
  await expect(field(organizer, "E-mail addresses")).toHaveValue("bob at example.com");
  await expect(text(organizer, /^Sent$/)).toBeVisible();

  const stranger = await device(await server.signUp("Sam"));
  await expect(text(stranger, "No tournaments yet")).toBeVisible();
  await stranger.goto(`/events/${id}`);
  await expect(text(stranger, "This tournament is private")).toBeVisible();

  const invitee = await device(ann);
  await invitee.getByRole("tab", { name: "Mine" }).click();
  await button(invitee, /Invitational.*Invited/).click();
  await button(invitee, "Join").click();
  await expect(text(invitee, "You're registered")).toBeVisible();
  await expect(text(organizer, "Accepted")).toBeVisible();
});

test("a player withdraws before play, and drops during it", async ({ server, device }) => {
  const event = await eventWithPlayers(server, ["Ann", "Bob", "Cat"]);
  const ann = event.player("Ann");
  const page = await device(ann, `/events/${event.tournament.id}?tab=players`);
  await button(page, "Withdraw").click();
  await confirm(page, "Withdraw");
  await button(page, "Join").click();
  await expect(text(page, "You're registered")).toBeVisible();

  await publishNextRound(event);
  await button(page, "Drop").click();
  await confirm(page, "Drop");
  await expect(text(page, "You've dropped out")).toBeVisible();
  expect((await ann.call(api.getRegistration, byId(ann.registrationId))).dropped).toBe(true);
});

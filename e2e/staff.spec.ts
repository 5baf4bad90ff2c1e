import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { byId, eventWithPlayers, inDays, tournamentBody } from "../server/testing/events";
import { matchAtTableOne } from "../server/testing/matches";
import { button, closeSheets, expect, field, goTo, tab, test, text, titled } from "./support";

test("a judge settles a table from their own phone, and can't reach the tickets", async ({
  server,
  device,
}) => {
  const { organizer, tournament, ana, bo, score, reload } = await matchAtTableOne(server);
  const pageOf = (name: Parameters<typeof screenPaths.eventPage>[1]) =>
    screenPaths.eventPage(tournament.id, name);
  await score(ana, 72, 60);
  await score(bo, 60, 72);
  const jo = await server.signUp("Jo");
  const phone = await device(jo);
  await tab(phone, "Organizing").click();

  const desk = await device(organizer, pageOf("staff"));
  await field(desk, "E-mail address").fill(jo.email);
  await button(desk, "Add to staff").click();
  await expect(titled(desk, jo.email)).toBeVisible();

  await titled(phone, tournament.name).filter({ hasText: "Judge" }).click();
  await expect(button(phone, "Roster")).toBeVisible();
  for (const tool of ["Tickets and coupons", "Edit", "Invite", "Staff", "Battlefield"]) {
    await expect(button(phone, tool)).toBeHidden();
  }
  await goTo(phone, pageOf("control"));
  await button(phone, /^Table 1,/).click();
  await button(phone, "Use these numbers, from Ana").click();
  await button(phone, "Confirm result").click();
  await expect.poll(reload).toMatchObject({ state: "confirmed", vpA: 72, vpB: 60 });

  await goTo(phone, pageOf("roster"));
  await titled(phone, "Bo").click();
  await field(phone, "New note").fill("Yellow card: slow play");
  await closeSheets(phone);
  await titled(phone, "Bo").click();
  await button(phone, "Add note").click();
  await expect(button(phone, "Erase note, Yellow card: slow play")).toBeVisible();
  await expect(field(phone, "Fixed table")).toBeHidden();

  await goTo(desk, pageOf("log"));
  await expect(titled(desk, "Round 1 result entered")).toContainText("By Jo");

  await phone.goto(pageOf("tickets"));
  await expect(text(phone, "Only the organizer can open this")).toBeVisible();

  await goTo(phone, pageOf("roster"));
  await goTo(desk, pageOf("staff"));
  await titled(desk, jo.email).click();
  await button(desk, "Remove from staff").click();
  await expect(text(phone, "Only the event's staff can open this")).toBeVisible();
});

test("a player removed from a private event finds it in Mine with the reason", async ({
  server,
  device,
}) => {
  const organizer = await server.signUp("Olivia");
  const ada = await server.signUp("Ada");
  const body = tournamentBody({ access: "invite" });
  const { id, name } = await organizer.call(api.createTournament, { body });
  await organizer.call(api.invite, { ...byId(id), body: { addresses: ada.email } });
  const phone = await device(ada, screenPaths.event(id));
  await expect(text(phone, /^You can join once the organizer publishes/)).toBeVisible();

  await organizer.call(api.publishTournament, byId(id));
  await button(phone, "Join").click();
  await expect(button(phone, "Withdraw")).toBeVisible();
  await goTo(phone, "/");
  const { myRegistration } = await ada.call(api.getTournament, byId(id));
  await organizer.call(api.removePlayer, byId(myRegistration!.id));
  await expect(text(phone, "The organizer took you out of this event.")).toBeVisible();
  await expect(text(phone, name)).toBeVisible();
  await expect(titled(phone, name)).toBeHidden();
});

test("a late entrant to a priced event plays, and both sides see the debt", async ({
  server,
  device,
}) => {
  const { organizer, tournament } = await eventWithPlayers(server, 0, {
    registrationDeadline: inDays(-1),
    priceMinor: 2000,
    currency: "GBP",
  });
  const phone = await device(await server.signUp("Lee"), screenPaths.event(tournament.id));
  await button(phone, "Ask for late entry").click();
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "roster"));
  await button(desk, "Admit Lee").click();
  await expect(titled(desk, "Lee")).toContainText("Owes ticket");
  await expect(text(phone, /^You owe £20/)).toBeVisible();
});

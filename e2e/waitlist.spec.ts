import { api } from "../core/contracts/api";
import { byId, eventWithPlayers } from "../server/testing/events";
import { WRITES, button, closeSheets, expect, test, text, wifi } from "./support";

test("a player who finds an event full waits in line, moves up and takes a freed seat", async ({
  server,
  device,
}) => {
  const { organizer, tournament, player } = await eventWithPlayers(server, ["Ann", "Bob"], {
    playerLimit: 2,
  });
  const path = `/events/${tournament.id}`;
  await (await server.signUp("Cat")).call(api.joinWaitlist, byId(tournament.id));
  const dan = await device(await server.signUp("Dan"), path);
  await button(dan, "Join").click();
  await expect(text(dan, "Tournament full.")).toBeVisible();
  wifi(dan).loseReplies({ only: WRITES, times: 2 });
  await button(dan, "Join the waitlist").dblclick();
  await expect(text(dan, "You are number 2 in line.")).toBeVisible();

  const desk = await device(organizer, `${path}/requests`);
  await player("Ann").call(api.withdraw, byId(player("Ann").registrationId));
  await expect(text(dan, "You are number 1 in line.")).toBeVisible();
  await expect(text(dan, "1 seat held · 1 on the waitlist")).toBeVisible();
  await button(desk, "Remove, Cat").click();
  wifi(desk).hang({ only: WRITES });
  await button(desk, "Remove").click();
  await closeSheets(desk);
  wifi(desk).heal();
  await button(dan, "Take the seat").click();
  await expect(text(dan, "You're registered")).toBeVisible();
  await expect(text(desk, "2 of 2 players")).toBeVisible();
});

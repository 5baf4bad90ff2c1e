import { api } from "../core/contracts/api";
import { screenPaths } from "../core/screenPaths";
import { byId, eventWithPlayers } from "../server/testing/events";
import { playHistory, publishSeating, tablesOf } from "../server/testing/rounds";
import { button, expect, test, text } from "./support";

test("a change of format shows who would move, and then ranks the hall by it", async ({
  server,
  device,
}) => {
  const event = await eventWithPlayers(server, [..."ABCDEF"]);
  await playHistory(event);
  const { id } = event.tournament;
  const visitor = await device(null, `${screenPaths.event(id)}?tab=standings`);
  await expect(button(visitor, /^Rank 2, E, 6 points/)).toBeVisible();

  const page = await device(event.organizer, screenPaths.eventPage(id, "edit"));
  await text(page, "20–0").click();
  await button(page, "Save").click();
  await expect(text(page, /^5 players change rank/)).toBeVisible();
  await expect(text(page, "4 → 2")).toBeVisible();
  await button(page, "Change the format").click();

  await expect(
    button(visitor, /^Rank 2, D, 24 battle points.*OWR 25% · Total VP 120$/),
  ).toBeVisible();
});

test("two drops are repaired from their mark, and the player's phone follows", async ({
  server,
  device,
}) => {
  const event = await eventWithPlayers(server, [..."ABCDEF"]);
  const { organizer, tournament, player } = event;
  const round = await publishSeating(event, [
    ["A", "B"],
    ["C", "D"],
    ["E", "F"],
  ]);
  const phone = await device(player("E"), screenPaths.match(round.matches[2]!.id));
  const desk = await device(organizer, screenPaths.eventPage(tournament.id, "control"));
  for (const name of "AF")
    await player(name).call(api.dropPlayer, byId(player(name).registrationId));

  await expect(text(desk, "Tables 1 and 3 have lost players")).toBeVisible();
  await button(desk, "Repair the round").click();
  await expect(text(desk, /^(B against E|E against B)$/)).toBeVisible();
  await button(desk, "Publish the change").click();

  await expect(text(phone, "You now play B at table 1.")).toBeVisible();
  await expect(button(desk, "Repair the round")).toHaveCount(0);
  expect(tablesOf(await organizer.call(api.getRound, byId(round.id)))[1]).toBe("C–D");
});

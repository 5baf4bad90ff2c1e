import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { playRound } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";
import { defineSeason, removeSeason } from "./defineSeason";
import { listSeasons, seasonIdAt } from "./seasons";

const spring = { name: "Spring League", startDate: "2031-03-01", endDate: "2031-05-31" };

test("a tournament's season goes by the day in its own time zone", async (t) => {
  const { db } = (await useServer(t)).context;
  assert.equal(await seasonIdAt(db, "2031-12-31T20:00:00.000Z", "Pacific/Auckland"), "2032");
  assert.equal(await seasonIdAt(db, "2032-01-01T02:00:00.000Z", "America/Denver"), "2031");

  const { season } = await defineSeason(db, spring);
  assert.equal(await seasonIdAt(db, "2031-05-31T23:59:00.000Z", "UTC"), season.id);
  assert.equal(await seasonIdAt(db, "2031-05-31T23:59:00.000Z", "Europe/Paris"), "2031");
});

test("defining, changing and removing a season moves its tournaments' results", async (t) => {
  const server = await useServer(t);
  const { db } = server.context;
  const event = await eventWithPlayers(server, ["A", "B"], { startAt: "2031-04-10T09:00:00Z" });
  await playRound(event);
  const shown = async () => {
    const { season, player } = await event.player("A").call(api.getStats, { query: {} });
    const { seasonId } = await server.visitor.call(api.getTournament, byId(event.tournament.id));
    assert.equal(seasonId, season.id);
    return [season.name, player?.games];
  };

  assert.equal((await defineSeason(db, spring)).moved, 1);
  await playRound(event);
  assert.deepEqual(await shown(), ["Spring League", 2]);
  await defineSeason(db, { ...spring, name: "spring league", endDate: "2031-03-31" });
  assert.deepEqual(await shown(), ["2031", 2]);
  await defineSeason(db, spring);
  assert.equal((await listSeasons(db)).length, 1);
  await removeSeason(db, spring.name);
  assert.deepEqual(await shown(), ["2031", 2]);
});

test("a season that makes no sense is refused with the reason", async (t) => {
  const { db } = (await useServer(t)).context;
  await defineSeason(db, spring);
  const summer = { name: "Summer", startDate: "2031-05-31", endDate: "2031-08-31" };
  await assertRefused(defineSeason(db, summer), "conflict", /overlap Spring League/);
  await assertRefused(defineSeason(db, { ...summer, endDate: "2031-01-01" }), "invalid", /before/);
  await assertRefused(defineSeason(db, { ...summer, endDate: "2031-09-31" }), "invalid", /YYYY/);
  await assertRefused(defineSeason(db, { ...summer, name: "2031" }), "invalid", /calendar year/);
  await assertRefused(removeSeason(db, "Summer"), "notFound");
});

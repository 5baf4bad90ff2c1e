import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { settingNames } from "../../../core/contracts/tournaments";
import { assertRefused } from "../../testing/client";
import { byId, inDays } from "../../testing/events";
import { paidEvent } from "../../testing/tickets";

test("a duplicate is a draft with the settings and terrain, and no people, dates or coupons", async (t) => {
  const settings = {
    venue: "Town Hall",
    roundCount: 5,
    paymentInstructions: "Cash",
    payBy: inDays(2),
  };
  const { organizer, tournament, at, addCoupon } = await paidEvent(t, ["Ann"], 8, settings);
  await addCoupon("HALF", 50);
  await organizer.call(api.addStaff, { ...at, body: { email: "jo@example.com", role: "judge" } });
  await organizer.call(api.invite, { ...at, body: { addresses: "bo@example.com" } });
  const terrainOf = async (event: typeof at) =>
    (await organizer.call(api.listTerrain, event)).items;
  const pieceId = (await terrainOf(at))[0]?.id ?? "";
  await organizer.call(api.removeTerrainPiece, { params: { id: tournament.id, pieceId } });

  const dates = { startAt: inDays(30), registrationDeadline: inDays(28), listDeadline: inDays(29) };
  const withoutCurrency = { ...at, body: { ...dates, currency: null } };
  await assertRefused(organizer.call(api.duplicateTournament, withoutCurrency), "invalid");
  const copy = await organizer.call(api.duplicateTournament, { ...at, body: dates });
  const expected = { ...tournament, ...dates, payBy: null };
  for (const name of settingNames) assert.deepEqual(copy[name], expected[name], name);
  assert.deepEqual([copy.state, copy.playerCount, copy.heldCount], ["draft", 0, 0]);
  for (const list of [api.listCoupons, api.listStaff, api.listInvitations]) {
    assert.deepEqual((await organizer.call(list, byId(copy.id))).items, []);
  }
  const placesIn = async (event: typeof at) =>
    (await terrainOf(event)).map(({ x, y }) => `${x} ${y}`).sort();
  assert.deepEqual(await placesIn(byId(copy.id)), await placesIn(at));
});

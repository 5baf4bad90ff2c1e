import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { limits } from "../../limits";
import { assertRefused } from "../../testing/client";
import { byId, tournamentBody } from "../../testing/events";
import { lower, useServer } from "../../testing/useServer";
import { DAY_MS } from "../../time";

test("an account that has added its year's bytes can read and delete, and harms nobody", async (t) => {
  lower(t, limits, { addedBytesPerAccountPerYear: 100_000 });
  const server = await useServer(t);
  const [hoarder, other] = [await server.signUp(), await server.signUp()];
  const body = tournamentBody({ description: "龍".repeat(9000) });
  const create = (person = hoarder) => person.call(api.createTournament, { body });

  const { id } = await create();
  await Promise.all([create(), create()]);
  await assertRefused(create(), "rateLimited", /stored as much/);
  const own = await hoarder.call(api.listTournaments, { query: { scope: "organizing" } });
  assert.equal(own.items.length, 3);
  await hoarder.call(api.deleteDraftTournament, byId(id));
  await create(other);

  for (let months = 0; months < 13; months++) {
    server.advanceClock(30 * DAY_MS);
    await hoarder.call(api.getMe);
  }
  await create();
});

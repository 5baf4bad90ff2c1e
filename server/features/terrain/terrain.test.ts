import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { assertRefused } from "../../testing/client";
import { byId, eventWithPlayers, publishEvent } from "../../testing/events";
import { useServer } from "../../testing/useServer";

const crate = { shape: "rect", x: 1.5, y: 2, width: 3, depth: 2.5, rotationDeg: 15 } as const;

test("the organizer adds, changes and removes pieces, and followers are told", async (t) => {
  const server = await useServer(t);
  const { organizer, tournament } = await eventWithPlayers(server, 0);
  const { id } = tournament;
  const pieces = async () => (await server.visitor.call(api.listTerrain, byId(id))).items;
  const starting = await pieces();
  assert.equal(starting.length, 16);
  const socket = await server.visitor.openSocket();
  await socket.subscribe({ tournamentId: id });

  const added = await organizer.call(api.addTerrainPiece, { params: { id }, body: crate });
  assert.deepEqual(await pieces(), [
    { ...crate, id: added.id, tournamentId: id, table: null },
    ...starting,
  ]);
  await socket.next("terrainChanged");

  const params = { id, pieceId: added.id };
  const body = { ...crate, table: 3, y: 3, rotationDeg: -90 };
  const changed = await organizer.call(api.updateTerrainPiece, { params, body });
  assert.deepEqual([changed.table, changed.rotationDeg], [3, 270]);

  await organizer.call(api.removeTerrainPiece, { params });
  await organizer.call(api.removeTerrainPiece, { params });
  assert.deepEqual(await pieces(), starting);
  await assertRefused(organizer.call(api.updateTerrainPiece, { params, body }), "notFound");
});

test("a piece that leaves the battlefield is refused with the reason", async (t) => {
  const { organizer, tournament } = await eventWithPlayers(await useServer(t), 0);
  const body = { ...crate, x: 59, rotationDeg: 0 };
  await assertRefused(
    organizer.call(api.addTerrainPiece, { ...byId(tournament.id), body }),
    "invalid",
    /2″ over the right edge/,
  );
});

test("only the event's own organizer changes its terrain, and a private event hides it", async (t) => {
  const server = await useServer(t);
  const { organizer, tournament } = await eventWithPlayers(server, 0);
  const { id } = tournament;
  const piece = await organizer.call(api.addTerrainPiece, { params: { id }, body: crate });
  const rival = await server.signUp();
  const params = { id, pieceId: piece.id };
  await assertRefused(rival.call(api.addTerrainPiece, { params, body: crate }), "forbidden");
  await assertRefused(rival.call(api.updateTerrainPiece, { params, body: crate }), "forbidden");
  await assertRefused(rival.call(api.removeTerrainPiece, { params }), "forbidden");

  const theirs = await publishEvent(rival, { access: "invite" });
  const throughTheirs = { params: { id: theirs.id, pieceId: piece.id } };
  await assertRefused(
    rival.call(api.updateTerrainPiece, { ...throughTheirs, body: crate }),
    "notFound",
  );
  await rival.call(api.removeTerrainPiece, throughTheirs);
  assert.equal((await organizer.call(api.listTerrain, byId(id))).items.length, 17);
  await assertRefused(organizer.call(api.listTerrain, byId(theirs.id)), "notFound");
});

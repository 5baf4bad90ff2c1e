import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { screenPaths } from "../../core/screenPaths";
import { assertRefused } from "../testing/client";
import { byId, eventWithPlayers, publishEvent } from "../testing/events";
import { eventually } from "../testing/eventually";
import { runCommand } from "../testing/serverProcess";
import { useProcess, useStorage } from "../testing/useProcess";

test("the operator removes an event and then its spammer, and open apps hear of both", async (t) => {
  const storage = await useStorage(t);
  const server = await useProcess(t, storage);
  const event = await eventWithPlayers(server, ["Ana"], { name: "Cheap pills" });
  const { organizer: spammer, tournament } = event;
  const second = await publishEvent(spammer, { name: "More pills" });
  const [follower, spammers] = [await server.visitor.openSocket(), await spammer.openSocket()];
  await follower.subscribe({ tournamentId: tournament.id });
  await spammers.subscribe({ account: true });
  const find = (id: string) => server.visitor.call(api.getTournament, byId(id));

  const link = `${server.url}${screenPaths.event(tournament.id)}?tab=players`;
  const preview = await runCommand(["remove-event", link], storage);
  assert.equal(preview.status, 1);
  assert.ok(preview.output.includes(`“Cheap pills” (published), organized by ${spammer.email}`));
  await find(tournament.id);

  assert.equal((await runCommand(["remove-event", link, "--yes"], storage)).status, 0);
  assert.equal((await follower.next("error")).error.code, "notFound");
  await assertRefused(find(tournament.id), "notFound");
  await eventually(() =>
    assert.match(server.output(), new RegExp(`${event.player("Ana").email}.*cancelled`)),
  );
  await find(second.id);

  const { status, output } = await runCommand(["remove-account", spammer.email, "--yes"], storage);
  assert.equal(status, 0);
  assert.match(output, /More pills/);
  assert.equal((await spammers.next("error")).error.code, "unauthorized");
  await assertRefused(find(second.id), "notFound");
  assert.match((await runCommand(["remove-event", second.id], storage)).output, /^No event has/);
});

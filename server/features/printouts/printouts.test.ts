import { parse } from "csv-parse/sync";
import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../../core/contracts/api";
import { presets } from "../../../core/contracts/formats";
import type { PrintoutKind } from "../../../core/contracts/standings";
import { type Client, assertRefused } from "../../testing/client";
import { byId, eventWithPlayers } from "../../testing/events";
import { generateNextRound, playGames, publishSeating } from "../../testing/rounds";
import { useServer } from "../../testing/useServer";

async function csv(client: Client, id: string, kind: PrintoutKind, roundId?: string) {
  const query = { kind, format: "csv", roundId } as const;
  const { fileName, content } = await client.call(api.getPrintout, { ...byId(id), query });
  return { fileName, rows: parse(content, { bom: true }).slice(1) };
}

test("pairings list every player from A to Z, and every table with its score", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["Zoe", "Émile", "bob"]);
  const { id } = event.tournament;
  const first = await playGames(event, [["Zoe", "Émile", 72, 60]]);
  await publishSeating(event, [["bob", "Zoe"]]);

  assert.deepEqual(await csv(server.visitor, id, "pairingsByName"), {
    fileName: "winter-open-round-2-pairings-by-name.csv",
    rows: [
      ["bob", "1", "Zoe", ""],
      ["Émile", "", "Bye", ""],
      ["Zoe", "1", "bob", ""],
    ],
  });
  assert.deepEqual((await csv(server.visitor, id, "pairingsByTable", first.id)).rows, [
    ["1", "Zoe", "", "72", "Émile", "", "60"],
    ["", "bob", "", "60", "Bye", "", ""],
  ]);
  const { fileName } = await csv(server.visitor, id, "standings");
  assert.equal(fileName, "winter-open-provisional-standings-in-round-2.csv");
});

test("names stay text in a spreadsheet and on a page, and numbers stay numbers", async (t) => {
  const server = await useServer(t);
  const [formula, markup] = ['=HYPERLINK("x"),1', "<img src=x> & 'co'"];
  const event = await eventWithPlayers(server, [formula, markup], { name: "../</title><b>" });
  const { id } = event.tournament;
  await playGames(event, [[formula, markup, 72, 60]]);

  assert.deepEqual(await csv(server.visitor, id, "standings"), {
    fileName: "title-b-standings-after-round-1.csv",
    rows: [
      ["1", `'${formula}`, "", "3", "1", "0", "0", "0", "12", "72", ""],
      ["2", markup, "", "0", "0", "1", "0", "3", "-12", "60", ""],
    ],
  });
  const query = { kind: "pairingsByTable", format: "html" } as const;
  const { content } = await server.visitor.call(api.getPrintout, { ...byId(id), query });
  assert.doesNotMatch(content, /<img|<b>/);
  assert.match(content, /&#60;img src=x&#62; &#38; &#39;co&#39;/);
});

test("a draft prints for the organizer alone, and only through its own tournament", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, ["A", "B"]);
  const other = await eventWithPlayers(server, 0);
  const { id } = event.tournament;
  const draft = await generateNextRound(event);

  const { fileName } = await csv(event.organizer, id, "pairingsByName", draft.id);
  assert.match(fileName, /round-1-draft/);
  await assertRefused(csv(event.player("A"), id, "pairingsByName", draft.id), "notFound");
  await assertRefused(csv(event.player("A"), id, "pairingsByName"), "conflict", /No round/);
  const elsewhere = other.tournament.id;
  await assertRefused(csv(event.organizer, elsewhere, "pairingsByName", draft.id), "notFound");
});

test("a forfeit prints as one, and every game exports with armies and the event's measures", async (t) => {
  const server = await useServer(t);
  const event = await eventWithPlayers(server, 0, presets.twentyNil);
  const { organizer, tournament } = event;
  const walkIns = [
    { displayName: "Ann", faction: "Orks", disposition: "Take and Hold" },
    { displayName: "<b>Bo", faction: "Necrons", disposition: "Disruption" },
  ];
  await organizer.call(api.addWalkIns, { ...byId(tournament.id), body: { walkIns } });
  await playGames(event, [["Ann", "<b>Bo", 72, 60]]);
  const { matches } = await publishSeating(event, [["Ann", "<b>Bo"]]);
  const print = async (kind: PrintoutKind) => {
    const query = { kind, format: "html" } as const;
    return (await organizer.call(api.getPrintout, { ...byId(tournament.id), query })).content;
  };
  const slips = await print("slips");
  assert.match(slips, /Table 1.*Orks · Mission: Determined Acquisition.*Mission: Death Trap/s);
  assert.match(slips, /&#60;b&#62;Bo/);

  await organizer.call(api.forfeitMatch, { ...byId(matches[0]!.id), body: { forfeit: "b" } });
  const rowsOf = async (kind: PrintoutKind) =>
    (await csv(server.visitor, tournament.id, kind)).rows.map((row) => row.join());
  assert.deepEqual(await rowsOf("pairingsByTable"), ["1,Ann,Orks,Won,<b>Bo,Necrons,Forfeit"]);
  assert.deepEqual(await rowsOf("games"), [
    "1,1,Ann,Orks,,Take and Hold,Win,72,12,<b>Bo,Necrons,,Disruption,Loss,60,8",
    "2,1,Ann,Orks,,Take and Hold,Win by forfeit,,20,<b>Bo,Necrons,,Disruption,Forfeit,,0",
  ]);
  assert.equal((await rowsOf("standings"))[0], "1,Ann,Orks,32,2,0,0,0,132,");
  assert.doesNotMatch(await print("standings"), /Schedule|Average/);
});

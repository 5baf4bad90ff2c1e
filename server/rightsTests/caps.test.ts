import assert from "node:assert/strict";
import { test } from "node:test";
import { api } from "../../core/contracts/api";
import { untyped } from "../db/copy";
import type { Db, Row, Tables } from "../db/database";
import { assertRefused } from "../testing/client";
import { byId, eventWithPlayers, tournamentBody } from "../testing/events";
import { paidEvent, pay } from "../testing/tickets";
import { useServer } from "../testing/useServer";

/** Adds copies of a table's first row, far quicker than as many calls. */
async function multiply<Table extends keyof Tables>(
  db: Db,
  table: Table,
  count: number,
  vary: (index: number) => Partial<Row<Table>>,
) {
  const any = untyped(db);
  const row = await any.selectFrom<string>(table).selectAll().executeTakeFirstOrThrow();
  const copies = Array.from({ length: count }, (_, index) => ({
    ...row,
    id: `copy-${index}`,
    ...vary(index),
  }));
  for (let start = 0; start < count; start += 500) {
    await any
      .insertInto<string>(table)
      .values(copies.slice(start, start + 500))
      .execute();
  }
}

test("an account owns 2,000 tournaments at most", async (t) => {
  const server = await useServer(t);
  const { organizer } = await eventWithPlayers(server, 0);
  await multiply(server.context.db, "tournaments", 1998, () => ({}));
  const create = () => organizer.call(api.createTournament, { body: tournamentBody() });
  const last = await create();
  await assertRefused(create(), "conflict", /2,000/);
  await organizer.call(api.deleteDraftTournament, byId(last.id));
  await create();
});

test("an event takes 1,000 invitations, 1,000 walk-ins and 50 staff", async (t) => {
  const server = await useServer(t);
  const { db } = server.context;
  const { organizer, tournament } = await eventWithPlayers(server, 0);
  const at = byId(tournament.id);
  const invite = (addresses: string) => organizer.call(api.invite, { ...at, body: { addresses } });
  const walkIn = (displayName: string) =>
    organizer.call(api.addWalkIns, { ...at, body: { walkIns: [{ displayName }] } });
  const appoint = (email: string) =>
    organizer.call(api.addStaff, { ...at, body: { email, role: "judge" } });
  const adders = [invite, walkIn, appoint];
  for (const add of adders) await add("first@example.com");

  const address = (index: number) => ({ email: `copy${index}@example.com` });
  await multiply(db, "invitations", 998, address);
  await multiply(db, "staff", 48, address);
  await multiply(db, "users", 998, () => ({ kind: "walkIn" as const, email: null }));
  await multiply(db, "registrations", 998, (index) => ({
    userId: `copy-${index}`,
    status: "withdrawn" as const,
  }));
  for (const add of adders) {
    await add("last@example.com");
    await assertRefused(add("more@example.com"), "conflict", /1,000|50/);
  }
});

test("after 30 attempts to pay, a ticket is paid at the door", async (t) => {
  const { server, organizer, player, bank } = await paidEvent(t, ["Ann"]);
  bank.answer = "failed";
  await pay(player("Ann"));
  await multiply(server.context.db, "payments", 28, (index) => ({ attempt: index + 2 }));
  await pay(player("Ann"));
  await assertRefused(pay(player("Ann")), "conflict", /30 times/);
  await organizer.call(api.markTicketPaid, byId(player("Ann").registrationId));
});

test("a draft keeps the latest 2,000 entries of its log", async (t) => {
  const server = await useServer(t);
  const { db } = server.context;
  const organizer = await server.signUp();
  const at = byId((await organizer.call(api.createTournament, { body: tournamentBody() })).id);
  const walkIn = (displayName: string) =>
    organizer.call(api.addWalkIns, { ...at, body: { walkIns: [{ displayName }] } });
  await walkIn("First");
  await multiply(db, "logEntries", 1999, (index) => ({ position: index + 2 }));
  await walkIn("Last");
  const kept = await db.selectFrom("logEntries").select("position").orderBy("position").execute();
  assert.deepEqual([kept.length, kept[0]?.position], [2000, 2]);
});

import { Kysely, PostgresDialect } from "kysely";
import assert from "node:assert/strict";
import { rmSync } from "node:fs";
import { test } from "node:test";
import pg from "pg";
import { defaultPairingRules, defaultScoring } from "../../../core/contracts/tournaments";
import { countTakings } from "../../../core/tickets/takings";
import type { Tables } from "../../db/database";
import { sqliteFileIn } from "../../db/files";
import { migrate, migrations } from "../../db/migrate";
import { openSqlite } from "../../db/sqlite";
import { inDays, tournamentBody } from "../../testing/events";
import { scratchFolder } from "../../testing/serverProcess";
import { freshLocation } from "../../testing/testStore";
import { watchedGateway } from "../../testing/tickets";
import { useServer } from "../../testing/useServer";
import { DAY_MS } from "../../time";
import { findTournament } from "../access/records";
import { loadTicketsOf } from "./queries";

test("the first release's payments stay, and what it left unfinished is taken up", async (t) => {
  const fresh = await freshLocation();
  const location =
    fresh.kind === "memory" ? ({ kind: "sqlite", folder: scratchFolder() } as const) : fresh;
  const db =
    location.kind === "postgres"
      ? new Kysely<Tables>({
          dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString: location.url }) }),
        })
      : openSqlite(sqliteFileIn(location.folder));
  await migrate(db, migrations, "001");
  const createdAt = inDays(-1);
  await db
    .insertInto("users")
    .values({
      id: "ann",
      kind: "account",
      displayName: "Ann",
      email: "ann@example.com",
      named: 1,
      theme: "system",
      createdAt,
    })
    .execute();
  const {
    ranking: _ranking,
    battleScale: _scale,
    rotateTables: _rotate,
    ...body
  } = tournamentBody();
  const settings = {
    ...body,
    description: "",
    timeZone: "UTC",
    seasonId: "2027",
    priceMinor: 2000,
    currency: "EUR",
    scoring: JSON.stringify(defaultScoring),
    pairingRules: JSON.stringify(defaultPairingRules),
  };
  await db
    .insertInto("tournaments")
    .values({ ...settings, id: "open", organizerId: "ann", state: "published", createdAt })
    .execute();
  const inEvent = { tournamentId: "open", createdAt };
  await db
    .insertInto("registrations")
    .values({
      ...inEvent,
      id: "seat",
      userId: "ann",
      status: "registered",
      paymentStatus: "pending",
      holdExpiresAt: createdAt,
      lot: 1,
    })
    .execute();
  const payment = {
    registrationId: "seat",
    amountMinor: 2000,
    currency: "EUR",
    method: "card",
    createdAt,
  } as const;
  await db
    .insertInto("payments")
    .values([
      {
        ...payment,
        id: "first",
        attempt: 1,
        providerRef: "to-refund",
        status: "succeeded",
        refund: "due",
      },
      {
        ...payment,
        id: "second",
        attempt: 2,
        providerRef: "to-confirm",
        status: "pending",
        refund: "none",
      },
    ])
    .execute();
  const paidBy = { bob: { method: "door" }, cat: { providerRef: "local-1" } } as const;
  for (const [id, way] of Object.entries(paidBy)) {
    await db
      .insertInto("users")
      .values({ id, kind: "account", displayName: id, named: 1, theme: "system", createdAt })
      .execute();
    await db
      .insertInto("registrations")
      .values({ ...inEvent, id, userId: id, status: "registered", paymentStatus: "paid", lot: 2 })
      .execute();
    await db
      .insertInto("payments")
      .values({ ...payment, ...way, id, registrationId: id, attempt: 1, status: "succeeded" })
      .execute();
  }
  await db
    .insertInto("invitations")
    .values({ ...inEvent, id: "cut-off", email: "bob@example.com", token: "t", status: "sent" })
    .execute();
  await db.destroy();

  const { bank, payments } = watchedGateway();
  const server = await useServer(t, { location, payments });
  t.after(() => rmSync(location.folder, { recursive: true, force: true }));
  await server.settle();
  assert.deepEqual(bank.refunds, ["to-refund"]);
  const tournament = await findTournament(server.context.db, "open");
  const tickets = await loadTicketsOf(server.context.db, tournament);
  assert.equal(tournament.payment, "direct");
  assert.deepEqual(
    tickets.map(({ registration }) => `${registration.paymentStatus} ${registration.paidVia}`),
    ["paid gateway", "paid direct", "paid test"],
  );
  assert.equal(countTakings(tournament, tickets)?.takings.amountMinor, 4000);
  assert.deepEqual(await server.context.db.selectFrom("invitations").select("mail").execute(), [
    { mail: "failed" },
  ]);

  // Its event was published before there were list reminders, and gets them all the same.
  server.advanceClock(4 * DAY_MS);
  await server.settle();
  const reminded = await server.context.db
    .selectFrom("notifications")
    .select("userId")
    .where("type", "=", "listReminder")
    .orderBy("userId")
    .execute();
  assert.deepEqual(
    reminded.map(({ userId }) => userId),
    ["ann", "bob", "cat"],
  );
});

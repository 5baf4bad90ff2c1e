import { type Expression, type SqlBool, expressionBuilder, sql } from "kysely";
import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { ListedTournament, ListingQuery } from "../../../core/contracts/tournaments";
import { searchWords } from "../../../core/search";
import { type Context, instantAfter } from "../../context";
import type { Db, Tables } from "../../db/database";
import { readCursor, toPage } from "../../db/paging";
import { DAY_MS } from "../../time";
import { isRunBy, validInvitationsOf } from "../access/people";
import { toTournamentRecord } from "../access/records";
import { isPublic } from "../access/rights";
import { signInRequired } from "../accounts/sessions";
import { describeTournaments } from "./queries";

/** Some organizers never end an event. This long after its start, Discover counts it as past. */
const ABANDONED_AFTER_MS = 3 * DAY_MS;

/** A listing is a few groups one after another, each in an order of its own. */
interface Group {
  name: ListedTournament["group"];
  members: Expression<SqlBool>;
  key: Expression<string>;
  direction: "asc" | "desc";
}

const eb = expressionBuilder<Tables, "tournaments">();
const unfinished = eb("state", "in", ["draft", "published", "running"]);
const start = eb.ref("startAt");
const publication = sql<string>`coalesce("publishedAt", "createdAt")`;

function groupsOf({ order, scope }: ListingQuery, now: string): Group[] {
  const past = (current: Expression<SqlBool>): Group => ({
    name: "past",
    members: eb.not(current),
    key: start,
    direction: "desc",
  });
  if (order === "newest") {
    return [
      { name: "recent", members: unfinished, key: publication, direction: "desc" },
      past(unfinished),
    ];
  }
  const current =
    scope === "discover"
      ? unfinished.and(start, ">", instantAfter(now, -ABANDONED_AFTER_MS))
      : unfinished;
  const running = eb("state", "=", "running");
  return [
    { name: "running", members: eb.and([current, running]), key: start, direction: "desc" },
    { name: "upcoming", members: eb.and([current, eb.not(running)]), key: start, direction: "asc" },
    past(current),
  ];
}

function inScope(db: Db, scope: ListingQuery["scope"], user: User | null) {
  if (scope === "discover") {
    return eb("state", "not in", ["draft", "cancelled"]).and("access", "!=", "invite");
  }
  if (!user) throw signInRequired();
  if (scope === "organizing") return isRunBy(db, user);
  const entered = db
    .selectFrom("registrations")
    .select("tournamentId")
    .where("userId", "=", user.id);
  return eb.or([
    eb("id", "in", entered.where("status", "in", ["registered", "waitlisted", "rejected"])),
    eb("id", "in", entered.where("seatLoss", "is not", null)),
    // Until the organizer has returned their money.
    eb("id", "in", entered.where("paymentStatus", "=", "paid")),
    eb("id", "in", entered.where("status", "=", "requested")).and("access", "!=", "invite"),
    eb("id", "in", validInvitationsOf(db, user).where("status", "=", "sent")).and(unfinished),
  ]);
}

const filtersOf = ({ format, state, from, to, search = "" }: ListingQuery) => [
  ...(format ? [eb("format", "=", format)] : []),
  ...(state ? [eb("state", "=", state)] : []),
  ...(from ? [eb(start, ">=", from)] : []),
  ...(to ? [eb(start, "<=", to)] : []),
  // Search words are letters and digits, so none is a wildcard.
  ...searchWords(search).map((word) => eb("searchKey", "like", `%${word}%`)),
];

/** A cursor's key is `group:sort key`. */
function readPlace(groups: Group[], text: string | undefined) {
  const cursor = readCursor(text);
  if (!cursor) return undefined;
  const index = groups.findIndex(({ name }) => cursor.key.startsWith(`${name}:`));
  if (index < 0) throw new Refusal("invalid", "cursor: It belongs to another order.", "cursor");
  return { index, key: cursor.key.slice(cursor.key.indexOf(":") + 1), id: cursor.id };
}

/** Somebody who lost their place in a private event keeps its row, without what is private. */
function asListed(tournament: ListedTournament): ListedTournament {
  const { myRole, invited, myRegistration } = tournament;
  const hasPlace =
    myRegistration?.status === "registered" || myRegistration?.status === "waitlisted";
  if (isPublic(tournament) || myRole || invited || hasPlace) return tournament;
  return { ...tournament, shutOut: true, description: "", venue: null };
}

export async function listTournaments(
  { db, clock }: Context,
  user: User | null,
  query: ListingQuery,
) {
  const now = clock.now().toISOString();
  const groups = groupsOf(query, now);
  const place = readPlace(groups, query.cursor);
  // Sorted without their texts, of which only the page's own are read.
  const matching = db
    .selectFrom("tournaments")
    .select([
      "id",
      sql<number>`octet_length(description) + octet_length("paymentInstructions")`.as("bytes"),
    ])
    .where(eb.and([inScope(db, query.scope, user), ...filtersOf(query)]));

  const rows = [];
  for (const [offset, { name, members, key, direction }] of groups.slice(place?.index).entries()) {
    if (rows.length > query.limit) break;
    const beyond = direction === "asc" ? sql`>` : sql`<`;
    const found = await matching
      .select(eb.parens(key).as("sortKey"))
      .where(members)
      .$if(place !== undefined && offset === 0, (select) =>
        select.where(sql<SqlBool>`(${key}, id) ${beyond} (${place?.key}, ${place?.id})`),
      )
      .orderBy(key, direction)
      .orderBy("id", direction)
      .limit(query.limit + 1)
      .execute();
    rows.push(...found.map((row) => ({ ...row, group: name })));
  }

  const { items, nextCursor } = toPage(
    rows,
    query.limit,
    ({ group, sortKey }) => `${group}:${sortKey}`,
    ({ bytes }) => bytes,
  );
  if (items.length === 0) return { items: [], nextCursor };
  const ids = items.map(({ id }) => id);
  const stored = await db.selectFrom("tournaments").selectAll().where("id", "in", ids).execute();
  const byId = new Map(stored.map((row) => [row.id, toTournamentRecord(row)]));
  const records = items.flatMap(({ id, group }) => {
    const record = byId.get(id);
    return record ? { ...record, group } : [];
  });
  return {
    items: (await describeTournaments({ db, now }, records, user)).map(asListed),
    nextCursor,
  };
}

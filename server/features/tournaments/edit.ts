import { isDeepStrictEqual } from "node:util";
import type { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Was } from "../../../core/contracts/fields";
import { loggedSettingsSchema } from "../../../core/contracts/log";
import { type TournamentChange, currencyRule } from "../../../core/contracts/tournaments";
import { assertNotCancelled, assertNotOver } from "../../../core/events/entry";
import { afterNewTerms, afterPriceRemoval } from "../../../core/registrations/paying";
import { ticketPrice } from "../../../core/tickets/price";
import { countOf } from "../../db/countOf";
import type { TournamentRecord } from "../../db/tables/tournaments";
import { assertSeen } from "../../http/unseenChanges";
import { DAY_MS } from "../../time";
import type { Work } from "../../work";
import type { CallerChange, Write } from "../access/calls";
import { type Allowance, spendAllowance } from "../accounts/allowances";
import { countSeats } from "../registrations/queries";
import { moveEverySeat } from "../registrations/save";
import { dropCouponClaimsOf } from "../tickets/direct";
import { hasSoldTickets } from "../tickets/queries";
import { describeMoves } from "./moves";
import { saveTournament, toSettingColumns } from "./save";

type Check = (work: Work, edited: TournamentRecord) => Promise<string | undefined>;

/** For each setting, why a new value would contradict what has already happened. */
const contradictions = {
  async playerLimit(work, { id, playerLimit }) {
    const { seatsTaken: taken } = await countSeats(work, id);
    if (playerLimit < taken)
      return `${taken} seats are taken or held, so the limit can't be lower.`;
  },
  async roundCount({ db }, { id, state, roundCount }) {
    const closed = await countOf(
      db.selectFrom("rounds").where("tournamentId", "=", id).where("state", "=", "closed"),
    );
    if (roundCount <= closed) {
      if (state === "completed") return "The tournament is over. It can only be given more rounds.";
      return `Round ${closed} has been played. To stop here, end the tournament in Round control.`;
    }
  },
  async currency({ db }, { id, currency }) {
    if (currency && (await hasSoldTickets(db, id, { exceptIn: currency }))) {
      return "Tickets have been sold, so the currency can't change.";
    }
  },
} satisfies Partial<Record<keyof TournamentChange, Check>>;

/** Each move is mailed to the whole roster. */
const movesPerTournament: Allowance = {
  name: "moves",
  limit: 30,
  periodMs: DAY_MS,
  refusal: "An event's dates, venue and way of paying can change 30 times a day. Go on tomorrow.",
};

/** A round shows a bye or a forfeit at the value that the standings give it. */
async function revalueUnplayedWins({ db }: Work, { id, scoring: { byeVp } }: TournamentRecord) {
  const matches = db
    .updateTable("matches")
    .set((eb) => ({ version: eb("version", "+", 1) }))
    .where("tournamentId", "=", id);
  await matches
    .set({ vpA: byeVp })
    .where((eb) => eb("playerBId", "is", null).or("forfeit", "=", "b"))
    .execute();
  await matches.set({ vpB: byeVp }).where("forfeit", "=", "a").execute();
}

export async function editTournament(
  change: CallerChange & { body: TournamentChange & { was?: Was } },
) {
  const {
    work,
    tournament: before,
    body: { was, ...settings },
  } = change;
  assertNotCancelled(before);
  assertSeen(was, before, settings);
  const edited = { ...before, ...settings };
  const differs = (...fields: string[]) =>
    (fields as (keyof TournamentChange)[]).some(
      (field) => !isDeepStrictEqual(before[field], edited[field]),
    );
  if (!differs(...Object.keys(settings))) return;

  if (!currencyRule.holds(edited)) throw new Refusal("invalid", currencyRule.message, "currency");
  for (const [field, check] of Object.entries(contradictions)) {
    const reason = differs(field) && (await check(work, edited));
    if (reason) throw new Refusal("conflict", reason, field);
  }
  const hasNewTerms = differs("payment", "payBy");
  if (describeMoves(before, edited).length > 0 || (hasNewTerms && before.state === "published"))
    await spendAllowance(work, movesPerTournament, before.id);

  const isLogged = before.state !== "draft" && differs(...Object.keys(loggedSettingsSchema.shape));
  const playsOn = before.state === "completed" && edited.roundCount > before.roundCount;
  const columns = {
    ...(await toSettingColumns(work.db, edited)),
    state: playsOn ? "running" : before.state,
  };
  if (edited.scoring.byeVp !== before.scoring.byeVp) await revalueUnplayedWins(work, edited);
  const saved = await saveTournament(change, columns, isLogged ? "settingsChanged" : undefined);
  if (ticketPrice(before) && !ticketPrice(edited)) await moveEverySeat(saved, afterPriceRemoval);
  else if (hasNewTerms) await moveEverySeat(saved, afterNewTerms);
  if (differs("payment")) await dropCouponClaimsOf(work.db, before.id);
}

export async function setPairingRules(change: Write<typeof api.setPairingRules>) {
  assertNotOver(change.tournament);
  await editTournament(change);
}

export async function publishLists(change: Write<typeof api.publishLists>) {
  const { to } = change.body;
  if (to === change.tournament.listsPublishedTo) return;
  await saveTournament(change, { listsPublishedTo: to }, "listsPublished");
}

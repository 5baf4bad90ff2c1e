import { isDeepStrictEqual } from "node:util";
import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Was } from "../../../core/contracts/fields";
import { type TournamentChange, currencyRule } from "../../../core/contracts/tournaments";
import { ticketPrice } from "../../../core/tickets/price";
import type { Context } from "../../context";
import { assertSeen } from "../../http/unseenChanges";
import type { Work } from "../../work";
import { recordAction } from "../log/recordAction";
import { countSeatsTaken } from "../registrations/changes";
import { waiveUnpaidTickets } from "../registrations/seats";
import { resultsChanged } from "../standings/resultsChanged";
import { hasSoldTickets } from "../tickets/queries";
import { type TournamentRecord, changeAsOrganizer, toTournamentRecord } from "./access";
import { assertNotCancelled } from "./lifecycle";
import { describeTournament } from "./queries";
import { toSettingColumns } from "./settings";

type Check = (work: Work, edited: TournamentRecord) => Promise<string | undefined>;

/** For each setting, why a new value would contradict what has already happened. */
const contradictions = {
  async playerLimit(work, { id, playerLimit }) {
    const taken = await countSeatsTaken(work, id);
    if (playerLimit < taken) return `${taken} seats are taken, so the limit can't be lower.`;
  },
  async roundCount({ db }, { id, state, roundCount }) {
    if (state === "completed") return "The tournament is over, so its rounds are settled.";
    const { closed } = await db
      .selectFrom("rounds")
      .select((eb) => eb.fn.countAll<number>().as("closed"))
      .where("tournamentId", "=", id)
      .where("state", "=", "closed")
      .executeTakeFirstOrThrow();
    if (roundCount <= closed) {
      return `Round ${closed} has been played. To stop here, end the tournament in Round control.`;
    }
  },
  async currency({ db }, { id, currency }) {
    if (currency && (await hasSoldTickets(db, id, { exceptIn: currency }))) {
      return "Tickets have been sold, so the currency can't change.";
    }
  },
} satisfies Partial<Record<keyof TournamentChange, Check>>;

export const editTournament = (
  context: Context,
  user: User,
  id: string,
  { was, ...change }: TournamentChange & { was?: Was },
) =>
  changeAsOrganizer(context, id, user, async (work, before) => {
    assertNotCancelled(before);
    assertSeen(was, before, change);
    const edited = { ...before, ...change };
    const differs = (...fields: string[]) =>
      (fields as (keyof TournamentChange)[]).some(
        (field) => !isDeepStrictEqual(before[field], edited[field]),
      );

    if (!currencyRule.holds(edited)) throw new Refusal("invalid", currencyRule.message, "currency");
    for (const [field, check] of Object.entries(contradictions)) {
      const reason = differs(field) && (await check(work, edited));
      if (reason) throw new Refusal("conflict", reason, field);
    }

    const after = toTournamentRecord(
      await work.db
        .updateTable("tournaments")
        .set(await toSettingColumns(work.db, edited))
        .where("id", "=", id)
        .returningAll()
        .executeTakeFirstOrThrow(),
    );
    if (ticketPrice(before) && !ticketPrice(after)) await waiveUnpaidTickets(work, after);
    if (differs("scoring", "startAt", "timeZone", "access")) await resultsChanged(work, after);
    if (differs("access")) work.recheckFollowers({ tournamentId: id });
    if (
      before.state !== "draft" &&
      differs("playerLimit", "roundCount", "scoring", "pairingRules")
    ) {
      await recordAction(work, after, user, {
        action: "settingsChanged",
        before: { tournament: before },
        after: { tournament: after },
      });
    }
    work.broadcast(id, { type: "tournamentChanged" });
    return describeTournament(work.db, after, user);
  });

import { isDeepStrictEqual } from "node:util";
import type { User } from "../../../core/contracts/accounts";
import { Refusal } from "../../../core/contracts/errors";
import type { Was } from "../../../core/contracts/fields";
import type { LogAction } from "../../../core/contracts/log";
import type { PairingRules, Tournament } from "../../../core/contracts/tournaments";
import type { Context } from "../../context";
import { assertSeen } from "../../http/unseenChanges";
import { recordAction } from "../log/recordAction";
import { describeTournament } from "../tournaments/queries";
import { type OrganizerChange, assertNotOver, changeEvent, moveTournament } from "./change";
import { loadRounds } from "./queries";
import { removeRound } from "./takeBack";

// The organizer's decisions about the rounds still to come.

async function moveTo(change: OrganizerChange, state: Tournament["state"], action: LogAction) {
  const { work, tournament, user } = change;
  const after = await moveTournament(change, state);
  await recordAction(work, tournament, user, {
    action,
    before: { tournament },
    after: { tournament: after },
  });
  return describeTournament(work.db, after, user);
}

export const endEarly = (context: Context, user: User, id: string) =>
  changeEvent(context, id, user, async (change) => {
    const { work, tournament } = change;
    if (tournament.state === "completed") return describeTournament(work.db, tournament, user);
    if (tournament.state !== "running") {
      throw new Refusal("conflict", "No round has been played. Cancel the tournament instead.");
    }
    const latest = (await loadRounds(work.db, id)).at(-1);
    if (latest?.state === "published") {
      throw new Refusal("conflict", `Close round ${latest.number} or take it back first.`);
    }
    if (latest?.state === "draft") await removeRound(change, latest);
    return moveTo(change, "completed", "endedEarly");
  });

export const resumeTournament = (context: Context, user: User, id: string) =>
  changeEvent(context, id, user, async (change) => {
    const { work, tournament } = change;
    if (tournament.state !== "completed") return describeTournament(work.db, tournament, user);
    if ((await loadRounds(work.db, id)).length >= tournament.roundCount) {
      throw new Refusal("conflict", "Every round has been played.");
    }
    return moveTo(change, "running", "tournamentResumed");
  });

export const setPairingRules = (
  context: Context,
  user: User,
  id: string,
  { pairingRules: rules, was }: { pairingRules: PairingRules; was?: Was },
) =>
  changeEvent(context, id, user, async ({ work, tournament }) => {
    assertNotOver(tournament);
    assertSeen(was, tournament, { pairingRules: rules });
    const after = { ...tournament, pairingRules: rules };
    if (!isDeepStrictEqual(rules, tournament.pairingRules)) {
      await work.db
        .updateTable("tournaments")
        .set({ pairingRules: JSON.stringify(rules) })
        .where("id", "=", id)
        .execute();
      await recordAction(work, tournament, user, {
        action: "settingsChanged",
        before: { tournament },
        after: { tournament: after },
      });
      work.broadcast(id, { type: "tournamentChanged" });
    }
    return describeTournament(work.db, after, user);
  });

import { Refusal } from "../../../core/contracts/errors";
import { assertNotCancelled } from "../../../core/events/entry";
import type { EventChange } from "../../happenings";
import { saveTournament } from "../tournaments/save";
import { loadRounds } from "./queries";
import { removeRound } from "./takeBack";

export async function endEarly(change: EventChange) {
  const { work, tournament } = change;
  assertNotCancelled(tournament);
  if (tournament.state === "completed") return;
  if (tournament.state !== "running") {
    throw new Refusal("conflict", "No round has been played. Cancel the tournament instead.");
  }
  const latest = (await loadRounds(work.db, tournament.id)).at(-1);
  if (latest?.state === "published") {
    throw new Refusal("conflict", `Close round ${latest.number} or take it back first.`);
  }
  if (latest?.state === "draft") await removeRound(change, latest);
  await saveTournament(change, { state: "completed" }, "endedEarly");
}

export async function resumeTournament(change: EventChange) {
  const { work, tournament } = change;
  assertNotCancelled(tournament);
  if (tournament.state !== "completed") return;
  if ((await loadRounds(work.db, tournament.id)).length >= tournament.roundCount) {
    throw new Refusal("conflict", "Every round has been played.");
  }
  await saveTournament(change, { state: "running" }, "tournamentResumed");
}

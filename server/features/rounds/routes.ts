import { api } from "../../../core/contracts/api";
import { grants } from "../../../core/rights";
import { read, write } from "../access/calls";
import { theRegistration } from "../registrations/queries";
import { theTournament } from "../tournaments/queries";
import { clockRoutes } from "./clock";
import { fixTable } from "./drafts";
import { endEarly, resumeTournament } from "./endEarly";
import { openNextRound, pairNextRound, pairRound } from "./generate";
import { loadPreview, setSwaps } from "./preview";
import { closeRound, publishRound } from "./publish";
import { findRound, loadRounds, readRound, withMatches } from "./queries";
import { previewRepair, repairRound } from "./repair";
import { findChangeableRound } from "./save";
import { takeBackRound } from "./takeBack";

export const roundRoutes = [
  read(api.listRounds, async ({ db, tournament, role }) => {
    const rounds = await loadRounds(db, tournament.id);
    return { items: rounds.filter(({ state }) => state !== "draft" || grants(role, "pairing")) };
  }),
  read(api.getRound, readRound),
  read(api.getPreview, async ({ db, tournament, params }) => ({
    preview: await loadPreview(db, tournament, await findRound(db, params.id)),
  })),

  write(api.createRound, async (change) =>
    withMatches(change.work.db, await openNextRound(change)),
  ),
  write(api.generateRound, async (change) =>
    pairRound(change, await findChangeableRound(change), change.body),
  ),
  write(api.pairNextRound, pairNextRound),
  write(api.setSwaps, setSwaps),
  write(api.fixTable, fixTable, theRegistration),
  write(api.publishRound, publishRound),
  read(api.previewRepair, previewRepair),
  write(api.repairRound, repairRound),
  write(api.closeRound, closeRound),
  write(api.takeBackRound, takeBackRound),
  write(api.endEarly, endEarly, theTournament),
  write(api.resumeTournament, resumeTournament, theTournament),
  ...clockRoutes,
];

import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { read, write } from "../access/calls";
import { editTournament, publishLists, setPairingRules } from "./edit";
import {
  cancelTournament,
  createTournament,
  deleteDraft,
  duplicateTournament,
  publishTournament,
} from "./lifecycle";
import { listTournaments } from "./listing";
import { describeTournament, theTournament } from "./queries";

export const tournamentRoutes = [
  handle(api.listTournaments, ({ context, user, query }) => listTournaments(context, user, query)),
  handle(api.createTournament, ({ context, user, body }) => createTournament(context, user, body)),
  read(api.getTournament, ({ context, db, tournament, user }) =>
    describeTournament({ db, now: context.clock.now().toISOString() }, tournament, user),
  ),
  write(api.duplicateTournament, duplicateTournament),
  write(api.editTournament, editTournament, theTournament),
  write(api.setPairingRules, setPairingRules, theTournament),
  write(api.publishLists, publishLists, theTournament),
  write(api.publishTournament, publishTournament, theTournament),
  write(api.cancelTournament, cancelTournament, theTournament),
  write(api.deleteDraftTournament, deleteDraft),
];

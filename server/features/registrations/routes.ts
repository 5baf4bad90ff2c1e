import { api } from "../../../core/contracts/api";
import {
  afterAdmission,
  afterDrop,
  afterJoin,
  afterLateRequest,
  afterRejection,
  afterWithdrawal,
} from "../../../core/registrations/transitions";
import { read, write } from "../access/calls";
import { setClub } from "./club";
import { findListRights } from "./listRights";
import { addNote, loadNotes, removeNote } from "./notes";
import { findRegistration, loadEntrants, theRegistration } from "./queries";
import { loadJoinRequests } from "./requests";
import { inOrderOfNames, loadRoster } from "./roster";
import { applying, enter, ownRegistration, reinstatePlayer, removePlayer } from "./seats";
import { joinWaitlist, ownPlaceInLine } from "./waitlist";
import { addWalkIns, editWalkIn } from "./walkIns";

export const registrationRoutes = [
  write(api.join, enter(afterJoin), ownRegistration),
  write(api.joinWaitlist, joinWaitlist, ownPlaceInLine),
  write(api.requestLateEntry, enter(afterLateRequest), ownRegistration),
  write(api.withdraw, applying(afterWithdrawal), theRegistration),
  write(api.approveJoinRequest, applying(afterAdmission, "requestApproved"), theRegistration),
  write(api.admitLateEntry, applying(afterAdmission, "lateEntryAdded"), theRegistration),
  write(api.rejectJoinRequest, applying(afterRejection, "requestRejected"), theRegistration),
  write(api.dropPlayer, applying(afterDrop, "playerDropped"), theRegistration),
  write(api.reinstatePlayer, reinstatePlayer, theRegistration),
  write(api.removePlayer, removePlayer, theRegistration),
  write(api.setClub, setClub, theRegistration),
  write(api.addWalkIns, addWalkIns),
  write(api.editWalkIn, editWalkIn, theRegistration),
  write(api.addPlayerNote, addNote),
  write(api.removePlayerNote, removeNote),

  read(api.getRegistration, ({ db, params }) => findRegistration(db, params.id)),
  read(api.listJoinRequests, async ({ db, tournament }) => ({
    items: await loadJoinRequests(db, tournament.id),
  })),
  read(api.listPlayers, async (call) => {
    const { context, db, tournament } = call;
    const { seesDetachments } = await findListRights(call);
    const hidden = seesDetachments ? {} : { detachments: [], disposition: null };
    const key = `${tournament.id} ${seesDetachments}`;
    return context.shared.get(api.listPlayers, key, tournament, async () => {
      const roster = inOrderOfNames(await loadEntrants(db, tournament.id));
      return { items: roster.map((player) => ({ ...player, ...hidden })) };
    });
  }),
  read(api.getRoster, loadRoster),
  read(api.listPlayerNotes, async ({ db, params }) => ({ items: await loadNotes(db, params.id) })),
];

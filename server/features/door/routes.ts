import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { read, write } from "../access/calls";
import { signIn } from "../accounts/signIn";
import { theRegistration } from "../registrations/queries";
import { clearCheckIns, setCheckIn } from "./checkIn";
import { arrive, closeDoor, describeDoor, joinAsGuest, openDoor, previewDoor } from "./door";
import { printPasses } from "./passSheet";
import { issuePass, previewPass, readPass, redeemPass } from "./passes";
import { bringGuestsSeat } from "./takeOver";

export const doorRoutes = [
  read(api.getPass, readPass),
  read(api.printPasses, printPasses),
  write(api.issuePass, issuePass),
  handle(api.previewPass, previewPass),
  handle(api.redeemPass, redeemPass),
  // Served here and not with the accounts, because a guest's sign-in moves a seat.
  handle(api.signIn, ({ context, body, bearer }) =>
    signIn(context, body, (work, account) => bringGuestsSeat(work, account, bearer)),
  ),

  read(api.getDoor, ({ context, db, tournament }) =>
    describeDoor(db, context.publicUrl(), tournament.id),
  ),
  write(api.openDoor, openDoor),
  write(api.closeDoor, closeDoor),
  handle(api.previewDoor, previewDoor),
  handle(api.joinAsGuest, joinAsGuest),
  handle(api.arrive, arrive),

  write(api.setCheckIn, setCheckIn, theRegistration),
  write(api.clearCheckIns, clearCheckIns),
];

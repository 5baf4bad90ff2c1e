import type { api } from "../../../core/contracts/api";
import { assertNotOver } from "../../../core/events/entry";
import { assertSeen } from "../../http/unseenChanges";
import type { Write } from "../access/calls";
import { theRegistration } from "./queries";
import { saveDetails } from "./save";

export async function setClub(change: Write<typeof api.setClub>) {
  const registration = await theRegistration(change);
  const club = change.body.club || null;
  assertSeen(change.body.was, registration, { club });
  if (club === registration.club) return;
  assertNotOver(change.tournament);
  const isOwn = registration.userId === change.user.id;
  await saveDetails(change, registration, { club }, isOwn ? undefined : "clubChanged");
}

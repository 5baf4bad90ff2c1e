import type { api } from "../../../core/contracts/api";
import { assertNotOver } from "../../../core/events/entry";
import { assertOnRoster } from "../../../core/registrations/transitions";
import { flag } from "../../db/tables/columns";
import { record } from "../../happenings";
import type { CallerChange, Write } from "../access/calls";
import { theRegistration } from "../registrations/queries";
import { saveDetails } from "../registrations/save";

export async function setCheckIn(change: Write<typeof api.setCheckIn>) {
  const { checkedIn } = change.body;
  const registration = await theRegistration(change);
  assertOnRoster(registration);
  if (registration.checkedIn === checkedIn) return;
  assertNotOver(change.tournament);
  const action = checkedIn ? "checkedIn" : "checkInUndone";
  await saveDetails(change, registration, { checkedIn: flag(checkedIn) }, action);
}

export async function clearCheckIns(change: CallerChange) {
  assertNotOver(change.tournament);
  const cleared = await change.work.db
    .updateTable("registrations")
    .set({ checkedIn: 0 })
    .where("tournamentId", "=", change.tournament.id)
    .where("checkedIn", "=", 1)
    .returning("userId")
    .execute();
  const playerIds = cleared.map(({ userId }) => userId);
  if (playerIds.length > 0) record(change, { type: "door", playerIds }, "checkInsCleared");
}

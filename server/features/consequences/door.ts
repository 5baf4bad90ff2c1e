import { isOver } from "../../../core/events/entry";
import { hasSeat } from "../../../core/tickets/price";
import { closeDoor } from "../door/door";
import { endGuestSession, movePassDeadline } from "../door/guests";
import { findPerson } from "../registrations/queries";
import { saveDetails } from "../registrations/save";
import { isCheckInUnderWay } from "../registrations/walkIns";
import type { Story } from "./story";

/** Passes, the door and check-in marks follow the event and its seats. */
export async function followDoor(story: Story) {
  const { work, tournament, was } = story;
  if (isOver(was) !== isOver(tournament)) {
    await movePassDeadline(story);
    await closeDoor(story);
  }
  for (const { before, after, action } of story.seats) {
    if (before && hasSeat(before) && !hasSeat(after)) {
      if (after.checkedIn) await saveDetails(story, after, { checkedIn: 0 });
      const { kind } = await findPerson(work.db, after.userId);
      if (kind === "walkIn") await endGuestSession(work, after.userId);
    }
    // Unmarked, a late entry would be left out of a round that pairs those present.
    const isLate = action === "lateEntryAdded" && tournament.state === "running" && hasSeat(after);
    if (isLate && (await isCheckInUnderWay(work.db, tournament.id))) {
      await saveDetails(story, after, { checkedIn: 1 });
    }
  }
}

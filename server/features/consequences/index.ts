import type { EventHappening } from "../../happenings";
import type { Work } from "../../work";
import { followAccounts } from "./accounts";
import { followDoor } from "./door";
import { writeLog } from "./log";
import { sendMessages } from "./messages";
import { tellOfEvent } from "./notices/event";
import { tellOfLists } from "./notices/lists";
import { tellOfMatches } from "./notices/matches";
import { tellOfRounds } from "./notices/rounds";
import { tellOfSeats } from "./notices/seats";
import { countResults } from "./results";
import {
  carryFactionsToTables,
  flagChangedLists,
  followListDeadline,
  followSeats,
  followWaitlist,
  keepPlayedMissions,
} from "./seats";
import { Story } from "./story";

// Writers record what happened, and this derives the rest before their transaction commits. The
// steps run in order, since the first ones record changes of their own.
const steps = [
  followWaitlist,
  followSeats,
  followDoor,
  flagChangedLists,
  followListDeadline,
  carryFactionsToTables,
  keepPlayedMissions,
  countResults,
  writeLog,
  sendMessages,
  tellOfEvent,
  tellOfSeats,
  tellOfLists,
  tellOfRounds,
  tellOfMatches,
];

export async function drawConsequences(work: Work) {
  await followAccounts(work);
  const firsts = new Map<string, EventHappening>();
  for (const each of work.happenings) {
    if ("tournament" in each && !firsts.has(each.tournament.id))
      firsts.set(each.tournament.id, each);
  }
  for (const first of firsts.values()) {
    const story = new Story(work, first);
    for (const step of steps) await step(story);
  }
}

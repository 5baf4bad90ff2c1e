import type { Round } from "../../../core/contracts/rounds";
import { AcceptReportsButton } from "./AcceptReportsButton";
import { AnnounceButton } from "./Announcement";
import { RoundPlanButton } from "./RoundPlanButton";

/** The staff's pills, for a `PillBar`. `round` is the one being played, if any. */
export function DeskTools({ tournamentId, round }: { tournamentId: string; round?: Round }) {
  return (
    <>
      {round && <AcceptReportsButton round={round} />}
      <AnnounceButton tournamentId={tournamentId} />
      {round && <RoundPlanButton round={round} />}
    </>
  );
}

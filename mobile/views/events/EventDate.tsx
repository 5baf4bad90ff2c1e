import type { Tournament } from "../../../core/contracts/tournaments";
import { formatInEventZone } from "../../../core/events/eventTime";
import { DateTile } from "./DateTile";
import { stateTones } from "./labels";

export function EventDate({ tournament, large }: { tournament: Tournament; large?: boolean }) {
  return (
    <DateTile
      month={formatInEventZone(tournament.startAt, tournament, { month: "short" })}
      day={formatInEventZone(tournament.startAt, tournament, { day: "numeric" })}
      tone={stateTones[tournament.state]}
      large={large}
    />
  );
}

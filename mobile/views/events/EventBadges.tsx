import Lock from "lucide-react-native/icons/lock";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isFull, isRegistrationOpen } from "../../../core/events/entry";
import { Badge } from "../../components";
import { t } from "../../i18n";
import { stateTones } from "./labels";

/** The reader's place on the staff, and the tournament's state or, while it takes players, who can get in. */
export function EventBadges({ tournament, now }: { tournament: Tournament; now: string }) {
  const { state, access, myRole } = tournament;
  const open = isRegistrationOpen(tournament, now);
  const full = isFull(tournament);
  return (
    <>
      {myRole && myRole !== "owner" && (
        <Badge tone="attention" title={t(`staff.roles.${myRole}`)} />
      )}
      {state !== "published" && (
        <Badge tone={stateTones[state]} title={t(`events.state.${state}`)} />
      )}
      {state === "published" && !open && <Badge title={t("events.closed")} />}
      {open && full && <Badge tone="bad" title={t("events.full")} />}
      {access === "invite" ? (
        <Badge icon={Lock} title={t("events.access.invite")} />
      ) : (
        open && !full && <Badge tone="accent" title={t(`events.access.${access}`)} />
      )}
    </>
  );
}

import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check-big";
import { api } from "../../../core/contracts/api";
import type { RosterPlayer } from "../../../core/contracts/roster";
import { IconButton, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";

/** Key it by the player, since a list reuses its rows. */
export function CheckInTick({ player }: { player: RosterPlayer }) {
  const { registrationId, displayName: name, checkedIn } = player;
  const announce = useAnnounce();
  const tick = useAction(api.setCheckIn);
  const onError = ({ message: reason }: Error) =>
    announce({ tone: "bad", message: t("door.checkIn.failed", { name, reason }) });
  return (
    <IconButton
      role="checkbox"
      aria-checked={checkedIn}
      label={t("door.checkIn.tick", { name })}
      icon={checkedIn ? SquareCheck : Square}
      tone={checkedIn ? "good" : "neutral"}
      tinted={checkedIn}
      loading={tick.isPending}
      onPress={() =>
        tick.mutate({ ...byId(registrationId), body: { checkedIn: !checkedIn } }, { onError })
      }
    />
  );
}

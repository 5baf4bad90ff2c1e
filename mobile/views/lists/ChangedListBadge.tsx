import { Badge } from "../../components";
import { t } from "../../i18n";
import { useListAlerts } from "../../models/submissions";

/** For an event's row: it shows while the player's list differs from the one submitted there. */
export function ChangedListBadge({ tournamentId }: { tournamentId: string }) {
  const changed = useListAlerts().some((alert) => alert.tournamentId === tournamentId);
  return changed && <Badge tone="attention" title={t("lists.badge.listChanged")} />;
}

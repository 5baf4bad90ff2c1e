import dayjs from "dayjs";
import relativeTime from "dayjs/plugin/relativeTime";
import { MINUTE_MS } from "../../../core/rounds/clock";
import { t } from "../../i18n";
import { useConnection } from "../../models/live";
import { useServerTime } from "../../utils/serverClock";

dayjs.extend(relativeTime);

/** "As of 5 minutes ago" while what is shown may be out of date, and nothing while it is live. */
export function useDataAge(query: { dataUpdatedAt: number; error: Error | null }) {
  const status = useConnection();
  useServerTime(MINUTE_MS);
  const mayBeOld = status === "reconnecting" || status === "offline" || query.error !== null;
  if (!mayBeOld || query.dataUpdatedAt === 0) return undefined;
  if (Date.now() - query.dataUpdatedAt < MINUTE_MS) return t("live.updatedJustNow");
  return t("live.updated", { age: dayjs(query.dataUpdatedAt).fromNow() });
}

import { useEffect } from "react";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { discardCall, useRefusedCall } from "../../models/desk";

/** Tells, on whichever screen is open, of a call that the server didn't take. */
export function RefusedCall() {
  const announce = useAnnounce();
  const { id, item, refusal } = useRefusedCall() ?? {};
  const reason = item?.calling && refusal?.message;
  useEffect(() => {
    if (reason) announce({ tone: "attention", message: t("live.desk.call.refused", { reason }) });
    if (id) discardCall(id).catch(() => {});
  }, [id, reason, announce]);
  return null;
}

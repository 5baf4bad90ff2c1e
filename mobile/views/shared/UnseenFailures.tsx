import { useEffect } from "react";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { onUnseenFailure } from "../../models/action";
import { Unreachable } from "../../utils/api";

/** Tells of a write that failed after its sheet had closed. Mount it once. */
export function UnseenFailures() {
  const announce = useAnnounce();
  useEffect(
    () =>
      onUnseenFailure((error) => {
        const phrase = error instanceof Unreachable ? "writes.unknown" : "writes.notMade";
        announce({ tone: "bad", message: t(phrase, { reason: error.message }) });
      }),
    [announce],
  );
  return null;
}

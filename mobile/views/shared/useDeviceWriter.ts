import { useCallback } from "react";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";

/** Runs a write to the device's storage, and says so if it fails. */
export function useDeviceWriter() {
  const announce = useAnnounce();
  return useCallback(
    (write: () => Promise<unknown>) =>
      write().catch(() => announce({ tone: "bad", message: t("connection.notStored") })),
    [announce],
  );
}

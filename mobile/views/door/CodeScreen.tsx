import { router, useLocalSearchParams } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactNode } from "react";
import { screenPaths } from "../../../core/screenPaths";
import { EmptyState, Screen } from "../../components";
import { t } from "../../i18n";

export const seatPath = (tournamentId: string) => screenPaths.eventPage(tournamentId, "seat");

/** In place of the scanned address, so that its code leaves the browser's history. */
export const goToSeat = (tournamentId: string) => router.replace(seatPath(tournamentId));

/** Where a QR code arrives. Its code follows the `#`. */
export function CodeScreen({
  title,
  children,
}: {
  title: string;
  children(code: string): ReactNode;
}) {
  const { "#": code } = useLocalSearchParams<{ "#"?: string }>();
  return (
    <Screen scroll title={title}>
      {code ? (
        children(code)
      ) : (
        <EmptyState icon={ScanLine} title={t("door.noCode")} message={t("door.noCodeHint")} />
      )}
    </Screen>
  );
}

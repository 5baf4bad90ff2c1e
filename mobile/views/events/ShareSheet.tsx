import type { Tournament } from "../../../core/contracts/tournaments";
import { screenPaths } from "../../../core/screenPaths";
import { Sheet } from "../../components";
import { t } from "../../i18n";
import { useServerInfo } from "../../models/server";
import { Loaded } from "../shared/Loaded";
import { ScannableLink } from "../shared/ScannableLink";

interface Props {
  tournament: Tournament;
  visible: boolean;
  onClose: () => void;
}

export function ShareSheet({ tournament, ...sheet }: Props) {
  const server = useServerInfo();
  const isPrivate = tournament.state === "draft" || tournament.access === "invite";
  return (
    <Sheet
      {...sheet}
      title={t("common.share")}
      subtitle={t(isPrivate ? "events.detail.scanPrivate" : "events.detail.scan")}
    >
      <Loaded query={server}>
        {({ publicUrl }) => (
          <ScannableLink
            link={publicUrl + screenPaths.event(tournament.id)}
            title={tournament.name}
            qrLabel={t("events.detail.qrLabel")}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

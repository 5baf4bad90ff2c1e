import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { RosterPlayer } from "../../../core/contracts/roster";
import { Button, ConfirmSheet, Notice, Sheet } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";
import { useApi } from "../../models/query";
import { Loaded } from "../shared/Loaded";
import { ScannableLink } from "../shared/ScannableLink";

/** Showing a pass changes nothing. Only asking for a new one ends it. */
function Pass({ player: { registrationId, displayName: name } }: { player: RosterPlayer }) {
  const query = useApi(api.getPass, byId(registrationId), { gcTime: 0 });
  const issue = useAction(api.issuePass);
  const [asking, setAsking] = useState(false);
  const close = () => {
    issue.reset();
    setAsking(false);
  };
  return (
    <Loaded query={query}>
      {({ link }) => (
        <>
          {link ? (
            <ScannableLink
              link={link.url}
              title={t("door.pass.of", { name })}
              qrLabel={t("door.pass.qrLabel")}
            />
          ) : (
            <Notice tone="good" title={t("door.pass.used")} message={t("door.pass.usedHint")} />
          )}
          <Button
            variant={link ? "plain" : "tinted"}
            icon={RefreshCw}
            title={t("door.pass.renew")}
            onPress={() => setAsking(true)}
          />
          <ConfirmSheet
            visible={asking}
            onClose={close}
            icon={RefreshCw}
            title={t("door.pass.renewQuestion", { name })}
            message={t("door.pass.renewMessage")}
            confirmTitle={t("door.pass.renewConfirm")}
            loading={issue.isPending}
            error={issue.error?.message}
            onConfirm={() => issue.mutate(byId(registrationId), { onSuccess: close })}
          />
        </>
      )}
    </Loaded>
  );
}

/** Closed while there is no player. */
export function PassSheet({ player, onClose }: { player?: RosterPlayer; onClose: () => void }) {
  return (
    <Sheet
      visible={!!player}
      onClose={onClose}
      title={player ? t("door.pass.of", { name: player.displayName }) : ""}
      subtitle={t("door.pass.scan")}
    >
      {player && <Pass player={player} />}
    </Sheet>
  );
}

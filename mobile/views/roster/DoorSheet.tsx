import DoorClosed from "lucide-react-native/icons/door-closed";
import DoorOpen from "lucide-react-native/icons/door-open";
import Printer from "lucide-react-native/icons/printer";
import { api } from "../../../core/contracts/api";
import type { RosterPlayer } from "../../../core/contracts/roster";
import type { Tournament } from "../../../core/contracts/tournaments";
import { Button, Column, Notice, Sheet, Text } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";
import { useDoor, usePrintPasses } from "../../models/door";
import { ActionError } from "../shared/ActionError";
import { Loaded } from "../shared/Loaded";
import { ScannableLink } from "../shared/ScannableLink";
import { ClearCheckInsButton } from "./ClearCheckInsButton";

interface Props {
  tournament: Tournament;
  players: RosterPlayer[];
  visible: boolean;
  onClose: () => void;
}

function DoorSwitch({ tournament: { id, name } }: Pick<Props, "tournament">) {
  const open = useAction(api.openDoor);
  const close = useAction(api.closeDoor);
  return (
    <Loaded query={useDoor(id)}>
      {({ link }) =>
        link ? (
          <>
            <Text center>{t("door.staff.openHint")}</Text>
            <ScannableLink link={link.url} title={name} qrLabel={t("door.staff.qrLabel")} />
            <Column gap="tiny">
              <ActionError error={close.error} />
              <Button
                variant="tinted"
                tone="bad"
                icon={DoorClosed}
                title={t("door.staff.close")}
                loading={close.isPending}
                onPress={() => close.mutate(byId(id))}
              />
              <Text variant="caption" quiet center>
                {t("door.staff.closeHint")}
              </Text>
            </Column>
          </>
        ) : (
          <>
            <Notice
              tone="neutral"
              icon={DoorClosed}
              title={t("door.staff.closed")}
              message={t("door.staff.closedHint")}
            />
            <ActionError error={open.error} />
            <Button
              icon={DoorOpen}
              title={t("door.staff.open")}
              loading={open.isPending}
              onPress={() => open.mutate(byId(id))}
            />
          </>
        )
      }
    </Loaded>
  );
}

function PrintPassesButton({ tournamentId }: { tournamentId: string }) {
  const print = usePrintPasses(tournamentId);
  return (
    <>
      <ActionError error={print.error} />
      <Button
        variant="plain"
        icon={Printer}
        title={t("door.staff.print")}
        loading={print.isPending}
        onPress={() => print.mutate()}
      />
    </>
  );
}

/** The tools for letting players in, apart from the roster's own. */
export function DoorSheet({ tournament, players, ...sheet }: Props) {
  return (
    <Sheet {...sheet} title={t("door.title")}>
      <DoorSwitch tournament={tournament} />
      <Column gap="tiny">
        {players.some(({ walkIn }) => walkIn) && <PrintPassesButton tournamentId={tournament.id} />}
        {players.some(({ checkedIn }) => checkedIn) && (
          <ClearCheckInsButton tournamentId={tournament.id} onDone={sheet.onClose} />
        )}
      </Column>
    </Sheet>
  );
}

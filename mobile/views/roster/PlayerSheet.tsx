import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import UserCheck from "lucide-react-native/icons/user-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import type { RosterPlayer } from "../../../core/contracts/roster";
import { Button, Column, Notice, Sheet, Text, useAnnounce } from "../../components";
import { describeEntrant } from "../../components/RosterRow";
import { t } from "../../i18n";
import {
  useDropPlayer,
  useEditWalkIn,
  useReinstatePlayer,
  useRemoveWalkIn,
} from "../../models/roster";
import { ActionError } from "../shared/ActionError";
import { FixedTableForm } from "./FixedTableForm";
import { WalkInForm } from "./WalkInForm";

interface Props {
  player: RosterPlayer;
  isOver: boolean;
  onClose: () => void;
}

const looks = {
  drop: { icon: UserMinus, tone: "bad" },
  reinstate: { icon: UserCheck, tone: "good" },
  remove: { icon: Trash, tone: "bad" },
} as const;

/** Dropping and reinstating undo each other, so neither asks first. */
function StatusButton({ player, onClose }: Omit<Props, "isOver">) {
  const announce = useAnnounce();
  const actions = {
    drop: useDropPlayer(),
    reinstate: useReinstatePlayer(),
    remove: useRemoveWalkIn(),
  };
  const isRemovable = player.walkIn && !player.hasPlayed;
  const kind = player.dropped ? "reinstate" : isRemovable ? "remove" : "drop";

  function act() {
    const message = t(`roster.player.${kind}.done`, { name: player.displayName });
    // A removed player takes this sheet with them, and with it a mutation's own callbacks.
    actions[kind].mutateAsync({ params: { id: player.registrationId } }).then(
      () => {
        onClose();
        announce({ tone: "good", message });
      },
      () => {},
    );
  }

  return (
    <Column gap="tiny">
      <ActionError error={actions[kind].error} />
      <Button
        {...looks[kind]}
        variant="tinted"
        title={t(`roster.player.${kind}.title`)}
        loading={Object.values(actions).some(({ isPending }) => isPending)}
        onPress={act}
      />
      <Text variant="caption" quiet center>
        {t(`roster.player.${kind}.hint`)}
      </Text>
    </Column>
  );
}

function PlayerTools({ player, isOver, onClose }: Props) {
  const edit = useEditWalkIn();
  const [editing, setEditing] = useState(false);
  if (editing) {
    return (
      <WalkInForm
        initial={player}
        submitTitle={t("common.save")}
        saving={edit}
        onSubmit={(body) =>
          edit.mutate({ params: { id: player.registrationId }, body }, { onSuccess: onClose })
        }
      />
    );
  }
  return (
    <>
      {isOver ? (
        <Notice message={t("roster.player.over")} />
      ) : (
        <FixedTableForm player={player} onDone={onClose} />
      )}
      {player.walkIn && (
        <Button
          variant="tinted"
          icon={Pencil}
          title={t("roster.walkIn.edit")}
          onPress={() => setEditing(true)}
        />
      )}
      {!isOver && <StatusButton player={player} onClose={onClose} />}
    </>
  );
}

/** Closed while there is no player. */
export function PlayerSheet({
  player,
  ...props
}: Omit<Props, "player"> & { player?: RosterPlayer }) {
  return (
    <Sheet
      visible={!!player}
      onClose={props.onClose}
      title={player?.displayName ?? ""}
      subtitle={player && describeEntrant(player)}
    >
      {player && <PlayerTools {...props} player={player} />}
    </Sheet>
  );
}

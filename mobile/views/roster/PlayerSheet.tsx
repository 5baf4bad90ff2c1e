import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { RosterPlayer } from "../../../core/contracts/roster";
import { Button, Notice, Sheet, describeEntrant } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { DropButton } from "./DropButton";
import { FixedTableForm } from "./FixedTableForm";
import { RemoveButton } from "./RemoveButton";
import { WalkInForm } from "./WalkInForm";

interface Props {
  player: RosterPlayer;
  isOver: boolean;
  onClose: () => void;
}

function PlayerTools({ player, isOver, onClose }: Props) {
  const edit = useAction(api.editWalkIn, { replaces: player });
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
      {!isOver && <DropButton player={player} onDone={onClose} />}
      {!isOver && !player.hasPlayed && <RemoveButton player={player} onDone={onClose} />}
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

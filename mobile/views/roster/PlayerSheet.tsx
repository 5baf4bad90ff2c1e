import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { RosterPlayer } from "../../../core/contracts/roster";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isOver } from "../../../core/events/entry";
import { may } from "../../../core/rights";
import { ticketPrice } from "../../../core/tickets/price";
import { Button, Notice, Sheet, describeEntrant, dotted } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ClubForm } from "./ClubForm";
import { DropButton } from "./DropButton";
import { FixedTableForm } from "./FixedTableForm";
import { MarkPaidButton } from "./MarkPaidButton";
import { PlayerNotes } from "./PlayerNotes";
import { RemoveButton } from "./RemoveButton";
import { WalkInForm } from "./WalkInForm";

interface Props {
  player: RosterPlayer;
  hasNamesake: boolean;
  tournament: Tournament;
  onClose: () => void;
}

function PlayerTools({ player, hasNamesake, tournament, onClose }: Props) {
  const over = isOver(tournament);
  const isOwnSeat = player.registrationId === tournament.myRegistration?.id;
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
      {over && <Notice message={t("roster.player.over")} />}
      {hasNamesake && !over && (
        <Notice
          tone="attention"
          title={t("door.namesakes.title")}
          message={t("door.namesakes.join")}
        />
      )}
      {player.owesTicket && tournament.state !== "cancelled" && may(tournament, "tickets") && (
        <MarkPaidButton
          tournament={tournament}
          registrationId={player.registrationId}
          onDone={onClose}
        />
      )}
      <PlayerNotes player={player} mayErase={!isOwnSeat || may(tournament, "ownCase")} />
      {!over && may(tournament, "pairing") && <FixedTableForm player={player} onDone={onClose} />}
      {tournament.state === "published" && !player.walkIn && (
        <ClubForm registrationId={player.registrationId} club={player.club} onDone={onClose} />
      )}
      {player.walkIn && (
        <Button
          variant="tinted"
          icon={Pencil}
          title={t("roster.walkIn.edit")}
          onPress={() => setEditing(true)}
        />
      )}
      {!over && <DropButton player={player} onDone={onClose} />}
      {!over && !player.hasPlayed && may(tournament, "requests") && (
        <RemoveButton player={player} isPriced={!!ticketPrice(tournament)} onDone={onClose} />
      )}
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
      subtitle={player && dotted(describeEntrant(player), player.club)}
    >
      {player && <PlayerTools {...props} player={player} />}
    </Sheet>
  );
}

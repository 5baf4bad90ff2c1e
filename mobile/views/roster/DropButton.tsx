import UserCheck from "lucide-react-native/icons/user-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import { api } from "../../../core/contracts/api";
import type { RosterPlayer } from "../../../core/contracts/roster";
import { Button, Column, Text, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";

const looks = {
  drop: { icon: UserMinus, tone: "bad" },
  reinstate: { icon: UserCheck, tone: "good" },
} as const;

/** Dropping and reinstating undo each other, so neither asks first. */
export function DropButton({ player, onDone }: { player: RosterPlayer; onDone: () => void }) {
  const announce = useAnnounce();
  const actions = { drop: useAction(api.dropPlayer), reinstate: useAction(api.reinstatePlayer) };
  const kind = player.dropped ? "reinstate" : "drop";

  function finish() {
    onDone();
    announce({
      tone: "good",
      message: t(`roster.player.${kind}.done`, { name: player.displayName }),
    });
  }

  return (
    <Column gap="tiny">
      <ActionError error={actions[kind].error} />
      <Button
        {...looks[kind]}
        variant="tinted"
        title={t(`roster.player.${kind}.title`)}
        loading={actions.drop.isPending || actions.reinstate.isPending}
        onPress={() =>
          actions[kind].mutate({ params: { id: player.registrationId } }, { onSuccess: finish })
        }
      />
      <Text variant="caption" quiet center>
        {t(`roster.player.${kind}.hint`)}
      </Text>
    </Column>
  );
}

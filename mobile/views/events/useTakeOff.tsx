import UserMinus from "lucide-react-native/icons/user-minus";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import { ConfirmSheet, IconButton } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";

interface Entrant {
  registrationId: string;
  displayName: string;
}

/**
 * Takes out somebody who isn't on the roster: from the waitlist, or from a seat that they haven't
 * paid for. The sheet stands outside the list, whose rows are recycled.
 */
export function useTakeOff(from: "waitlist" | "heldSeat") {
  const remove = useAction(api.removePlayer);
  const [asking, setAsking] = useState<Entrant>();
  const title = t("events.takeOff.remove");
  function close() {
    remove.reset();
    setAsking(undefined);
  }
  return {
    button: (entrant: Entrant) => (
      <IconButton
        icon={X}
        tone="bad"
        label={t("common.labelled", { label: title, value: entrant.displayName })}
        onPress={() => setAsking(entrant)}
      />
    ),
    sheet: (
      <ConfirmSheet
        danger
        visible={!!asking}
        icon={UserMinus}
        title={t("events.takeOff.title", { name: asking?.displayName ?? "" })}
        message={t(`events.takeOff.${from}`)}
        confirmTitle={title}
        loading={remove.isPending}
        error={remove.error?.message}
        onConfirm={() =>
          asking && remove.mutate({ params: { id: asking.registrationId } }, { onSuccess: close })
        }
        onClose={close}
      />
    ),
  };
}

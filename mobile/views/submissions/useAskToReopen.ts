import { api } from "../../../core/contracts/api";
import type { Registration } from "../../../core/contracts/registrations";
import { type Action, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";

/** The "Ask to reopen" button, or none once the player has asked. */
export function useAskToReopen({ id, reopenRequested }: Registration): Action[] {
  const announce = useAnnounce();
  const request = useAction(api.requestReopen);
  const onPress = () =>
    request.mutate(
      { params: { id } },
      { onError: ({ message }) => announce({ tone: "bad", message }) },
    );
  return reopenRequested
    ? []
    : [
        {
          title: t("lists.alert.askToReopen"),
          loading: request.isPending,
          onPress,
        },
      ];
}

import type { Registration } from "../../../core/contracts/registrations";
import { type Action, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useRequestReopen } from "../../models/submissions";

/** The "Ask to reopen" button, or none once the player has asked. */
export function useAskToReopen({ id, reopenRequested }: Registration): Action[] {
  const announce = useAnnounce();
  const request = useRequestReopen();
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

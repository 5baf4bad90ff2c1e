import { api } from "../../../core/contracts/api";
import type { Registration } from "../../../core/contracts/registrations";
import type { Action } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { sentences } from "../armies/wording";
import { useAnnounceError } from "../shared/useAnnounceError";

/** "Ask to reopen", or once the player has asked, the button that takes the request back. */
export function useLateRequestAction(registration: Registration, onAsk: () => void): Action {
  const onError = useAnnounceError();
  const withdraw = useAction(api.withdrawReopenRequest);
  if (!registration.reopenRequested) return { title: t("lists.alert.askToReopen"), onPress: onAsk };
  return {
    title: t("review.ask.withdraw"),
    loading: withdraw.isPending,
    onPress: () => withdraw.mutate({ params: { id: registration.id } }, { onError }),
  };
}

/** Where the player's latest request stands, if they have made one. */
export function describeLateRequest({ reopenRequested, reopenAnswer, answerNote }: Registration) {
  if (reopenRequested) return t("lists.alert.asked");
  if (!reopenAnswer) return undefined;
  return sentences(
    t(`review.ask.${reopenAnswer}`),
    !!answerNote && t("review.ask.theirNote", { note: answerNote }),
  );
}

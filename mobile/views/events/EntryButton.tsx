import { router } from "expo-router";
import { api } from "../../../core/contracts/api";
import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import type { EntryStep } from "../../../core/events/entry";
import { screenPaths } from "../../../core/screenPaths";
import { awaitsPayment } from "../../../core/tickets/price";
import { Button } from "../../components";
import { t } from "../../i18n";
import { useRegistrationAction } from "../../models/registrations";
import { ActionError } from "../shared/ActionError";
import { useSignInGate } from "../shared/useSignInGate";

interface Props {
  tournament: Tournament;
  step: EntryStep;
  /** When another button is the screen's main one. */
  secondary?: boolean;
}

/** Join, Request, Pay or Ask for late entry, under the reason if it was refused. */
export function EntryButton({ tournament: { id }, step, secondary }: Props) {
  const { gated } = useSignInGate();
  const enter = useRegistrationAction(step === "lateEntry" ? api.requestLateEntry : api.join);
  const checkOut = () => router.push(screenPaths.eventPage(id, "checkout"));
  const onSuccess = (registration: Registration) => awaitsPayment(registration) && checkOut();
  return (
    <>
      <ActionError error={enter.error} />
      <Button
        title={t(`events.entry.${step}`)}
        variant={secondary ? "tinted" : "filled"}
        loading={enter.isPending}
        onPress={gated(
          step === "pay" ? checkOut : () => enter.mutate({ params: { id } }, { onSuccess }),
        )}
      />
    </>
  );
}

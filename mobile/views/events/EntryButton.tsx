import { router } from "expo-router";
import type { ReactNode } from "react";
import { api } from "../../../core/contracts/api";
import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import type { EntryStep } from "../../../core/events/entry";
import { screenPaths } from "../../../core/screenPaths";
import { awaitsPayment } from "../../../core/tickets/price";
import { Button, Row } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";
import { useSignInGate } from "../shared/useSignInGate";

interface Props {
  tournament: Tournament;
  step: EntryStep;
  /** The screen's main button, where that is another one. */
  beside?: ReactNode;
}

/** Join, Request, Pay or Ask for late entry, under the reason if it was refused. */
export function EntryButton({ tournament: { id }, step, beside }: Props) {
  const { gated } = useSignInGate();
  const enter = useAction(step === "lateEntry" ? api.requestLateEntry : api.join);
  const checkOut = () => router.push(screenPaths.eventPage(id, "checkout"));
  const onSuccess = (registration: Registration) => awaitsPayment(registration) && checkOut();
  return (
    <>
      <ActionError error={enter.error} />
      <Row wrap gap="small">
        <Button
          style={{ flexGrow: 1 }}
          title={t(`events.entry.${step}`)}
          variant={beside ? "tinted" : "filled"}
          loading={enter.isPending}
          onPress={gated(
            step === "pay" ? checkOut : () => enter.mutate({ params: { id } }, { onSuccess }),
          )}
        />
        {beside}
      </Row>
    </>
  );
}

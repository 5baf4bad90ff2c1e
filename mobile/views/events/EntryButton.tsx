import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { api } from "../../../core/contracts/api";
import { Refusal } from "../../../core/contracts/errors";
import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import { type EntryStep, isFull } from "../../../core/events/entry";
import { screenPaths } from "../../../core/screenPaths";
import { awaitsPayment } from "../../../core/tickets/price";
import { Button, Notice, Row } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";
import { useSignInGate } from "../shared/useSignInGate";

const saysFull = (error: Error | null) => error instanceof Refusal && error.code === "full";

interface Props {
  tournament: Tournament;
  step: EntryStep;
  /** The screen's main button, where that is another one. */
  beside?: ReactNode;
}

/** The next step to a seat, under the reason if it was refused. "Tournament full." leads on to the waitlist. */
export function EntryButton({ tournament, step: first, beside }: Props) {
  const { id } = tournament;
  const { gatedByAccount } = useSignInGate();
  const [wasFull, setWasFull] = useState(false);
  const ask = useAction(first === "lateEntry" ? api.requestLateEntry : api.join);
  const wait = useAction(api.joinWaitlist);
  const isTurnedAway =
    wasFull &&
    (first === "join" || first === "request") &&
    (isFull(tournament) || saysFull(ask.error));
  const step = isTurnedAway ? "waitlist" : first;
  const enter = step === "waitlist" ? wait : ask;

  const checkOut = () => router.push(screenPaths.eventPage(id, "checkout"));
  const callbacks = {
    onSuccess: (registration: Registration) => awaitsPayment(registration) && checkOut(),
    onError(error: Error) {
      if (saysFull(error)) setWasFull(true);
    },
  };
  return (
    <>
      {step === "waitlist" && !wait.error && (
        <Notice
          tone="bad"
          title={t("events.entry.full")}
          message={t("events.entry.waitlistHint")}
        />
      )}
      <ActionError error={enter.error} />
      <Row wrap gap="small">
        <Button
          style={{ flexGrow: 1 }}
          title={t(`events.entry.${step}`)}
          variant={beside ? "tinted" : "filled"}
          loading={enter.isPending}
          onPress={gatedByAccount(
            step === "pay" ? checkOut : () => enter.mutate({ params: { id } }, callbacks),
          )}
        />
        {beside}
      </Row>
    </>
  );
}

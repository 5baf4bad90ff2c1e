import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import { nextEntryStep } from "../../../core/events/entry";
import { owesTicket, paysAtDoor, ticketPrice } from "../../../core/tickets/price";
import { Screen } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useTicket } from "../../models/tickets";
import { EventFrame, pageHeader } from "../shared/EventFrame";
import { Loaded, Pending } from "../shared/Loaded";
import { useNow } from "../shared/useNow";
import { DirectPayment } from "./DirectPayment";
import { OrderForm } from "./OrderForm";
import { PaymentResult } from "./PaymentResult";
import { ticketNote } from "./ticketNote";

export function CheckoutScreen() {
  const title = t("tickets.checkout.title");
  return (
    <EventFrame audience="signedIn" title={title}>
      {(tournament) => (
        <Screen scroll {...pageHeader(tournament, title)}>
          {tournament.myRegistration ? (
            <Checkout tournament={tournament} registration={tournament.myRegistration} />
          ) : (
            <PaymentResult result="nothingDue" tournamentId={tournament.id} />
          )}
        </Screen>
      )}
    </EventFrame>
  );
}

function Checkout({
  tournament,
  registration,
}: {
  tournament: Tournament;
  registration: Registration;
}) {
  const query = useTicket(registration.id);
  const now = useNow();
  const pay = useAction(api.payTicket);
  const [retriedPaymentId, setRetried] = useState<string>();
  const price = ticketPrice(tournament);
  const tournamentId = tournament.id;

  return (
    <Loaded query={query}>
      {({ payment, due }) => {
        const note = ticketNote(tournament, registration);
        if (note) {
          return (
            <PaymentResult
              result={note}
              tournamentId={tournamentId}
              paidVia={registration.paidVia}
            />
          );
        }
        if (tournament.state === "cancelled") {
          return <PaymentResult result="cancelled" tournamentId={tournamentId} />;
        }
        if (!price || !owesTicket(registration)) {
          return <PaymentResult result="nothingDue" tournamentId={tournamentId} />;
        }
        if (payment?.status === "pending") {
          const onPress = () => pay.mutate({ params: { id: registration.id }, body: {} });
          const action = {
            title: t("tickets.checkout.checkAgain"),
            loading: pay.isPending,
            onPress,
          };
          return (
            <PaymentResult
              result="pending"
              paidVia={payment.test ? "test" : null}
              tournamentId={tournamentId}
              action={action}
              error={pay.error}
            />
          );
        }
        if (
          !paysAtDoor(registration) &&
          nextEntryStep(tournament, registration.userId, now) !== "pay"
        ) {
          return <PaymentResult result="notHeld" tournamentId={tournamentId} />;
        }
        const seat = { tournament, registration, now };
        if (tournament.payment === "direct" || paysAtDoor(registration)) {
          return due ? <DirectPayment {...seat} due={due} /> : <Pending query={query} />;
        }
        if (payment?.status === "failed" && payment.id !== retriedPaymentId) {
          const action = {
            title: t("tickets.checkout.tryAgain"),
            onPress: () => setRetried(payment.id),
          };
          return (
            <PaymentResult
              result="failed"
              paidVia={payment.test ? "test" : null}
              tournamentId={tournamentId}
              action={action}
            />
          );
        }
        const earlierCode = payment?.status === "failed" ? payment.couponCode : null;
        return <OrderForm {...seat} price={price} earlierCode={earlierCode} />;
      }}
    </Loaded>
  );
}

import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { Registration } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import { awaitsPayment, ticketPrice } from "../../../core/tickets/price";
import { Screen } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useTicket } from "../../models/tickets";
import { EventFrame, pageHeader } from "../shared/EventFrame";
import { Loaded } from "../shared/Loaded";
import { OrderForm } from "./OrderForm";
import { PaymentResult } from "./PaymentResult";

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
  const pay = useAction(api.payTicket);
  const [retriedPaymentId, setRetried] = useState<string>();
  const price = ticketPrice(tournament);
  const tournamentId = tournament.id;

  return (
    <Loaded query={query}>
      {({ payment }) => {
        const { paymentStatus } = registration;
        if (paymentStatus === "paid" || paymentStatus === "refunded") {
          return <PaymentResult result={paymentStatus} tournamentId={tournamentId} />;
        }
        if (!price || !awaitsPayment(registration)) {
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
              tournamentId={tournamentId}
              action={action}
              error={pay.error}
            />
          );
        }
        if (payment?.status === "failed" && payment.id !== retriedPaymentId) {
          const action = {
            title: t("tickets.checkout.tryAgain"),
            onPress: () => setRetried(payment.id),
          };
          return <PaymentResult result="failed" tournamentId={tournamentId} action={action} />;
        }
        const earlierCode = payment?.status === "failed" ? payment.couponCode : null;
        return <OrderForm registration={registration} price={price} earlierCode={earlierCode} />;
      }}
    </Loaded>
  );
}

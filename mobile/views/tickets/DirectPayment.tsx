import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { Registration } from "../../../core/contracts/registrations";
import type { Quote } from "../../../core/contracts/tickets";
import type { Tournament } from "../../../core/contracts/tournaments";
import { screenPaths } from "../../../core/screenPaths";
import { paysAtDoor, referenceOf } from "../../../core/tickets/price";
import { Button, FactRow, Group, Notice, Section, Text, goBack } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { LinkedText } from "../events/LinkedText";
import { CouponField } from "./CouponField";
import { PriceFacts } from "./PriceFacts";
import { holdMessage } from "./holdMessage";

interface Props {
  tournament: Tournament;
  registration: Registration;
  due: Quote;
  now: string;
}

/** What to pay the organizer, and how. Nothing here can make the ticket paid, short of a free coupon. */
export function DirectPayment({ tournament, registration, due, now }: Props) {
  const [code, setCode] = useState(due.couponCode ?? "");
  const claim = useAction(api.payTicket);
  const isDirect = tournament.payment === "direct";
  const instructions = isDirect ? tournament.paymentInstructions.trim() : "";
  return (
    <>
      <PriceFacts quote={due}>
        <FactRow
          label={t("tickets.direct.reference")}
          value={
            <Text selectable bold tabular>
              {referenceOf(registration)}
            </Text>
          }
        />
      </PriceFacts>
      {isDirect && (
        <CouponField
          code={code}
          loading={claim.isPending}
          error={claim.error}
          onChange={(typed) => {
            setCode(typed);
            claim.reset();
          }}
          onApply={() =>
            claim.mutate({ params: { id: registration.id }, body: { couponCode: code } })
          }
        />
      )}
      <Section title={t("tickets.direct.title")}>
        <Group padded>
          <LinkedText
            text={instructions || t("tickets.direct.ask", { name: tournament.organizerName })}
          />
        </Group>
      </Section>
      <Notice
        tone="attention"
        icon={Hourglass}
        title={paysAtDoor(registration) ? undefined : holdMessage(tournament, registration, now)}
        message={t("tickets.direct.untilMarked")}
      />
      <Button
        title={t("tickets.checkout.back")}
        onPress={() => goBack(screenPaths.event(tournament.id))}
      />
    </>
  );
}

import TicketIcon from "lucide-react-native/icons/ticket";
import { useState } from "react";
import type { Tournament } from "../../../core/contracts/tournaments";
import { Button } from "../../components";
import { t } from "../../i18n";
import { useTicket } from "../../models/tickets";
import { ActionError } from "../shared/ActionError";
import { type Question, TicketQuestion } from "../tickets/TicketQuestion";

interface Props {
  tournament: Tournament;
  registrationId: string;
  onDone: () => void;
}

/** For cash at the door, where the organizer has the roster open. */
export function MarkPaidButton({ tournament, registrationId, onDone }: Props) {
  const { data: ticket, error } = useTicket(registrationId);
  const [asking, setAsking] = useState<Question>();
  return (
    <>
      <Button
        icon={TicketIcon}
        title={t("tickets.markPaid")}
        disabled={!ticket}
        onPress={() => ticket && setAsking({ ticket, action: "markPaid" })}
      />
      {!ticket && <ActionError error={error} />}
      <TicketQuestion
        tournament={tournament}
        asking={asking}
        onClose={() => setAsking(undefined)}
        onDone={onDone}
      />
    </>
  );
}

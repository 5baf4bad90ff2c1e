import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import Hourglass from "lucide-react-native/icons/hourglass";
import Ticket from "lucide-react-native/icons/ticket";
import Undo from "lucide-react-native/icons/undo-2";
import type { Registration } from "../../../core/contracts/registrations";
import { screenPaths } from "../../../core/screenPaths";
import { type Action, Button, Column, EmptyState, Notice, goBack } from "../../components";
import { t } from "../../i18n";
import { ActionError } from "../shared/ActionError";
import { explainRefund } from "./ticketNote";

const looks = {
  paid: { icon: CircleCheck, tone: "good" },
  pending: { icon: Hourglass, tone: "attention" },
  failed: { icon: CircleX, tone: "bad" },
  refunded: { icon: Undo, tone: "neutral" },
  owed: { icon: Undo, tone: "attention" },
  cancelled: { icon: CircleX, tone: "bad" },
  notHeld: { icon: Hourglass, tone: "neutral" },
  nothingDue: { icon: Ticket, tone: "neutral" },
} as const;

interface Props {
  result: keyof typeof looks;
  tournamentId: string;
  paidVia?: Registration["paidVia"];
  action?: Action;
  error?: Error | null;
}

export function PaymentResult({ result, tournamentId, paidVia, action, error }: Props) {
  return (
    <Column gap="small">
      <EmptyState
        {...looks[result]}
        title={t(`tickets.result.${result}.title`)}
        message={
          result === "refunded" ? explainRefund(paidVia) : t(`tickets.result.${result}.message`)
        }
      />
      {paidVia === "test" && result !== "refunded" && (
        <Notice icon={FlaskConical} title={t("tickets.test")} message={t("tickets.noMoneyMoved")} />
      )}
      <ActionError error={error} />
      {action && <Button {...action} />}
      <Button
        variant={action ? "plain" : "filled"}
        title={t("tickets.checkout.back")}
        onPress={() => goBack(screenPaths.event(tournamentId))}
      />
    </Column>
  );
}

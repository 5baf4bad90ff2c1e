import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import Ticket from "lucide-react-native/icons/ticket";
import Undo from "lucide-react-native/icons/undo-2";
import { screenPaths } from "../../../core/screenPaths";
import { type Action, Button, Column, EmptyState, goBack } from "../../components";
import { t } from "../../i18n";
import { ActionError } from "../shared/ActionError";

const looks = {
  paid: { icon: CircleCheck, tone: "good" },
  pending: { icon: Hourglass, tone: "attention" },
  failed: { icon: CircleX, tone: "bad" },
  refunded: { icon: Undo, tone: "neutral" },
  nothingDue: { icon: Ticket, tone: "neutral" },
} as const;

interface Props {
  result: keyof typeof looks;
  tournamentId: string;
  action?: Action;
  error?: Error | null;
}

export function PaymentResult({ result, tournamentId, action, error }: Props) {
  return (
    <Column gap="small">
      <EmptyState
        {...looks[result]}
        title={t(`tickets.result.${result}.title`)}
        message={t(`tickets.result.${result}.message`)}
      />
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

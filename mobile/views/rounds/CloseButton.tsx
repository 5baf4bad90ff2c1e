import Lock from "lucide-react-native/icons/lock";
import Trophy from "lucide-react-native/icons/trophy";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { Round } from "../../../core/contracts/rounds";
import { whatBlocksClosing } from "../../../core/rounds/closing";
import { Button, ConfirmSheet, Text } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";

export function CloseButton({ round, roundCount }: { round: Round; roundCount: number }) {
  const close = useAction(api.closeRound);
  const blocker = whatBlocksClosing(round.matches);
  const isLast = round.number >= roundCount;
  const [asking, setAsking] = useState(false);
  function closeRound() {
    setAsking(false);
    close.mutate({ params: { id: round.id } });
  }
  return (
    <>
      <ActionError error={close.error} />
      {!!blocker && (
        <Text variant="caption" quiet center>
          {blocker}
        </Text>
      )}
      <Button
        icon={isLast ? Trophy : Lock}
        title={t(isLast ? "rounds.closeLast" : "rounds.close", { number: round.number })}
        disabled={!!blocker}
        loading={close.isPending}
        onPress={isLast ? () => setAsking(true) : closeRound}
      />
      <ConfirmSheet
        visible={asking}
        onClose={() => setAsking(false)}
        icon={Trophy}
        title={t("rounds.finish.question")}
        message={t("rounds.finish.message", { number: round.number })}
        confirmTitle={t("rounds.finish.confirm")}
        onConfirm={closeRound}
      />
    </>
  );
}

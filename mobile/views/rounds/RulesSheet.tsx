import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { Tournament } from "../../../core/contracts/tournaments";
import { Button, Sheet } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";
import { RulePriorityField } from "./RulePriorityField";

interface Props {
  tournament: Tournament;
  onClose: () => void;
}

function RulesForm({ tournament, onClose }: Props) {
  const [pairingRules, setPairingRules] = useState(tournament.pairingRules);
  const save = useAction(api.setPairingRules, { replaces: tournament });
  const request = { params: { id: tournament.id }, body: { pairingRules } };
  return (
    <>
      <RulePriorityField value={pairingRules} onChange={setPairingRules} />
      <ActionError error={save.error} />
      <Button
        title={t("rounds.rules.save")}
        loading={save.isPending}
        onPress={() => save.mutate(request, { onSuccess: onClose })}
      />
    </>
  );
}

export function RulesSheet({ visible, ...props }: Props & { visible: boolean }) {
  return (
    <Sheet
      visible={visible}
      onClose={props.onClose}
      title={t("rounds.rules.title")}
      subtitle={t("rounds.rules.fromNow")}
    >
      <RulesForm {...props} />
    </Sheet>
  );
}

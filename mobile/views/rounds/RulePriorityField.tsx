import type { PairingRules } from "../../../core/contracts/tournaments";
import { t } from "../../i18n";
import { PriorityList } from "./PriorityList";

interface Props {
  value: PairingRules;
  onChange: (rules: PairingRules) => void;
}

/** The three pairing rules in order of priority, each with its switch. */
export function RulePriorityField({ value, onChange }: Props) {
  return (
    <PriorityList
      rules={value}
      onChange={onChange}
      hint={t("rounds.rules.hint")}
      describe={({ rule, enabled }, place) => ({
        title: t(`rounds.rules.name.${rule}`),
        subtitle: enabled
          ? t("rounds.rules.priority", { place: place + 1 })
          : t("rounds.rules.off"),
      })}
    />
  );
}

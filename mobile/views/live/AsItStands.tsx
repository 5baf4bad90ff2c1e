import Activity from "lucide-react-native/icons/activity";
import { Notice, SwitchRow, space } from "../../components";
import { t } from "../../i18n";

export const AsItStandsSwitch = (toggle: { value: boolean; onChange(value: boolean): void }) => (
  <SwitchRow
    first
    last
    {...toggle}
    title={t("live.asItStands.title")}
    subtitle={t("live.asItStands.hint")}
  />
);

/** It stays in sight while the standings scroll. `counted` is undefined until the scores are at hand. */
export const AsItStandsMark = ({ counted }: { counted: number | undefined }) => (
  <Notice
    tone="attention"
    icon={Activity}
    style={{ marginBottom: space.small }}
    message={
      counted === undefined
        ? t("live.asItStands.waiting")
        : t("live.asItStands.counted", { count: counted })
    }
  />
);

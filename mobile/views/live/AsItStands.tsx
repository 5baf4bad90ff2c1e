import Activity from "lucide-react-native/icons/activity";
import { Notice, SwitchRow } from "../../components";
import { t } from "../../i18n";

interface Props {
  value: boolean;
  onChange(value: boolean): void;
  /** How many unfinished games the standings count. Undefined while those aren't at hand. */
  counted: number | undefined;
}

/** The switch on the standings, with the warning that goes with it. */
export function AsItStands({ counted, ...toggle }: Props) {
  return (
    <>
      <SwitchRow
        first
        last
        {...toggle}
        title={t("live.asItStands.title")}
        subtitle={t("live.asItStands.hint")}
      />
      {toggle.value && (
        <Notice
          tone="attention"
          icon={Activity}
          message={
            counted === undefined
              ? t("live.asItStands.waiting")
              : t("live.asItStands.counted", { count: counted })
          }
        />
      )}
    </>
  );
}

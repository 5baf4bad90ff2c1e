import { useState } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  type Preset,
  battleScaleSchema,
  pairingOrderSchema,
  presetOf,
  presets,
} from "../../../core/contracts/formats";
import {
  Column,
  Field,
  NumberField,
  Row,
  Section,
  Segments,
  SwitchRow,
  Text,
  useIsCramped,
} from "../../components";
import { t } from "../../i18n";
import { FormField } from "../shared/FormField";
import { CustomRanking } from "./CustomRanking";
import type { SettingsForm } from "./settingsForm";

const choices = [...(Object.keys(presets) as Preset[]), "custom" as const];

export function FormatFields({ form: { control, setValue } }: { form: SettingsForm }) {
  const [ranking, pairingOrder, battleScale] = useWatch({
    control,
    name: ["ranking", "pairingOrder", "battleScale"],
  });
  const preset = presetOf({ ranking, pairingOrder });
  // Custom stays open while its measures happen to equal a preset's.
  const [isCustom, setCustom] = useState(preset === "custom");
  const chosen = isCustom ? "custom" : preset;
  const isCramped = useIsCramped();
  const isScaleValid = battleScaleSchema.safeParse(battleScale).success;

  function choose(choice: (typeof choices)[number]) {
    setCustom(choice === "custom");
    if (choice === "custom") return;
    setValue("ranking", presets[choice].ranking);
    setValue("pairingOrder", presets[choice].pairingOrder);
  }

  return (
    <Section title={t("formats.title")}>
      <Column gap="large">
        <Field label={t("formats.label")} hint={t(`formats.does.${chosen}`)}>
          <Segments
            label={t("formats.label")}
            options={choices.map((value) => ({ value, label: t(`formats.name.${value}`) }))}
            value={chosen}
            onChange={choose}
          />
        </Field>
        {chosen === "custom" && (
          <>
            <CustomRanking value={ranking} onChange={(value) => setValue("ranking", value)} />
            <Field label={t("formats.pairedBy")} hint={t(`formats.orderHint.${pairingOrder}`)}>
              <Segments
                label={t("formats.pairedBy")}
                options={pairingOrderSchema.options.map((value) => ({
                  value,
                  label: t(`formats.order.${value}`),
                }))}
                value={pairingOrder}
                onChange={(value) => setValue("pairingOrder", value)}
              />
            </Field>
          </>
        )}
        {(ranking.includes("battlePoints") || !isScaleValid) && (
          <Column gap="tiny">
            <Row wrap gap="small" align="flex-start">
              {battleScaleSchema.keyof().options.map((name) => (
                <FormField key={name} control={control} name={`battleScale.${name}`}>
                  {(field) => (
                    <NumberField
                      {...field}
                      label={t(`formats.scale.${name}`)}
                      style={isCramped ? styles.whole : styles.share}
                    />
                  )}
                </FormField>
              ))}
            </Row>
            {isScaleValid && (
              <Text variant="caption" quiet>
                {t("formats.scaleHint", battleScale)}
              </Text>
            )}
          </Column>
        )}
        <FormField control={control} name="rotateTables">
          {({ value, onChange }) => (
            <SwitchRow
              first
              last
              title={t("formats.rotate")}
              subtitle={t("formats.rotateHint")}
              value={value}
              onChange={onChange}
            />
          )}
        </FormField>
      </Column>
    </Section>
  );
}

const styles = StyleSheet.create({ share: { flex: 1 }, whole: { width: "100%" } });

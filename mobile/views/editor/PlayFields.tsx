import { StyleSheet } from "react-native";
import { NumberField, Row, Section, useIsCramped } from "../../components";
import { t } from "../../i18n";
import { RulePriorityField } from "../rounds/RulePriorityField";
import { FormField } from "../shared/FormField";
import { FormatFields } from "./FormatFields";
import type { SettingsForm } from "./settingsForm";

export function PlayFields({ form }: { form: SettingsForm }) {
  const { control } = form;
  const scoreStyle = useIsCramped() ? styles.half : styles.share;
  return (
    <>
      <Section title={t("events.editor.play")}>
        <Row gap="small" align="flex-start">
          {(["playerLimit", "roundCount"] as const).map((name) => (
            <FormField key={name} control={control} name={name}>
              {(field) => (
                <NumberField {...field} label={t(`events.editor.${name}`)} style={styles.share} />
              )}
            </FormField>
          ))}
        </Row>
        <FormField control={control} name="pointsLimit">
          {(field) => (
            <NumberField
              {...field}
              label={t("events.editor.pointsLimit")}
              hint={t("events.editor.pointsLimitHint")}
            />
          )}
        </FormField>
      </Section>
      <FormatFields form={form} />
      <Section title={t("events.editor.scoring")}>
        <Row wrap gap="small" align="flex-start">
          {(["win", "draw", "loss", "byeVp"] as const).map((name) => (
            <FormField key={name} control={control} name={`scoring.${name}`}>
              {(field) => (
                <NumberField {...field} label={t(`events.editor.${name}`)} style={scoreStyle} />
              )}
            </FormField>
          ))}
        </Row>
      </Section>
      <Section title={t("events.editor.pairingRules")}>
        <FormField control={control} name="pairingRules">
          {(field) => <RulePriorityField {...field} />}
        </FormField>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ share: { flex: 1 }, half: { flexGrow: 1, flexBasis: "40%" } });

import { useWatch } from "react-hook-form";
import { accessSchema, formatSchema } from "../../../core/contracts/tournaments";
import { Field, Segments, SelectField, TextField } from "../../components";
import { t } from "../../i18n";
import { FormField } from "../shared/FormField";
import type { SettingsForm } from "./settingsForm";

export function BasicFields({ form: { control } }: { form: SettingsForm }) {
  const format = useWatch({ control, name: "format" });
  return (
    <>
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label={t("events.editor.name")} autoCapitalize="words" />}
      </FormField>
      <FormField control={control} name="description">
        {(field) => (
          <TextField
            {...field}
            multiline
            label={t("events.editor.description")}
            hint={t("events.editor.descriptionHint")}
          />
        )}
      </FormField>
      <FormField control={control} name="access">
        {(field) => (
          <SelectField
            {...field}
            label={t("events.editor.access")}
            hint={t(`events.editor.accessHint.${field.value}`)}
            options={accessSchema.options.map((value) => ({
              value,
              label: t(`events.access.${value}`),
            }))}
          />
        )}
      </FormField>
      <FormField control={control} name="format">
        {({ value, onChange }) => (
          <Field label={t("events.editor.format")}>
            <Segments
              label={t("events.editor.format")}
              options={formatSchema.options.map((each) => ({
                value: each,
                label: t(`events.format.${each}`),
              }))}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      </FormField>
      {format === "inPerson" && (
        <FormField control={control} name="venue">
          {(field) => (
            <TextField
              {...field}
              value={field.value ?? ""}
              label={t("events.editor.venue")}
              maxLength={300}
            />
          )}
        </FormField>
      )}
    </>
  );
}

import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useWatch } from "react-hook-form";
import { paymentWaySchema } from "../../../core/contracts/tournaments";
import { Field, Notice, Segments, TextField } from "../../components";
import { t } from "../../i18n";
import { useServerInfo } from "../../models/server";
import { FormField } from "../shared/FormField";
import { useNow } from "../shared/useNow";
import { DateTimeField } from "./DateTimeField";
import type { SettingsForm } from "./settingsForm";

/** Where the money for a ticket goes. */
export function PaymentFields({ form: { control } }: { form: SettingsForm }) {
  const [payment, timeZone] = useWatch({ control, name: ["payment", "timeZone"] });
  const isTest = useServerInfo().data?.testPayments !== false;
  const now = useNow();
  return (
    <>
      <FormField control={control} name="payment">
        {({ value, onChange, error }) => (
          <Field
            label={t("events.editor.payment")}
            hint={t(`events.editor.paymentHint.${value}`)}
            error={error}
          >
            <Segments
              label={t("events.editor.payment")}
              options={paymentWaySchema.options.map((way) => ({
                value: way,
                label: t(`events.editor.paymentWay.${way}`),
              }))}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      </FormField>
      {payment === "gateway" && isTest && (
        <Notice
          tone="attention"
          icon={FlaskConical}
          title={t("events.editor.testTitle")}
          message={t("events.editor.testMessage")}
        />
      )}
      {payment === "direct" && (
        <>
          <FormField control={control} name="paymentInstructions">
            {(field) => (
              <TextField
                {...field}
                multiline
                label={t("events.editor.paymentInstructions")}
                hint={t("events.editor.paymentInstructionsHint")}
              />
            )}
          </FormField>
          <FormField control={control} name="payBy">
            {(field) => (
              <DateTimeField
                {...field}
                clearable
                label={t("events.editor.payBy")}
                hint={t(
                  `events.editor.${field.value && field.value < now ? "payByPast" : "payByHint"}`,
                )}
                timeZone={timeZone}
              />
            )}
          </FormField>
        </>
      )}
    </>
  );
}

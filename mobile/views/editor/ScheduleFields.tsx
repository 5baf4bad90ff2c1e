import zoneNames from "@vvo/tzdb/time-zones-names.json";
import { useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { isTimeZone, keepClockTime } from "../../../core/events/timeZones";
import { SearchSelectField, Section } from "../../components";
import { t } from "../../i18n";
import { FormField } from "../shared/FormField";
import { useNow } from "../shared/useNow";
import { DateTimeField } from "./DateTimeField";
import type { SettingsForm } from "./settingsForm";

const zoneOptions = [...new Set(["UTC", ...zoneNames])].map((value) => ({
  value,
  label: value.replaceAll("_", " "),
}));

const deadlines = ["registrationDeadline", "listDeadline"] as const;
const moments = ["startAt", ...deadlines] as const;

export function ScheduleFields({ form }: { form: SettingsForm }) {
  const { control, getValues, setValue, setError } = form;
  const [timeZone, startAt] = useWatch({ control, name: ["timeZone", "startAt"] });
  const standingAtStart = () =>
    deadlines.filter((name) => getValues(name) === getValues("startAt"));
  // These move with the start. One that the start only passes while it is typed doesn't join them.
  const [withStart, setWithStart] = useState(standingAtStart);
  const now = useNow();
  const asEdit = { shouldDirty: true, shouldValidate: useFormState({ control }).isSubmitted };

  /** The organizer means the times that they see, wherever the event turns out to be. */
  function changeZone(zone: string) {
    if (!isTimeZone(zone)) return setError("timeZone", { message: t("events.editor.unknownZone") });
    for (const name of [...moments, "payBy"] as const) {
      const instant = getValues(name);
      if (instant) setValue(name, keepClockTime(instant, timeZone, zone), asEdit);
    }
    setValue("timeZone", zone, { shouldDirty: true, shouldValidate: true });
  }

  function change(name: (typeof moments)[number], instant: string) {
    for (const moved of name === "startAt" ? [name, ...withStart] : [name]) {
      setValue(moved, instant, asEdit);
    }
    if (name !== "startAt") setWithStart(standingAtStart());
  }

  function remarkOn(instant: string) {
    if (instant && instant < now) return t("events.editor.inThePast");
    if (startAt && instant > startAt) return t("events.editor.afterStart");
  }

  return (
    <Section title={t("events.editor.when")}>
      <FormField control={control} name="timeZone">
        {(field) => (
          <SearchSelectField
            {...field}
            label={t("events.editor.timeZone")}
            options={zoneOptions}
            onChange={changeZone}
          />
        )}
      </FormField>
      {moments.map((name) => (
        <FormField key={name} control={control} name={name}>
          {({ value, error }) => (
            <DateTimeField
              label={t(`events.editor.${name}`)}
              timeZone={timeZone}
              value={value}
              hint={remarkOn(value)}
              error={error && (value ? error : t("events.editor.enterDate"))}
              onChange={(instant) => change(name, instant ?? "")}
            />
          )}
        </FormField>
      ))}
    </Section>
  );
}

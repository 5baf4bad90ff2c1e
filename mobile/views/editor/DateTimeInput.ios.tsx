import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Button, Sheet, useTheme } from "../../components";
import { t } from "../../i18n";
import { DateTimeButton, PICKER_ZONE, pickedClock } from "./DateTimeButton";
import type { DateTimeInputProps } from "./DateTimeField";

export function DateTimeInput({ onChange, ...button }: DateTimeInputProps) {
  const { scheme, tones } = useTheme();
  const [draft, setDraft] = useState<Date>();
  const close = () => setDraft(undefined);
  return (
    <>
      <DateTimeButton {...button} onPress={setDraft} />
      <Sheet visible={!!draft} onClose={close} title={button.label}>
        {draft && (
          <>
            <DateTimePicker
              mode="datetime"
              display="inline"
              value={draft}
              timeZoneName={PICKER_ZONE}
              themeVariant={scheme}
              accentColor={tones.accent.text}
              onValueChange={(_event, picked) => setDraft(picked)}
              style={{ alignSelf: "center" }}
            />
            <Button
              title={t("common.done")}
              onPress={() => {
                onChange(pickedClock(draft));
                close();
              }}
            />
          </>
        )}
      </Sheet>
    </>
  );
}

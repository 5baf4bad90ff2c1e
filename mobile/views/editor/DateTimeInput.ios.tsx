import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Button, Sheet, useTheme } from "../../components";
import { t } from "../../i18n";
import { DateTimeButton } from "./DateTimeButton";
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
              timeZoneName={button.timeZone}
              themeVariant={scheme}
              accentColor={tones.accent.text}
              onValueChange={(_event, picked) => setDraft(picked)}
              style={{ alignSelf: "center" }}
            />
            <Button
              title={t("common.done")}
              onPress={() => {
                onChange(draft.toISOString());
                close();
              }}
            />
          </>
        )}
      </Sheet>
    </>
  );
}

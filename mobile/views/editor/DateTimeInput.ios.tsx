import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Button, Sheet, useTheme } from "../../components";
import { t } from "../../i18n";
import { DateTimeButton, PICKER_ZONE, pickedClock } from "./DateTimeButton";
import type { DateTimeInputProps } from "./DateTimeField";

export function DateTimeInput({ onChange, ...button }: DateTimeInputProps) {
  const { scheme, tones } = useTheme();
  const [picked, setPicked] = useState<Date>();
  const close = () => setPicked(undefined);
  return (
    <>
      <DateTimeButton {...button} onPress={setPicked} />
      <Sheet visible={!!picked} onClose={close} title={button.label}>
        {picked && (
          <>
            <DateTimePicker
              mode="datetime"
              display="inline"
              value={picked}
              timeZoneName={PICKER_ZONE}
              themeVariant={scheme}
              accentColor={tones.accent.text}
              onValueChange={(_event, date) => setPicked(date)}
              style={{ alignSelf: "center" }}
            />
            <Button
              title={t("common.done")}
              onPress={() => {
                onChange(pickedClock(picked));
                close();
              }}
            />
          </>
        )}
      </Sheet>
    </>
  );
}

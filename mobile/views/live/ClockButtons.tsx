import AlarmClockPlus from "lucide-react-native/icons/alarm-clock-plus";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { Button, IconButton, Row, Sheet } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useAnnounceError } from "../shared/useAnnounceError";
import { ChangeTimeForm, StartClockForm } from "./ClockForms";

export function ClockButtons({ round }: { round: RoundSummary }) {
  const onError = useAnnounceError();
  const [sheet, setSheet] = useState<"start" | "change">();
  const close = () => setSheet(undefined);
  const pause = useAction(api.pauseClock);
  const resume = useAction(api.startClock);

  const running = !!round.clock?.runningSince;
  function toggle() {
    const params = { id: round.id };
    if (running) pause.mutate({ params }, { onError });
    else resume.mutate({ params, body: {} }, { onError });
  }

  return (
    <Row gap="small">
      {round.clock ? (
        <>
          <IconButton
            tinted
            tone="accent"
            icon={running ? Pause : Play}
            label={t(running ? "live.clock.pause" : "live.clock.resume")}
            loading={pause.isPending || resume.isPending}
            onPress={toggle}
          />
          <IconButton
            tinted
            tone="accent"
            icon={AlarmClockPlus}
            label={t("live.clock.adjust")}
            onPress={() => setSheet("change")}
          />
        </>
      ) : (
        <Button
          compact
          icon={Play}
          title={t("live.clock.start")}
          onPress={() => setSheet("start")}
        />
      )}
      <Sheet
        visible={sheet === "start"}
        onClose={close}
        title={t("live.clock.startTitle", { number: round.number })}
      >
        <StartClockForm round={round} onDone={close} />
      </Sheet>
      <Sheet visible={sheet === "change"} onClose={close} title={t("live.clock.adjust")}>
        <ChangeTimeForm round={round} onDone={close} />
      </Sheet>
    </Row>
  );
}

import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import { type RoundSummary, layoutSchema } from "../../../core/contracts/rounds";
import { may } from "../../../core/rights";
import { Button, Chip, ChipBar, Field, PillButton, Sheet } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { byId } from "../../models/cache";
import { useTournament } from "../../models/tournaments";
import { DateTimeField } from "../editor/DateTimeField";
import { ActionError } from "../shared/ActionError";

interface FormProps {
  round: RoundSummary;
  timeZone: string;
  onDone(): void;
}

function PlanForm({ round, timeZone, onDone }: FormProps) {
  const [changes, setChanges] = useState<Partial<Pick<RoundSummary, "layout" | "startsAt">>>({});
  const { layout, startsAt } = { ...round, ...changes };
  const plan = useAction(api.planRound, { replaces: round });
  return (
    <>
      <DateTimeField
        clearable
        label={t("live.desk.plan.startsAt")}
        hint={t("live.desk.plan.startsAtHint")}
        timeZone={timeZone}
        value={startsAt}
        onChange={(chosen) => setChanges({ ...changes, startsAt: chosen })}
      />
      <Field label={t("live.desk.plan.layout")}>
        <ChipBar wrap>
          {[null, ...layoutSchema.options].map((option) => (
            <Chip
              key={option ?? ""}
              title={
                option
                  ? t("match.scorecard.mission.layout", { layout: option })
                  : t("live.desk.plan.noLayout")
              }
              selected={option === layout}
              onPress={() => setChanges({ ...changes, layout: option })}
            />
          ))}
        </ChipBar>
      </Field>
      <ActionError error={plan.error} />
      <Button
        title={t("live.desk.plan.save")}
        loading={plan.isPending}
        onPress={() => plan.mutate({ ...byId(round.id), body: changes }, { onSuccess: onDone })}
      />
    </>
  );
}

/** For organizers, on a draft or the open round. */
export function RoundPlanButton({ round }: { round: RoundSummary }) {
  const tournament = useTournament(round.tournamentId).data;
  const [visible, setVisible] = useState(false);
  const close = () => setVisible(false);
  if (!tournament || !may(tournament, "pairing")) return null;
  return (
    <>
      <PillButton
        icon={CalendarClock}
        title={t("live.desk.plan.action")}
        onPress={() => setVisible(true)}
      />
      <Sheet
        visible={visible}
        onClose={close}
        title={t("live.desk.plan.title", { number: round.number })}
      >
        <PlanForm round={round} timeZone={tournament.timeZone} onDone={close} />
      </Sheet>
    </>
  );
}

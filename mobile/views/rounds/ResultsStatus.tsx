import Keyboard from "lucide-react-native/icons/keyboard";
import type { Round } from "../../../core/contracts/rounds";
import { countTables } from "../../../core/live/tables";
import {
  Group,
  Notice,
  PillBar,
  PillButton,
  ProgressBar,
  Text,
  useStartNote,
} from "../../components";
import { t } from "../../i18n";
import { useTournament } from "../../models/tournaments";
import { DeskTools } from "../desk/DeskTools";
import { JudgeCalls } from "../desk/JudgeCalls";
import { ClockControls } from "../live/ClockControls";

interface Props {
  round: Round;
  isOpen: boolean;
  /** Left out once the form for slips is on show. */
  onTypeSlips?: () => void;
}

export function ResultsStatus({ round, isOpen, onTypeSlips }: Props) {
  const start = useStartNote(round, useTournament(round.tournamentId).data);
  if (round.state === "closed") return <Notice message={t("rounds.results.closedHint")} />;
  if (!isOpen) return <Notice tone="bad" message={t("rounds.cancelled")} />;

  const total = countTables(round.matches, "all");
  const confirmed = total - round.matches.filter(({ state }) => state !== "confirmed").length;
  const progress = t("rounds.results.progress", { number: round.number, confirmed, count: total });
  return (
    <>
      <JudgeCalls tournamentId={round.tournamentId} />
      <Group padded>
        <Text variant="heading" tabular>
          {progress}
        </Text>
        <ProgressBar
          label={progress}
          total={total}
          segments={[{ value: confirmed, tone: "good" }]}
        />
        {!!start && (
          <Text bold tone="accent">
            {start}
          </Text>
        )}
        <ClockControls round={round} />
      </Group>
      <PillBar>
        <DeskTools tournamentId={round.tournamentId} round={round} />
        {onTypeSlips && confirmed < total && (
          <PillButton icon={Keyboard} title={t("rounds.slip.open")} onPress={onTypeSlips} />
        )}
      </PillBar>
    </>
  );
}

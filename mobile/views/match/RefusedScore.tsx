import { scoreOf } from "../../../core/matches/sides";
import { Button, Notice, Text } from "../../components";
import { t } from "../../i18n";
import { useMatch } from "../../models/matches";
import { type QueuedScore, discardScore } from "../../models/scores";
import { usableData } from "../shared/Loaded";
import { useDeviceWriter } from "../shared/useDeviceWriter";
import { ScoreCard } from "./ScoreCard";
import { describeResult } from "./wording";

/** Why a score was refused, what was entered, and what stands instead. */
export function RefusedScore({ entry }: { entry: QueuedScore }) {
  const { item, refusal } = entry;
  const write = useDeviceWriter();
  const match = usableData(useMatch(item.matchId))?.match;
  const standing = match?.state === "confirmed" && scoreOf(match);
  return (
    <>
      <Notice tone="bad" message={refusal?.message} />
      <ScoreCard title={t("match.report.yours")} names={item} score={item.score} />
      {standing && (
        <ScoreCard title={t("match.refused.stands")} names={match} score={standing}>
          <Text bold>{describeResult(match, null)}</Text>
        </ScoreCard>
      )}
      <Button title={t("match.refused.dismiss")} onPress={() => write(() => discardScore(entry))} />
    </>
  );
}

import { resultOf, seenIn } from "../../../core/matches/seen";
import { Button, Notice, Text } from "../../components";
import { t } from "../../i18n";
import { useMatch } from "../../models/matches";
import { type QueuedScore, discardScore } from "../../models/scores";
import { usableData } from "../shared/Loaded";
import { useDeviceWriter } from "../shared/useDeviceWriter";
import { ReportCards } from "./ReportCards";
import { ScorePanel } from "./ScorePanel";
import { useSendScore } from "./useSendScore";
import { describeResult } from "./wording";

/** Why a score was refused, what was entered, and what stands instead. */
export function RefusedScore({ entry }: { entry: QueuedScore }) {
  const { item, refusal } = entry;
  const write = useDeviceWriter();
  const sendScore = useSendScore();
  const match = usableData(useMatch(item.matchId))?.match;
  const standing = match && resultOf(match);
  // Staff may replace anything that they have now seen, and a player their own report.
  const mayInsist =
    refusal?.code === "stale" || (refusal?.code === "alreadyConfirmed" && item.kind === "ruling");
  return (
    <>
      <Notice tone="bad" message={refusal?.message} />
      <ScorePanel title={t("match.report.yours")} names={item} score={item.score} />
      {standing && (
        <ScorePanel title={t("match.refused.stands")} names={match} score={standing}>
          <Text bold>{describeResult(match, null)}</Text>
        </ScorePanel>
      )}
      {match && !standing && <ReportCards match={match} />}
      <Button title={t("match.refused.dismiss")} onPress={() => write(() => discardScore(entry))} />
      {match && mayInsist && (
        <Button
          variant="tinted"
          title={t("match.refused.insist")}
          agreesTo={JSON.stringify(seenIn(match))}
          onPress={() => sendScore(match, item.score, item.kind, item.reason)}
        />
      )}
    </>
  );
}

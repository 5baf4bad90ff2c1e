import Hourglass from "lucide-react-native/icons/hourglass";
import type { Match } from "../../../core/contracts/matches";
import { type Side, isSameScore, otherSide, scoreOf, seatOf } from "../../../core/matches/sides";
import { nextStep } from "../../../core/matches/step";
import { Column, Notice, Text } from "../../components";
import { ScoreLines } from "../../components/ScoreLines";
import { t } from "../../i18n";
import { describeOutcome, describeResult, describeScore } from "./wording";

/** Where the score stands, for one of the two players. Nothing until there is one. */
export function ReportNotice({ match, side }: { match: Match; side: Side }) {
  const own = seatOf(match, side).report;
  const { name, report: theirs } = seatOf(match, otherSide(side));
  const step = nextStep(match, side);

  if (step === "done") {
    const isOverruled = own && (match.forfeit || !isSameScore(own, scoreOf(match)));
    return (
      <Notice
        tone="good"
        title={t(match.playerBId ? "match.report.confirmed" : "match.bye")}
        message={describeResult(match, side)}
      >
        {isOverruled && (
          <Text>{t("match.report.overruled", { score: describeScore(match, own) })}</Text>
        )}
      </Notice>
    );
  }
  if (own && theirs) {
    const reports = [
      { title: t("match.report.yours"), score: own },
      { title: t("match.report.by", { name }), score: theirs },
    ];
    return (
      <Notice tone="bad" title={t("match.report.differ")} message={t("match.report.differHelp")}>
        {reports.map(({ title, score }) => (
          <Column key={title}>
            <Text variant="caption" bold tone="bad">
              {title}
            </Text>
            <Text bold>{describeScore(match, score)}</Text>
          </Column>
        ))}
      </Notice>
    );
  }
  const score = own ?? theirs;
  return (
    score && (
      <Notice
        icon={own ? Hourglass : undefined}
        tone={own ? "accent" : "attention"}
        title={t(own ? "match.report.awaiting" : "match.report.by", { name })}
        message={describeOutcome(match, score, side)}
      >
        <ScoreLines names={match} score={score} />
      </Notice>
    )
  );
}

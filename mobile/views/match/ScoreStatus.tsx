import Hourglass from "lucide-react-native/icons/hourglass";
import type { Match } from "../../../core/contracts/matches";
import { type Side, isSameScore, otherSide, scoreOf, seatOf } from "../../../core/matches/sides";
import { Column, Notice, Text } from "../../components";
import { t } from "../../i18n";
import { usePendingScore } from "../../models/scores";
import { PendingScore } from "./PendingScore";
import { ScoreLines } from "./ScoreLines";
import { describeOutcome, describeResult, describeScore } from "./wording";

interface Props {
  match: Match;
  side: Side;
  /** For a place where no scoreboard shows them already. */
  withNumbers?: boolean;
}

/** Where the score stands, for one of the two players. Nothing until there is one. */
export function ScoreStatus({ match, side, withNumbers }: Props) {
  const pending = usePendingScore(match.id);
  const own = seatOf(match, side).report;
  const { name, report: theirs } = seatOf(match, otherSide(side));
  const score = scoreOf(match);
  const numbers = withNumbers && score && <ScoreLines names={match} score={score} />;

  if (pending) return <PendingScore entry={pending} />;
  if (match.playerBId === null) return <Notice tone="good" message={describeResult(match, side)} />;
  if (match.state === "confirmed") {
    const isOverruled = own && (match.forfeit || !isSameScore(own, score));
    return (
      <Notice tone="good" title={t("match.report.confirmed")} message={describeResult(match, side)}>
        {numbers}
        {isOverruled && (
          <Text>{t("match.report.overruled", { score: describeScore(match, own) })}</Text>
        )}
      </Notice>
    );
  }
  if (own && theirs) {
    const reports = [
      { title: t("match.report.yours"), report: own },
      { title: t("match.report.by", { name }), report: theirs },
    ];
    return (
      <Notice tone="bad" title={t("match.report.differ")} message={t("match.report.differHelp")}>
        {reports.map(({ title, report }, index) => (
          <Column key={index}>
            <Text variant="caption" bold tone="bad">
              {title}
            </Text>
            <Text bold>{describeScore(match, report)}</Text>
          </Column>
        ))}
      </Notice>
    );
  }
  if (!score) return null;
  return (
    <Notice
      icon={own ? Hourglass : undefined}
      tone={own ? "accent" : "attention"}
      title={t(own ? "match.report.awaiting" : "match.report.toConfirm", { name })}
      message={describeOutcome(match, score, side)}
    >
      {numbers}
    </Notice>
  );
}

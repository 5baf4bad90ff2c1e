import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { api } from "../../../core/contracts/api";
import type { Match } from "../../../core/contracts/matches";
import { BATTLE_ROUNDS } from "../../../core/matches/scorecard";
import { type Side, otherSide, scoreIn, seatOf, vpOf } from "../../../core/matches/sides";
import { type Step, nextStep } from "../../../core/matches/step";
import { screenPaths } from "../../../core/screenPaths";
import { Button, type ButtonProps, Column, Row, Text } from "../../components";
import { type TextKey, t } from "../../i18n";
import { useAction } from "../../models/action";
import { usePrefetchOpponent } from "../../models/matches";
import { useScorecard } from "../../models/scorecards";
import { usePendingScore } from "../../models/scores";
import { ActionError } from "../shared/ActionError";
import { useSignInGate } from "../shared/useSignInGate";
import { ScoreSheet } from "./ScoreSheet";
import { useSendScore } from "./useSendScore";
import { describeScore } from "./wording";

interface Props {
  match: Match;
  side: Side;
  /** There they stand under the scorecard, and the numbers to confirm may be out of sight. */
  onMatchScreen?: boolean;
}

/** A player's buttons for a match that is not yet confirmed. */
export function PlayerActions({ match, side, onMatchScreen }: Props) {
  const { playerId: opponentId, report: theirs } = seatOf(match, otherSide(side));
  usePrefetchOpponent(match.tournamentId, opponentId);
  const { gated } = useSignInGate();
  const start = useAction(api.startMatch);
  const finish = useAction(api.finishMatch);
  const sendScore = useSendScore();
  const pending = usePendingScore(match.id);
  const card = useScorecard(match);
  const totals = card.isKept ? { vpA: card.vpA, vpB: card.vpB } : null;
  const [reporting, setReporting] = useState(false);

  const step = nextStep(match, side);
  const advance = (title: TextKey, action: typeof start | typeof finish): ButtonProps => ({
    title: t(title),
    loading: action.isPending,
    onPress: gated(() => action.mutate({ params: { id: match.id } })),
  });
  const enter = (title: TextKey): ButtonProps => ({
    title: t(title),
    onPress: () => setReporting(true),
  });
  // It sends the numbers on screen, so a report changed in the meantime is not confirmed unseen.
  const agree = (title: TextKey): ButtonProps => ({
    title: t(title),
    agreesTo: JSON.stringify(theirs),
    onPress: () => theirs && sendScore(match, theirs, "report"),
  });

  const buttons: Record<Step, { main?: ButtonProps; other?: ButtonProps }> = {
    start: { main: advance("match.action.start", start), other: enter("match.action.report") },
    play: { main: enter("match.action.report"), other: advance("match.action.finish", finish) },
    report: { main: enter("match.action.report") },
    confirm: { main: agree("match.action.confirm"), other: enter("match.action.differ") },
    await: { other: enter("match.action.change") },
    disagree: { main: enter("match.action.changeMine"), other: agree("match.action.accept") },
    done: {},
  };
  const toCard = (title: string) => ({
    title,
    onPress: () => router.push(screenPaths.match(match.id)),
  });
  const isAtEnd =
    step === "report" || (step === "play" && card.battleRound === BATTLE_ROUNDS.length);
  function choose(): (typeof buttons)[Step] {
    if (pending) return buttons.await;
    const { length: count } = card.clashes;
    if (count > 0 && !onMatchScreen) {
      return {
        main: toCard(t("match.scorecard.clash.count", { count })),
        other: buttons[step].main,
      };
    }
    if (totals && isAtEnd && count === 0) {
      const report: ButtonProps = {
        title: t("match.scorecard.report", {
          own: vpOf(totals, side),
          other: vpOf(totals, otherSide(side)),
        }),
        label: t("match.scorecard.reportLabel", { score: describeScore(match, totals) }),
        agreesTo: JSON.stringify(totals),
        onPress: () => sendScore(match, totals, "report"),
      };
      return { main: report, other: enter("match.action.differ") };
    }
    if (totals && step === "play" && !onMatchScreen) {
      return { main: toCard(t("match.scorecard.open")), other: buttons.play.main };
    }
    return buttons[step];
  }
  const { main, other } = choose();
  const failure = (step === "start" && start.error) || (step === "play" && finish.error) || null;

  return (
    <Column gap="small">
      {onMatchScreen && theirs && !pending && (
        <Text center bold>
          {t("match.report.theirs", { score: describeScore(match, theirs) })}
        </Text>
      )}
      {!pending && <ActionError error={failure} />}
      <Row wrap gap="small">
        {main && <Button compact={!onMatchScreen} {...main} style={styles.button} />}
        {other && (
          <Button compact={!onMatchScreen} {...other} variant="tinted" style={styles.button} />
        )}
      </Row>
      <ScoreSheet
        match={match}
        side={side}
        entered={scoreIn(pending?.item.score) ?? seatOf(match, side).report ?? totals}
        visible={reporting}
        onClose={() => setReporting(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

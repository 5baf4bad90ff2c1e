import { useState } from "react";
import { StyleSheet } from "react-native";
import type { Match } from "../../../core/contracts/matches";
import { type Side, otherSide, seatOf, sideOf } from "../../../core/matches/sides";
import { type Step, nextStep } from "../../../core/matches/step";
import { Button, type ButtonProps, Column, Row } from "../../components";
import { type TextKey, t } from "../../i18n";
import { useFinishMatch, useMatchReadyOffline, useStartMatch } from "../../models/matches";
import { usePendingScore } from "../../models/scores";
import { useSession } from "../../utils/session";
import { ActionError } from "../shared/ActionError";
import { useSignInGate } from "../shared/useSignInGate";
import { PendingScore } from "./PendingScore";
import { ReportNotice } from "./ReportNotice";
import { ScoreSheet } from "./ScoreSheet";
import { useHasBeenSeen } from "./useHasBeenSeen";
import { useSendScore } from "./useSendScore";

function PlayerActions({ match, side }: { match: Match; side: Side }) {
  const { playerId: opponentId, report: theirs } = seatOf(match, otherSide(side));
  useMatchReadyOffline(match.tournamentId, opponentId);
  const { gated } = useSignInGate();
  const start = useStartMatch();
  const finish = useFinishMatch();
  const sendScore = useSendScore(match);
  const pending = usePendingScore(match.id);
  const [reporting, setReporting] = useState(false);

  const step = nextStep(match, side);
  const theirsWasSeen = useHasBeenSeen(JSON.stringify(theirs));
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
    disabled: !theirsWasSeen,
    onPress: () => theirs && sendScore(theirs),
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
  const { main, other } = buttons[pending && step !== "done" ? "await" : step];
  const failure = (step === "start" && start.error) || (step === "play" && finish.error) || null;

  return (
    <Column gap="small">
      {pending ? <PendingScore entry={pending} /> : <ReportNotice match={match} side={side} />}
      {!pending && <ActionError error={failure} />}
      {(main || other) && (
        // New buttons for each step, so that a press begun on one never ends on another.
        <Row key={step} wrap gap="small">
          {main && <Button {...main} style={styles.button} />}
          {other && <Button variant="tinted" {...other} style={styles.button} />}
        </Row>
      )}
      <ScoreSheet
        match={match}
        side={side}
        entered={pending?.item.score ?? seatOf(match, side).report}
        visible={reporting}
        onClose={() => setReporting(false)}
      />
    </Column>
  );
}

/** What one of the match's two players can do now. Anyone else sees nothing. */
export function NextAction({ match }: { match: Match }) {
  const side = sideOf(match, useSession().user?.id);
  return side && <PlayerActions key={match.id} match={match} side={side} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});

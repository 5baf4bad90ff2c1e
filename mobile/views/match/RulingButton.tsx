import type { Match, Result } from "../../../core/contracts/matches";
import { resultOf, seenIn } from "../../../core/matches/seen";
import { Button, Notice, TextField } from "../../components";
import { t } from "../../i18n";
import { ScoreLines } from "./ScoreLines";
import type { Ruling } from "./useRuling";

interface Props {
  match: Match;
  ruling: Ruling;
  /** Undefined while the form is incomplete. */
  entry: Result | undefined;
  title: string;
  disabled?: boolean;
  onPress: () => void;
}

export function RulingButton({ match, ruling, entry, disabled, ...button }: Props) {
  const isHeld = ruling.replacesUnseen(entry);
  const result = resultOf(match);
  return (
    <>
      {/* A first score is typed a hundred times a round, and needs none. */}
      {(result || (entry && "forfeit" in entry)) && (
        <TextField
          {...ruling.reasonField}
          label={t("match.settle.reason")}
          hint={t("match.settle.reasonHint")}
        />
      )}
      {isHeld && (
        <Notice
          tone="attention"
          title={t("match.settle.changed")}
          message={t("match.settle.changedMessage")}
          actions={[{ title: t("match.settle.keepMine"), onPress: ruling.acknowledge }]}
        >
          {result && <ScoreLines names={match} score={result} />}
        </Notice>
      )}
      <Button {...button} agreesTo={JSON.stringify(seenIn(match))} disabled={disabled || isHeld} />
    </>
  );
}

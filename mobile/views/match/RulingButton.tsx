import type { Match, Result } from "../../../core/contracts/matches";
import { resultOf, seenIn } from "../../../core/matches/seen";
import { Button, Notice } from "../../components";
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

import { useState } from "react";
import type { Match } from "../../../core/contracts/matches";
import type { Tournament } from "../../../core/contracts/tournaments";
import { sideOf } from "../../../core/matches/sides";
import { Button, Column, Notice, Sheet } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { ForfeitForm } from "./ForfeitForm";
import { ResultForm } from "./ResultForm";
import { describePlace } from "./wording";

interface Props {
  /** Null while the sheet is closed. */
  match: Match | null;
  tournament: Pick<Tournament, "scoring">;
  onClose: () => void;
  /** Called in place of `onClose` after a save, for a caller that moves on to the next table. */
  onSettled?: (match: Match) => void;
}

function Settlement({
  match,
  byeVp,
  onDone,
}: {
  match: Match;
  byeVp: number;
  onDone: (match: Match) => void;
}) {
  const side = sideOf(match, useSession().user?.id);
  const [forfeiting, setForfeiting] = useState(match.forfeit !== null);
  if (match.playerBId === null) return <Notice message={t("match.outcome.bye", { vp: byeVp })} />;
  return (
    <Column gap="medium">
      {side && <Notice tone="attention" message={t("match.settle.ownMatch")} />}
      {match.state === "confirmed" && <Notice message={t("match.settle.correction")} />}
      {forfeiting ? (
        <ForfeitForm match={match} byeVp={byeVp} onDone={onDone} />
      ) : (
        <ResultForm match={match} side={side} onDone={onDone} />
      )}
      <Button
        compact
        variant="plain"
        title={t(forfeiting ? "match.settle.backToScore" : "match.settle.forfeit")}
        onPress={() => setForfeiting(!forfeiting)}
      />
    </Column>
  );
}

/** Where the organizer enters, corrects or forfeits a result. */
export function SettleSheet({ match, tournament, onClose, onSettled = onClose }: Props) {
  return (
    <Sheet
      visible={match !== null}
      onClose={onClose}
      title={t(match?.state === "confirmed" ? "match.settle.correct" : "match.settle.enter")}
      subtitle={match ? describePlace(match) : undefined}
    >
      {match && (
        <Settlement
          key={match.id}
          match={match}
          byeVp={tournament.scoring.byeVp}
          onDone={onSettled}
        />
      )}
    </Sheet>
  );
}

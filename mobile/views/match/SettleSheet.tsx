import { useState } from "react";
import type { Match } from "../../../core/contracts/matches";
import type { Tournament } from "../../../core/contracts/tournaments";
import { sideOf } from "../../../core/matches/sides";
import { may } from "../../../core/rights";
import { Button, Column, Notice, Sheet } from "../../components";
import { t } from "../../i18n";
import { usePendingScore } from "../../models/scores";
import { useSession } from "../../utils/session";
import { ForfeitForm } from "./ForfeitForm";
import { PendingScore } from "./PendingScore";
import { ResultForm } from "./ResultForm";
import { useRuling } from "./useRuling";
import { describePlace } from "./wording";

interface Props {
  /** Null while the sheet is closed. */
  match: Match | null;
  tournament: Pick<Tournament, "scoring" | "myCapabilities">;
  onClose: () => void;
}

function Settlement({ match, tournament, onClose }: Props & { match: Match }) {
  const { byeVp } = tournament.scoring;
  const ruling = useRuling(match, onClose);
  const pending = usePendingScore(match.id);
  const side = sideOf(match, useSession().user?.id);
  const [forfeiting, setForfeiting] = useState(match.forfeit !== null);
  if (match.playerBId === null) return <Notice message={t("match.outcome.bye", { vp: byeVp })} />;
  if (side && !may(tournament, "ownCase")) return <Notice message={t("match.settle.notYours")} />;
  return (
    <Column gap="medium">
      {side && <Notice tone="attention" message={t("match.settle.ownMatch")} />}
      {match.state === "confirmed" && <Notice message={t("match.settle.correction")} />}
      {pending && <PendingScore entry={pending} />}
      {forfeiting ? (
        <ForfeitForm match={match} byeVp={byeVp} ruling={ruling} />
      ) : (
        <ResultForm match={match} side={side} ruling={ruling} />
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

/** Where staff enter, correct or forfeit a result. It is on the device before the sheet closes. */
export function SettleSheet({ match, tournament, onClose }: Props) {
  return (
    <Sheet
      visible={match !== null}
      onClose={onClose}
      title={t(match?.state === "confirmed" ? "match.settle.correct" : "match.settle.enter")}
      subtitle={match ? describePlace(match) : undefined}
    >
      {match && (
        <Settlement key={match.id} match={match} tournament={tournament} onClose={onClose} />
      )}
    </Sheet>
  );
}

import { useState } from "react";
import type { Tournament } from "../../../core/contracts/tournaments";
import { may } from "../../../core/rights";
import { t } from "../../i18n";
import { useRounds } from "../../models/rounds";
import { EventFrame } from "../shared/EventFrame";
import { Pending, usableData } from "../shared/Loaded";
import { BetweenRounds } from "./BetweenRounds";
import { ControlFrame } from "./ControlFrame";
import { ControlHeader, type ControlSheet } from "./ControlHeader";
import { DraftStage } from "./DraftStage";
import { EndEarlySheet } from "./EndEarlySheet";
import { MoreSheet } from "./MoreSheet";
import { ResultsStage } from "./ResultsStage";
import { RulesSheet } from "./RulesSheet";
import { TakeBackSheet } from "./TakeBackSheet";
import { useGenerate } from "./useGenerate";

function Control({ tournament }: { tournament: Tournament }) {
  const query = useRounds(tournament.id);
  // Somebody who has just lost the right may still hold the draft.
  const rounds = usableData(query)?.filter(
    ({ state }) => state !== "draft" || may(tournament, "pairing"),
  );
  const generate = useGenerate(tournament.id);
  const [sheet, setSheet] = useState<ControlSheet | null>(null);
  const [earlierId, setEarlierId] = useState<string>();
  if (!rounds) {
    return (
      <ControlFrame tournament={tournament}>
        <Pending query={query} />
      </ControlFrame>
    );
  }

  const earlier = rounds.find(({ id, state }) => id === earlierId && state === "closed");
  const shown = earlier ?? rounds.find(({ state }) => state !== "closed");
  const header = (
    <ControlHeader
      tournament={tournament}
      rounds={rounds}
      shownId={shown?.id}
      onShow={setEarlierId}
      onOpen={setSheet}
    />
  );
  const next = { tournament, header, generate, rounds };
  const close = () => setSheet(null);

  return (
    <>
      {!shown && <BetweenRounds {...next} />}
      {shown?.state === "draft" && <DraftStage key={shown.id} {...next} round={shown} />}
      {shown && shown.state !== "draft" && (
        <ResultsStage
          key={shown.id}
          tournament={tournament}
          header={header}
          round={shown}
          repairing={sheet?.kind === "repair" && sheet.roundId === shown.id}
          onRepairing={(open) => setSheet(open ? { kind: "repair", roundId: shown.id } : null)}
        />
      )}
      <MoreSheet
        tournament={tournament}
        rounds={rounds}
        visible={sheet?.kind === "more"}
        onOpen={setSheet}
        onClose={close}
      />
      <RulesSheet tournament={tournament} visible={sheet?.kind === "rules"} onClose={close} />
      <EndEarlySheet
        tournament={tournament}
        rounds={rounds}
        visible={sheet?.kind === "endEarly"}
        onClose={close}
      />
      <TakeBackSheet
        round={rounds.find(({ id }) => sheet?.kind === "takeBack" && id === sheet.roundId)}
        rounds={rounds}
        onClose={close}
      />
    </>
  );
}

export function ControlScreen() {
  return (
    <EventFrame audience="results" title={t("rounds.title")}>
      {(tournament) => <Control tournament={tournament} />}
    </EventFrame>
  );
}

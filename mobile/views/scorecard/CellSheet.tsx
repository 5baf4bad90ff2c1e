import type { Match } from "../../../core/contracts/matches";
import { type CellEntry, type Sheet as Cells } from "../../../core/contracts/scorecards";
import { BATTLE_ROUNDS, type Place, valueAt, valuesOf } from "../../../core/matches/scorecard";
import { Button, Sheet } from "../../components";
import { t } from "../../i18n";
import { VpPad } from "./VpPad";
import { describePlace } from "./wording";

interface Props {
  match: Match;
  card: Cells;
  place: Place | undefined;
  onEnter(entry: CellEntry): void;
  /** Without a place, the sheet closes. */
  onMove(place?: Place): void;
}

/** A turn's primary leads on to its secondary while that is empty, so a turn takes three taps. */
function placeAfter(card: Cells, { side, cell }: Place) {
  const round = BATTLE_ROUNDS.find((each) => cell === `primary${each}`);
  const next = round && ({ side, cell: `secondary${round}` } as const);
  return next && valueAt(card, next) === null ? next : undefined;
}

function CellPad({ card, place, onEnter, onMove }: Props & { place: Place }) {
  const was = valueAt(card, place);
  function enter(vp: number | null) {
    onEnter({ ...place, vp, was });
    onMove(was === null ? placeAfter(card, place) : undefined);
  }
  return (
    <>
      <VpPad values={valuesOf(place.cell)} held={was} onPick={enter} />
      {was !== null && place.cell !== "battleReady" && (
        <Button
          variant="plain"
          title={t("match.scorecard.clear")}
          agreesTo={`${was}`}
          onPress={() => enter(null)}
        />
      )}
    </>
  );
}

/** Shows that the first tap has counted, as the pad turns to the secondary. */
function noteOn(card: Cells, { side, cell }: Place) {
  const round = BATTLE_ROUNDS.find((each) => cell === `secondary${each}`);
  const vp = round && card[side][`primary${round}`];
  return vp === undefined ? undefined : t("match.scorecard.afterPrimary", { vp });
}

export function CellSheet(props: Props) {
  const { match, card, place, onMove } = props;
  return (
    <Sheet
      visible={!!place}
      onClose={() => onMove()}
      subtitle={place && noteOn(card, place)}
      title={place ? describePlace(match, place) : ""}
    >
      {place && <CellPad key={place.side + place.cell} {...props} place={place} />}
    </Sheet>
  );
}

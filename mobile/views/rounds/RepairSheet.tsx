import { useState } from "react";
import type { Match } from "../../../core/contracts/matches";
import type { Round } from "../../../core/contracts/rounds";
import { SIDES, seatOf } from "../../../core/matches/sides";
import { canBeDissolved } from "../../../core/rounds/repair";
import { Chip, ChipBar, SearchSelectField, Segments, Sheet, Text, dotted } from "../../components";
import { t } from "../../i18n";
import { RepairOutcome } from "./RepairOutcome";
import type { Disruptions } from "./useDisruptions";

interface Props {
  round: Round;
  disruptions: Disruptions;
  onClose: () => void;
}

const placeOf = ({ playerBId, table }: Match) =>
  playerBId ? t("rounds.table", { table }) : t("rounds.flag.bye");

function PairAgain({ round, disruptions, onClose }: Props) {
  const [chosen, setChosen] = useState<string[]>([]);
  const open = round.matches.filter(
    (match) => match.playerBId && canBeDissolved(match) && !disruptions.droppedAt.has(match.id),
  );
  const named = open.filter(({ id }) => chosen.includes(id));
  return (
    <>
      <SearchSelectField
        label={t("repair.addTable")}
        placeholder={t("repair.chooseTable")}
        options={open
          .filter((match) => !named.includes(match))
          .map((match) => ({
            value: match.id,
            label: dotted(
              placeOf(match),
              t("log.against", { nameA: match.nameA, nameB: match.nameB ?? "" }),
            ),
          }))}
        value={null}
        onChange={(id) => id && setChosen([...chosen, id])}
      />
      {named.length > 0 && (
        <ChipBar wrap>
          {named.map((match) => (
            <Chip
              key={match.id}
              selected
              title={`${placeOf(match)}  ✕`}
              label={t("repair.leaveTable", { table: match.table })}
              onPress={() => setChosen(chosen.filter((id) => id !== match.id))}
            />
          ))}
        </ChipBar>
      )}
      <RepairOutcome
        round={round}
        request={{ matchIds: named.map(({ id }) => id) }}
        onDone={onClose}
      />
    </>
  );
}

function Exchange({ round, disruptions, onClose }: Props) {
  const [first, setFirst] = useState<string | null>(null);
  const [second, setSecond] = useState<string | null>(null);
  const seats = round.matches.filter(canBeDissolved).flatMap((match) =>
    SIDES.flatMap((side) => {
      const { playerId, name } = seatOf(match, side);
      if (!playerId || !disruptions.isActive(playerId)) return [];
      return { value: playerId, label: dotted(name, placeOf(match)), matchId: match.id };
    }),
  );
  const awayFrom = (playerId: string | null) => {
    const taken = seats.find(({ value }) => value === playerId)?.matchId;
    return seats.filter(({ matchId }) => matchId !== taken);
  };
  const placeholder = t("repair.choosePlayer");
  return (
    <>
      <SearchSelectField
        label={t("repair.first")}
        placeholder={placeholder}
        options={awayFrom(second)}
        value={first}
        onChange={setFirst}
      />
      <SearchSelectField
        label={t("repair.second")}
        placeholder={placeholder}
        options={awayFrom(first)}
        value={second}
        onChange={setSecond}
      />
      {first && second ? (
        <RepairOutcome round={round} request={{ exchange: [first, second] }} onDone={onClose} />
      ) : (
        <Text quiet>{t("repair.exchangeHint")}</Text>
      )}
    </>
  );
}

const MODES = ["pairAgain", "exchange"] as const;

function RepairForm(props: Props) {
  const [mode, setMode] = useState<(typeof MODES)[number]>("pairAgain");
  return (
    <>
      <Segments
        options={MODES.map((value) => ({ value, label: t(`repair.mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === "pairAgain" ? <PairAgain {...props} /> : <Exchange {...props} />}
    </>
  );
}

export function RepairSheet({ visible, ...props }: Props & { visible: boolean }) {
  return (
    <Sheet
      tall
      visible={visible}
      onClose={props.onClose}
      title={t("repair.title", { number: props.round.number })}
      subtitle={t("repair.hint")}
    >
      <RepairForm {...props} />
    </Sheet>
  );
}

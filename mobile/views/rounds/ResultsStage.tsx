import { type ReactNode, useCallback, useState } from "react";
import type { Match } from "../../../core/contracts/matches";
import type { RoundSummary } from "../../../core/contracts/rounds";
import type { Tournament } from "../../../core/contracts/tournaments";
import { searchFor } from "../../../core/live/tables";
import { sideOf } from "../../../core/matches/sides";
import { may } from "../../../core/rights";
import { GroupedList, NoMatches } from "../../components";
import { t } from "../../i18n";
import { useRound } from "../../models/rounds";
import { useSession } from "../../utils/session";
import { SettleSheet } from "../match/SettleSheet";
import { Pending, usableData } from "../shared/Loaded";
import { CloseButton } from "./CloseButton";
import { ControlFrame } from "./ControlFrame";
import { RepairNotice } from "./RepairNotice";
import { RepairSheet } from "./RepairSheet";
import { ResultRow } from "./ResultRow";
import { ResultsStatus } from "./ResultsStatus";
import { SetAsideSlips } from "./SetAsideSlips";
import { SlipEntry } from "./SlipEntry";
import { TWO_COLUMNS_WIDTH, TwoColumns, useFitsTwoColumns } from "./TwoColumns";
import { type Disruptions, useDisruptions } from "./useDisruptions";

interface Props {
  tournament: Tournament;
  round: RoundSummary;
  header: ReactNode;
  repairing: boolean;
  onRepairing: (repairing: boolean) => void;
}

const SECTIONS = ["abandoned", "mismatch", "missing", "confirmed"] as const;

function sectionOf(
  { id, mismatch, state }: Match,
  { droppedAt }: Disruptions,
): (typeof SECTIONS)[number] {
  if (droppedAt.has(id)) return "abandoned";
  if (mismatch) return "mismatch";
  return state === "confirmed" ? "confirmed" : "missing";
}

/** A published or closed round, with whatever needs the organizer at the top. */
export function ResultsStage({ tournament, round, header, repairing, onRepairing }: Props) {
  const { user } = useSession();
  const query = useRound(round.id);
  const loaded = usableData(query);
  const matches = loaded?.matches ?? [];
  const [search, setSearch] = useState<string | null>(null);
  const [settlingId, setSettlingId] = useState<string>();
  const settle = useCallback(({ id }: Match) => setSettlingId(id), []);
  const isOpen = round.state === "published" && tournament.state !== "cancelled";
  const disruptions = useDisruptions(tournament.id, isOpen ? loaded : undefined);
  const pairs = may(tournament, "pairing");

  const found = matches.filter(searchFor(search ?? ""));
  const items = SECTIONS.flatMap((name) =>
    found.filter((match) => sectionOf(match, disruptions) === name),
  );

  const onLaptop = useFitsTwoColumns();
  // Once shown, the form stays, so that turning a tablet loses no half-typed slip.
  const [showsSlips, setShowsSlips] = useState(false);
  if (onLaptop && !showsSlips) setShowsSlips(true);
  const onTypeSlips = showsSlips ? undefined : () => setShowsSlips(true);
  const tools = (
    <>
      {header}
      {loaded && <ResultsStatus round={loaded} isOpen={isOpen} onTypeSlips={onTypeSlips} />}
    </>
  );

  return (
    <ControlFrame
      maxWidth={onLaptop ? TWO_COLUMNS_WIDTH : undefined}
      tournament={tournament}
      search={search}
      onSearch={setSearch}
      footer={
        isOpen &&
        loaded &&
        pairs && <CloseButton round={loaded} roundCount={tournament.roundCount} />
      }
    >
      <TwoColumns aside={onLaptop && tools}>
        <GroupedList
          items={items}
          keyOf={({ id }) => id}
          sectionOf={(match) => t(`rounds.results.${sectionOf(match, disruptions)}`)}
          onRefresh={query.refetch}
          header={
            <>
              <RepairNotice
                disruptions={disruptions}
                onRepair={pairs ? () => onRepairing(true) : undefined}
              />
              {search === null && !onLaptop && tools}
              {showsSlips && isOpen && loaded && <SlipEntry round={loaded} autoFocus={!onLaptop} />}
              {loaded && <SetAsideSlips round={loaded} />}
            </>
          }
          empty={loaded ? <NoMatches /> : <Pending query={query} />}
          renderItem={(match, position) => (
            <ResultRow
              {...position}
              match={match}
              mine={sideOf(match, user?.id) !== null}
              dropped={disruptions.droppedAt.get(match.id)}
              onPress={settle}
            />
          )}
        />
      </TwoColumns>
      {loaded && (
        <RepairSheet
          visible={repairing && isOpen && pairs}
          round={loaded}
          disruptions={disruptions}
          onClose={() => onRepairing(false)}
        />
      )}
      <SettleSheet
        match={matches.find(({ id }) => id === settlingId) ?? null}
        tournament={tournament}
        onClose={() => setSettlingId(undefined)}
      />
    </ControlFrame>
  );
}

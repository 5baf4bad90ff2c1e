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
import { ResultRow } from "./ResultRow";
import { ResultsStatus } from "./ResultsStatus";
import { SetAsideSlips } from "./SetAsideSlips";

interface Props {
  tournament: Tournament;
  round: RoundSummary;
  header: ReactNode;
}

const SECTIONS = ["mismatch", "missing", "confirmed"] as const;

function sectionOf({ mismatch, state }: Match): (typeof SECTIONS)[number] {
  if (mismatch) return "mismatch";
  return state === "confirmed" ? "confirmed" : "missing";
}

/** A published or closed round, with whatever needs the organizer at the top. */
export function ResultsStage({ tournament, round, header }: Props) {
  const { user } = useSession();
  const query = useRound(round.id);
  const loaded = usableData(query);
  const matches = loaded?.matches ?? [];
  const [search, setSearch] = useState<string | null>(null);
  const [settlingId, setSettlingId] = useState<string>();
  const settle = useCallback(({ id }: Match) => setSettlingId(id), []);
  const isOpen = round.state === "published" && tournament.state !== "cancelled";

  const found = matches.filter(searchFor(search ?? ""));
  const items = SECTIONS.flatMap((name) => found.filter((match) => sectionOf(match) === name));

  return (
    <ControlFrame
      tournament={tournament}
      search={search}
      onSearch={setSearch}
      footer={
        isOpen &&
        loaded &&
        may(tournament, "pairing") && (
          <CloseButton round={loaded} roundCount={tournament.roundCount} />
        )
      }
    >
      <GroupedList
        items={items}
        keyOf={({ id }) => id}
        sectionOf={(match) => t(`rounds.results.${sectionOf(match)}`)}
        onRefresh={query.refetch}
        header={
          <>
            {search === null && header}
            {search === null && loaded && <ResultsStatus round={loaded} isOpen={isOpen} />}
            {loaded && <SetAsideSlips round={loaded} />}
          </>
        }
        empty={loaded ? <NoMatches /> : <Pending query={query} />}
        renderItem={(match, position) => (
          <ResultRow
            {...position}
            match={match}
            mine={sideOf(match, user?.id) !== null}
            onPress={settle}
          />
        )}
      />
      <SettleSheet
        match={matches.find(({ id }) => id === settlingId) ?? null}
        tournament={tournament}
        onClose={() => setSettlingId(undefined)}
      />
    </ControlFrame>
  );
}

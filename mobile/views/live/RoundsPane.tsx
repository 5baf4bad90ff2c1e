import type { ReactNode } from "react";
import type { Tournament } from "../../../core/contracts/tournaments";
import { Badge, SectionTitle, Text, useStartNote } from "../../components";
import { t } from "../../i18n";
import { useDataAge } from "../shared/useDataAge";
import { RoundStrip } from "./RoundStrip";
import { TableList } from "./TableList";
import { useShownRound } from "./useShownRound";

/** The Rounds tab of a tournament. */
export function RoundsPane({ tournament, header }: { tournament: Tournament; header: ReactNode }) {
  const shown = useShownRound(tournament.id);
  const age = useDataAge(shown.query);
  const start = useStartNote(shown.round, tournament);
  return (
    <TableList
      tournament={tournament}
      shown={shown}
      header={
        <>
          {header}
          <RoundStrip
            tournament={tournament}
            rounds={shown.rounds}
            shownId={shown.shownId}
            show={shown.show}
          />
          {shown.rounds?.length === 1 && (
            <SectionTitle
              title={t("live.round", { number: 1 })}
              trailing={start && <Badge tone="accent" title={start} />}
            />
          )}
          {!!age && (
            <Text variant="caption" quiet>
              {age}
            </Text>
          )}
        </>
      }
    />
  );
}

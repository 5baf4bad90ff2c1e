import type { Tournament } from "../../../core/contracts/tournaments";
import { Column, Row, Text } from "../../components";
import { t } from "../../i18n";
import { useStandings } from "../../models/standings";
import { usableData } from "../shared/Loaded";
import { BestInFaction } from "./BestInFaction";
import { PodiumStep } from "./PodiumStep";

/** The top three. Draws nothing while a round is open, or until the standings have loaded. */
export function Podium({ tournament }: { tournament: Pick<Tournament, "id"> }) {
  const standings = usableData(useStandings(tournament.id));
  if (!standings?.round || standings.round.open) return null;
  const [first, second, third, ...level] = standings.items.filter(({ rank }) => rank <= 3);
  return (
    <Column gap="small">
      <Row gap="small" align="flex-end">
        {[second, first, third].map(
          (standing) =>
            standing && (
              <PodiumStep key={standing.playerId} standing={standing} ranking={standings.ranking} />
            ),
        )}
      </Row>
      {third && level.length > 0 && (
        <Text quiet center numberOfLines={3}>
          {t("standings.alsoRanked", {
            rank: third.rank,
            names: level.map(({ displayName }) => displayName).join(", "),
          })}
        </Text>
      )}
      <BestInFaction standings={standings.items} />
    </Column>
  );
}

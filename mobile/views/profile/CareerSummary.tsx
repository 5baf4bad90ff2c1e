import { router } from "expo-router";
import type { Career } from "../../../core/contracts/stats";
import { screenPaths } from "../../../core/screenPaths";
import { FactionRow, Group, PerformanceCard, Section } from "../../components";
import { t } from "../../i18n";
import { NoGames } from "../stats/NoGames";
import { PlacingRow } from "./PlacingRow";

export function CareerSummary({ career: { overall, factions, tournaments } }: { career: Career }) {
  if (overall.games === 0 && tournaments.length === 0) {
    return <NoGames title={t("stats.profile.emptyTitle")} />;
  }
  return (
    <>
      {overall.games > 0 && <PerformanceCard performance={overall} />}
      {factions.length > 0 && (
        <Section title={t("stats.profile.factions")}>
          <Group>
            {factions.map((stats) => (
              <FactionRow key={stats.faction} stats={stats} />
            ))}
          </Group>
        </Section>
      )}
      {tournaments.length > 0 && (
        <Section title={t("stats.profile.tournaments")}>
          <Group>
            {tournaments.map((placing) => (
              <PlacingRow
                key={placing.tournamentId}
                placing={placing}
                onPress={() => router.push(screenPaths.event(placing.tournamentId))}
              />
            ))}
          </Group>
        </Section>
      )}
    </>
  );
}

import { router } from "expo-router";
import type { Match } from "../../../core/contracts/matches";
import { screenPaths } from "../../../core/screenPaths";
import { Notice } from "../../components";
import { t } from "../../i18n";
import { useRounds } from "../../models/rounds";

/** A phone that was left on its last game would otherwise go on showing that table's number. */
export function NewerRound({ match: { tournamentId, roundNumber } }: { match: Match }) {
  const current = useRounds(tournamentId).data?.find(({ state }) => state === "published");
  if (!current || current.number <= roundNumber) return null;
  const round = current.number;
  return (
    <Notice
      message={t("match.newerRound", { round })}
      actions={[
        {
          title: t("match.toNewerRound", { round }),
          onPress: () => router.dismissTo(screenPaths.eventPage(tournamentId, "live")),
        },
      ]}
    />
  );
}

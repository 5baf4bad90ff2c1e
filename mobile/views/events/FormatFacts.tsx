import { presetOf } from "../../../core/contracts/formats";
import type { Tournament } from "../../../core/contracts/tournaments";
import { Group, Text } from "../../components";
import { t } from "../../i18n";
import { describeRanking } from "../standings/wording";

/** How the event ranks and pairs, for its players. */
export function FormatFacts({ tournament }: { tournament: Tournament }) {
  const { ranking, pairingOrder, battleScale, rotateTables } = tournament;
  const sentences = [
    t(`formats.orderHint.${pairingOrder}`),
    ranking.includes("battlePoints") && t("formats.scaleHint", battleScale),
    rotateTables && t("rounds.reason.rotated"),
  ];
  return (
    <Group padded>
      <Text variant="heading">
        {t("formats.onEvent", { name: t(`formats.name.${presetOf(tournament)}`) })}
      </Text>
      <Text bold>{describeRanking(ranking)}</Text>
      <Text quiet>{sentences.filter(Boolean).join(" ")}</Text>
    </Group>
  );
}

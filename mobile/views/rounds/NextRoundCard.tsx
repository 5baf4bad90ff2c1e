import { router } from "expo-router";
import Shuffle from "lucide-react-native/icons/shuffle";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { Tournament } from "../../../core/contracts/tournaments";
import { screenPaths } from "../../../core/screenPaths";
import { Button, Column, FactRow, Group, Text } from "../../components";
import { t } from "../../i18n";
import { ActionError } from "../shared/ActionError";
import type { Generate } from "./useGenerate";
import { describeRules } from "./wording";

interface Props {
  tournament: Tournament;
  number: number;
  generate: Generate;
}

/** Generate stands here, and not in the footer, where a second tap would land on Publish. */
export function NextRoundCard({ tournament, number, generate }: Props) {
  const { id, playerCount, roundCount, pairingRules } = tournament;
  const tables = t("rounds.next.tableCount", { count: Math.floor(playerCount / 2) });
  return (
    <Group padded>
      <Column>
        <Text variant="display" role="heading" aria-level={2}>
          {t("rounds.roundOf", { number, total: roundCount })}
        </Text>
        <Text quiet>
          {t(number === 1 ? "rounds.next.random" : `rounds.next.order.${tournament.pairingOrder}`)}
        </Text>
      </Column>
      <Column>
        <FactRow label={t("rounds.next.players")} value={playerCount} />
        <FactRow
          label={t("rounds.next.seating")}
          value={playerCount % 2 ? t("rounds.next.withBye", { tables }) : tables}
        />
        <FactRow label={t("rounds.next.avoids")} value={describeRules(pairingRules)} />
      </Column>
      <ActionError error={generate.error} />
      <Button
        icon={Shuffle}
        title={t("rounds.next.generate")}
        loading={generate.isPending}
        onPress={() => generate.run()}
      />
      {playerCount < 2 && (
        <Button
          variant="tinted"
          icon={UserPlus}
          title={t("rounds.next.addPlayers")}
          onPress={() => router.push(screenPaths.eventPage(id, "roster"))}
        />
      )}
      <Text variant="caption" quiet center>
        {t("rounds.next.private")}
      </Text>
    </Group>
  );
}

import { router } from "expo-router";
import Shuffle from "lucide-react-native/icons/shuffle";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { Tournament } from "../../../core/contracts/tournaments";
import { screenPaths } from "../../../core/screenPaths";
import { Button, Column, FactRow, Group, Notice, Text } from "../../components";
import { t } from "../../i18n";
import { ActionError } from "../shared/ActionError";
import { HeldSeats } from "../tickets/HeldSeats";
import { useAttendance } from "./useAttendance";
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
  const { present, absent, absentNames, offersChoice, namesakeNames } = useAttendance(id);
  const paired = offersChoice ? present : playerCount;
  const tables = t("rounds.next.tableCount", { count: Math.floor(paired / 2) });
  const toRoster = () => router.push(screenPaths.eventPage(id, "roster"));
  const rosterAction = { title: t("door.checkIn.toRoster"), onPress: toRoster };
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
        <FactRow
          label={t("rounds.next.players")}
          value={
            offersChoice
              ? t("door.checkIn.presentOf", { present, count: playerCount })
              : playerCount
          }
        />
        <FactRow
          label={t("rounds.next.seating")}
          value={paired % 2 ? t("rounds.next.withBye", { tables }) : tables}
        />
        <FactRow label={t("rounds.next.avoids")} value={describeRules(pairingRules)} />
      </Column>
      <HeldSeats tournament={tournament} />
      {number === 1 && !!namesakeNames && (
        <Notice
          tone="attention"
          title={t("door.namesakes.title")}
          message={t("door.namesakes.found", { names: namesakeNames })}
          actions={[rosterAction]}
        />
      )}
      {offersChoice && (
        <Notice
          tone="neutral"
          title={t("door.checkIn.missing", { count: absent })}
          message={t("door.checkIn.leftOut", { names: absentNames })}
        />
      )}
      <ActionError error={generate.error} />
      <Button
        icon={Shuffle}
        title={
          offersChoice
            ? t("door.checkIn.pairPresent", { count: present })
            : t("rounds.next.generate")
        }
        agreesTo={String(offersChoice)}
        loading={generate.isPending && (!offersChoice || !!generate.presentOnly)}
        onPress={() => generate.runFor(offersChoice)}
      />
      {offersChoice && (
        <Button
          variant="tinted"
          title={t("door.checkIn.pairAll", { count: playerCount })}
          loading={generate.isPending && !generate.presentOnly}
          onPress={() => generate.runFor(false)}
        />
      )}
      {playerCount < 2 && (
        <Button
          variant="tinted"
          icon={UserPlus}
          title={t("rounds.next.addPlayers")}
          onPress={toRoster}
        />
      )}
      <Text variant="caption" quiet center>
        {t("rounds.next.private")}
      </Text>
    </Group>
  );
}

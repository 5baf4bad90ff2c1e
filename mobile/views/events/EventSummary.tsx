import ChevronRight from "lucide-react-native/icons/chevron-right";
import Globe from "lucide-react-native/icons/globe";
import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet } from "react-native";
import { presetOf } from "../../../core/contracts/formats";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isRegistrationOpen } from "../../../core/events/entry";
import { formatEventTime } from "../../../core/events/eventTime";
import {
  Column,
  Group,
  Icon,
  ProgressBar,
  Row,
  Text,
  Touchable,
  dotted,
  space,
} from "../../components";
import { t } from "../../i18n";
import { EventBadges } from "./EventBadges";
import { EventDate } from "./EventDate";
import { describeClaims, placeOf, priceOf, stateTones } from "./labels";

interface Props {
  tournament: Tournament;
  now: string;
  onOpenDetails: () => void;
}

/** When, where and how full. */
export function EventSummary({ tournament, now, onOpenDetails }: Props) {
  const { playerCount, heldCount, playerLimit, roundCount, description, state } = tournament;
  const seats = t("events.seats", { count: playerCount, limit: playerLimit });
  const claims = describeClaims(tournament);
  return (
    <Group>
      <Column gap="medium" style={styles.facts}>
        <Row gap="medium" align="flex-start">
          <EventDate large tournament={tournament} />
          <Column flex gap="tiny">
            <Text variant="heading">{formatEventTime(tournament.startAt, tournament)}</Text>
            <Row gap="tiny">
              <Icon icon={tournament.format === "online" ? Globe : MapPin} size={14} />
              <Text quiet numberOfLines={2}>
                {placeOf(tournament)}
              </Text>
            </Row>
            <Row wrap gap="tiny">
              <EventBadges tournament={tournament} now={now} />
            </Row>
          </Column>
        </Row>
        <Column gap="tiny">
          <Row wrap justify="space-between">
            <Text bold tabular>
              {seats}
            </Text>
            <Text quiet>
              {dotted(
                t("events.roundCount", { count: roundCount }),
                t(`formats.name.${presetOf(tournament)}`),
                priceOf(tournament),
              )}
            </Text>
          </Row>
          {isRegistrationOpen(tournament, now) && (
            <ProgressBar
              label={seats}
              total={playerLimit}
              segments={[
                { value: playerCount, tone: stateTones[state] },
                { value: heldCount, tone: "attention" },
              ]}
            />
          )}
          {claims !== "" && <Text quiet>{claims}</Text>}
        </Column>
      </Column>
      <Touchable label={t("events.detail.about")} onPress={onOpenDetails} style={styles.more}>
        <Column flex>
          <Text quiet numberOfLines={state === "published" ? 2 : 1}>
            {description.replace(/\s+/g, " ").trim() || t("events.detail.aboutHint")}
          </Text>
        </Column>
        <Text bold tone="accent">
          {t("events.detail.about")}
        </Text>
        <Icon icon={ChevronRight} size={16} tone="accent" />
      </Touchable>
    </Group>
  );
}

const styles = StyleSheet.create({
  facts: { padding: space.medium, paddingBottom: 0 },
  more: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
  },
});

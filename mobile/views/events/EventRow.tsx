import { router } from "expo-router";
import { StyleSheet } from "react-native";
import type { Tournament } from "../../../core/contracts/tournaments";
import { entryStatus, isOver, isUnstarted } from "../../../core/events/entry";
import { formatEventDay, formatInEventZone, weekdayAndTime } from "../../../core/events/eventTime";
import { screenPaths } from "../../../core/screenPaths";
import { ticketPrice } from "../../../core/tickets/price";
import {
  Badge,
  Column,
  ListRow,
  Row,
  type RowPosition,
  Text,
  dotted,
  space,
} from "../../components";
import { t } from "../../i18n";
import { rememberTournament } from "../../models/tournaments";
import { EventBadges } from "./EventBadges";
import { EventDate } from "./EventDate";
import { entryTones, placeOf, priceOf } from "./labels";

/** Further away than this, a month and a day no longer say which year is meant. */
const NEAR_MS = 180 * 24 * 60 * 60 * 1000;

interface Props extends RowPosition {
  tournament: Tournament;
  now: string;
  listChanged: boolean;
}

export function EventRow({ tournament, now, listChanged, ...position }: Props) {
  const { id, name, startAt, playerCount, playerLimit } = tournament;
  const status = entryStatus(tournament);
  const near = Math.abs(Date.parse(startAt) - Date.parse(now)) < NEAR_MS;
  const when = near
    ? formatInEventZone(startAt, tournament, weekdayAndTime)
    : formatEventDay(startAt, tournament);
  return (
    <ListRow
      {...position}
      title={name}
      mine={status === "registered" || status === "dropped"}
      leading={<EventDate tournament={tournament} />}
      subtitle={
        <>
          <Text quiet numberOfLines={1}>
            {dotted(when, placeOf(tournament))}
          </Text>
          <Row wrap gap="tiny" style={styles.badges}>
            {status && !isOver(tournament) && (
              <Badge tone={entryTones[status]} title={t(`events.status.${status}`)} />
            )}
            {listChanged && <Badge tone="attention" title={t("events.listChanged")} />}
            {(!status || tournament.state !== "published") && (
              <EventBadges tournament={tournament} now={now} />
            )}
            {isUnstarted(tournament) && ticketPrice(tournament) && (
              <Badge title={priceOf(tournament)} />
            )}
          </Row>
        </>
      }
      trailing={
        <Column align="flex-end">
          <Text variant="figure">{playerCount}</Text>
          <Text variant="caption" quiet>
            {t("events.ofLimit", { limit: playerLimit })}
          </Text>
        </Column>
      }
      onPress={() => {
        rememberTournament(tournament);
        router.navigate(screenPaths.event(id));
      }}
    />
  );
}

const styles = StyleSheet.create({ badges: { paddingVertical: space.tiny / 2 } });

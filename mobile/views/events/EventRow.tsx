import { router } from "expo-router";
import { StyleSheet } from "react-native";
import type { ListedTournament } from "../../../core/contracts/tournaments";
import { entryStatus, isOver, isUnstarted } from "../../../core/events/entry";
import { formatEventDay, formatInEventZone, weekdayAndTime } from "../../../core/events/eventTime";
import { screenPaths } from "../../../core/screenPaths";
import { paysAtDoor, ticketPrice } from "../../../core/tickets/price";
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
import { ticketNote } from "../tickets/ticketNote";
import { EventBadges } from "./EventBadges";
import { EventDate } from "./EventDate";
import { entryKey, entryTones, explainEntry, placeOf, priceOf } from "./labels";

/** Further away than this, a month and a day no longer say which year is meant. */
const NEAR_MS = 180 * 24 * 60 * 60 * 1000;

interface Props extends RowPosition {
  tournament: ListedTournament;
  now: string;
  listChanged: boolean;
}

export function EventRow({ tournament, now, listChanged, ...position }: Props) {
  const {
    id,
    name,
    startAt,
    playerCount,
    heldCount,
    playerLimit,
    myRegistration: own,
  } = tournament;
  const status = entryStatus(tournament);
  const isOut = status === "lost" || status === "rejected";
  const note = own && ticketNote(tournament, own);
  const near = Math.abs(Date.parse(startAt) - Date.parse(now)) < NEAR_MS;
  const when = near
    ? formatInEventZone(startAt, tournament, weekdayAndTime)
    : formatEventDay(startAt, tournament);
  function open() {
    rememberTournament(tournament);
    router.navigate(screenPaths.event(id));
  }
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
            {status && (isOut || !isOver(tournament)) && (
              <Badge
                tone={entryTones[status]}
                title={t(`events.status.${entryKey(tournament, status)}`)}
              />
            )}
            {own && paysAtDoor(own) && <Badge tone="attention" title={t("events.status.unpaid")} />}
            {(note === "owed" || (note === "refunded" && tournament.state === "cancelled")) && (
              <Badge
                tone={note === "owed" ? "attention" : "neutral"}
                title={t(`tickets.status.${note}`)}
              />
            )}
            {listChanged && <Badge tone="attention" title={t("events.listChanged")} />}
            {(!status || tournament.state !== "published") && (
              <EventBadges tournament={tournament} now={now} />
            )}
            {heldCount > 0 && <Badge title={t("events.heldCount", { count: heldCount })} />}
            {isUnstarted(tournament) && ticketPrice(tournament) && (
              <Badge title={priceOf(tournament)} />
            )}
          </Row>
          {isOut && <Text quiet>{explainEntry(tournament, status, now)}</Text>}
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
      onPress={tournament.shutOut ? undefined : open}
    />
  );
}

const styles = StyleSheet.create({ badges: { paddingVertical: space.tiny / 2 } });

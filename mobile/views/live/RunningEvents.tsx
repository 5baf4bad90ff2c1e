import { router } from "expo-router";
import { useWindowDimensions } from "react-native";
import type { RunningEvent } from "../../../core/contracts/running";
import { findOwnMatch } from "../../../core/live/tables";
import { otherSide, seatOf, sideOf } from "../../../core/matches/sides";
import { screenPaths } from "../../../core/screenPaths";
import {
  Badge,
  Card,
  CardStrip,
  ListRow,
  Section,
  tableBadge,
  useRoundLook,
  useStartNote,
} from "../../components";
import { t } from "../../i18n";
import { useRunningEvents } from "../../models/rounds";
import { useTournament } from "../../models/tournaments";
import { useSession } from "../../utils/session";
import { UnsentScores } from "../match/UnsentScores";
import { TableNumber } from "./TableNumber";
import { useShownRound } from "./useShownRound";

interface Props {
  event: RunningEvent;
}

function useOwnPlace(event: RunningEvent) {
  const userId = useSession().user?.id;
  // Loading these now keeps the card live, and lets the match group open with no connection.
  const tournament = useTournament(event.id).data;
  const { latest } = useShownRound(event.id);
  const round = latest ?? event.round;
  const match = latest ? findOwnMatch(latest.matches, userId) : event.match;
  const open = round.state === "published";
  const roundLook = useRoundLook(round, tournament);
  const isAhead = !!useStartNote(round, tournament) && (match?.state ?? "waiting") === "waiting";
  const side = match && sideOf(match, userId);
  return {
    roundName: t("live.round", { number: round.number }),
    badge: match && open && !isAhead ? tableBadge(match) : roundLook,
    seat:
      open && side && match.playerBId
        ? { table: match.table, name: seatOf(match, otherSide(side)).name }
        : undefined,
    onPress: () => router.push(screenPaths.eventPage(event.id, "live")),
  };
}

function RunningEventCard({ event }: Props) {
  const { roundName, badge, seat, onPress } = useOwnPlace(event);
  return (
    <Card
      tone={badge.tone}
      title={seat ? t("live.table", seat) : roundName}
      lines={[seat ? t("live.running.against", seat) : badge.title, event.name]}
      onPress={onPress}
    />
  );
}

function RunningEventRow({ event }: Props) {
  const { roundName, badge, seat, onPress } = useOwnPlace(event);
  return (
    <ListRow
      first
      last
      mine
      chevron
      leading={seat && <TableNumber caption={t("live.running.table")} table={seat.table} />}
      title={seat ? t("live.running.against", seat) : roundName}
      badges={<Badge {...badge} />}
      subtitle={seat ? `${roundName} · ${event.name}` : event.name}
      onPress={onPress}
    />
  );
}

/** A card cuts its lines short, and from this size of text on that would take a name. */
const LARGE_TEXT = 1.15;

function RunningNow() {
  const { fontScale } = useWindowDimensions();
  const events = useRunningEvents().data?.items ?? [];
  if (events.length === 0) return null;
  return (
    <Section title={t("live.running.title")}>
      {events.length === 1 || fontScale >= LARGE_TEXT ? (
        events.map((event) => <RunningEventRow key={event.id} event={event} />)
      ) : (
        <CardStrip>
          {events.map((event) => (
            <RunningEventCard key={event.id} event={event} />
          ))}
        </CardStrip>
      )}
    </Section>
  );
}

/** One tap from the Events tab to the reader's table, with the scores that have yet to leave. */
export function RunningEvents() {
  return (
    <>
      <RunningNow />
      <UnsentScores />
    </>
  );
}

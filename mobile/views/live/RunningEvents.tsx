import { router } from "expo-router";
import type { RunningEvent } from "../../../core/contracts/running";
import { findOwnMatch } from "../../../core/live/tables";
import { screenPaths } from "../../../core/screenPaths";
import { Card, CardStrip, Section } from "../../components";
import { tableBadge } from "../../components/tableLook";
import { t } from "../../i18n";
import { useRunningEvents } from "../../models/rounds";
import { useTournament } from "../../models/tournaments";
import { useSession } from "../../utils/session";
import { useShownRound } from "./useShownRound";

function RunningEventCard({ event }: { event: RunningEvent }) {
  const { user } = useSession();
  // Loading these now keeps the card live, and lets the match group open with no connection.
  useTournament(event.id);
  const { latest } = useShownRound(event.id);
  const round = latest ?? event.round;
  const match = latest ? findOwnMatch(latest.matches, user?.id) : event.match;

  const roundName = t("live.round", { number: round.number });
  const state = match ? tableBadge(match).title : t(`live.roundState.${round.state}`);
  const atTable = match?.playerBId && round.state === "published";
  return (
    <Card
      tone={round.state === "published" ? "accent" : "neutral"}
      title={atTable ? t("live.table", { table: match.table }) : roundName}
      lines={[event.name, atTable ? `${roundName} · ${state}` : state]}
      onPress={() => router.push(screenPaths.eventPage(event.id, "live"))}
    />
  );
}

/** One tap from the Events tab to the reader's table. Draws nothing while no event of theirs runs. */
export function RunningEvents() {
  const events = useRunningEvents().data?.items ?? [];
  if (events.length === 0) return null;
  return (
    <Section title={t("live.running.title")}>
      <CardStrip>
        {events.map((event) => (
          <RunningEventCard key={event.id} event={event} />
        ))}
      </CardStrip>
    </Section>
  );
}

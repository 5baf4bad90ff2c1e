import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import type { Tournament } from "../../../core/contracts/tournaments";
import { may } from "../../../core/rights";
import { screenPaths } from "../../../core/screenPaths";
import { ticketPrice } from "../../../core/tickets/price";
import { Notice } from "../../components";
import { t } from "../../i18n";

/** Warns staff of those who have a seat in all but name, and whom round 1 would leave out. */
export function HeldSeats({ tournament }: { tournament: Tournament }) {
  const { id, state, heldCount } = tournament;
  if (state !== "published" || heldCount === 0) return null;
  const page = ticketPrice(tournament) ? "tickets" : "requests";
  const open = {
    title: t(`tickets.held.open.${page}`),
    onPress: () => router.navigate(screenPaths.eventPage(id, page)),
  };
  return (
    <Notice
      tone="attention"
      icon={Hourglass}
      title={t("events.heldCount", { count: heldCount })}
      message={t(`tickets.held.${page}`)}
      actions={may(tournament, page) ? [open] : []}
    />
  );
}

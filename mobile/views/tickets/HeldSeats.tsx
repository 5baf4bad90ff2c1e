import { router } from "expo-router";
import Hourglass from "lucide-react-native/icons/hourglass";
import { api } from "../../../core/contracts/api";
import type { Tournament } from "../../../core/contracts/tournaments";
import { may } from "../../../core/rights";
import { screenPaths } from "../../../core/screenPaths";
import { ticketPrice } from "../../../core/tickets/price";
import { Notice } from "../../components";
import { t } from "../../i18n";
import { byId } from "../../models/cache";
import { useApi } from "../../models/query";

/** Warns staff of those who have a seat in all but name, and whom round 1 would leave out. */
export function HeldSeats({ tournament }: { tournament: Tournament }) {
  const { id, state, heldCount } = tournament;
  const isShown = state === "published" && heldCount > 0;
  const enabled = isShown && may(tournament, "requests");
  const requests = useApi(api.listJoinRequests, byId(id), { enabled }).data?.items ?? [];
  if (!isShown) return null;
  const page = ticketPrice(tournament) ? "tickets" : "requests";
  // A seat that is offered from the waitlist has no ticket yet.
  const isOffered = requests.some(({ holdExpiresAt }) => holdExpiresAt !== null);
  const actions = (["tickets", "requests"] as const)
    .filter(
      (each) => may(tournament, each) && (each === page || (each === "requests" && isOffered)),
    )
    .map((each) => ({
      title: t(`tickets.held.open.${each}`),
      onPress: () => router.navigate(screenPaths.eventPage(id, each)),
    }));
  return (
    <Notice
      tone="attention"
      icon={Hourglass}
      title={t("events.heldCount", { count: heldCount })}
      message={t(`tickets.held.${page}`)}
      actions={actions}
    />
  );
}

import { router } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import { useState } from "react";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isOver } from "../../../core/events/entry";
import { screenPaths } from "../../../core/screenPaths";
import { ticketPrice } from "../../../core/tickets/price";
import { Notice, Screen, Segments } from "../../components";
import { t } from "../../i18n";
import { EventFrame, pageHeader } from "../shared/EventFrame";
import { CouponList } from "./CouponList";
import { SalesList } from "./SalesList";

const lists = { sales: SalesList, coupons: CouponList };
type ListName = keyof typeof lists;

export function TicketsScreen() {
  return (
    <EventFrame audience="tickets" title={t("events.tools.tickets")}>
      {(tournament) => <Tickets tournament={tournament} />}
    </EventFrame>
  );
}

function Tickets({ tournament }: { tournament: Tournament }) {
  const [shown, setShown] = useState<ListName>("sales");
  const List = lists[shown];
  const setPrice = {
    title: t("tickets.setPrice"),
    onPress: () => router.push(screenPaths.eventPage(tournament.id, "edit")),
  };
  return (
    <Screen
      {...pageHeader(tournament, t("events.tools.tickets"))}
      pinned={
        <Segments
          options={(Object.keys(lists) as ListName[]).map((value) => ({
            value,
            label: t(`tickets.${value}`),
          }))}
          value={shown}
          onChange={setShown}
        />
      }
    >
      {!ticketPrice(tournament) && !isOver(tournament) && (
        <Notice
          icon={Ticket}
          title={t("tickets.freeTitle")}
          message={t("tickets.freeMessage")}
          actions={[setPrice]}
        />
      )}
      <List tournament={tournament} />
    </Screen>
  );
}

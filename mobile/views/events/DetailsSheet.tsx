import type { Tournament } from "../../../core/contracts/tournaments";
import { formatEventTime } from "../../../core/events/eventTime";
import { ticketPrice } from "../../../core/tickets/price";
import { Column, FactRow, Sheet } from "../../components";
import { t } from "../../i18n";
import { useServerInfo } from "../../models/server";
import { describeRules } from "../rounds/wording";
import { FormatFacts } from "./FormatFacts";
import { LinkedText } from "./LinkedText";
import { priceOf } from "./labels";

interface Props {
  tournament: Tournament;
  visible: boolean;
  onClose: () => void;
}

export function DetailsSheet({ tournament, ...sheet }: Props) {
  const { description, format, venue, payment, scoring, pairingRules } = tournament;
  const isTest = useServerInfo().data?.testPayments && payment === "gateway";
  return (
    <Sheet {...sheet} title={t("events.detail.about")} subtitle={tournament.name}>
      {description.trim() !== "" && <LinkedText text={description.trim()} />}
      <Column>
        <FactRow label={t("events.editor.format")} value={t(`events.format.${format}`)} />
        {format === "inPerson" && (
          <FactRow label={t("events.editor.venue")} value={venue || t("events.facts.noVenue")} />
        )}
        {(["startAt", "registrationDeadline", "listDeadline"] as const).map((moment) => (
          <FactRow
            key={moment}
            label={t(`events.editor.${moment}`)}
            value={formatEventTime(tournament[moment], tournament)}
          />
        ))}
        <FactRow
          label={t("events.editor.access")}
          value={t(`events.access.${tournament.access}`)}
        />
        <FactRow label={t("events.facts.ticket")} value={priceOf(tournament)} />
        {ticketPrice(tournament) && (
          <FactRow
            label={t("events.facts.paying")}
            value={t(`events.facts.payment.${isTest ? "test" : payment}`)}
          />
        )}
        <FactRow label={t("events.editor.roundCount")} value={tournament.roundCount} />
        <FactRow
          label={t("events.facts.scoring")}
          value={[scoring.win, scoring.draw, scoring.loss].join(" / ")}
        />
        <FactRow
          label={t("events.facts.bye")}
          value={t("events.facts.byeVp", { count: scoring.byeVp })}
        />
        <FactRow label={t("events.facts.avoids")} value={describeRules(pairingRules)} />
      </Column>
      <FormatFacts tournament={tournament} />
    </Sheet>
  );
}

import type { Tournament } from "../../../core/contracts/tournaments";
import { formatEventTime } from "../../../core/events/eventTime";
import { Column, FactRow, Sheet, Text } from "../../components";
import { t } from "../../i18n";
import { describeRules } from "../rounds/wording";
import { FormatFacts } from "./FormatFacts";
import { placeOf, priceOf } from "./labels";

interface Props {
  tournament: Tournament;
  visible: boolean;
  onClose: () => void;
}

export function DetailsSheet({ tournament, ...sheet }: Props) {
  const { description, scoring, pairingRules } = tournament;
  return (
    <Sheet {...sheet} title={t("events.detail.about")} subtitle={tournament.name}>
      {description.trim() !== "" && <Text selectable>{description.trim()}</Text>}
      <Column>
        <FactRow label={t("events.editor.venue")} value={placeOf(tournament)} />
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

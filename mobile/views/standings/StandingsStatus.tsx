import CloudOff from "lucide-react-native/icons/cloud-off";
import type { Standings } from "../../../core/contracts/standings";
import { Badge, Row, Text } from "../../components";
import { t } from "../../i18n";

interface Props {
  round: NonNullable<Standings["round"]>;
  completed: boolean;
  /** Set while they may be out of date. */
  age?: string;
}

/** How far the standings can be trusted: mid-round, between rounds, or final. */
export function StandingsStatus({ round, completed, age }: Props) {
  const { number, open, confirmedCount: confirmed, matchCount: total } = round;
  return (
    <Row gap="small" wrap>
      {open && <Badge tone="attention" title={t("standings.provisional")} />}
      {!open && completed && <Badge tone="good" title={t("standings.final")} />}
      <Text quiet>
        {t(open ? "standings.duringRound" : "standings.afterRound", { number, confirmed, total })}
      </Text>
      {!!age && <Badge icon={CloudOff} title={age} />}
    </Row>
  );
}

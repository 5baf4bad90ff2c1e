import type { Match, Score } from "../../../core/contracts/matches";
import { SIDES, seatOf } from "../../../core/matches/sides";
import { Button, Row } from "../../components";
import { t } from "../../i18n";
import { ScorePanel } from "./ScorePanel";

interface Props {
  match: Match;
  onUse?: (score: Score) => void;
}

/** What each player has entered, side by side. */
export function ReportCards({ match, onUse }: Props) {
  if (!match.reportA && !match.reportB) return null;
  return (
    <Row wrap gap="small" align="stretch">
      {SIDES.map((side) => {
        const { name, report } = seatOf(match, side);
        return (
          report && (
            <ScorePanel
              key={side}
              title={t("match.report.by", { name })}
              names={match}
              score={report}
              style={{ flexGrow: 1, flexBasis: 160 }}
            >
              {onUse && (
                <Button
                  compact
                  variant="tinted"
                  title={t("match.settle.use")}
                  label={t("match.settle.useOf", { name })}
                  onPress={() => onUse(report)}
                />
              )}
            </ScorePanel>
          )
        );
      })}
    </Row>
  );
}

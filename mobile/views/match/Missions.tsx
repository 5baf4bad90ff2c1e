import type { Match } from "../../../core/contracts/matches";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { type Side, otherSide, seatOf } from "../../../core/matches/sides";
import { Badge, Column, Group, Row, Text, useIsCramped } from "../../components";
import { t } from "../../i18n";

interface Props {
  match: Match;
  /** The reader's, if they play here. */
  side: Side | null;
  layout: RoundSummary["layout"];
}

const LayoutBadge = ({ layout }: Pick<Props, "layout">) =>
  layout && <Badge title={t("match.scorecard.mission.layout", { layout })} />;

/** Both primary missions, the reader's first, and the round's layout. */
export function Missions({ match, side, layout }: Props) {
  const isCramped = useIsCramped();
  if (!match.missionA) return <LayoutBadge layout={layout} />;
  const Line = isCramped ? Column : Row;
  const first = side ?? "a";
  return (
    <Group padded>
      <Line gap="medium" align="flex-start">
        {[first, otherSide(first)].map((each) => {
          const { name, mission } = seatOf(match, each);
          return (
            <Column key={each} flex={!isCramped}>
              <Text variant="caption" quiet numberOfLines={1}>
                {side
                  ? t(
                      each === side
                        ? "match.scorecard.mission.yours"
                        : "match.scorecard.mission.theirs",
                    )
                  : name}
              </Text>
              <Text bold>{mission}</Text>
            </Column>
          );
        })}
        {layout && (
          <Column
            align={isCramped ? "flex-start" : "center"}
            accessible
            role="group"
            aria-label={t("match.scorecard.mission.layout", { layout })}
          >
            <Text variant="caption" quiet>
              {t("live.desk.plan.layout")}
            </Text>
            <Text bold>{layout}</Text>
          </Column>
        )}
      </Line>
    </Group>
  );
}

/** The same in a line, for the card of the reader's own table. */
export function MissionLine({ match, side, layout }: Props & { side: Side }) {
  if (!match.missionA) return <LayoutBadge layout={layout} />;
  return (
    <Row gap="small" justify="space-between">
      <Text variant="caption" quiet>
        {t("match.scorecard.mission.you")}
        <Text variant="caption" bold>
          {seatOf(match, side).mission}
        </Text>
        {" · "}
        {t("match.scorecard.mission.they")}
        <Text variant="caption">{seatOf(match, otherSide(side)).mission}</Text>
      </Text>
      {layout && (
        <Text variant="caption" bold style={{ flexShrink: 0 }}>
          {t("match.scorecard.mission.layout", { layout })}
        </Text>
      )}
    </Row>
  );
}

import type { Standing } from "../../../core/contracts/standings";
import { gamesOf } from "../../../core/standings";
import { formatMeasure, formatRecord } from "../../../core/standings/figures";
import {
  Column,
  FactRow,
  Group,
  Movement,
  Row,
  Section,
  Sheet,
  Text,
  dotted,
} from "../../components";
import { t } from "../../i18n";
import type { LiveStandings } from "../../models/standings";
import { GameRow } from "./GameRow";
import { RankReason } from "./RankReason";

interface Props {
  standings: LiveStandings;
  /** Null while the sheet is closed. */
  playerId: string | null;
  onChoose(playerId: string): void;
  onClose(): void;
}

/** A player's figures and games, and why they rank where they do. It follows the standings live. */
export function StandingSheet({ standings, playerId, onChoose, onClose }: Props) {
  const standing = standings.items.find((each) => each.playerId === playerId);
  return (
    <Sheet
      visible={!!standing}
      onClose={onClose}
      title={standing?.displayName ?? ""}
      subtitle={dotted(standing?.faction, standing?.dropped && t("standings.dropped"))}
    >
      {standing && (
        <>
          <Figures standing={standing} standings={standings} />
          <Games standing={standing} standings={standings} onChoose={onChoose} />
        </>
      )}
    </Sheet>
  );
}

function Figures({
  standing,
  standings: { items, ranking },
}: Pick<Props, "standings"> & { standing: Standing }) {
  const index = items.indexOf(standing);
  const above = items[index - 1];
  const below = items[index + 1];
  const levelBothWays = above?.rank === standing.rank && below?.rank === standing.rank;
  return (
    <>
      <Column>
        <FactRow
          label={t("standings.rank")}
          value={
            <Row gap="small">
              <Movement places={standing.movement} />
              <Text bold tabular>
                {t("standings.rankOf", { rank: standing.rank, count: items.length })}
              </Text>
            </Row>
          }
        />
        <FactRow label={t("standings.record")} value={formatRecord(standing)} />
        {ranking.map((measure) => (
          <FactRow
            key={measure}
            label={t(`standings.measures.${measure}`)}
            value={formatMeasure(measure, standing[measure])}
          />
        ))}
      </Column>
      <Column gap="small">
        {above && !levelBothWays && <RankReason own={standing} other={above} ranking={ranking} />}
        {below && <RankReason own={standing} other={below} ranking={ranking} />}
      </Column>
    </>
  );
}

type GamesProps = Pick<Props, "standings" | "onChoose"> & { standing: Standing };

function Games({ standing, standings: { ledger, items }, onChoose }: GamesProps) {
  const games = gamesOf(ledger, standing.playerId);
  return (
    <Section title={t("standings.games.title")}>
      {games.length === 0 && <Text quiet>{t("standings.games.none")}</Text>}
      <Group>
        {games.map((game) => {
          const opponent = items.find(({ playerId }) => playerId === game.opponentId);
          return (
            <GameRow
              key={game.roundNumber}
              game={game}
              ranking={ledger.ranking}
              opponent={opponent}
              onPress={opponent && (() => onChoose(opponent.playerId))}
            />
          );
        })}
      </Group>
    </Section>
  );
}

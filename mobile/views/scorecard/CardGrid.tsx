import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Match } from "../../../core/contracts/matches";
import type { Cell } from "../../../core/contracts/scorecards";
import {
  BATTLE_ROUNDS,
  OBJECTIVES,
  OBJECTIVE_CAP,
  type Place,
  scoredFor,
  valueAt,
} from "../../../core/matches/scorecard";
import { type Side, otherSide, seatOf, vpOf } from "../../../core/matches/sides";
import { Column, Group, Row, Text, dotted, space } from "../../components";
import { t } from "../../i18n";
import type { ShownCard } from "../../models/scorecards";
import { CardCell } from "./CardCell";
import { describePlace, describeValue } from "./wording";

interface Props {
  match: Match;
  card: ShownCard;
  /** Whose columns come first. */
  first: Side;
  /** Marks the entries that haven't left this device. */
  showsUnsent: boolean;
  onPress?(place: Place): void;
}

/** The battle round being played: the latest with an entry, until all of its cells are filled. */
function currentRound({ a, b, battleRound }: ShownCard) {
  const round = BATTLE_ROUNDS[battleRound - 1];
  const isOpen =
    round &&
    [a, b].some((cells) => OBJECTIVES.some((each) => cells[`${each}${round}`] === undefined));
  return isOpen ? round : battleRound + 1;
}

export function CardGrid({ match, card, first, showsUnsent, onPress }: Props) {
  const current = onPress && currentRound(card);

  const line = (title: string, half: (side: Side) => ReactNode, isCurrent = false) => (
    <Row key={title} gap="small" align="stretch">
      <Column justify="center" style={styles.title}>
        <Text
          variant="caption"
          center
          bold={isCurrent}
          tone={isCurrent ? "accent" : undefined}
          quiet
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
      </Column>
      {[first, otherSide(first)].map((side) => (
        <Row key={side} flex gap="tiny" align="stretch">
          {half(side)}
        </Row>
      ))}
    </Row>
  );

  function cellAt(side: Side, cell: Cell, isCurrent = false) {
    const place = { side, cell };
    const isHere = (other: Place) => other.side === side && other.cell === cell;
    const vp = valueAt(card, place);
    const unsent = showsUnsent && card.waiting.some(({ item }) => isHere(item));
    const holds = t("match.scorecard.holds", {
      place: describePlace(match, place),
      vp: describeValue(vp),
    });
    return (
      <CardCell
        key={cell}
        label={dotted(holds, unsent && t("match.scorecard.notSent"))}
        vp={vp}
        unsent={unsent}
        tone={card.clashes.some(isHere) ? "bad" : isCurrent && vp === null ? "accent" : undefined}
        onPress={onPress && (() => onPress(place))}
      />
    );
  }

  function total(side: Side) {
    const facts = { name: seatOf(match, side).name, vp: vpOf(card, side) };
    return (
      <Column flex justify="space-between">
        <Text bold center numberOfLines={2}>
          {facts.name}
        </Text>
        <Text
          variant="numeral"
          tabular
          center
          quiet={!card.isKept}
          aria-label={t("match.scorecard.total", facts)}
        >
          {facts.vp}
        </Text>
      </Column>
    );
  }

  const headings = (side: Side) =>
    OBJECTIVES.map((objective) => {
      const vp = scoredFor(card[side], objective);
      return (
        <Column key={objective} flex>
          <Text variant="caption" quiet center numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {t(`match.scorecard.${objective}`)}
          </Text>
          <Text
            variant="caption"
            quiet
            center
            tabular
            tone={vp > OBJECTIVE_CAP ? "attention" : undefined}
            maxFontSizeMultiplier={1.2}
          >
            {t("match.scorecard.capped", { vp, cap: OBJECTIVE_CAP })}
          </Text>
        </Column>
      );
    });

  return (
    <Group role="group" aria-label={t("match.scorecard.title")}>
      <Column gap="tiny" style={styles.grid}>
        {line("", total)}
        {line(t("match.scorecard.round"), headings)}
        {BATTLE_ROUNDS.map((round) =>
          line(
            `${round}`,
            (side) => OBJECTIVES.map((each) => cellAt(side, `${each}${round}`, round === current)),
            round === current,
          ),
        )}
        {line(t("match.scorecard.end"), (side) => (
          <>
            {cellAt(side, "primaryEnd")}
            <Column flex />
          </>
        ))}
        {line(t("match.scorecard.ready"), (side) => cellAt(side, "battleReady"))}
      </Column>
    </Group>
  );
}

const styles = StyleSheet.create({
  grid: { padding: space.small, paddingTop: space.medium, paddingLeft: space.tiny },
  title: { width: 44, marginRight: -space.tiny },
});

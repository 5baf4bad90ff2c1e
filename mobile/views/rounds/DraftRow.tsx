import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Users from "lucide-react-native/icons/users";
import { StyleSheet } from "react-native";
import type { ReviewedTable } from "../../../core/rounds/review";
import {
  Badge,
  Column,
  Row,
  RowFrame,
  type RowPosition,
  Text,
  Touchable,
  size,
  space,
} from "../../components";
import { t } from "../../i18n";
import { DraftSeat } from "./DraftSeat";

interface Props extends RowPosition {
  table: ReviewedTable;
  /** The player who was tapped first for a swap. */
  pickedId?: string;
  mine?: boolean;
  /** Whether players are paired by their win paths. */
  showsPath: boolean;
  onPick: (playerId: string) => void;
  onExplain: (table: number) => void;
}

const flagsOf = ({ violations, clubmates, pairedDown, swapped }: ReviewedTable) => [
  ...violations.map(
    (rule) => ({ title: t(`rounds.flag.${rule}`), tone: "bad", icon: TriangleAlert }) as const,
  ),
  ...(clubmates
    ? [{ title: t("rounds.flag.clubmates"), tone: "attention", icon: Users } as const]
    : []),
  ...(pairedDown
    ? [{ title: t("rounds.flag.pairedDown"), tone: "attention", icon: ArrowDown } as const]
    : []),
  ...(swapped
    ? [{ title: t("rounds.flag.swapped"), tone: "accent", icon: ArrowLeftRight } as const]
    : []),
];

/** A table of a draft: each player is a button to swap, and the number and flags explain it. */
export function DraftRow({ table, pickedId, showsPath, onPick, onExplain, ...frame }: Props) {
  const { a, b } = table;
  const flags = flagsOf(table);
  const why = b ? t("rounds.draft.why", { table: table.table }) : t("rounds.draft.whyBye");
  return (
    <RowFrame {...frame}>
      <Row align="stretch" gap="tiny" style={styles.seats}>
        <Touchable label={why} onPress={() => onExplain(table.table)}>
          <Text variant="figure" center tone={table.violations.length > 0 ? "bad" : "accent"}>
            {b ? table.table : "–"}
          </Text>
        </Touchable>
        <DraftSeat
          seat={a}
          showsPath={showsPath}
          picked={a.id === pickedId}
          onPress={() => onPick(a.id)}
        />
        {b ? (
          <DraftSeat
            seat={b}
            showsPath={showsPath}
            picked={b.id === pickedId}
            onPress={() => onPick(b.id)}
          />
        ) : (
          <Column flex justify="center" style={styles.bye}>
            <Badge tone="good" title={t("rounds.flag.bye")} />
          </Column>
        )}
      </Row>
      {flags.length > 0 && (
        <Touchable
          label={`${flags.map(({ title }) => title).join(", ")}. ${why}`}
          onPress={() => onExplain(table.table)}
          style={styles.flags}
        >
          <Row gap="small">
            <Row flex wrap gap="tiny">
              {flags.map((flag) => (
                <Badge key={flag.title} {...flag} />
              ))}
            </Row>
            <Text variant="caption" bold tone="accent">
              {t("rounds.draft.whyShort")}
            </Text>
          </Row>
        </Touchable>
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  seats: { minHeight: size.row, padding: space.tiny },
  bye: { paddingHorizontal: space.small },
  flags: {
    marginTop: -space.small,
    paddingVertical: space.small,
    paddingLeft: size.touch + space.large,
    paddingRight: space.medium,
  },
});

import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, useContext } from "react";
import { StyleSheet, View } from "react-native";
import type { Match } from "../../../core/contracts/matches";
import { type Side, otherSide, seatOf } from "../../../core/matches/sides";
import { nextStep } from "../../../core/matches/step";
import { screenPaths } from "../../../core/screenPaths";
import {
  Badge,
  Column,
  Icon,
  RowFrame,
  ScreenMargins,
  Text,
  Touchable,
  size,
  space,
  tableBadge,
  useTheme,
} from "../../components";
import { t } from "../../i18n";

/** The reader's table in one row, laid over the list's top while their card is out of sight. */
export const PinnedTable = memo(function PinnedTable({
  match,
  side,
}: {
  match: Match;
  side: Side;
}) {
  const { colors } = useTheme();
  const { side: margin } = useContext(ScreenMargins);
  const { name } = seatOf(match, otherSide(side));
  const badge =
    nextStep(match, side) === "confirm"
      ? ({ tone: "attention", title: t("match.action.confirm") } as const)
      : tableBadge(match);
  return (
    <View
      style={[
        styles.pin,
        { backgroundColor: colors.page, marginHorizontal: -margin, paddingHorizontal: margin },
      ]}
    >
      <RowFrame first last mine selected>
        <Touchable
          label={t("live.mine.pinned", { table: match.table, name, state: badge.title })}
          onPress={() => router.push(screenPaths.match(match.id))}
          style={styles.row}
        >
          <Text variant="figure" center tone="accent" style={styles.number}>
            {match.table}
          </Text>
          <Column flex>
            <Text variant="caption" tone="accent" numberOfLines={1}>
              {t("live.mine.pinnedCaption")}
            </Text>
            <Text bold numberOfLines={1}>
              {name}
            </Text>
          </Column>
          <Badge {...badge} />
          <Icon icon={ChevronRight} size={18} />
        </Touchable>
      </RowFrame>
    </View>
  );
});

const styles = StyleSheet.create({
  pin: { position: "absolute", top: 0, left: 0, right: 0, paddingBottom: space.small },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.tiny,
    minHeight: size.touch,
    paddingVertical: space.small,
    paddingRight: space.small,
  },
  number: { flexShrink: 0, minWidth: 44, paddingLeft: space.small },
});

import { type ReactNode, useContext, useMemo, useState } from "react";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { Row, ScreenMargins, size, space, useIsAnySheetOpen } from "../../components";

const ASIDE_WIDTH = 440;
export const TWO_COLUMNS_WIDTH = ASIDE_WIDTH + space.huge + size.column;

/**
 * Whether the column beside the aside would be at least as wide as it. The answer stands while a
 * sheet is open, since a tool that moved to the other column would lose what is typed in its sheet.
 */
export function useFitsTwoColumns() {
  const fits = useWindowDimensions().width >= 2 * (ASIDE_WIDTH + space.large) + space.huge;
  const [answer, setAnswer] = useState(fits);
  if (!useIsAnySheetOpen() && answer !== fits) setAnswer(fits);
  return answer;
}

/** Tools beside a `GroupedList`, each scrolling by itself. Without an `aside`, only the list. */
export function TwoColumns({ aside, children }: { aside?: ReactNode; children: ReactNode }) {
  const { side: screenSide, bottom } = useContext(ScreenMargins);
  const side = aside ? 0 : screenSide;
  const margins = useMemo(() => ({ side, bottom }), [side, bottom]);
  return (
    <Row gap="huge" align="stretch" style={styles.fill}>
      {!!aside && (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.aside}
          contentContainerStyle={[styles.tools, { paddingBottom: bottom }]}
        >
          {aside}
        </ScrollView>
      )}
      <View style={styles.fill}>
        <ScreenMargins value={margins}>{children}</ScreenMargins>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  aside: { flexGrow: 0, flexShrink: 0, width: ASIDE_WIDTH },
  tools: { gap: space.medium },
});

import { type ReactNode, useContext, useMemo } from "react";
import { ScrollView, StyleSheet, View, useWindowDimensions } from "react-native";
import { Row } from "./Stack";
import { ScreenMargins } from "./screenMargins";
import { size, space } from "./theme";

export const TWO_COLUMNS_WIDTH = size.aside + space.huge + size.column;

/** Whether the column beside the aside would be at least as wide as it. */
export const useFitsTwoColumns = () =>
  useWindowDimensions().width >= 2 * (size.aside + space.large) + space.huge;

/** Tools beside a `GroupedList`, each scrolling by itself. Without an `aside`, only the list. */
export function TwoColumns({ aside, children }: { aside?: ReactNode; children: ReactNode }) {
  const { bottom } = useContext(ScreenMargins);
  const margins = useMemo(() => ({ side: 0, bottom }), [bottom]);
  if (!aside) return children;
  return (
    <Row gap="huge" align="stretch" style={styles.fill}>
      <ScrollView
        tabIndex={0}
        style={styles.aside}
        contentContainerStyle={[styles.tools, { paddingBottom: bottom }]}
      >
        {aside}
      </ScrollView>
      <View style={styles.fill}>
        <ScreenMargins value={margins}>{children}</ScreenMargins>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  aside: { flexGrow: 0, flexShrink: 0, width: size.aside },
  tools: { gap: space.medium },
});

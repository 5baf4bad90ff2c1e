import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Row, size, useTheme } from "../../components";

export function TabRail({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[
        styles.rail,
        { paddingBottom: bottom, backgroundColor: colors.page, borderColor: colors.line },
      ]}
    >
      <Row role="tablist" style={styles.tabs}>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: "center", borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { width: "100%", maxWidth: size.column },
});

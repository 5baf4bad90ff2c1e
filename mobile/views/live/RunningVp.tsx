import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text, radius, scaledType, useTheme } from "../../components";

/** A score that is still moving: small, in an outline, where a result stands bare and heavy. */
export const RunningVp = memo(function RunningVp({ vp, scale }: { vp: number; scale?: number }) {
  const borderColor = useTheme().tones.accent.mark;
  return (
    <View style={[styles.outline, { borderColor, minWidth: 30 * (scale ?? 1) }]}>
      <Text
        variant="caption"
        bold
        tabular
        center
        tone="accent"
        allowFontScaling={!scale}
        style={scaledType("caption", 1.1 * (scale ?? 1))}
      >
        {vp}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  outline: { paddingHorizontal: 4, borderWidth: 1, borderRadius: radius.pill },
});

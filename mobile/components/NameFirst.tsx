import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface Props {
  name: ReactNode;
  /** It takes the room that the name leaves, and stays away where that is under `leastRoom`. */
  detail: ReactNode;
  lineHeight: number;
  leastRoom: number;
}

/** One line on which a name outranks its detail. A detail with no room wraps out of sight. */
export function NameFirst({ name, detail, lineHeight: height, leastRoom }: Props) {
  return (
    <View style={[styles.line, { height, columnGap: leastRoom / 8 }]}>
      <View style={[styles.part, { height }]}>{name}</View>
      <View style={[styles.part, { height, flexGrow: 1, flexBasis: leastRoom }]}>{detail}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, flexDirection: "row", flexWrap: "wrap", overflow: "hidden" },
  part: { maxWidth: "100%", justifyContent: "center" },
});

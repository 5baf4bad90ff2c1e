import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { radius, space } from "./theme";

interface Props {
  value: string;
  label: string;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** Black on white in both themes, because some cameras can't read an inverted code. */
export function QrCode({ value, label, size = 200, style }: Props) {
  return (
    <View accessible role="img" aria-label={label} style={[styles.paper, style]}>
      <QRCode value={value} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: "center",
    padding: space.large,
    borderRadius: radius.medium,
    backgroundColor: "white",
  },
});

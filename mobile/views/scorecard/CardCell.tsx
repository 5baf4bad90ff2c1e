import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Plus from "lucide-react-native/icons/plus";
import { StyleSheet, View } from "react-native";
import { Icon, Text, type Tone, Touchable, radius, useTheme } from "../../components";

interface Props {
  label: string;
  vp: number | null;
  tone?: Tone;
  /** The value is on this device alone. */
  unsent?: boolean;
  /** Without it, the cell is only read. */
  onPress?(): void;
}

export function CardCell({ label, vp, tone, unsent, onPress }: Props) {
  const { colors, tones } = useTheme();
  const figure = (
    <Text variant="figure" tabular center quiet={vp === null} tone={tone}>
      {vp ?? "·"}
    </Text>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label} style={styles.read}>
        {figure}
      </View>
    );
  }
  const backgroundColor = tone ? tones[tone].tint : colors.page;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.key, { backgroundColor }]}>
      {vp === null ? <Icon icon={Plus} size={16} color={tone && tones[tone].text} /> : figure}
      {unsent && (
        <View style={styles.mark}>
          <Icon icon={CloudUpload} size={12} color={tones.attention.text} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  read: { flex: 1 },
  key: { flex: 1, alignItems: "center", borderRadius: radius.medium },
  mark: { position: "absolute", top: 4, right: 4 },
});

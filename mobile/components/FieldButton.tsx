import ChevronDown from "lucide-react-native/icons/chevron-down";
import { StyleSheet } from "react-native";
import { t } from "../i18n";
import { useFieldBox } from "./Field";
import { type Glyph, Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { space } from "./theme";

interface Props {
  label: string;
  text?: string | null;
  placeholder?: string;
  icon?: Glyph;
  error?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens a picker. */
export function FieldButton({
  label,
  text,
  placeholder = t("common.choose"),
  icon = ChevronDown,
  error,
  ...press
}: Props) {
  const { color, fontSize, ...box } = useFieldBox(error);
  const value = text || placeholder;
  return (
    <Touchable
      {...press}
      label={t("common.labelled", { label, value })}
      style={[box, styles.button]}
    >
      <Text quiet color={text ? color : undefined} style={{ fontSize }}>
        {value}
      </Text>
      <Icon icon={icon} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.small,
  },
});

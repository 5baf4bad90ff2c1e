import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { t } from "../i18n";
import { useFieldBox } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";
import { size, space, useTheme } from "./theme";

interface Props extends Omit<InputProps, "style" | "onChange"> {
  label?: string;
  value: string;
  onChange: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label = t("common.search"), onChange, style, ...input }: Props) {
  const { scheme, colors } = useTheme();
  const box = useFieldBox();
  return (
    <View style={[styles.frame, style]}>
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.quiet}
        keyboardAppearance={scheme}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        {...input}
        style={[box, styles.input]}
      />
      <Icon icon={Search} size={18} style={styles.icon} />
      {input.value !== "" && (
        <IconButton
          icon={X}
          tone="neutral"
          label={t("common.clear")}
          onPress={() => onChange("")}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center" },
  input: { minHeight: size.touch, paddingHorizontal: 40, borderWidth: 0 },
  icon: { position: "absolute", left: space.medium, pointerEvents: "none" },
  clear: { position: "absolute", right: 0 },
});

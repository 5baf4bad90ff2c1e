import { Linking, type TextProps } from "react-native";

/** What makes a text open a web address. */
export const linkProps = (url: string): TextProps => ({
  role: "link",
  onPress: () => void Linking.openURL(url).catch(() => {}),
});

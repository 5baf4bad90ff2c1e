import { usePathname } from "expo-router";
import Smartphone from "lucide-react-native/icons/smartphone";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  Button,
  Emblem,
  Group,
  IconButton,
  ListRow,
  Row,
  Text,
  space,
  useTheme,
} from "../../components";
import { t } from "../../i18n";
import { appOfferDeclined, isPhoneBrowser, openInApp } from "../../utils/appLink";

/** In a phone's browser, offers the installed app above the screen that a link has opened. */
export function AppOffer() {
  const { colors } = useTheme();
  const path = usePathname();
  const [landing] = useState(path);
  const declined = appOfferDeclined.use();
  if (!isPhoneBrowser() || declined || path !== landing) return null;
  return (
    <Row role="complementary" style={[styles.bar, { backgroundColor: colors.surface }]}>
      <Text quiet style={styles.question}>
        {t("appLink.installed")}
      </Text>
      <Button compact variant="plain" title={t("appLink.open")} onPress={() => openInApp(path)} />
      <IconButton
        icon={X}
        tone="neutral"
        label={t("appLink.dismiss")}
        onPress={() => void appOfferDeclined.update(() => true).catch(() => {})}
      />
    </Row>
  );
}

/** The same offer for Settings, where it stays after the bar has been closed. */
export function AppOfferRow() {
  if (!isPhoneBrowser()) return null;
  return (
    <Group>
      <ListRow
        chevron
        leading={<Emblem icon={Smartphone} tone="neutral" size={40} />}
        title={t("appLink.open")}
        subtitle={t("appLink.needsApp")}
        onPress={() => openInApp("/")}
      />
    </Group>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.large, paddingRight: space.tiny },
  question: { flex: 1 },
});

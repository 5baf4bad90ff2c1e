import type { Href } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "../i18n";
import { IconButton } from "./IconButton";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { goBack } from "./goBack";
import { space } from "./theme";

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title and no back button. */
  tab?: boolean;
  /** Where Back leads when the screen was opened by a link. */
  parent?: Href;
  onBack?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, tab, parent, onBack, actions }: ScreenHeaderProps) {
  return (
    <Row gap="tiny" style={[styles.header, tab && styles.tall]}>
      {!tab && (
        <IconButton
          icon={ChevronLeft}
          label={t("common.back")}
          onPress={onBack ?? (() => goBack(parent))}
          style={styles.back}
        />
      )}
      <Column flex>
        <Text
          role="heading"
          variant={tab ? "display" : "title"}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" quiet numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {!!actions && <Row style={styles.actions}>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingVertical: space.tiny },
  tall: { minHeight: 64, paddingTop: space.medium },
  // Icons line up with the content's edge; their touch areas reach into the margin.
  back: { marginLeft: -space.large },
  actions: { marginRight: -space.small },
});

import { type ReactNode, type Ref, useMemo } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
  useWindowDimensions,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";
import { Column } from "./Stack";
import { ScreenMargins } from "./screenMargins";
import { size, space, useTheme } from "./theme";
import { usePageTitle } from "./usePageTitle";
import { useRefreshControl } from "./useRefreshControl";

export interface ScreenProps extends ScreenHeaderProps {
  /** Leave it off when the child is a `GroupedList`, which scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => unknown;
  /** Of the centred column on a laptop. */
  maxWidth?: number;
  /** Stays under the header while the content scrolls. */
  pinned?: ReactNode;
  footer?: ReactNode;
  floating?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Screen({
  scroll,
  scrollRef,
  onRefresh,
  maxWidth = size.column,
  pinned,
  footer,
  floating,
  style,
  children,
  ...header
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  usePageTitle(header.title);

  const side = Math.max(space.large + Math.max(insets.left, insets.right), (width - maxWidth) / 2);
  const homeBar = header.tab ? 0 : insets.bottom;
  const floor = space.large + (footer ? 0 : homeBar);
  const bottom = floor + (floating ? size.floating + space.large : 0);
  const margins = useMemo(() => ({ side, bottom }), [side, bottom]);
  const column = { paddingHorizontal: side };

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <View style={[column, { paddingTop: insets.top }]}>
        <ScreenHeader {...header} />
        {!!pinned && (
          <Column gap="small" style={styles.pinned}>
            {pinned}
          </Column>
        )}
      </View>
      <View style={styles.fill}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, column, { paddingBottom: bottom }, style]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.fill, column, style]}>
            <ScreenMargins value={margins}>{children}</ScreenMargins>
          </View>
        )}
        {!!floating && (
          <View style={[styles.floating, { right: side, bottom: floor }]}>{floating}</View>
        )}
      </View>
      {!!footer && (
        <Column
          gap="small"
          style={[
            styles.footer,
            column,
            { borderColor: colors.line, paddingBottom: space.medium + homeBar },
          ]}
        >
          {footer}
        </Column>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pinned: { paddingBottom: space.small },
  content: { flexGrow: 1, gap: space.large, paddingTop: space.tiny },
  floating: { position: "absolute" },
  footer: { paddingTop: space.medium, borderTopWidth: StyleSheet.hairlineWidth },
});

import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { RowFrame, type RowFrameProps } from "./RowFrame";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { type Tone, size, space } from "./theme";
import { useIsCramped } from "./useIsCramped";

export interface ListRowProps extends RowFrameProps {
  /** A heading, or lines of the row's own making. */
  title: string | ReactElement;
  tone?: Tone;
  badges?: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Figures and marks on the right. They are part of the row's button. */
  trailing?: ReactNode;
  /** Icon buttons on the right. They stand beside the row's button. */
  actions?: ReactNode;
  /** Buttons with words. They follow the actions, or go under the row where they would crush it. */
  buttons?: ReactNode;
  /** Drawn on the surface, behind all else. */
  backdrop?: ReactNode;
  chevron?: boolean;
  label?: string;
  disabled?: boolean;
  onPress?: () => void;
}

/** Room for any name in full on a small phone. Only pasted text is cut short. */
const TITLE_LINES = 8;

export function ListRow({
  title,
  tone,
  badges,
  subtitle,
  leading,
  trailing,
  actions,
  buttons,
  backdrop,
  chevron,
  label,
  disabled,
  onPress,
  children,
  ...frame
}: ListRowProps) {
  const isCramped = useIsCramped();
  const beside = !isCramped && buttons;
  const below = isCramped && buttons;
  const content = (
    <>
      {leading}
      <Column flex style={styles.lines}>
        {typeof title === "string" ? (
          <Row wrap style={styles.titleLine}>
            <Text variant="heading" tone={tone} numberOfLines={TITLE_LINES}>
              {title}
            </Text>
            {badges}
          </Row>
        ) : (
          title
        )}
        {typeof subtitle === "string" ? subtitle !== "" && <Text quiet>{subtitle}</Text> : subtitle}
      </Column>
      {trailing}
      {chevron && <Icon icon={ChevronRight} size={18} />}
    </>
  );
  return (
    <RowFrame {...frame}>
      {backdrop}
      <Row>
        {onPress ? (
          <Touchable
            label={label}
            selected={frame.selected}
            disabled={disabled}
            onPress={onPress}
            style={styles.main}
          >
            {content}
          </Touchable>
        ) : (
          <View
            accessible={!!label}
            role={label ? "group" : undefined}
            aria-label={label}
            style={styles.main}
          >
            {content}
          </View>
        )}
        {!!(actions || beside) && (
          <Row gap="tiny" style={styles.actions}>
            {actions}
            {beside}
          </Row>
        )}
      </Row>
      {!!(below || children) && (
        <Column gap="small" style={styles.below}>
          {below}
          {children}
        </Column>
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.medium,
    minHeight: size.row,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
  },
  lines: { gap: 2 },
  titleLine: { columnGap: space.small, rowGap: 2 },
  actions: { paddingRight: space.small },
  below: { paddingHorizontal: space.medium, paddingBottom: space.medium },
});

import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { t } from "../i18n";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import type { Glyph } from "./Icon";
import { Notice } from "./Notice";
import { ScreenSheetPanel } from "./ScreenSheetPanel";
import { Column } from "./Stack";
import { space } from "./theme";

interface Props {
  visible: boolean;
  onClose: () => void;
  icon: Glyph;
  title: string;
  message?: string;
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm: () => void;
  danger?: boolean;
  loading?: boolean;
  disabled?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  onClose,
  icon,
  title,
  message,
  confirmTitle,
  cancelTitle = t("common.cancel"),
  onConfirm,
  danger,
  loading,
  disabled,
  error,
  children,
}: Props) {
  return (
    <ScreenSheetPanel visible={visible} onClose={onClose} label={title} header={null}>
      <EmptyState
        icon={icon}
        tone={danger ? "bad" : "accent"}
        title={title}
        message={message}
        style={styles.question}
      />
      {children}
      {!!error && <Notice tone="bad" message={error} />}
      <Column gap="tiny">
        <Button
          title={confirmTitle}
          variant={danger ? "danger" : "filled"}
          loading={loading}
          disabled={disabled}
          onPress={onConfirm}
        />
        <Button title={cancelTitle} variant="plain" tone="neutral" onPress={onClose} />
      </Column>
    </ScreenSheetPanel>
  );
}

const styles = StyleSheet.create({
  question: { paddingTop: space.huge, paddingBottom: space.tiny },
});

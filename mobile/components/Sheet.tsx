import X from "lucide-react-native/icons/x";
import { StyleSheet } from "react-native";
import { t } from "../i18n";
import { IconButton } from "./IconButton";
import { ScreenSheetPanel } from "./ScreenSheetPanel";
import { Column, Row } from "./Stack";
import { Text } from "./Text";
import type { SheetPanelProps } from "./sheetLayout";
import { space } from "./theme";

export interface SheetProps extends Omit<SheetPanelProps, "label" | "header"> {
  title: string;
  subtitle?: string;
}

/** Its children are mounted only while it is open, so their state starts afresh each time. */
export function Sheet({ title, subtitle, ...panel }: SheetProps) {
  const header = (
    <Row gap="small" style={styles.header}>
      <Column flex>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {!!subtitle && <Text quiet>{subtitle}</Text>}
      </Column>
      <IconButton icon={X} tone="neutral" label={t("common.close")} onPress={panel.onClose} />
    </Row>
  );
  return <ScreenSheetPanel {...panel} label={title} header={header} />;
}

const styles = StyleSheet.create({
  header: { padding: space.small, paddingTop: space.medium, paddingLeft: space.large },
});

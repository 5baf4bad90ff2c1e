import { StyleSheet } from "react-native";
import { Column, Text } from "../../components";

/** The number to look for across the hall. */
export function TableNumber({ caption, table }: { caption: string; table: number }) {
  return (
    <Column align="center" style={styles.number}>
      <Text variant="caption" quiet>
        {caption}
      </Text>
      <Text variant="numeral" tone="accent">
        {table}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 56 } });

import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { Text } from "../../components";
import { linkProps } from "./linkProps";
import { splitAtWebAddresses } from "./webAddresses";

/** An organizer's own text. Its web addresses can be tapped, and each leads where it reads. */
export function LinkedText({ text }: { text: string }) {
  const parts = useMemo(() => splitAtWebAddresses(text), [text]);
  return (
    <Text selectable>
      {parts.map(({ text: words, url }, index) =>
        url ? (
          <Text key={index} tone="accent" style={styles.link} {...linkProps(url)}>
            {words}
          </Text>
        ) : (
          words
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });

import { Link } from "expo-router";
import { useMemo } from "react";
import { Text, useTheme } from "../../components";
import { splitAtWebAddresses } from "./webAddresses";

/** An organizer's own text. Its web addresses can be tapped, and each leads where it reads. */
export function LinkedText({ text }: { text: string }) {
  const parts = useMemo(() => splitAtWebAddresses(text), [text]);
  const style = { color: useTheme().tones.accent.text, textDecorationLine: "underline" } as const;
  return (
    <Text selectable>
      {parts.map(({ text: words, url }, index) =>
        url ? (
          <Link key={index} href={url} target="_blank" rel="noopener noreferrer" style={style}>
            {words}
          </Link>
        ) : (
          words
        ),
      )}
    </Text>
  );
}

import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { type ListTextLine, compareListText } from "../../../core/lists";
import { Group, Row, Text, space, useTheme } from "../../components";
import { t } from "../../i18n";

const CONTEXT_LINES = 2;
const MOST_SHOWN = 300;

const looks = {
  same: { sign: "", tone: undefined },
  added: { sign: "+", tone: "good" },
  removed: { sign: "−", tone: "bad" },
} as const;

/** The changed lines and their neighbours. A number stands for that many lines left out. */
function foldUnchanged(lines: ListTextLine[]) {
  const folded: (ListTextLine | number)[] = [];
  lines.forEach((line, index) => {
    const around = lines.slice(Math.max(0, index - CONTEXT_LINES), index + CONTEXT_LINES + 1);
    const last = folded.at(-1);
    if (around.some(({ kind }) => kind !== "same")) folded.push(line);
    else if (typeof last === "number") folded[folded.length - 1] = last + 1;
    else folded.push(1);
  });
  return folded;
}

function Line({ kind, text }: ListTextLine) {
  const { tones } = useTheme();
  const { sign, tone } = looks[kind];
  return (
    <Row align="flex-start" style={[styles.line, tone && { backgroundColor: tones[tone].tint }]}>
      <Text bold tone={tone} style={styles.sign}>
        {sign}
      </Text>
      <Text quiet tone={tone}>
        {text || " "}
      </Text>
    </Row>
  );
}

export function TextDifferences({ before, after }: { before: string; after: string }) {
  const lines = useMemo(() => foldUnchanged(compareListText(before, after)), [before, after]);
  const gap = (words: string, key?: number) => (
    <Text key={key} variant="caption" quiet center style={styles.gap}>
      {words}
    </Text>
  );
  return (
    <Group>
      {lines
        .slice(0, MOST_SHOWN)
        .map((line, index) =>
          typeof line === "number" ? (
            gap(t("lists.compare.unchangedLines", { count: line }), index)
          ) : (
            <Line key={index} {...line} />
          ),
        )}
      {lines.length > MOST_SHOWN &&
        gap(t("lists.compare.moreLines", { count: lines.length - MOST_SHOWN }))}
    </Group>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.medium, paddingVertical: 2 },
  sign: { width: space.large, flexShrink: 0 },
  gap: { padding: space.small },
});

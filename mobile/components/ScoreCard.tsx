import type { ComponentProps } from "react";
import { Group } from "./Group";
import { ScoreLines } from "./ScoreLines";
import { Text } from "./Text";

interface Props extends ComponentProps<typeof ScoreLines> {
  /** Whose numbers these are. */
  title: string;
}

export function ScoreCard({ title, names, score, style, children }: Props) {
  return (
    <Group padded role="group" aria-label={title} style={style}>
      <Text variant="caption" bold quiet numberOfLines={1}>
        {title}
      </Text>
      <ScoreLines names={names} score={score} />
      {children}
    </Group>
  );
}

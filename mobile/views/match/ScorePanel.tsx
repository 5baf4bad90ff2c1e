import type { ComponentProps } from "react";
import { Group, Text } from "../../components";
import { ScoreLines } from "./ScoreLines";

interface Props extends ComponentProps<typeof ScoreLines> {
  /** Whose numbers these are. */
  title: string;
}

export function ScorePanel({ title, names, score, style, children }: Props) {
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

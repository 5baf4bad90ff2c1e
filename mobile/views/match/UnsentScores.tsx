import { Column, Notice, Text } from "../../components";
import { usePendingScores } from "../../models/scores";
import { usePendingNotice } from "./PendingScore";
import { describeEntry, describePlace } from "./wording";

/** Every score that this device has yet to deliver. */
export function UnsentScores() {
  const entries = usePendingScores();
  const notice = usePendingNotice(entries);
  if (entries.length === 0) return null;
  return (
    <Notice {...notice}>
      {entries.map(({ id, item }) => (
        <Column key={id}>
          <Text variant="caption">{describePlace(item)}</Text>
          <Text bold>{describeEntry(item, item.score)}</Text>
        </Column>
      ))}
    </Notice>
  );
}

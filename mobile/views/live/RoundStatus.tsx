import { StyleSheet } from "react-native";
import type { Round } from "../../../core/contracts/rounds";
import {
  ClockFace,
  Group,
  type PlacedEvent,
  RoundProgress,
  Row,
  Text,
  space,
  useIsCramped,
  useStartNote,
} from "../../components";
import { ClockControls } from "./ClockControls";

interface Props {
  round: Round;
  event: PlacedEvent;
  isStaff: boolean;
}

/** How the open round stands: its clock or its start time, and its progress. */
export function RoundStatus({ round, event, isStaff }: Props) {
  const start = useStartNote(round, event);
  const isCramped = useIsCramped();
  const standing = (
    <Row wrap={isCramped} gap={isCramped ? "tiny" : "large"} style={!isStaff && styles.bare}>
      {!!start && (
        <Text variant="heading" tone="accent">
          {start}
        </Text>
      )}
      {!isStaff && round.clock && <ClockFace clock={round.clock} scale={0.8} />}
      <RoundProgress matches={round.matches} style={isCramped ? styles.below : styles.progress} />
    </Row>
  );
  if (!isStaff) return standing;
  return (
    <Group padded>
      <ClockControls round={round} />
      {standing}
    </Group>
  );
}

const styles = StyleSheet.create({
  bare: { paddingHorizontal: space.tiny },
  progress: { flex: 1 },
  below: { width: "100%" },
});

import { StyleSheet } from "react-native";
import type { Round } from "../../../core/contracts/rounds";
import { asOnlookersSee } from "../../../core/live/tables";
import { ClockFace, Group, RoundProgress, Row } from "../../components";
import { ClockControls } from "./ClockControls";
import { Feed } from "./Feed";

/** How the open round stands: its clock, its progress and what has just happened. */
export function RoundStatus({ round, organizing }: { round: Round; organizing: boolean }) {
  return (
    <Group padded>
      {organizing && <ClockControls round={round} />}
      <Row gap="large">
        {!organizing && round.clock && <ClockFace clock={round.clock} />}
        <RoundProgress matches={round.matches} style={styles.progress} />
      </Row>
      <Feed matches={organizing ? round.matches : round.matches.map(asOnlookersSee)} />
    </Group>
  );
}

const styles = StyleSheet.create({ progress: { flex: 1 } });

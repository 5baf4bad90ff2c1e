import type { RoundSummary } from "../../../core/contracts/rounds";
import { ClockFace, Row } from "../../components";
import { ClockButtons } from "./ClockButtons";

/** The clock with the organizer's buttons. It has no surface of its own: put it in a `Group`. */
export function ClockControls({ round }: { round: RoundSummary }) {
  if (round.state !== "published") return null;
  return (
    <Row gap="small" justify="space-between">
      <ClockFace clock={round.clock} />
      <ClockButtons round={round} />
    </Row>
  );
}

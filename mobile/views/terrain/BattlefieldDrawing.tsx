import { StyleSheet } from "react-native";
import Svg, { Path, Polygon, Rect } from "react-native-svg";
import { BATTLEFIELD, type Placement, outlineOf } from "../../../core/terrain/geometry";
import { useTheme } from "../../components";
import { MeasuringLines } from "./MeasuringLines";

const GRID_INCHES = 6;

const gridSteps = (length: number) =>
  Array.from(
    { length: Math.ceil(length / GRID_INCHES) - 1 },
    (_, step) => (step + 1) * GRID_INCHES,
  );

const grid = [
  ...gridSteps(BATTLEFIELD.width).map((x) => `M${x} 0V${BATTLEFIELD.depth}`),
  ...gridSteps(BATTLEFIELD.depth).map((y) => `M0 ${y}H${BATTLEFIELD.width}`),
].join("");

const pointsOf = (piece: Placement) =>
  outlineOf(piece)
    .map(({ x, y }) => `${x},${y}`)
    .join(" ");

interface Props {
  pieces: Placement[];
  /** Drawn on top, with its anchor and distances. */
  measured?: Placement | null;
}

/** One unit is one inch. It fills its parent. */
export function BattlefieldDrawing({ pieces, measured }: Props) {
  const { colors, tones } = useTheme();
  const edge = { strokeWidth: 0.25, strokeLinejoin: "round" } as const;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${BATTLEFIELD.width} ${BATTLEFIELD.depth}`}
      style={StyleSheet.absoluteFill}
    >
      <Rect width={BATTLEFIELD.width} height={BATTLEFIELD.depth} fill={colors.surface} />
      <Path d={grid} stroke={colors.line} strokeWidth={0.12} />
      {pieces.map((piece, index) => (
        <Polygon
          key={index}
          {...edge}
          points={pointsOf(piece)}
          fill={tones.neutral.mark}
          fillOpacity={0.4}
          stroke={tones.neutral.mark}
        />
      ))}
      {measured && (
        <>
          <Polygon
            {...edge}
            points={pointsOf(measured)}
            fill={tones.accent.mark}
            fillOpacity={0.7}
            stroke={tones.accent.text}
          />
          <MeasuringLines anchor={measured} />
        </>
      )}
    </Svg>
  );
}

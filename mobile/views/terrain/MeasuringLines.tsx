import { Platform } from "react-native";
import { Circle, G, Path, Rect, Text } from "react-native-svg";
import {
  BATTLEFIELD,
  EDGES,
  type Edge,
  type Point,
  edgeDistances,
} from "../../../core/terrain/geometry";
import { useTheme } from "../../components";
import { formatInches } from "./inches";

const TAG = { width: 7, height: 3.2 };
// A browser's drawings default to a serif.
const fontFamily = Platform.select({ web: "system-ui, sans-serif" });

const within = (value: number, margin: number, length: number) =>
  Math.min(Math.max(value, margin), length - margin);

/** Halfway along the line to that edge. Null where the tag would cover the anchor. */
function tagCentre({ x, y }: Point, edge: Edge) {
  const middle = {
    left: { x: x / 2, y },
    right: { x: (x + BATTLEFIELD.width) / 2, y },
    top: { x, y: y / 2 },
    bottom: { x, y: (y + BATTLEFIELD.depth) / 2 },
  }[edge];
  const isClear = Math.abs(middle.x - x) > TAG.width / 2 || Math.abs(middle.y - y) > TAG.height / 2;
  if (!isClear) return null;
  return {
    x: within(middle.x, TAG.width / 2, BATTLEFIELD.width),
    y: within(middle.y, TAG.height / 2, BATTLEFIELD.depth),
  };
}

export function MeasuringLines({ anchor }: { anchor: Point }) {
  const { colors, tones } = useTheme();
  const ink = tones.accent.text;
  const distances = edgeDistances(anchor);
  return (
    <>
      <Path
        d={`M0 ${anchor.y}H${BATTLEFIELD.width}M${anchor.x} 0V${BATTLEFIELD.depth}`}
        stroke={ink}
        strokeWidth={0.25}
        strokeDasharray="0.8 0.6"
      />
      {EDGES.map((edge) => {
        const centre = tagCentre(anchor, edge);
        return (
          centre && (
            <G key={edge} transform={`translate(${centre.x} ${centre.y})`}>
              <Rect {...TAG} x={-TAG.width / 2} y={-TAG.height / 2} rx={0.7} fill={ink} />
              <Text
                y={0.75}
                fontSize={2.1}
                fontFamily={fontFamily}
                fontWeight="700"
                textAnchor="middle"
                fill={colors.onFill}
              >
                {formatInches(distances[edge])}
              </Text>
            </G>
          )
        );
      })}
      <Circle
        cx={anchor.x}
        cy={anchor.y}
        r={0.9}
        fill={ink}
        stroke={colors.page}
        strokeWidth={0.3}
      />
    </>
  );
}

import { useState } from "react";
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import {
  BATTLEFIELD,
  type Placement,
  centreOf,
  edgeDistances,
  partsOf,
} from "../../../core/terrain/geometry";
import { oncePerDoubleTap, radius, size, useTheme } from "../../components";
import { t } from "../../i18n";
import { BattlefieldDrawing } from "./BattlefieldDrawing";

interface Props<Piece> {
  pieces: Piece[];
  measured?: Placement | null;
  onPress?: (piece: Piece) => void;
  style?: StyleProp<ViewStyle>;
}

const share = (inches: number, of: number) => `${(inches / of) * 100}%` as const;

/** The piece's footprint on screen, grown to at least `minInches` each way. */
function areaOf(piece: Placement, minInches = 0): ViewStyle {
  const { x, y } = centreOf(piece);
  const width = Math.max(piece.width, minInches);
  const depth = Math.max(piece.depth, minInches);
  return {
    position: "absolute",
    left: share(x - width / 2, BATTLEFIELD.width),
    top: share(y - depth / 2, BATTLEFIELD.depth),
    width: share(width, BATTLEFIELD.width),
    height: share(depth, BATTLEFIELD.depth),
    transform: [{ rotate: `${piece.rotationDeg}deg` }],
  };
}

const unannounced = { "aria-hidden": true, accessible: false, tabIndex: -1 } as const;

function describe(piece: Placement) {
  const { shape, width, depth } = piece;
  return t("terrain.piece", {
    shape: t(`terrain.shape.${shape}`),
    width,
    depth,
    ...edgeDistances(piece),
  });
}

export function BattlefieldMap<Piece extends Placement & { id: string }>({
  pieces,
  measured,
  onPress,
  style,
}: Props<Piece>) {
  const pressedColor = useTheme().tones.accent.mark;
  const [mapWidth, setMapWidth] = useState(0);
  const thumbInches = mapWidth && (size.touch / mapWidth) * BATTLEFIELD.width;
  const smallestOnTop = [...pieces].sort((a, b) => b.width * b.depth - a.width * a.depth);
  return (
    <View
      style={[styles.map, style]}
      onLayout={({ nativeEvent }) => setMapWidth(nativeEvent.layout.width)}
    >
      <BattlefieldDrawing pieces={pieces} measured={measured} />
      {onPress && (
        <>
          {/* Thumb-sized margins lie under every footprint, so they never take a neighbour's tap. */}
          {smallestOnTop.map((piece) => (
            <Pressable
              key={piece.id}
              {...unannounced}
              style={areaOf(piece, thumbInches)}
              onPress={oncePerDoubleTap(() => onPress(piece))}
            />
          ))}
          {/* An L is its two arms, so that a piece inside its corner gets its own taps. */}
          {smallestOnTop.flatMap((piece) =>
            partsOf(piece).map((part, index) => (
              <Pressable
                key={piece.id + index}
                {...(index === 0 ? { role: "button", "aria-label": describe(piece) } : unannounced)}
                style={({ pressed }) => [
                  areaOf(part),
                  pressed && { backgroundColor: pressedColor, opacity: 0.4 },
                ]}
                onPress={oncePerDoubleTap(() => onPress(piece))}
              />
            )),
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    width: "100%",
    aspectRatio: BATTLEFIELD.width / BATTLEFIELD.depth,
    overflow: "hidden",
    borderRadius: radius.medium,
  },
});

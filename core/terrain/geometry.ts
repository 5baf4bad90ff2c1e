// Inches, from the battlefield's top-left corner, with y downwards.

export const BATTLEFIELD = { width: 60, depth: 44 } as const;

const L_ARM_THICKNESS = 2.5;
// Sines and cosines of right angles are not exact, and a piece may touch an edge.
const ROUNDING_SLACK = 1e-6;

export interface Point {
  x: number;
  y: number;
}

/** A piece lies right of and below its anchor corner (x, y), and turns clockwise about it. */
export interface Placement extends Point {
  shape: "rect" | "L";
  width: number;
  depth: number;
  rotationDeg: number;
}

export const EDGES = ["left", "right", "top", "bottom"] as const;
export type Edge = (typeof EDGES)[number];

function onBattlefield({ x, y, rotationDeg }: Placement, across: number, down: number): Point {
  const angle = (rotationDeg * Math.PI) / 180;
  const [sin, cos] = [Math.sin(angle), Math.cos(angle)];
  return { x: x + across * cos - down * sin, y: y + across * sin + down * cos };
}

const armOf = ({ width, depth }: Placement) => Math.min(L_ARM_THICKNESS, width / 2, depth / 2);

/** The rectangles that a piece covers: itself, or the two arms of an L. */
export const partsOf = (piece: Placement): Placement[] =>
  piece.shape === "rect"
    ? [piece]
    : [
        { ...piece, shape: "rect", depth: armOf(piece) },
        { ...piece, shape: "rect", width: armOf(piece) },
      ];

/** The corners, from the anchor on. The arms of an L meet at the anchor. */
export function outlineOf(piece: Placement): Point[] {
  const { width, depth } = piece;
  const at = (across: number, down: number) => onBattlefield(piece, across, down);
  if (piece.shape === "rect") return [at(0, 0), at(width, 0), at(width, depth), at(0, depth)];
  const arm = armOf(piece);
  return [at(0, 0), at(width, 0), at(width, arm), at(arm, arm), at(arm, depth), at(0, depth)];
}

export const centreOf = (piece: Placement) =>
  onBattlefield(piece, piece.width / 2, piece.depth / 2);

const distancesOf = ({ x, y }: Point): Record<Edge, number> => ({
  left: x,
  right: BATTLEFIELD.width - x,
  top: y,
  bottom: BATTLEFIELD.depth - y,
});

export const toHalfInch = (inches: number) => Math.round(inches * 2) / 2;

/** From each edge to the anchor, to half an inch. Opposite distances add up to the battlefield's size. */
export const edgeDistances = ({ x, y }: Point) =>
  distancesOf({ x: toHalfInch(x), y: toHalfInch(y) });

/** The edges that a piece crosses, and by how much. */
function overhangsOf(piece: Placement) {
  const corners = outlineOf(piece).map(distancesOf);
  return EDGES.map((edge) => ({
    edge,
    inches: -Math.min(...corners.map((corner) => corner[edge])),
  })).filter(({ inches }) => inches > ROUNDING_SLACK);
}

/** Why the piece doesn't fit on the battlefield, or null if it does. */
export function describeOverhang(piece: Placement) {
  const crossings = overhangsOf(piece).map(({ edge, inches }) => {
    // Rounded up, so that moving the piece by this much is enough.
    const move = Math.ceil((inches - ROUNDING_SLACK) * 2) / 2;
    return `${move}″ over the ${edge} edge`;
  });
  return crossings.length > 0
    ? `This piece leaves the battlefield: ${crossings.join(" and ")}.`
    : null;
}

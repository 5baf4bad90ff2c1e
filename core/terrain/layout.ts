import { BATTLEFIELD, type Placement } from "./geometry";

const upperHalf: Placement[] = [
  { shape: "L", x: 10, y: 6, width: 11.5, depth: 7, rotationDeg: 0 },
  { shape: "L", x: 50, y: 4, width: 11.5, depth: 7, rotationDeg: 90 },
  { shape: "rect", x: 19, y: 17, width: 8, depth: 11.5, rotationDeg: 0 },
  { shape: "rect", x: 29, y: 3, width: 6, depth: 4, rotationDeg: 0 },
  { shape: "rect", x: 4.5, y: 17, width: 6, depth: 4, rotationDeg: 30 },
  { shape: "rect", x: 26, y: 10, width: 10, depth: 2.5, rotationDeg: 0 },
  { shape: "rect", x: 15, y: 18, width: 6, depth: 2, rotationDeg: 90 },
  { shape: "rect", x: 54.5, y: 8, width: 6, depth: 2, rotationDeg: 60 },
];

const turnedAboutCentre = (piece: Placement): Placement => ({
  ...piece,
  x: BATTLEFIELD.width - piece.x,
  y: BATTLEFIELD.depth - piece.y,
  rotationDeg: (piece.rotationDeg + 180) % 360,
});

/** The sixteen usual tournament footprints, placed so that both players see the same battlefield. */
export const startingLayout = [...upperHalf, ...upperHalf.map(turnedAboutCentre)];

const keyOf = ({ shape, x, y, width, depth, rotationDeg }: Placement) =>
  [shape, x, y, width, depth, rotationDeg].join();

/** Whether nobody has changed the pieces that every event starts with. */
export function isSample(pieces: (Placement & { table: number | null })[]) {
  const shared = new Set(piecesOnTable(pieces, null).map(keyOf));
  return (
    pieces.length === startingLayout.length &&
    startingLayout.every((piece) => shared.has(keyOf(piece)))
  );
}

/** The pieces shared by all tables, with those of this table if one is given. */
export const piecesOnTable = <Piece extends { table: number | null }>(
  pieces: Piece[],
  table: number | null,
) => pieces.filter((piece) => piece.table === null || piece.table === table);

import assert from "node:assert/strict";
import { test } from "node:test";
import {
  type Placement,
  type Point,
  describeOverhang,
  edgeDistances,
  outlineOf,
  partsOf,
} from "./geometry";
import { isSample, piecesOnTable, startingLayout } from "./layout";

const piece = (changes: Partial<Placement> = {}): Placement => ({
  shape: "rect",
  x: 10,
  y: 6,
  width: 6,
  depth: 4,
  rotationDeg: 0,
  ...changes,
});

const written = (points: Point[]) =>
  points.map(({ x, y }) => `${Number(x.toFixed(3))},${Number(y.toFixed(3))}`).join(" ");

test("the corner of an L is not part of it", () => {
  const parts = partsOf({ shape: "L", x: 10, y: 6, width: 11.5, depth: 7, rotationDeg: 0 });
  assert.deepEqual(
    parts.map(({ width, depth }) => [width, depth]),
    [
      [11.5, 2.5],
      [2.5, 7],
    ],
  );
});

test("the starting layout is a sample until a piece is moved, added or removed", () => {
  const [first, ...rest] = startingLayout.map((piece) => ({ ...piece, table: null }));
  assert.equal(isSample([...rest, first!]), true);
  assert.equal(isSample(rest), false);
  assert.equal(isSample([...rest, { ...first!, x: 11 }]), false);
  assert.equal(isSample([...rest, first!, { ...first!, table: 3 }]), false);
});

test("distances run from each edge to the anchor, to half an inch", () => {
  assert.deepEqual(edgeDistances(piece()), { left: 10, right: 50, top: 6, bottom: 38 });
  assert.deepEqual(edgeDistances({ x: 10.25, y: 6.2 }), {
    left: 10.5,
    right: 49.5,
    top: 6,
    bottom: 38,
  });
});

test("a piece turns clockwise about its anchor", () => {
  assert.equal(written(outlineOf(piece())), "10,6 16,6 16,10 10,10");
  assert.equal(written(outlineOf(piece({ rotationDeg: 90 }))), "10,6 10,12 6,12 6,6");
});

test("the arms of an L meet at the anchor", () => {
  assert.equal(written(outlineOf(piece({ shape: "L" }))), "10,6 16,6 16,8 12,8 12,10 10,10");
});

test("a piece may touch an edge at any right angle", () => {
  const corners = [
    { x: 0, y: 0 },
    { x: 60, y: 0 },
    { x: 60, y: 44 },
    { x: 0, y: 44 },
  ];
  corners.forEach((corner, turns) =>
    assert.equal(describeOverhang(piece({ ...corner, rotationDeg: turns * 90 })), null),
  );
});

test("an overhang names each edge and how far to move", () => {
  assert.equal(
    describeOverhang(piece({ x: 57, y: 40.2 })),
    "This piece leaves the battlefield: 3″ over the right edge and 0.5″ over the bottom edge.",
  );
  assert.match(describeOverhang(piece({ x: 2, rotationDeg: 90 })) ?? "", /2″ over the left edge/);
});

test("the starting layout fits, and looks the same from both long edges", () => {
  assert.deepEqual(startingLayout.map(describeOverhang).filter(Boolean), []);
  const outlines = startingLayout.map(outlineOf);
  const turned = outlines.map((corners) => corners.map(({ x, y }) => ({ x: 60 - x, y: 44 - y })));
  assert.deepEqual(turned.map(written).sort(), outlines.map(written).sort());
});

test("a table has the shared pieces and its own", () => {
  const pieces = [{ table: null }, { table: 1 }, { table: 2 }];
  assert.deepEqual(piecesOnTable(pieces, 2), [{ table: null }, { table: 2 }]);
  assert.deepEqual(piecesOnTable(pieces, null), [{ table: null }]);
});

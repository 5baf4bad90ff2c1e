import { z } from "zod";
import { BATTLEFIELD, describeOverhang } from "../terrain/geometry";
import { defineEndpoints } from "./endpoint";
import { id, idParams, itemsOf, was, wholeNumber } from "./fields";

/** Enough for a layout of its own on each of 128 tables. */
export const MAX_TERRAIN_PIECES = 2500;

const inches = (min: number, max: number) => {
  const message = `Enter ${min} to ${max} inches.`;
  return z.number(message).min(min, message).max(max, message);
};

const shapeSchema = z.enum(["rect", "L"]);

export const terrainFieldsSchema = z.object({
  table: wholeNumber(1, 999).nullable().default(null).describe("Null for every table"),
  shape: shapeSchema,
  x: inches(0, BATTLEFIELD.width).describe("From the left edge to the anchor corner"),
  y: inches(0, BATTLEFIELD.depth).describe("From the top edge to the anchor corner"),
  width: inches(0.5, BATTLEFIELD.width),
  depth: inches(0.5, BATTLEFIELD.width),
  rotationDeg: wholeNumber(-360, 360)
    .overwrite((degrees) => (degrees + 360) % 360)
    .default(0)
    .describe("Clockwise about the anchor corner"),
});

const terrainInputSchema = terrainFieldsSchema.superRefine((piece, context) => {
  const message = context.issues.length === 0 && describeOverhang(piece);
  if (message) context.addIssue({ code: "custom", path: ["placement"], message });
});
export type TerrainInput = z.output<typeof terrainInputSchema>;

export const terrainPieceSchema = z.object({
  id: z.string(),
  tournamentId: z.string(),
  table: z.number().nullable(),
  shape: shapeSchema,
  x: z.number(),
  y: z.number(),
  width: z.number(),
  depth: z.number(),
  rotationDeg: z.number(),
});
export type TerrainPiece = z.output<typeof terrainPieceSchema>;

const onPiece = {
  path: "/tournaments/:id/terrain/:pieceId",
  auth: "required",
  params: idParams.extend({ pieceId: id }),
} as const;

export const terrainEndpoints = defineEndpoints({
  listTerrain: {
    method: "GET",
    path: "/tournaments/:id/terrain",
    summary: "The terrain pieces of every table",
    allowed: ["viewer"],
    auth: "optional",
    params: idParams,
    reply: itemsOf(terrainPieceSchema),
  },
  addTerrainPiece: {
    method: "POST",
    path: "/tournaments/:id/terrain",
    summary: "Add a terrain piece",
    allowed: ["terrain"],
    auth: "required",
    params: idParams,
    body: terrainInputSchema,
    reply: terrainPieceSchema,
  },
  updateTerrainPiece: {
    ...onPiece,
    method: "PUT",
    summary: "Change a terrain piece",
    allowed: ["terrain"],
    body: terrainInputSchema.safeExtend({ was }),
    reply: terrainPieceSchema,
  },
  removeTerrainPiece: {
    ...onPiece,
    method: "DELETE",
    summary: "Remove a terrain piece",
    allowed: ["terrain"],
  },
});

export const terrainMessages = [z.object({ type: z.literal("terrainChanged") })] as const;

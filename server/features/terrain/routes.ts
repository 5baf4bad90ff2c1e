import { api } from "../../../core/contracts/api";
import { read, write } from "../access/calls";
import { addPiece, loadTerrain, removePiece, updatePiece } from "./pieces";

export const terrainRoutes = [
  read(api.listTerrain, async ({ db, tournament }) => ({
    items: await loadTerrain(db, tournament.id),
  })),
  write(api.addTerrainPiece, addPiece),
  write(api.updateTerrainPiece, updatePiece),
  write(api.removeTerrainPiece, removePiece),
];

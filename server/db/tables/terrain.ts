import type { TerrainPiece } from "../../../core/contracts/terrain";

export interface TerrainTables {
  terrainPieces: {
    id: string;
    tournamentId: string;
    table: number | null;
    shape: TerrainPiece["shape"];
    x: number;
    y: number;
    width: number;
    depth: number;
    rotationDeg: number;
  };
}

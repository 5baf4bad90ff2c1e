export type TerrainTables = Record<never, never>;

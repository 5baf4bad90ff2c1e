export type ScoreTables = Record<never, never>;

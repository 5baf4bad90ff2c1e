export type StatsTables = Record<never, never>;

export type InstallationTables = Record<never, never>;

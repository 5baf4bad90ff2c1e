export type ListTables = Record<never, never>;

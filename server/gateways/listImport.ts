export type ListImportSource = Record<never, never>;

export const createLocalListImport = (): ListImportSource => ({});

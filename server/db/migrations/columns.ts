import type { ColumnDefinitionBuilder as Column } from "kysely";

export const primary = (column: Column) => column.primaryKey().notNull();
export const required = (column: Column) => column.notNull();
export const defaultsTo = (value: string | number) => (column: Column) =>
  column.notNull().defaultTo(value);

/** A row that goes when its parent goes. */
export const belongsTo = (table: string) => (column: Column) =>
  column.notNull().references(`${table}.id`).onDelete("cascade");

import type { ColumnDefinitionBuilder, SchemaModule } from "kysely";

/** `types` names the column types that SQLite and PostgreSQL spell differently. */
export type Migration = (schema: SchemaModule, types: { bytes: "blob" | "bytea" }) => Promise<void>;

export const primary = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();
export const required = (column: ColumnDefinitionBuilder) => column.notNull();

export const indexer = (schema: SchemaModule) => (name: string, table: string, columns: string[]) =>
  schema.createIndex(name).on(table).columns(columns).execute();

/** The row goes when its parent does. Index the column, or each such deletion scans the table. */
export const belongsTo = (table: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(`${table}.id`).onDelete("cascade");

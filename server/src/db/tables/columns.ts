// Columns use only what SQLite and PostgreSQL read back alike: text (also for ids, instants and JSON), integers, bytes.

export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);

declare const content: unique symbol;
export type Json<T> = string & { [content]: T };
export const toJson = <T>(value: T) => JSON.stringify(value) as Json<T>;
export const fromJson = <T>(text: Json<T>): T => JSON.parse(text);

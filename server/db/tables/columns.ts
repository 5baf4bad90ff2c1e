// One set of queries serves SQLite and PostgreSQL because columns keep to these forms.

export type Flag = 0 | 1;
/** ISO 8601 in UTC with milliseconds. */
export type Instant = string;
export type JsonText = string;

export const flag = (value: boolean): Flag => (value ? 1 : 0);

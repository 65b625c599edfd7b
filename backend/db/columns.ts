import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { customType, pgEnum, timestamp, type PgTable } from 'drizzle-orm/pg-core';

import { LANG_CODES } from '@/domain/languages';
import { LEVELS } from '@/domain/levels';

export const langCode = pgEnum('lang_code', LANG_CODES);
export const cefrLevel = pgEnum('cefr_level', LEVELS);

/** Never give one a `now()` default: the time comes from the server's clock. */
export function instant() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** For an insert that replaces the whole row that is in its way. */
export function everyColumnAnew(table: PgTable): Record<string, SQL> {
  const keys = Object.keys(getTableColumns(table));
  return Object.fromEntries(keys.map((key) => [key, sql.raw(`excluded.${toSnakeCase(key)}`)]));
}

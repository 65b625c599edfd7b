import { customType, pgEnum, timestamp } from 'drizzle-orm/pg-core';

import { LANG_CODES } from '@/domain/languages';
import { LEVELS } from '@/domain/levels';

export const langCode = pgEnum('lang_code', LANG_CODES);
export const cefrLevel = pgEnum('cefr_level', LEVELS);

/** Never give one a `now()` default: the time comes from the server's clock. */
export function instant() {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

export const rateWindows = pgTable(
  'rate_windows',
  {
    key: text().primaryKey(),
    uses: integer().notNull(),
    endsAt: instant().notNull(),
  },
  (table) => [index().on(table.endsAt)]
);

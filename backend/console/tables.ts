import { index, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../db/columns';

/** One for each browser that is signed in to the console. Staff need no learner's account. */
export const staffLogins = pgTable(
  'staff_logins',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.expiresAt)]
);

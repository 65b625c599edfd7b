import { sql, type Placeholder } from 'drizzle-orm';

import type { Database } from './database';

/** For a statement on a hot path: building its SQL anew costs more than running it. */
export function preparedOnce<Statement>(
  prepare: (db: Database) => Statement
): (db: Database) => Statement {
  const byClient = new WeakMap<Database['$client'], Statement>();

  return (db) => {
    const statement = byClient.get(db.$client) ?? prepare(db);
    byClient.set(db.$client, statement);
    return statement;
  };
}

/** Values for a prepared insert, each filled from the field of the same name. */
export function placeholders<Name extends string>(...names: Name[]): Record<Name, Placeholder> {
  const entries = names.map((name) => [name, sql.placeholder(name)]);
  // `fromEntries` forgets the names.
  return Object.fromEntries(entries) as Record<Name, Placeholder>;
}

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

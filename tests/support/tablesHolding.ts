const ALL_TABLES = `
  select format('%I.%I', schemaname, tablename) as name from pg_tables
  where schemaname not in ('pg_catalog', 'information_schema') order by name`;

/** Searches every column of every table, the job queue's too, in any letter case. */
export async function tablesHolding({ platform }, text: string): Promise<string[]> {
  const pool = platform.db.$client;
  const searches = (await pool.query(ALL_TABLES)).rows.map(
    ({ name }) => `(select '${name}' as name from ${name} entry
      where strpos(lower(to_jsonb(entry)::text), lower($1)) > 0 limit 1)`
  );
  const { rows } = await pool.query(searches.join(' union all '), [text]);
  return rows.map(({ name }) => name);
}

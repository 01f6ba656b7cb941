import { escapeLiteral } from 'pg';

/** Copies the rows of every table from one snapshot. Returns the function that restores them. */
export async function backUpDatabase({ $client: pool }) {
  const tables = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const tableNames = tables.rows.map(({ tablename }) => tablename);
  const selects = tableNames.map(
    (name) => `(SELECT coalesce(json_agg(${name}), '[]')::text FROM ${name}) AS ${name}`,
  );
  const [dumps] = (await pool.query(`SELECT ${selects.join()}`)).rows;
  // Foreign keys are checked at the end of a statement, so the order of its inserts is free.
  const inserts = tableNames.map(
    (name) =>
      `insert_${name} AS (INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, ${escapeLiteral(dumps[name])}))`,
  );
  return () => pool.query(`TRUNCATE ${tableNames.join()}; WITH ${inserts.join()} SELECT`);
}

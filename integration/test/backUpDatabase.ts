/** Copies the rows of every table. Returns the function that restores them. */
export async function backUpDatabase({ $client: pool }) {
  const { rows } = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const tableNames = rows.map(({ tablename }) => tablename);
  const dumps = [];
  for (const name of tableNames) {
    const result = await pool.query(`SELECT json_agg(${name})::text AS dump FROM ${name}`);
    dumps.push(result.rows[0].dump);
  }

  return async function restoreBackup() {
    await pool.query(`TRUNCATE ${tableNames.join()}`);
    // Foreign keys are checked at the end of a statement, so the order of its inserts is free.
    const inserts = tableNames.map(
      (name, index) =>
        `insert_${name} AS (INSERT INTO ${name} SELECT * FROM json_populate_recordset(NULL::${name}, $${index + 1}))`,
    );
    await pool.query(`WITH ${inserts.join()} SELECT`, dumps);
  };
}

// Copies the server's tables out and back in, so that a test of backups needs no PostgreSQL tools.
// `query(sql, params)` resolves to rows.

const TABLES = "select tablename from pg_tables where schemaname = 'public' and tablename not like 'knex%'";

/** Resolves to each table's rows, all from one snapshot. */
export async function dumpTables(query) {
  const columns = (await query(TABLES)).map(
    ({ tablename: table }) => `(select coalesce(json_agg(${table}), '[]') from ${table}) as ${table}`,
  );
  return (await query(`select ${columns.join()}`))[0];
}

export async function loadTables(query, dump) {
  const tables = Object.entries(dump);
  await query(tables.map(([table]) => `delete from ${table}`).join(';'));
  for (const [table, rows] of tables.filter(([, rows]) => rows.length > 0)) {
    const insert = `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`;
    await query(insert, [JSON.stringify(rows)]);
  }
}

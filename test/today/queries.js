// Watches what a read asks of SQLite.

/** The queries that `work` runs, as `{ params, plan }`. */
export async function queriesOf(context, { sqlite }, work) {
  const spy = context.mock.method(sqlite, 'execute');
  await work();
  const calls = spy.mock.calls.map((call) => call.arguments);
  spy.mock.restore();
  return calls.map(([sql, params]) => ({
    params,
    plan: sqlite.raw.all(`EXPLAIN QUERY PLAN ${sql}`, params).map(({ detail }) => detail),
  }));
}

// Real SQLite behind the async calls of expo-sqlite that the app uses, for Node and Jest alike.
import sqlite from 'node-sqlite3-wasm';

/**
 * Opens a database file, or one in memory. `raw` is the synchronous handle, for a test's own queries. Every
 * prepared statement runs through `execute(sql, params)`, which a test can watch or break.
 */
export function openSqlite(file = ':memory:') {
  const raw = new sqlite.Database(file);
  // They outlast the app's restarts, so that the simulation's schedules need not compile them again.
  const compiled = new Map();
  const statementOf = (sql) => compiled.get(sql) ?? compiled.set(sql, raw.prepare(sql)).get(sql);

  function finalize(sql) {
    const statement = compiled.get(sql);
    compiled.delete(sql);
    statement?.finalize();
  }

  const database = {
    raw,
    execAsync: async (sql) => raw.exec(sql),
    // As in expo-sqlite, it takes one step, and a query stays open until its other rows are asked for.
    async execute(sql, params) {
      const rows = statementOf(sql).iterate(params);
      const { done, value } = rows.next();
      const [{ changes }] = statementOf('SELECT changes() AS changes').all();
      return { changes, getAllAsync: async () => (done ? [] : [value, ...rows]) };
    },
    prepareAsync: async (sql) => ({
      executeAsync: (params) => database.execute(sql, params),
      finalizeAsync: async () => finalize(sql),
    }),
    async closeAsync() {
      for (const sql of compiled.keys()) finalize(sql);
      raw.close();
    },
  };
  return database;
}

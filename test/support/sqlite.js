// Real SQLite behind the async calls of expo-sqlite that the app uses, for Node and Jest alike.
import sqlite from 'node-sqlite3-wasm';

/** Opens a database file, or one in memory. `raw` is the synchronous handle, for a test's own queries. */
export function openSqlite(file = ':memory:') {
  const raw = new sqlite.Database(file);
  return {
    raw,
    execAsync: async (sql) => raw.exec(sql),
    getAllAsync: async (sql, params) => raw.all(sql, params),
    getFirstAsync: async (sql, params) => raw.get(sql, params),
    async runAsync(sql, params) {
      const { changes, lastInsertRowid } = raw.run(sql, params);
      return { changes, lastInsertRowId: lastInsertRowid };
    },
    closeAsync: async () => raw.close(),
  };
}

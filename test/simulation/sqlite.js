// A phone's real SQLite database that one schedule after another uses, so that its SQL is compiled only once.
import { openSqlite } from '../support/sqlite.js';

export function openLastingSqlite() {
  const { raw, execAsync } = openSqlite();
  const statements = new Map();
  const prepared = (sql) => statements.get(sql) ?? statements.set(sql, raw.prepare(sql)).get(sql);
  return {
    raw,
    execAsync,
    getAllAsync: async (sql, params) => prepared(sql).all(params),
    getFirstAsync: async (sql, params) => prepared(sql).all(params)[0] ?? null,
    runAsync: async (sql, params) => prepared(sql).run(params),
    // Every other row goes with its teacher's.
    closeAsync: () => execAsync('DELETE FROM teachers'),
  };
}

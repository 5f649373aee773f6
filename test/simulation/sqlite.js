// A phone's real SQLite database that one schedule after another uses, so that its SQL is compiled only once.
import { openSqlite } from '../support/sqlite.js';

export function openLastingSqlite() {
  const sqlite = openSqlite();
  // Every other row goes with its teacher's.
  return { ...sqlite, closeAsync: () => sqlite.execAsync('DELETE FROM teachers') };
}

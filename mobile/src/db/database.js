// The one connection to the one database file. All access waits in one queue, because statements of two
// overlapping transactions on a connection would commit or roll back together.
import { initial } from './migrations/001-initial.js';
import { createQueue } from './queue.js';
import { keepStatements } from './statements.js';

export const MIGRATIONS = [initial];

// FULL and fullfsync: a save survives a battery that dies a moment later.
// secure_delete: what sign-out removes cannot be read back from free pages.
const SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;`;

class NewerFormatError extends Error {
  name = 'NewerFormatError';
  code = 'newerFormat';
}

async function inTransaction(connection, work) {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(connection);
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite may have rolled back by itself. The savepoint then opens a transaction,
    // so that ROLLBACK cannot fail and hide the first error.
    await connection.exec('SAVEPOINT failed; ROLLBACK');
    throw error;
  }
}

/** Brings a database that expo-sqlite has opened to the current format, and returns the queue in front of it. */
export async function prepareDatabase(opened, migrations = MIGRATIONS) {
  const connection = keepStatements(opened);
  const [{ user_version: format }] = await connection.all('PRAGMA user_version');
  if (format > migrations.length) {
    throw new NewerFormatError(`The database has format ${format}; this app knows ${migrations.length}.`);
  }
  await connection.exec(SETTINGS);
  for (let done = format; done < migrations.length; done += 1) {
    await inTransaction(connection, () =>
      connection.exec(`${migrations[done]}; PRAGMA user_version = ${done + 1}`),
    );
  }

  const inTurn = createQueue();
  const enqueue = (work) => inTurn(() => work(connection));
  return { enqueue, transaction: (work) => enqueue(() => inTransaction(connection, work)) };
}

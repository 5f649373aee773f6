// Readies the development database, and keeps it in step with the school system that it mirrors.
import { openDatabase } from '../../server/src/database.js';
import { createDatabase, databaseName, query } from '../postgres.js';

const NO_SUCH_DATABASE = '3D000';
const MARK = 'dev_stand_in';

const advice = (url, error) => `PostgreSQL cannot be used at ${Object.assign(new URL(url), { password: '' })}
  ${error.message || error.code}

Start PostgreSQL, and check that this user may create databases. On Linux, this makes such a user:
  sudo -u postgres createuser --createdb "$(whoami)"
Or name another server:
  DATABASE_URL=postgres://user:password@localhost:5432/caderneta_dev npm run dev`;

export async function createIfMissing(url) {
  try {
    await query(url, 'select 1').catch((error) =>
      error.code === NO_SUCH_DATABASE ? createDatabase(url) : Promise.reject(error),
    );
  } catch (error) {
    throw new Error(advice(url, error), { cause: error });
  }
}

/**
 * The server's tables hold one school system's versions and cursors, and would show wrong records beside
 * another, such as a second clone's stand-in. So the database is marked with its stand-in's id (none for an
 * outside school system), and emptied when that changes. One with no mark is emptied only on request.
 */
export async function pairWithSchoolSystem(url, { standInId, fresh, logger }) {
  const db = openDatabase(url, logger);
  try {
    const marked = (await db.schema.hasTable(MARK)) ? (await db(MARK).first()).id : undefined;
    if (marked === standInId && !fresh) return;
    if (!marked && !fresh && (await db.migrate.currentVersion()) !== 'none') {
      throw new Error(
        `The database ${databaseName(url)} was used without the stand-in school system.\n` +
          "Name another in DATABASE_URL, or erase Caderneta's tables in it with: npm run dev -- --fresh",
      );
    }
    await db.migrate.rollback(undefined, true);
    await db.schema.dropTableIfExists(MARK);
    if (!standInId) return;
    await db.transaction(async (transaction) => {
      await transaction.schema.createTable(MARK, (table) => table.text('id'));
      await transaction(MARK).insert({ id: standInId });
    });
  } finally {
    await db.destroy();
  }
}

// A real PostgreSQL database that one schedule after another uses. The instances' statements reach it one by one,
// when the timeline says, and with the simulated time for now().
import knex from 'knex';
import { migrate, openDatabase } from '../../server/src/database.js';
import { afterRestore } from '../../server/src/operations/afterRestore.js';
import { createTestDatabase } from '../support/database.js';
import { dumpTables, loadTables } from '../support/tables.js';

const WORK = `
  select from changes where status not in ('ok', 'rejected', 'conflict')
  union all select from classes where lease_until > now()`;

const SCHEDULES_PER_VACUUM = 20;

/** The year is far ahead, so that whatever is stamped with the real time lies in the past. */
function atTime(ms, { text, values = [], ...statement }) {
  const now = `(timestamptz '2200-01-01Z' + $${values.length + 1} * interval '1 ms')`;
  const timed = text.replaceAll('now()', () => now);
  return { ...statement, text: timed, values: timed === text ? values : [...values, ms] };
}

export async function openPostgres() {
  const database = await createTestDatabase();
  const db = openDatabase(database.url, console);
  await migrate(db);
  const connection = await db.client.acquireConnection();
  const query = async (sql, params) => (await connection.query(sql, params)).rows;
  await query('set synchronous_commit = off');
  const empty = await dumpTables(query);
  let schedules = 0;

  return {
    hasWorkAt: async (ms) => (await query(atTime(ms, { text: WORK }))).length > 0,
    backUp: () => dumpTables(query),
    restore: (dump) => loadTables(query, dump).then(() => afterRestore(db)),

    async clear() {
      await loadTables(query, empty);
      if (++schedules % SCHEDULES_PER_VACUUM === 0) await query(`vacuum ${Object.keys(empty).join()}`);
    },

    /** A Knex for one instance. Each statement waits for `before()`; either hook may throw, as a cut would. */
    connect(timeline, { before, after }) {
      let release;
      class Client extends db.client.constructor {
        async acquireConnection() {
          await before();
          timeline.during(new Promise((resolve) => (release = resolve)));
          return {
            query: (statement, done) => connection.query(atTime(timeline.elapsedMs(), statement), done),
          };
        }
        async query(...statement) {
          const result = await super.query(...statement);
          after();
          return result;
        }
        async releaseConnection() {
          release();
        }
      }
      return knex({ client: Client });
    },

    async close() {
      await db.client.releaseConnection(connection);
      await db.destroy();
      await database.drop();
    },
  };
}

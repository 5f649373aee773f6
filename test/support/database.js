// An empty PostgreSQL database for one test, on the server that DATABASE_URL names or the local one.
import { randomBytes } from 'node:crypto';
import { createDatabase, devDatabaseUrl, dropDatabase, query, withDatabase } from '../../dev/postgres.js';

export async function createTestDatabase() {
  const url = withDatabase(devDatabaseUrl(), `caderneta_test_${randomBytes(6).toString('hex')}`);
  await createDatabase(url);
  return { url, query: (sql, params) => query(url, sql, params), drop: () => dropDatabase(url) };
}

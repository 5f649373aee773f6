// Where development and tests find PostgreSQL, and how they create and drop their databases.
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const SOCKETS = '/var/run/postgresql';

/** DATABASE_URL, or the local server as `psql` would reach it. */
export function devDatabaseUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // pg takes its default user from $USER, which containers leave unset.
  const user = encodeURIComponent(process.env.PGUSER || userInfo().username);
  // Linux packages trust the socket but want a password over TCP.
  const socket = existsSync(`${SOCKETS}/.s.PGSQL.5432`) ? `?host=${SOCKETS}` : '';
  return `postgres://${user}@localhost:5432/caderneta_dev${socket}`;
}

export const databaseName = (url) => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the same server. */
export const withDatabase = (url, name) => Object.assign(new URL(url), { pathname: name }).href;

/** Runs one statement on a connection of its own, and gives its rows. */
export async function query(url, sql, params) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 15_000 });
  try {
    await client.connect();
    return (await client.query(sql, params)).rows;
  } finally {
    await client.end();
  }
}

const quotedName = (url) => pg.escapeIdentifier(databaseName(url));

export const createDatabase = (url) =>
  query(
    withDatabase(url, 'postgres'),
    `create database ${quotedName(url)} encoding 'UTF8' template template0`,
  );

export async function dropDatabase(url) {
  const server = withDatabase(url, 'postgres');
  const found = await query(server, 'select from pg_database where datname = $1', [databaseName(url)]);
  if (found.length === 0) return;
  // A server that still runs would otherwise connect again before the drop.
  await query(server, `alter database ${quotedName(url)} allow_connections false`);
  // Not "with (force)": for an ordinary user, that fails whenever autovacuum is at work in the database.
  await query(
    server,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
    [databaseName(url)],
  );
  await query(server, `drop database if exists ${quotedName(url)}`);
}

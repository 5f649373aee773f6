// A backup of the server's tables, kept in a second schema so that the tests need no PostgreSQL tools.
import { afterRestore } from '../../server/src/operations/afterRestore.js';
import { openDatabase } from '../../server/src/database.js';

const TABLES = "select tablename from pg_tables where schemaname = 'public'";

/** Resolves to the function that does what an operator would: stop, restore, run the command, start. */
export async function takeBackup(stack) {
  const tables = (await stack.database.query(TABLES)).map(({ tablename }) => tablename);
  const forEachTable = (statement) => tables.map(statement).join(';');
  await stack.database.query(`
    set transaction isolation level repeatable read;
    create schema backup;
    ${forEachTable((table) => `create table backup.${table} as table ${table}`)}`);

  return async function restore() {
    await stack.server.close();
    await stack.database.query(
      forEachTable((table) => `delete from ${table}; insert into ${table} table backup.${table}`),
    );
    const db = openDatabase(stack.databaseUrl, console);
    await afterRestore(db).finally(() => db.destroy());
    await stack.restartServer();
  };
}

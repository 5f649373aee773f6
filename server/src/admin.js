// The operators' commands. They need only DATABASE_URL, and none of them is reachable over HTTP.
import { revokeAllSessions, revokeSessionsOf } from './auth/sessions.js';
import { migrate, openDatabase } from './database.js';
import { SettingsError } from './errors.js';
import { createLogger } from './logger.js';
import { afterRestore } from './operations/afterRestore.js';
import { listOldestChanges, measureQueue } from './operations/queue.js';
import { readDatabaseUrl } from './settings.js';

const COMMANDS = {
  async 'after-restore'(db) {
    console.log(`Classes given a new epoch: ${await afterRestore(db)}. The servers may start.`);
  },

  async queue(db) {
    const { length, oldestSeconds } = await measureQueue(db);
    console.log(`Changes waiting for the school system: ${length}. Longest wait: ${oldestSeconds} s.`);
    if (length > 0) console.table(await listOldestChanges(db));
  },

  async revoke(db, teacherId) {
    if (!teacherId) throw new SettingsError("Give a teacher's id, or the word everyone.");
    const count = await (teacherId === 'everyone' ? revokeAllSessions(db) : revokeSessionsOf(db, teacherId));
    console.log(`Sessions revoked: ${count}.`);
  },
};

const [name, ...values] = process.argv.slice(2);
let db;
try {
  if (!Object.hasOwn(COMMANDS, name))
    throw new SettingsError(`Commands: ${Object.keys(COMMANDS).join(', ')}.`);
  db = openDatabase(readDatabaseUrl(process.env), createLogger({ level: 'silent' }));
  await migrate(db);
  await COMMANDS[name](db, ...values);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await db?.destroy();
}

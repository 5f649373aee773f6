// Once a minute: clears what has expired, and logs the queue's length and age.
import { clearExpiredSessions } from '../auth/sessions.js';
import { clearExpiredTries } from '../auth/throttle.js';
import { rethrowDatabaseError } from '../database.js';
import { clearUnusedCopies } from '../school-system/referenceCopies.js';
import { measureQueue } from './queue.js';

const LONG_WAIT_SECONDS = 15 * 60;

export async function keepHouse({ db, logger, now, timing }) {
  const queue = await measureQueue(db);
  logger[queue.oldestSeconds > LONG_WAIT_SECONDS ? 'warn' : 'info']({ queue }, 'queue');
  await clearExpiredSessions(db, now()).catch(rethrowDatabaseError);
  await clearExpiredTries(db).catch(rethrowDatabaseError);
  await clearUnusedCopies(db, timing);
}

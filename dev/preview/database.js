// The real expo-sqlite, which in a browser can serve only one tab at a time.
import { openDatabase as openSqlite } from '../../mobile/src/device/database.js';

// After a reload, the page that is going away may hold the lock for a moment.
const WAIT_FOR_OTHER_TAB_MS = 2000;

let claimed = false;

const claimForThisTab = () =>
  new Promise((resolve, reject) => {
    const holdUntilClosed = () => new Promise(() => resolve());
    navigator.locks
      .request('caderneta.db', { signal: AbortSignal.timeout(WAIT_FOR_OTHER_TAB_MS) }, holdUntilClosed)
      .catch((cause) =>
        reject(Object.assign(new Error('Another tab has the database open.', { cause }), { code: 'inUse' })),
      );
  });

export async function openDatabase() {
  if (!claimed) await claimForThisTab();
  claimed = true;
  return openSqlite();
}

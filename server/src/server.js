// Builds the server's parts, hands them to the app and the worker, and stops them in order.
import { createApp } from './app.js';
import { createBackground } from './background.js';
import { migrate, openDatabase } from './database.js';
import { startWorker } from './delivery/worker.js';
import { listen } from './http/listen.js';
import { createLogger, withoutPersonalData } from './logger.js';
import { keepHouse } from './operations/housekeeping.js';
import { createSchoolSystem } from './school-system/client.js';
import { createReferenceCopies } from './school-system/referenceCopies.js';
import { TIMING } from './settings.js';

function createParts({ databaseUrl, schoolSystemUrl, schoolSystemKey, now = () => new Date(), ...options }) {
  const timing = { ...TIMING, ...options.timing };
  const logger = withoutPersonalData(options.logger ?? createLogger());
  const db = openDatabase(databaseUrl, logger);
  const background = createBackground(logger);
  const school = createSchoolSystem({
    url: schoolSystemUrl,
    key: schoolSystemKey,
    timeoutMs: timing.callTimeoutMs,
    stopSignal: background.signal,
  });
  const references = createReferenceCopies({ db, school, background, timing });
  const ownLeases = new Map();
  return { db, school, references, ownLeases, background, logger, timing, now: () => new Date(now()) };
}

export async function startServer({ port, trustedProxies, requestsPerWindow, ...options }) {
  const parts = createParts(options);
  const { db, background, logger, timing } = parts;

  let http;
  try {
    await migrate(db);
    http = await listen(createApp(parts, { trustedProxies, requestsPerWindow }), port);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  startWorker(parts);
  background.repeat(() => keepHouse(parts), timing.housekeepingIntervalMs);
  logger.info({ port: http.port }, 'listening');

  async function stop() {
    logger.info('stopping');
    await http.close();
    await background.stop();
    await db.destroy();
  }
  let stopped;
  return { url: `http://127.0.0.1:${http.port}`, db, close: () => (stopped ??= stop()) };
}

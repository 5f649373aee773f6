// One instance of the server, short of its port: the app and the background work, built from the parts handed in.
import { createApp } from './app.js';
import { createBackground } from './background.js';
import { systemClock } from './clock.js';
import { createImportLine } from './delivery/import.js';
import { startWorker } from './delivery/worker.js';
import { keepHouse } from './operations/housekeeping.js';
import { createSchoolSystem } from './school-system/client.js';
import { createReferenceCopies } from './school-system/referenceCopies.js';
import { TIMING } from './settings.js';
import { createPageReader } from './sync/pages.js';

/** `exchange` carries one call to the school system: see school-system/transport.js. */
export function createInstance({ db, exchange, logger, clock = systemClock, now = Date.now, ...options }) {
  const timing = { ...TIMING, ...options.timing };
  const background = createBackground(logger, clock);
  const school = createSchoolSystem({
    exchange,
    clock,
    timeoutMs: timing.callTimeoutMs,
    stopSignal: background.signal,
  });
  const parts = { db, school, background, logger, timing, clock, ownLeases: new Map() };
  parts.now = () => new Date(now());
  parts.references = createReferenceCopies(parts);
  parts.importLine = createImportLine();
  parts.readPage = createPageReader(db);

  return {
    app: createApp(parts, options),
    start() {
      startWorker(parts);
      background.repeat(() => keepHouse(parts), timing.housekeepingIntervalMs);
    },
    stop: background.stop,
  };
}

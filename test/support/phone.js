// A phone with no screen: the app's real session, engine and database code on real SQLite.
// On the test clock nothing runs by itself: the sync after a save, retries and time-outs wait for
// `phone.clock.advance(ms)`. Hand in `systemClock` for a phone that behaves as the app does.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PASSWORD } from '../../dev/sample/index.js';
import { saveEdits } from '../../mobile/src/db/edits.js';
import { readConflicts, readLog } from '../../mobile/src/db/log.js';
import { readEntries, readEntry } from '../../mobile/src/db/records.js';
import { readUnsentGroups } from '../../mobile/src/db/unsent.js';
import { createSession } from '../../mobile/src/sync/session.js';
import { createTestClock } from './clock.js';
import { createNetwork } from './network.js';
import { openSqlite } from './sqlite.js';

function memoryVault() {
  let kept = null;
  return {
    read: async () => kept,
    write: async (text) => void (kept = text),
    clear: async () => void (kept = null),
  };
}

function memorySettings(items) {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** With `inMemory` the database is quicker, and outlives a restart without being closed. `sqlite` hands one in. */
export async function createPhone({
  serverUrl,
  fetch = globalThis.fetch,
  clock = createTestClock(),
  newId = randomUUID,
  sqlite,
  inMemory = Boolean(sqlite),
}) {
  const folder = inMemory ? null : mkdtempSync(join(tmpdir(), 'caderneta-phone-'));
  const network = createNetwork(fetch);

  async function start() {
    phone.session = createSession(phone.device, { clock });
    await phone.session.start();
    await phone.idle();
  }

  async function stop() {
    await phone.session.close();
    if (folder) await phone.sqlite.closeAsync();
  }

  const phone = {
    clock,
    network,
    sqlite,
    file: folder ? join(folder, 'caderneta.db') : ':memory:',
    settings: new Map(),
    crashes: [],
    filesCleared: 0,

    get store() {
      return phone.session.getState().store;
    },
    get engine() {
      return phone.session.getState().sync;
    },

    /** These resolve to the sync state once no sync is running. */
    async idle() {
      await phone.engine?.idle();
      return phone.engine?.getState();
    },
    signIn: (username = 'ana', password = PASSWORD) =>
      phone.session.signIn(username, password).then(phone.idle),
    sync: (trigger = 'manual') => phone.engine.run(trigger).then(phone.idle),
    goOnline: () => (network.setOnline(true), phone.idle()),
    goOffline: () => network.setOnline(false),

    /** Takes `basedOn` now, as a form does when it loads. `save(...records)` takes them in the same order. */
    async openForm(...refs) {
      const entries = await Promise.all(refs.map(phone.entry));
      let basedOn = entries.map((entry) => entry?.basedOn ?? []);
      async function save(...records) {
        const edits = records.map((record, index) => ({ ...record, basedOn: basedOn[index] }));
        basedOn = await saveEdits(phone.store, edits);
        return basedOn;
      }
      return { entries, save };
    },
    /** Opens a form on each `{ classId, kind, key, data }` and saves them together. */
    save: async (...records) => (await phone.openForm(...records)).save(...records),

    entry: ({ classId, kind, key }) => readEntry(phone.store, classId, kind, key),
    entries: (classId, kind, range) => readEntries(phone.store, classId, kind, range),
    unsent: () => readUnsentGroups(phone.store),
    conflicts: () => readConflicts(phone.store),
    log: () => readLog(phone.store),

    /** `meanwhile` runs while the app is closed. */
    async restart(meanwhile) {
      await stop();
      await meanwhile?.();
      await start();
    },

    async close() {
      await stop();
      if (folder) rmSync(folder, { recursive: true });
      else await phone.sqlite.closeAsync();
    },
  };

  phone.device = {
    serverUrl,
    fetch: network.fetch,
    openDatabase: async () =>
      (phone.sqlite = phone.sqlite?.raw.isOpen ? phone.sqlite : openSqlite(phone.file)),
    vault: memoryVault(),
    settings: memorySettings(phone.settings),
    newId,
    network,
    files: { clear: async () => void (phone.filesCleared += 1) },
    crashes: { report: (error) => phone.crashes.push(error) },
  };

  await start();
  return phone;
}

// All that runs while one teacher is signed in: her store, her sync, and the watch on the network.
import { createStore } from '../db/store.js';
import { readSyncMarks } from '../db/teachers.js';
import { createSync } from './engine.js';

export const lastSyncKey = (teacherId) => `lastSyncAt:${teacherId}`;

export async function openWorkspace({ device, database, api, clock, report }, teacherId, token) {
  const store = createStore(database, teacherId, { newId: () => device.newId(), now: clock.now, report });
  const key = lastSyncKey(teacherId);
  const [{ ready }, lastSyncAt] = await Promise.all([
    readSyncMarks(store),
    device.settings.getItem(key).catch(report),
  ]);
  const onSynced = (at) => device.settings.setItem(key, at).catch(report);
  const marks = { ready, lastSyncAt: lastSyncAt ?? null };
  const sync = createSync({ store, api, token, clock, report, marks, onSynced });

  // The first report only tells how things stand, and must not cut the sync that runs on opening.
  let wasOffline = false;
  const unsubscribe = device.network.subscribe((online) => {
    if (online && wasOffline) sync.run('reconnect');
    wasOffline = !online;
    sync.setOnline(online);
  });

  async function close() {
    unsubscribe();
    const stopped = sync.stop();
    store.close();
    await stopped;
  }

  return { store, sync, close };
}

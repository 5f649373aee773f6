// What a change in the store does to the reads of the screen on top, and of a screen under it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { QueryObserver } from '@tanstack/react-query';
import { createListeners } from '../db/listeners.js';
import { createReadCache, followStore, handOver } from './readCache.js';

async function twoScreens(t) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const cache = createReadCache({ report: assert.fail });
  const store = createListeners(assert.fail);
  const stop = followStore(cache, store);
  const database = { version: 1 };
  const [covered, top] = ['covered', 'top'].map((name) => {
    const options = { queryKey: ['teacher', name], queryFn: () => database.version };
    const screen = new QueryObserver(cache, {
      ...options,
      meta: { topics: ['lesson', 'drafts'], screen: name },
    });
    screen.subscribe(() => undefined);
    return screen;
  });
  await settled();
  covered.setOptions({ ...covered.options, enabled: false });

  async function shownAfter(ms) {
    t.mock.timers.tick(ms);
    await settled();
    return { top: top.getCurrentResult().data, covered: covered.getCurrentResult().data };
  }
  function change(topic) {
    database.version += 1;
    store.notify({ topics: [topic], classIds: ['c1'] });
  }
  return { cache, database, stop, change, shownAfter };
}

test('after a save the screen on top is read first, and a covered one before she goes back', async (t) => {
  const { change, shownAfter } = await twoScreens(t);
  change('lesson');
  assert.deepEqual(await shownAfter(0), { top: 2, covered: 1 });
  assert.deepEqual(await shownAfter(1000), { top: 2, covered: 2 });
});

test('typing in a form reads no covered screen', async (t) => {
  const { change, shownAfter } = await twoScreens(t);
  change('drafts');
  assert.deepEqual(await shownAfter(1000), { top: 2, covered: 1 });
});

test('nothing of hers is read back into the cache after she signs out', async (t) => {
  const { cache, stop, change, shownAfter } = await twoScreens(t);
  change('lesson');
  stop();
  await shownAfter(1000);
  assert.deepEqual(cache.getQueriesData({}), []);
});

const BACK = { from: 'top', to: ['covered'] };

test('a saved form goes back once, when the screen below has her change', async (t) => {
  const { cache, change } = await twoScreens(t);
  const shownOnReturn = [];
  const go = () => shownOnReturn.push(cache.getQueryData(['teacher', 'covered']));
  change('lesson');
  await Promise.all([handOver(cache, BACK, go), handOver(cache, BACK, go)]);
  assert.deepEqual(shownOnReturn, [2]);
});

test('a busy database keeps a saved form open for half a second at most', async (t) => {
  const { cache, database, change, shownAfter } = await twoScreens(t);
  const go = t.mock.fn();
  change('lesson');
  database.version = new Promise(() => {});
  handOver(cache, BACK, go);
  await shownAfter(499);
  assert.equal(go.mock.callCount(), 0);
  await shownAfter(1);
  assert.equal(go.mock.callCount(), 1);
});

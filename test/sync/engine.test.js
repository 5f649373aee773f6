// When the engine syncs, and what each sync costs.
import assert from 'node:assert/strict';
import { addDays, LIMITS, localDate } from '@caderneta/core';
import { assessmentId, assessmentRecord, resultRecord } from '../../dev/sample/index.js';
import { TIME_OUTS } from '../../mobile/src/api.js';
import { readClassroom } from '../../mobile/src/db/reference.js';
import { AFTER_SAVE_MS } from '../../mobile/src/sync/engine.js';
import { assertShown, IMPATIENT, lesson, scenario, syncUntil, until } from './scene.js';

const mine = lesson('Bioma Pampa');
const never = () => new Promise(() => {});

/** Lets the server's reply through `change` on its way to the phone. */
const alterReply = (phone, change, scope) =>
  phone.network.intercept(async ({ send }) => {
    const response = await send();
    return Response.json(change(await response.json()), { headers: { ETag: response.headers.get('ETag') } });
  }, scope);

scenario('an everyday sync is one HTTP request', { world: { classes: 14, lessons: 2 } }, async (scene) => {
  const { phone, assertSynced } = scene;
  await phone.save(mine);
  phone.clock.advance(AFTER_SAVE_MS);
  await phone.idle();
  await assertSynced(phone, mine);
  await phone.restart();
  await phone.sync('foreground');

  assert.deepEqual(
    phone.network.requests.map(({ path, body }) => [path, body.changes.length, body.refresh]),
    [
      ['/sync/records', 1, undefined],
      ['/sync/records', 0, true],
      ['/sync/records', 0, true],
    ],
  );
  assert.deepEqual(phone.clock.waits(), []);
});

scenario('a first sync fetches the reference document once, on both sides', async ({ newPhone, school }) => {
  const phone = await newPhone(null);
  school.calls.length = 0;
  await phone.signIn('bruno');
  assert.equal(phone.network.requests.filter(({ path }) => path === '/sync/reference').length, 1);
  assert.equal(school.calls.filter(({ call, status }) => call === 'reference' && status === 200).length, 1);
});

scenario('a first sync asks for records and reference data at once', async ({ newPhone }) => {
  const phone = await newPhone(null);
  const held = ['/sync/records', '/sync/reference'].map((path) => phone.network.holdAnswer({ path }));
  const signingIn = phone.signIn();
  await Promise.all(held.map(({ reached }) => reached));
  for (const { release } of held) release();
  assert.equal((await signingIn).ready, true);
  assert.equal(phone.network.requests.length, 3);
});

scenario(
  'a sync that changes nothing tells no listener',
  { world: { lessons: 3 }, timing: IMPATIENT },
  async (scene) => {
    const { phone, school } = scene;
    school.down({ call: 'records' });
    await phone.save(mine);
    await syncUntil(phone, async () => (await phone.entry(mine)).queued);

    const heard = [];
    phone.store.subscribe((change) => heard.push(change));
    await phone.sync();
    assert.deepEqual(heard, []);
  },
);

scenario('triggers during a sync run exactly one more', async ({ phone }) => {
  const answer = phone.network.holdAnswer();
  const runs = [phone.sync('save')];
  await answer.reached;
  runs.push(phone.sync('manual'), phone.sync('foreground'), phone.sync('save'));
  answer.release();
  await Promise.all(runs);
  assert.deepEqual(
    phone.network.requests.map(({ body }) => body.refresh),
    [undefined, true],
  );
});

scenario(
  'a reconnect does not wait for a request on the dead connection',
  async ({ phone, assertSynced }) => {
    await phone.save(mine);
    phone.network.intercept(never);
    phone.sync('save');
    await until(() => phone.network.requests.length === 1);
    phone.goOffline();

    assert.equal((await phone.goOnline()).problem, null);
    assert.equal(phone.network.requests[0].init.signal.aborted, true);
    await assertSynced(phone, mine);
  },
);

scenario('failures back off, and take one line of the log', async ({ phone, assertSynced }) => {
  await phone.save(mine);
  phone.network.intercept(never);
  phone.sync('save');
  await until(() => phone.network.requests.length === 1);
  phone.clock.advance(TIME_OUTS.replyMs + 1000);
  assert.equal((await phone.idle()).problem, 'unreachable');

  phone.network.loseRequest({ times: 7 });
  const waits = [];
  while (phone.clock.waits().length > 0) {
    waits.push(...phone.clock.waits());
    phone.clock.advance(waits.at(-1));
    await phone.idle();
  }
  assert.deepEqual(waits, [1500, 3000, 6000, 12_000, 24_000, 48_000, 90_000, 90_000]);
  await assertSynced(phone, mine);
  assert.deepEqual(
    (await phone.log()).map(({ code, count }) => `${code} ${count}`),
    ['sent 1', 'unreachable 8', 'upToDate 1'],
  );
});

scenario('a change that gets no answer is tried again by itself', async ({ phone, assertSynced }) => {
  await phone.save(mine);
  alterReply(phone, (reply) => ({ ...reply, answers: [] }));
  await phone.sync('save');
  await assertShown(phone, mine, { syncState: 'pending' });

  phone.clock.advance(2000);
  await phone.idle();
  await assertSynced(phone, mine);
});

scenario(
  'a long time offline goes up in zipped batches within the limits',
  { world: { students: 50 } },
  async (scene) => {
    const { phone, school } = scene;
    const ids = Array.from({ length: 21 }, (_, n) => assessmentId(n + 1));
    const gradesOf = (id) =>
      Array.from({ length: 50 }, (_, n) =>
        resultRecord({ assessmentId: id, studentId: `s${n + 1}`, numeric: 7 }),
      );
    const bulky = (_, n) =>
      lesson('Aula', { date: addDays(localDate(), -n), attachment: '漢'.repeat(60_000) });
    const records = [
      ...ids.flatMap(gradesOf),
      ...Array.from({ length: 25 }, bulky),
      ...ids.map((id) => assessmentRecord({ id })),
    ];
    await phone.save(...records);
    await phone.sync();

    assert.deepEqual(await phone.unsent(), []);
    assert.equal(school.applied.length, records.length);
    for (const [index, { body, init }] of phone.network.requests.entries()) {
      assert.ok(body.changes.length <= LIMITS.changesPerRequest);
      assert.ok(Buffer.byteLength(JSON.stringify(body)) <= LIMITS.bodyBytes);
      assert.equal(init.headers['Content-Encoding'], 'gzip');
      assert.equal(body.refresh, index === 0 || undefined);
    }
  },
);

scenario('reference data is taken whole or not at all', async ({ phone, school }) => {
  const before = await readClassroom(phone.store, 'c1');
  school.updateRows('classes', { id: 'c1' }, { name: 'Turma 101 A' });
  alterReply(phone, (reference) => ({ ...reference, rules: [] }), { path: '/sync/reference' });
  assert.equal((await phone.sync()).problem, 'server');
  assert.deepEqual(await readClassroom(phone.store, 'c1'), before);
});

scenario(
  'a reset keeps the old records until its last page',
  { world: { lessons: 3 } },
  async ({ phone }) => {
    const entries = await phone.entries('c1', 'lesson');
    const page =
      ({ kind, key, data, updatedAt }, fields) =>
      (reply) => {
        const records = [{ kind, key, data, updatedAt, rev: 'restored' }];
        return { ...reply, classes: [{ classId: 'c1', records, cursor: key, ...fields }] };
      };
    const keys = async () => (await phone.entries('c1', 'lesson')).map(({ key }) => key);
    alterReply(phone, page(entries[0], { reset: true, more: true }));
    phone.network.loseRequest();
    await phone.sync();
    assert.equal((await keys()).length, 3);

    alterReply(phone, page(entries[2]));
    await phone.restart();
    assert.deepEqual(await keys(), [entries[0].key, entries[2].key]);
  },
);

scenario('a sync that gets through outweighs the phone saying that it is offline', async ({ phone }) => {
  phone.goOffline();
  assert.equal((await phone.sync()).online, false);
  await phone.goOnline();
  phone.engine.setOnline(false);
  assert.equal((await phone.sync()).online, true);
});

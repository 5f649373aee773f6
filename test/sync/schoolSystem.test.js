// A school system that refuses, hangs, forgets to answer or is edited by the office.
import assert from 'node:assert/strict';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { addDays, localDate } from '@caderneta/core';
import { readClasses, readClassroom } from '../../mobile/src/db/reference.js';
import {
  assertConflicts,
  assertRejected,
  assertShown,
  changesSent,
  IMPATIENT,
  lesson,
  saveAndQueue,
  scenario,
  settle,
  syncUntil,
  syncUntilShown,
  until,
} from './scene.js';

const mine = lesson('Verbos');
const office = lesson('Corrigido na secretaria');
const impatient = { timing: IMPATIENT };
const recorded = { timing: IMPATIENT, world: { records: [lesson('Antes')] } };

const periodIsClosed = async (phone) => (await readClassroom(phone.store, 'c1')).periods[0].closed;

scenario('refuses at once', async ({ phone, school, assertSynced }) => {
  const relent = school.refuse(mine, 'period closed');
  await phone.save(mine);
  await phone.sync('save');
  await assertRejected(phone, mine, 'refused');
  assert.equal((await phone.entry(mine)).rejection.reason, 'period closed');
  const [line] = await phone.log();
  assert.deepEqual([line.outcome, line.key, line.reason], ['rejected', mine.key, 'period closed']);
  assert.equal(school.record(mine), null);

  relent();
  await phone.sync();
  assert.equal(changesSent(phone).length, 1);
  await phone.save(mine);
  await assertShown(phone, mine, { syncState: 'pending', rejection: null });
  await phone.sync('save');
  await assertSynced(phone, mine);
});

scenario('refuses hours later', impatient, async ({ phone, school, serverClock }) => {
  school.down();
  await saveAndQueue(phone, mine);
  phone.goOffline();

  serverClock.aheadMs = 5 * 3_600_000;
  school.refuse(mine, 'diário bloqueado');
  school.up();
  await until(() => school.calls.some(({ call, status }) => call === 'records' && status === 200));

  await phone.goOnline();
  await settle(phone);
  await assertShown(phone, mine, { syncState: 'rejected', queued: false });
  assert.equal((await phone.entry(mine)).rejection.reason, 'diário bloqueado');
  assert.equal(school.record(mine), null);
});

scenario('applies, then times out', { timing: { ...IMPATIENT, callTimeoutMs: 1500 } }, async (scene) => {
  const { phone, school, assertSynced, writesTo } = scene;
  school.hang({ call: 'records', applied: true, times: 1 });
  await phone.save(mine);
  await settle(phone);

  assert.ok(school.calls.filter(({ call }) => call === 'records').length > 1);
  await assertSynced(phone, mine);
  await assertConflicts(phone);
  assert.deepEqual(writesTo(mine), [mine.data]);
});

scenario('server dies before the verdict', async ({ phone, school, stack, assertSynced, writesTo, t }) => {
  await stack.server.close();
  const options = {
    databaseUrl: stack.databaseUrl,
    schoolSystemUrl: school.url,
    schoolSystemKey: school.key,
    port: Number(new URL(stack.server.url).port),
    timing: { callTimeoutMs: 1000, leaseMs: 1500 },
  };
  const doomed = fork(new URL('serverProcess.js', import.meta.url), [JSON.stringify(options)], {
    execArgv: [],
  });
  t.after(() => doomed.kill('SIGKILL'));
  await once(doomed, 'message');

  const call = school.hold({ applied: true });
  const [basedOn] = await phone.save(mine);
  const syncing = phone.sync('save');
  await call.reached;
  doomed.kill('SIGKILL');
  await Promise.all([once(doomed, 'exit'), syncing]);
  call.release();
  await assertShown(phone, mine, { syncState: 'pending' });

  await stack.restartServer();
  await settle(phone);
  await assertSynced(phone, mine);
  await assertShown(phone, mine, { basedOn });
  assert.deepEqual(writesTo(mine), [mine.data]);
});

scenario('request races the worker', impatient, async ({ phone, school, stack, assertSynced, writesTo }) => {
  await stack.addServer();
  school.down({ call: 'records' });
  await saveAndQueue(phone, mine);
  const workersCall = school.hold();
  school.up();
  await workersCall.reached;

  school.calls.length = 0;
  await phone.sync();
  await assertShown(phone, mine, { queued: true });
  workersCall.release();
  await settle(phone);

  assert.ok(school.calls.every(({ call }) => call !== 'records'));
  await assertSynced(phone, mine);
  assert.deepEqual(writesTo(mine), [mine.data]);
});

scenario(
  'office edit while a change is queued',
  recorded,
  async ({ phone, school, assertSynced, writesTo }) => {
    school.down();
    await saveAndQueue(phone, mine);
    school.officeEdit(office);
    school.up();
    await settle(phone);

    await assertSynced(phone, office);
    await assertConflicts(phone, [mine, office]);
    assert.deepEqual(writesTo(mine), [office.data]);
  },
);

scenario('our own write comes back in an import', async ({ phone, school, assertSynced }) => {
  const form = await phone.openForm(mine);
  const [basedOn] = await form.save(mine);
  await phone.sync('save');
  // Written after hers, so that its arrival shows that the import has passed her write.
  const marker = lesson('Da secretaria', { slot: 2 });
  school.officeEdit(marker);
  await syncUntilShown(phone, marker);
  await assertShown(phone, mine, { basedOn });

  const next = lesson('Verbos irregulares');
  await form.save(next);
  await phone.sync('save');
  await assertSynced(phone, next);
  await assertConflicts(phone);
});

scenario('period closed while offline', async ({ phone, school }) => {
  phone.goOffline();
  await phone.save(mine);
  school.closePeriod('c1', 'p1');
  await phone.goOnline();

  await assertRejected(phone, mine, 'periodClosed');
  assert.equal(await periodIsClosed(phone), true);
  assert.equal(school.record(mine), null);
});

scenario('applied, reply lost, then the period closes', impatient, async (scene) => {
  const { phone, school, assertSynced, writesTo } = scene;
  school.loseReply();
  school.down({ call: 'records' });
  await saveAndQueue(phone, mine);
  await until(() => school.record(mine));
  school.closePeriod('c1', 'p1');
  await syncUntil(phone, () => periodIsClosed(phone));

  school.up();
  await settle(phone);
  await assertSynced(phone, mine);
  assert.deepEqual(writesTo(mine), [mine.data]);
});

scenario('two edits in one sync against an office edit', recorded, async (scene) => {
  const { phone, school, assertSynced, writesTo } = scene;
  const later = lesson('Verbos e pronomes');
  // A phone holds one edit for a record, so two meet in one delivery only by way of the server's queue.
  school.down();
  await saveAndQueue(phone, mine);
  await saveAndQueue(phone, later);
  school.officeEdit(office);
  school.up();
  await settle(phone);

  await assertSynced(phone, office);
  await assertConflicts(phone, [later, office]);
  assert.deepEqual(writesTo(mine), [office.data]);
});

scenario('one record always answers 500', impatient, async ({ phone, school, assertSynced }) => {
  const others = [-1, -2].map((days) => lesson('Outra', { date: addDays(localDate(), days) }));
  const mend = school.breakRecord(mine);
  await phone.save(others[0], mine, others[1]);
  await syncUntil(phone, async () => (await phone.unsent()).length === 1);
  await assertSynced(phone, ...others);
  await assertShown(phone, mine, { syncState: 'pending', queued: true });

  mend();
  await settle(phone);
  await assertSynced(phone, mine);
});

scenario(
  'outage is not unassignment',
  { ...recorded, timing: { ...IMPATIENT, cacheAgeMs: 1 } },
  async (scene) => {
    const { phone, school, assertSynced } = scene;
    const before = await readClassroom(phone.store, 'c1');
    const today = lesson('Durante a queda', { slot: 2 });
    school.down();
    await saveAndQueue(phone, today);
    await phone.restart();

    assert.deepEqual(await readClassroom(phone.store, 'c1'), before);
    await assertSynced(phone, lesson('Antes'));
    assert.equal((await phone.unsent())[0].unassigned, false);
    await assert.rejects(phone.signIn(), { code: 'schoolUnreachable' });

    school.up();
    await settle(phone);
    await assertSynced(phone, today);
  },
);

scenario('garbage reply', impatient, async ({ phone, school, assertSynced, writesTo }) => {
  await phone.save(mine);
  for (const body of ['<html>Em manutenção</html>', {}, { outcomes: [] }, { outcomes: [{ status: 'ok' }] }]) {
    // It is down between one kind of garbage and the next, so that no call slips through.
    const end = school.garbage({ body });
    school.up();
    school.calls.length = 0;
    await syncUntil(phone, () => school.calls.some(({ call }) => call === 'records'));
    await assertShown(phone, mine, { syncState: 'pending' });
    assert.equal((await readClasses(phone.store)).length, 1);
    school.down();
    end();
  }

  school.up();
  await settle(phone);
  await assertSynced(phone, mine);
  assert.deepEqual(writesTo(mine), [mine.data]);
});

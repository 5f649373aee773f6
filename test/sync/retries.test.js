// Requests and answers that are lost, late or repeated.
import assert from 'node:assert/strict';
import { addDays, localDate } from '@caderneta/core';
import { resendEdits } from '../../mobile/src/db/edits.js';
import { assertConflicts, assertRejected, assertShown, changesSent, lesson, scenario } from './scene.js';

const first = lesson('Frações');
const second = lesson('Frações e decimais');

scenario('answer lost, sent again', async ({ phone, school, assertSynced, writesTo }) => {
  await phone.save(first);
  phone.network.loseAnswer();
  assert.equal((await phone.sync()).problem, 'unreachable');
  await assertShown(phone, first, { syncState: 'pending' });
  assert.equal((await phone.log())[0].outcome, 'failed');

  assert.equal((await phone.sync()).problem, null);
  const [once, again] = changesSent(phone);
  assert.deepEqual(again, once);
  await assertSynced(phone, first);
  await assertShown(phone, first, { basedOn: [once.changeId], remoteId: school.record(first).remoteId });
  assert.deepEqual(writesTo(first), [first.data]);
});

scenario('answer lost, then edited', async ({ phone, assertSynced, writesTo }) => {
  await phone.save(first);
  phone.network.loseAnswer();
  await phone.sync();
  await phone.save(second);
  await phone.sync();

  await assertSynced(phone, second);
  await assertConflicts(phone);
  assert.deepEqual(writesTo(first), [first.data, second.data]);
});

scenario('edited during a push', async ({ phone, assertSynced, writesTo }) => {
  await phone.save(first);
  const answer = phone.network.holdAnswer();
  const syncing = phone.sync();
  await answer.reached;
  await phone.save(second);

  const nextAnswer = phone.network.holdAnswer();
  answer.release();
  await nextAnswer.reached;
  await assertShown(phone, second, { syncState: 'pending' });

  nextAnswer.release();
  await syncing;
  await assertSynced(phone, second);
  await assertConflicts(phone);
  assert.deepEqual(writesTo(first), [first.data, second.data]);
});

scenario('old request arrives after a newer one', async ({ phone, assertSynced, writesTo }) => {
  await phone.save(first);
  const old = phone.network.delayRequest();
  await phone.sync();
  await phone.save(second);
  await phone.sync();

  const { answers } = await old.deliver();
  assert.equal(answers[0].status, 'conflict');
  await phone.sync();
  await assertSynced(phone, second);
  await assertConflicts(phone);
  assert.deepEqual(writesTo(first), [second.data]);
});

scenario('change id reused', async ({ phone, assertSynced, writesTo, t }) => {
  const [[changeId]] = await phone.save(first);
  await phone.sync();
  t.mock.method(phone.device, 'newId', () => changeId, { times: 1 });
  await phone.save(second);
  await phone.sync();
  await assertRejected(phone, second, 'changeIdReused');
  assert.deepEqual(writesTo(first), [first.data]);

  await resendEdits(phone.store, [second]);
  await phone.sync();
  await assertSynced(phone, second);
});

scenario('one bad item in a batch', async ({ phone, school, assertSynced }) => {
  const bad = lesson('Marca estranha', { slot: 2, marks: { s1: 'asleep' } });
  const after = lesson('Ontem', { date: addDays(localDate(), -1) });
  for (const record of [first, bad, after]) await phone.save(record);
  await phone.sync();

  assert.equal(phone.network.requests.length, 1);
  await assertSynced(phone, first, after);
  await assertRejected(phone, bad, 'invalid');
  assert.equal(school.record(bad), null);
});

// A phone that is ahead of a restored backup: it must neither go back in time nor conflict with what it has seen.
import assert from 'node:assert/strict';
import { resendEdits } from '../../mobile/src/db/edits.js';
import { signIn } from '../server/support/client.js';
import { takeBackup } from './backup.js';
import {
  assertConflicts,
  assertShown,
  changesSent,
  lesson,
  scenario,
  settle,
  syncUntilShown,
} from './scene.js';

const inBothSlots = (content) => [1, 2].map((slot) => lesson(content, { slot }));
const recorded = { world: { records: inBothSlots('No backup') } };

async function saveAfterBackup({ phone, stack }) {
  const restore = await takeBackup(stack);
  await phone.save(...inBothSlots('Depois do backup'));
  await settle(phone);
  return restore;
}

scenario('backup restored under an unsent edit and an open form', recorded, async (scene) => {
  const { phone, assertSynced, writesTo } = scene;
  const restore = await saveAfterBackup(scene);
  const [unsent, typed] = inBothSlots('Revista');
  await phone.save(unsent);
  const form = await phone.openForm(typed);

  await restore();
  await settle(phone);
  await form.save(typed);
  await settle(phone);
  await assertSynced(phone, unsent, typed);
  await assertConflicts(phone);
  assert.deepEqual([writesTo(unsent).length, writesTo(typed).length], [2, 2]);
});

scenario('backup restored, and the office has changed what she edited', recorded, async (scene) => {
  const { phone, school, assertSynced } = scene;
  const restore = await saveAfterBackup(scene);
  await phone.save(lesson('Revista'));
  school.officeEdit(lesson('Da secretaria'));

  await restore();
  await settle(phone);
  await assertSynced(phone, lesson('Da secretaria'));
  await assertConflicts(phone, [lesson('Revista'), lesson('Da secretaria')]);
});

scenario('backup restored during an outage', recorded, async (scene) => {
  const { phone, school } = scene;
  const restore = await saveAfterBackup(scene);
  school.down();
  await restore();
  await phone.sync();
  await assertShown(phone, lesson('Depois do backup'), { syncState: 'synced' });

  school.officeEdit(lesson('Da secretaria'));
  school.up();
  await syncUntilShown(phone, lesson('Da secretaria'));
});

scenario('backup lacks an office edit that she has seen, and the import fails', async (scene) => {
  const { phone, school, stack, assertSynced } = scene;
  const restore = await takeBackup(stack);
  school.officeEdit(lesson('Da secretaria'));
  await syncUntilShown(phone, lesson('Da secretaria'));
  await phone.save(lesson('Revista'));

  school.down({ call: 'changes' });
  await restore();
  await phone.sync();
  await assertSynced(phone, lesson('Revista'));
  await assertConflicts(phone);
});

const [unanswered, revised] = [lesson('Sem resposta'), lesson('Revista')];

async function loseAnswerThenEdit({ phone, stack }) {
  const restore = await takeBackup(stack);
  await phone.save(unanswered);
  phone.network.loseAnswer();
  await phone.sync();
  await phone.save(lesson('Quase'));
  await phone.save(revised);
  return restore;
}

scenario('answer lost, then edited, then backup restored', async (scene) => {
  const { phone, assertSynced, writesTo } = scene;
  const restore = await loseAnswerThenEdit(scene);
  await restore();
  await settle(phone);
  await assertConflicts(phone);
  await assertSynced(phone, revised);
  assert.deepEqual(writesTo(revised), [unanswered.data, revised.data]);
  assert.deepEqual(phone.sqlite.raw.all('SELECT * FROM replaced_edits'), []);
});

scenario('answer lost, then edited, then backup restored while the import fails', async (scene) => {
  const { phone, school, assertSynced } = scene;
  const restore = await loseAnswerThenEdit(scene);
  school.down({ call: 'changes' });
  await restore();
  await phone.sync();
  school.up();
  await settle(phone);
  await assertConflicts(phone);
  await assertSynced(phone, revised);
});

scenario('with no restore, the office wins even with what she had typed before', async (scene) => {
  const { phone, school, assertSynced } = scene;
  await phone.save(unanswered);
  await phone.save(revised);
  school.officeEdit(unanswered);
  await settle(phone);
  await assertSynced(phone, unanswered);
  await assertConflicts(phone, [revised, unanswered]);
});

scenario('backup lacks a rejection, and the old request arrives before "send again"', async (scene) => {
  const { phone, school, stack, assertSynced, writesTo } = scene;
  const lateRequest = await signIn(stack.server);
  const restore = await takeBackup(stack);
  const relent = school.refuse(revised);
  await phone.save(revised);
  await settle(phone);
  relent();

  await restore();
  await resendEdits(phone.store, [revised]);
  await lateRequest.push(changesSent(phone)[0]);
  await settle(phone);
  await assertSynced(phone, revised);
  await assertConflicts(phone);
  assert.deepEqual(writesTo(revised), [revised.data, revised.data]);
});

scenario('backup restored, and an old request brings back the rev that her edit lost for', async (scene) => {
  const { phone, stack, assertSynced } = scene;
  const lateRequest = await signIn(stack.server);
  const restore = await loseAnswerThenEdit(scene);
  await restore();
  phone.network.loseAnswer();
  await phone.sync();
  await lateRequest.push(changesSent(phone)[0]);
  await settle(phone);
  await assertConflicts(phone);
  await assertSynced(phone, revised);
});

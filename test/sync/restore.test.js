// A phone that is ahead of a restored backup: it must neither go back in time nor conflict with what it has seen.
import assert from 'node:assert/strict';
import { takeBackup } from './backup.js';
import { assertConflicts, assertShown, lesson, scenario, settle, syncUntilShown } from './scene.js';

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

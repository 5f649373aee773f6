// A deletion is a record like any other, and an assessment and its results depend on each other.
import assert from 'node:assert/strict';
import { assessmentRecord, resultRecord } from '../../dev/sample/index.js';
import { discardEdits, resendEdits, saveEdits } from '../../mobile/src/db/edits.js';
import { removalOf } from '../../mobile/src/db/records.js';
import { assertConflicts, assertRejected, changesSent, deleted, scenario } from './scene.js';

const assessment = assessmentRecord();
const grade = resultRecord({ numeric: 8 });
const graded = { world: { records: [assessment, grade] } };

scenario(
  'result cleared, then assessment deleted, offline',
  graded,
  async ({ phone, newPhone, assertSynced }) => {
    const other = await newPhone('bruno');
    phone.goOffline();
    // Edited first, so that the order of saving alone would send the assessment ahead of its result.
    await phone.save(assessmentRecord({ title: 'Prova adiada' }));
    await phone.save(deleted(grade));
    await phone.save(deleted(assessment));
    await phone.goOnline();

    assert.deepEqual(
      changesSent(phone).map(({ kind }) => kind),
      ['result', 'assessment'],
    );
    await other.sync();
    for (const each of [phone, other]) await assertSynced(each, deleted(grade), deleted(assessment));
  },
);

scenario(
  "deletion against another phone's new result",
  { world: { records: [assessment] } },
  async (scene) => {
    const { phone, newPhone, assertSynced } = scene;
    const other = await newPhone('bruno');
    await phone.save(deleted(assessment));
    await other.save(grade);
    await other.sync();
    await phone.sync();
    await assertRejected(phone, assessment, 'assessmentHasResults');

    await discardEdits(phone.store, [assessment]);
    await assertSynced(phone, assessment, grade);
  },
);

scenario("creation's answer lost, then deleted", async ({ phone, assertSynced, writesTo }) => {
  await phone.save(assessment);
  phone.network.loseAnswer();
  await phone.sync();
  await phone.save(deleted(assessment));
  await phone.sync();

  await assertSynced(phone, deleted(assessment));
  await assertConflicts(phone);
  assert.deepEqual(writesTo(assessment), [assessment.data, null]);
});

scenario('created, graded, cleared and deleted before any sync', async ({ phone, school, assertSynced }) => {
  for (const record of [assessment, grade, deleted(grade), deleted(assessment)]) await phone.save(record);
  await phone.sync();
  assert.deepEqual(await phone.unsent(), []);
  assert.ok(school.records('c1').every(({ data }) => data === null));

  await phone.save(assessment, grade);
  await phone.sync();
  await assertSynced(phone, assessment, grade);
});

scenario('cleared result entered again', graded, async ({ phone, newPhone, assertSynced, writesTo }) => {
  await phone.save(deleted(grade));
  await phone.sync();

  const fresh = await newPhone();
  const again = resultRecord({ numeric: 0 });
  await fresh.save(again);
  await fresh.sync();
  await phone.sync();
  for (const each of [fresh, phone]) await assertSynced(each, again);
  await assertConflicts(fresh);
  assert.deepEqual(writesTo(grade), [null, again.data]);
});

scenario('assessment rejected with results waiting', async ({ phone, school, assertSynced }) => {
  const grades = [grade, resultRecord({ studentId: 's2', numeric: 5.5 })];
  const relent = school.refuse({ kind: 'assessment' }, 'too many assessments');
  await phone.save(assessment);
  await phone.save(...grades);
  await phone.sync();
  await assertRejected(phone, assessment, 'refused');
  for (const each of grades) await assertRejected(phone, each, 'assessmentMissing');
  assert.deepEqual(school.applied, []);

  relent();
  await resendEdits(phone.store, [...grades, assessment]);
  await phone.sync('save');
  await assertSynced(phone, assessment, ...grades);
});

scenario('rejected results cleared, where the school system gives no ids', graded, async (scene) => {
  const { phone, school, assertSynced, writesTo } = scene;
  phone.sqlite.raw.run('UPDATE records SET remote_id = NULL');
  const [changed, added] = [resultRecord({ numeric: 9 }), resultRecord({ studentId: 's2', numeric: 5 })];
  const relent = school.refuse({ kind: 'result' });
  await phone.save(changed, added);
  await phone.sync();
  relent();

  for (const record of [changed, added]) {
    const { edits, discard } = removalOf(await phone.entry(record));
    await saveEdits(phone.store, edits, { discard });
  }
  await phone.sync('save');
  await assertSynced(phone, deleted(grade));
  assert.deepEqual([await phone.entry(added), writesTo(added)], [null, []]);
});

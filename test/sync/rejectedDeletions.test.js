// A deletion that is rejected leaves the record in the school system, so it counts in every figure again.
import assert from 'node:assert/strict';
import { addDays, attendanceOf, localDate } from '@caderneta/core';
import { read, utils } from 'xlsx';
import { assessmentRecord, marksFor, periodResultRecord } from '../../dev/sample/index.js';
import { formFor, savePlan } from '../../mobile/src/attendance/form.js';
import { discardEdits, resendEdits } from '../../mobile/src/db/edits.js';
import { readClassroom } from '../../mobile/src/db/reference.js';
import { TEXTS } from '../../mobile/src/i18n/index.js';
import { readRecords } from '../../mobile/src/reports/records.js';
import { exportReport, spreadsheetFile } from '../../mobile/src/reports/spreadsheet.js';
import { readStudentRecords } from '../../mobile/src/students/records.js';
import { readDay } from '../../mobile/src/today/readDay.js';
import { readToDo } from '../../mobile/src/todo/readToDo.js';
import { grade, shownOn, take } from '../periods/screen.js';
import { assertConflicts, assertRejected, deleted, lesson, scenario } from './scene.js';

const today = localDate();
const date = addDays(today, -1);
const missed = lesson('Frações', { date, marks: marksFor(3, { s1: 'absent' }) });
const attended = { world: { records: [missed, lesson('Frações', { date, slot: 2 })] } };
const graded = { world: { students: ['Alice'], assessments: [{ grades: [4] }, { grades: [8] }] } };
const [assessment, four] = [assessmentRecord(), grade(1, 's1', { numeric: 4 })];

async function deleteInVain({ phone, school }, ...records) {
  const relent = school.refuse(records[0], 'locked by the office');
  await phone.save(...records.map(deleted));
  await phone.sync();
  relent();
}

async function exported({ store }) {
  const classroom = await readClassroom(store, 'c1');
  const report = exportReport(classroom, await readRecords(store, 'c1'), classroom.periods[0]);
  const { bytes } = await spreadsheetFile(TEXTS.pt, report, today);
  return utils.sheet_to_json(Object.values(read(bytes).Sheets)[0], { header: 1 })[1];
}

scenario('deletion of an assessment and its grade rejected, then sent again', graded, async (scene) => {
  const { phone, assertSynced } = scene;
  await deleteInVain(scene, four, assessment);
  await assertRejected(phone, assessment, 'assessmentHasResults');
  const { reason, deletion } = (await phone.entry(four)).rejection;
  assert.deepEqual([reason, deletion], ['locked by the office', true]);
  assert.deepEqual(await shownOn(phone), ['6 draft']);
  assert.deepEqual(await exported(phone), ['Alice', 4, 8]);

  await resendEdits(phone.store, await Promise.all([four, assessment].map(phone.entry)));
  assert.deepEqual(await shownOn(phone), ['8 draft']);
  await phone.sync('save');
  await assertSynced(phone, deleted(four), deleted(assessment));
  assert.deepEqual(await exported(phone), ['Alice', 8]);
});

scenario('deletion of a lesson rejected, then discarded', attended, async (scene) => {
  const { phone, assertSynced } = scene;
  const { store } = phone;
  await deleteInVain(scene, missed);
  await assertRejected(phone, missed, 'refused');

  const classroom = await readClassroom(store, 'c1');
  for (const { lessons } of [await readRecords(store, 'c1'), await readStudentRecords(store, 'c1', 's1')]) {
    assert.equal(attendanceOf(classroom.rule, classroom.students[0], lessons).percent, 50);
  }
  const [{ unrecorded, rejected }] = (await readDay(store, date)).visits;
  assert.deepEqual([unrecorded, rejected], [[], true]);
  const { items } = (await readToDo(store, today)).groups.find(({ kind }) => kind === 'rollCall');
  assert.equal(items[0].date, addDays(date, -1));

  const entries = [await phone.entry(missed)];
  assert.deepEqual(savePlan(classroom, formFor(classroom.students, date, [1], entries), entries).edits, []);
  await discardEdits(store, entries);
  await assertSynced(phone, missed);
});

scenario('deletion of an accepted period result rejected', graded, async (scene) => {
  const { phone } = scene;
  await take(phone, 'submit');
  await phone.sync();
  await deleteInVain(scene, periodResultRecord());
  assert.equal((await phone.unsent())[0].state, 'rejected');
  assert.deepEqual(await shownOn(phone), ['6 accepted']);
  assert.deepEqual(await phone.store.all('SELECT state FROM period_results WHERE teacher_id = $teacher'), [
    { state: 'accepted' },
  ]);
});

scenario('deletion rejected, and the office edits the record before she does', attended, async (scene) => {
  const { phone, school, assertSynced } = scene;
  const [theirs, mine] = ['Da secretaria', 'Revista'].map((content) => lesson(content, { date }));
  await deleteInVain(scene, missed);
  school.officeEdit(theirs);
  await phone.sync();
  await assertRejected(phone, theirs, 'refused');

  await phone.save(mine);
  await phone.sync('save');
  await assertSynced(phone, mine);
  await assertConflicts(phone);
});

scenario('deletion rejected under a draft from before it', attended, async (scene) => {
  const { phone, assertSynced } = scene;
  const draft = await phone.openForm(missed);
  await deleteInVain(scene, missed);
  await draft.save(lesson('Revista', { date }));
  await phone.sync('save');
  await assertSynced(phone, lesson('Revista', { date }));
  await assertConflicts(phone);
});

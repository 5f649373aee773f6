// What the roll call opens with and saves, on the real database.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, localDate } from '@caderneta/core';
import { lessonRecord, marksFor, smallWorld } from '../../../dev/sample/index.js';
import { standInPhone } from '../../../test/support/standInPhone.js';
import { readDrafts, writeDraft } from '../db/drafts.js';
import { anySetAside, discardEdits, resendEdits, saveEdits } from '../db/edits.js';
import { deletionPlan, editsOf, savePlan, slotsOfForm, withMark, withNote } from './form.js';
import { readOpening } from './opening.js';

async function start(t, options) {
  const { server, phone, classroom } = await standInPhone(t, smallWorld({ slots: 3, ...options }));
  const { store } = phone;
  const pick = (choice) =>
    readOpening(store, classroom, { date: localDate(), slots: [], ...choice }, randomUUID);
  const open = (...slots) => pick({ slots });
  const type = ({ name, saved }, update) => writeDraft(store, name, update(saved));
  const drafts = async () => (await readDrafts(store, { classId: 'c1' })).map(({ body }) => body);
  async function save({ name, restored }, plan = savePlan(classroom, restored, [])) {
    await saveEdits(store, plan.edits, { ...plan, dropDrafts: [name] });
    await phone.sync();
  }
  const leaveDraft = async (...slots) => type(await open(...slots), (form) => withMark(form, 's2', 'absent'));
  return { server, phone, classroom, pick, open, type, drafts, save, leaveDraft };
}

test('a recorded slot is never taken together with unrecorded ones', async (t) => {
  const { open } = await start(t, { records: [lessonRecord({ slot: 1 })] });
  assert.deepEqual(slotsOfForm((await open(1, 2, 3)).saved), [2, 3]);
  assert.deepEqual(slotsOfForm((await open()).saved), [2]);
  assert.deepEqual(slotsOfForm((await open(1)).saved), [1]);
});

test('a double lesson is a lesson for each slot, with the note in the first', async (t) => {
  const { open, classroom } = await start(t);
  const form = withNote(withMark((await open(1, 2)).saved, 's1', 'absent', 1), 's1', ' Ônibus\0 atrasou ');
  assert.deepEqual(
    editsOf(classroom, form).map(({ data }) => data),
    [
      lessonRecord({ marks: marksFor(3, { s1: 'absent' }), notes: { s1: 'Ônibus atrasou' } }).data,
      lessonRecord({ slot: 2 }).data,
    ],
  );
});

test('a draft follows her into a wider choice of slots, but not into another slot', async (t) => {
  const { open, leaveDraft } = await start(t);
  await leaveDraft(2);
  assert.deepEqual(slotsOfForm((await open()).restored), [2]);
  assert.equal((await open(1)).restored, null);
  assert.deepEqual(
    (await open(1, 2)).restored.lessons.map(({ marks }) => marks.s2),
    ['absent', 'absent'],
  );
  assert.deepEqual(slotsOfForm((await open()).restored), [1, 2]);
});

test('her marks stay behind when she picks a holiday, or a day that is all recorded', async (t) => {
  const [holiday, recorded] = [-1, -2].map((days) => addDays(localDate(), days));
  const { open, pick, leaveDraft } = await start(t, {
    slots: 1,
    days: { [holiday]: { isSchoolDay: false } },
    records: [lessonRecord({ date: recorded })],
  });
  await leaveDraft(1);
  const { name } = await open(1);
  for (const date of [holiday, recorded]) {
    const { leftBehind } = await pick({ date, from: name.key });
    assert.deepEqual(leftBehind, { date: localDate(), name, here: null });
  }
});

test('a restored draft does not overwrite a lesson that arrived after it began', async (t) => {
  const { server, phone, classroom, open, leaveDraft } = await start(t);
  await leaveDraft(1);
  const office = lessonRecord({ content: 'Da secretaria' });
  server.officeEdit(office);
  await phone.sync();

  const { restored, outdated } = await open(1);
  assert.equal(outdated, true);
  await saveEdits(phone.store, editsOf(classroom, restored));
  await phone.sync();
  assert.deepEqual(server.record(office).data, office.data);
  assert.equal((await phone.conflicts())[0].mine.marks.s2, 'absent');
});

test('nor one that she saved on this phone since', async (t) => {
  const { phone, classroom, open, leaveDraft } = await start(t);
  await leaveDraft(1);
  const later = lessonRecord({ content: 'Pela grade do mês' });
  await phone.save(later);
  const edits = editsOf(classroom, (await open(1)).restored);
  assert.equal(anySetAside(edits, await saveEdits(phone.store, edits)), true);
  assert.deepEqual((await phone.entry(later)).data, later.data);
});

test('a deleted lesson is recorded again without a conflict', async (t) => {
  const lesson = lessonRecord({ content: 'Antes' });
  const { server, phone, classroom, open } = await start(t, { records: [lesson] });
  await phone.save({ ...lesson, data: null });
  await phone.sync();
  const edits = editsOf(classroom, (await open()).saved);
  assert.equal(anySetAside(edits, await saveEdits(phone.store, edits)), false);
  await phone.sync();
  assert.deepEqual(server.record(lesson).data, lessonRecord().data);
});

test('a recorded double lesson is edited as one, and Save writes only the lessons that changed', async (t) => {
  const records = [lessonRecord(), lessonRecord({ slot: 2 }), lessonRecord({ slot: 3, content: 'Outra' })];
  const { open, classroom } = await start(t, { records });
  assert.deepEqual(slotsOfForm((await open(1, 2, 3)).saved), [1]);
  const { saved } = await open(1, 2);
  const written = (form) => savePlan(classroom, form, []).edits.map(({ data }) => data.slot);
  assert.deepEqual(written({ ...saved, content: 'Frações' }), [1, 2]);
  assert.deepEqual(written(withMark(saved, 's1', 'absent', 2)), [2]);
  assert.deepEqual(written(saved), []);
});

test('a slot that she takes out of a draft keeps what she typed in it alone, and nothing else', async (t) => {
  const { open, pick, type, save, drafts } = await start(t);
  const triple = await open(1, 2, 3);
  await type(triple, (form) => withMark({ ...form, content: 'Frações' }, 's1', 'absent', 2));
  const first = await pick({ slots: [1], from: triple.name.key });
  assert.equal(first.carried, true);
  await save(first);
  const [rest, ...others] = await drafts();
  assert.deepEqual(
    [rest.content, slotsOfForm(rest), rest.lessons[0].marks.s1, others],
    ['Frações', [2], 'absent', []],
  );
  assert.equal((await open()).carried, false);
});

test('two drafts opened together show both, and leave none behind', async (t) => {
  const { open, type, save, drafts } = await start(t);
  await type(await open(1), (form) => withMark({ ...form, content: 'Frações' }, 's1', 'absent'));
  await type(await open(2), (form) => withMark({ ...form, content: 'Exercícios' }, 's2', 'absent'));
  const both = await open(1, 2);
  assert.equal(both.restored.content, 'Frações\nExercícios');
  assert.deepEqual(
    both.restored.lessons.map(({ marks }) => marks),
    [marksFor(3, { s1: 'absent' }), marksFor(3, { s2: 'absent' })],
  );
  await save(both);
  assert.deepEqual(await drafts(), []);
});

test('unsaved typing moves with its lesson', async (t) => {
  const lesson = lessonRecord();
  const date = addDays(localDate(), -1);
  const { server, pick, leaveDraft, save, drafts } = await start(t, { records: [lesson] });
  await leaveDraft(1);
  await save(await pick({ date, move: lesson.key }));
  const moved = lessonRecord({ date, marks: marksFor(3, { s2: 'absent' }) });
  assert.deepEqual([server.record(lesson).data, server.record(moved).data], [null, moved.data]);
  assert.deepEqual(await drafts(), []);
});

test('a move left as a draft sees that its new slot has been recorded since', async (t) => {
  const lesson = lessonRecord();
  const { phone, pick, open, type } = await start(t, { records: [lesson] });
  await type(await pick({ slots: [2], move: lesson.key }), (form) => ({ ...form, content: 'Frações' }));
  assert.deepEqual(slotsOfForm((await open(2, 3)).restored), [2]);
  const later = lessonRecord({ slot: 2, content: 'Depois' });
  await phone.save(later);
  assert.deepEqual((await open(2)).restored.lessons[0].saved, later.data);
});

test('a move left as a draft deletes a rejected lesson that has been accepted since', async (t) => {
  const lesson = lessonRecord();
  const { server, phone, pick, open, type, save } = await start(t);
  const relent = server.reject(lesson, 'no');
  await phone.save(lesson);
  await phone.sync();
  await type(await pick({ slots: [2], move: lesson.key }), (form) => ({ ...form, content: 'Frações' }));
  relent();
  await resendEdits(phone.store, [lesson]);
  await phone.sync();
  await save(await open(2));
  const moved = lessonRecord({ slot: 2, content: 'Frações' });
  assert.deepEqual([server.record(lesson).data, server.record(moved).data], [null, moved.data]);
});

test('a move left as a draft does not drop what she has saved in the rejected lesson since', async (t) => {
  const lesson = lessonRecord();
  const { server, phone, pick, open, type, save } = await start(t);
  server.reject(lesson, 'no');
  await phone.save(lesson);
  await phone.sync();
  await type(await pick({ slots: [2], move: lesson.key }), (form) => ({ ...form, content: 'Frações' }));
  await phone.save(lessonRecord({ content: 'Depois' }));
  await phone.sync();
  await save(await open(2));
  assert.equal((await phone.entry(lesson))?.data.content, 'Depois');
});

test('a draft over a rejected lesson that was then discarded is a new lesson, not an outdated one', async (t) => {
  const lesson = lessonRecord();
  const { server, phone, open, leaveDraft } = await start(t);
  server.reject(lesson, 'no');
  await phone.save(lesson);
  await phone.sync();
  await leaveDraft(1);
  await discardEdits(phone.store, [lesson]);
  const { outdated, restored } = await open(1);
  assert.deepEqual([outdated, restored.lessons[0].saved], [false, null]);
});

test('a deletion that lost a conflict can be made again, which settles it', async (t) => {
  const lesson = lessonRecord();
  const { server, phone, pick, save } = await start(t, { records: [lesson] });
  server.officeEdit(lessonRecord({ content: 'Da secretaria' }));
  await phone.save({ ...lesson, data: null });
  await phone.sync();
  const opening = await pick({ slots: [1], conflict: (await phone.conflicts())[0].id });
  assert.deepEqual([opening.sheHadDeleted, opening.saved.content], [true, 'Da secretaria']);
  await save(opening, deletionPlan(opening.saved, [await phone.entry(lesson)]));
  assert.deepEqual([server.record(lesson).data, await phone.conflicts()], [null, []]);
});

// What the roll call opens with and saves, on the real database.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { localDate } from '@caderneta/core';
import { lessonRecord, marksFor, smallWorld } from '../../../dev/sample/index.js';
import { standInPhone } from '../../../test/support/standInPhone.js';
import { writeDraft } from '../db/drafts.js';
import { anySetAside, saveEdits } from '../db/edits.js';
import { editsOf, withMark, withNote } from './form.js';
import { readOpening, slotsOfForm } from './opening.js';

async function start(t, options) {
  const { server, phone, classroom } = await standInPhone(t, smallWorld({ slots: 3, ...options }));
  const open = (...slots) => readOpening(phone.store, classroom, { date: localDate(), slots }, randomUUID);
  async function leaveDraft(...slots) {
    const { name, saved } = await open(...slots);
    await writeDraft(phone.store, name, withMark(saved, 's2', 'absent'));
  }
  return { server, phone, classroom, open, leaveDraft };
}

test('a recorded slot is never taken together with others', async (t) => {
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
  assert.deepEqual(
    (await open(1, 2)).restored.lessons.map(({ marks }) => marks.s2),
    ['absent', 'absent'],
  );
  assert.equal((await open(1)).restored, null);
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

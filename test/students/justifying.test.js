// A justification against the phone's database: what it may overwrite, and what undoing it leaves.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lessonRecord, marksFor } from '../../dev/sample/index.js';
import { planJustification, saveMarks, undoJustification } from '../../mobile/src/students/justifying.js';
import { studentScene } from './scene.js';

const RANGE = { from: '2026-04-13', to: '2026-04-14' };
const missed = (date, fields) =>
  lessonRecord({ date, marks: marksFor(4, { s1: 'absent', s2: 'absent' }), ...fields });

async function shownToHer(t) {
  const earlier = missed(RANGE.from, { slot: 2, marks: marksFor(4, { s1: 'justified' }) });
  const scene = await studentScene(t, { records: [missed(RANGE.from), earlier, missed(RANGE.to)] });
  const entries = () => scene.phone.entries('c1', 'lesson');
  const { edits } = planJustification(await scene.contextOf('s1'), await entries(), RANGE);
  const lessons = async () => (await entries()).map(({ data }) => `${data.marks.s1} ${data.content}`.trim());
  const undo = async (saved) => undoJustification(scene.phone.store, await scene.contextOf('s1'), saved);
  return { ...scene, edits, lessons, undo };
}

test('undoing restores only what the note changed, and keeps what was edited since', async (t) => {
  const { api, phone, edits, lessons, undo } = await shownToHer(t);
  const saved = await saveMarks(phone.store, edits);
  await phone.sync();
  assert.deepEqual(await lessons(), ['justified', 'justified', 'justified']);

  api.officeEdit({ ...missed(RANGE.to), data: { ...saved[1].data, content: 'Frações' } });
  await phone.sync();
  await undo(saved);
  await phone.sync();
  assert.deepEqual(await lessons(), ['absent', 'justified', 'absent Frações']);
  assert.deepEqual([await phone.unsent(), await phone.conflicts()], [[], []]);
});

test('an office edit that she was not shown is never overwritten', async (t) => {
  const { api, phone, edits, lessons } = await shownToHer(t);
  api.officeEdit(missed(RANGE.to, { marks: marksFor(4) }));
  await phone.sync();
  await saveMarks(phone.store, edits);
  await phone.sync();
  assert.deepEqual(await lessons(), ['justified', 'justified', 'present']);
  assert.equal((await phone.conflicts()).length, 1);
});

test('a lesson that her own later save overtook is not counted as justified', async (t) => {
  const { phone, edits, lessons } = await shownToHer(t);
  await phone.save(missed(RANGE.to, { content: 'Frações' }));
  assert.equal((await saveMarks(phone.store, edits)).length, 1);
  assert.deepEqual(await lessons(), ['justified', 'justified', 'absent Frações']);
});

test('when one lesson cannot be stored, none changes', async (t) => {
  const { phone, edits, lessons } = await shownToHer(t);
  await phone.sqlite.execAsync(`CREATE TRIGGER no_room BEFORE INSERT ON edits WHEN new.key = '${edits[1].key}'
    BEGIN SELECT raise(FAIL, 'disk is full'); END`);
  await assert.rejects(saveMarks(phone.store, edits), /disk is full/);
  assert.deepEqual(await lessons(), ['absent', 'justified', 'absent']);
});

test('nothing is undone in a period that has closed since', async (t) => {
  const { api, phone, edits, undo } = await shownToHer(t);
  const saved = await saveMarks(phone.store, edits);
  await phone.sync();
  api.world.periods[1].closed = true;
  await phone.sync();
  assert.deepEqual([await undo(saved), await phone.unsent()], [[], []]);
});

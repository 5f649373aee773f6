// The results form: what it keeps as a draft, and what Save makes of it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aClassroom, anAssessment, aResult, aStudent, leftOn } from '../../../core/test/builders.js';
import { TEXTS } from '../i18n/index.js';
import { earlierTexts } from './earlierTexts.js';
import { cellOf, sheetOf, studentsOf, tallyOf, undone, withCells } from './resultsForm.js';
import { startingForms } from './resultsOpening.js';
import { savePlan } from './resultsSaving.js';
import { warningText } from './wording.js';

const STUDENTS = [aStudent(1), aStudent(2), aStudent(3), aStudent(4, leftOn('2026-04-01'))];
const REFUSED = { rejection: { code: 'refused', reason: 'no' } };

const entryOf = (studentId, numeric, fields, data) => ({
  key: `a1/${studentId}`,
  data: numeric === undefined ? null : aResult('a1', numeric, { studentId, ...data }),
  basedOn: [`rev-${studentId}`],
  ...fields,
});

function open(entries = [], rule = { step: 0.5 }) {
  const classroom = aClassroom({ rule, students: STUDENTS });
  const sheet = sheetOf({ classroom, assessment: anAssessment('a1'), format: TEXTS.pt.format }, entries);
  return {
    sheet,
    type: (texts, form = { cells: {} }) =>
      withCells(sheet, form, Object.keys(texts), (id) =>
        typeof texts[id] === 'string' ? { text: texts[id] } : texts[id],
      ),
    plan: (form) => savePlan(sheet, form, entries),
    warning: (form, studentId, entry = entries.find(({ key }) => key === `a1/${studentId}`)) =>
      warningText(TEXTS.pt, sheet, { studentId, cell: cellOf(sheet, form, studentId), entry }),
  };
}

const sent = ({ edits }) => edits.map(({ key, data, basedOn }) => [key, data && data.numeric, basedOn]);

test('only what changed is saved: zero is a grade, a blank clears one, and unknown fields stay', () => {
  const { type, plan } = open([entryOf('s1', 7), entryOf('s2', 8), entryOf('s3', 9, {}, { rubric: 2 })]);
  const saving = plan(type({ s1: '7', s2: ' ', s3: '0' }));
  assert.deepEqual(sent(saving), [
    ['a1/s2', null, ['rev-s2']],
    ['a1/s3', 0, ['rev-s3']],
  ]);
  assert.equal(saving.edits[1].data.rubric, 2);
});

test('a grade typed and taken back leaves no draft', () => {
  const { type } = open([entryOf('s1', 7)]);
  assert.deepEqual(type({ s1: '7,0', s2: '' }, type({ s1: '8', s2: '5' })), { cells: {} });
});

test('a cleared result that is entered again is based on its deletion', () => {
  const { type, plan } = open([entryOf('s1')]);
  assert.deepEqual(sent(plan(type({ s1: '6.5' }))), [['a1/s1', 6.5, ['rev-s1']]]);
});

test('one bad grade stays in the form, the others are saved, and the next save builds on them', () => {
  const { type, plan } = open();
  const form = type({ s1: '8', s2: '7,3', s3: '9' });
  const first = plan(form);
  assert.deepEqual(sent(first), [
    ['a1/s1', 8, []],
    ['a1/s3', 9, []],
  ]);
  assert.deepEqual(first.toFix, ['s2']);
  assert.deepEqual(Object.keys(first.savedForm.cells), ['s1', 's3']);

  const after = first.rebase(form, [['x1'], ['x3']]);
  assert.equal(after.cells.s2.text, '7,3');
  assert.deepEqual(sent(plan(type({ s1: '', s2: '7,5' }, after))), [
    ['a1/s1', null, ['x1']],
    ['a1/s2', 7.5, []],
  ]);
});

test('a stored grade that no longer fits is flagged and counted, and never rewritten', () => {
  const { sheet, type, plan, warning } = open([
    entryOf('s1', 7.25),
    entryOf('s2', null, {}, { concept: 'A' }),
  ]);
  const form = type({ s3: '5' });
  assert.equal(warning(form, 's1'), '7,25 não cabe na regra atual. Use passos de 0,5: 7,0 ou 7,5.');
  assert.match(warning(form, 's2'), /^A não cabe na regra atual/);
  assert.deepEqual([sent(plan(form)), plan(form).toFix], [[['a1/s3', 5, []]], []]);
  assert.deepEqual(tallyOf(sheet, form), { graded: 3, gradable: 3, blanks: [] });
});

test('exempt is a result with no grade, and taking it back brings the grade back', () => {
  const { sheet, type, plan } = open();
  const exempt = type({ s1: { exempt: true } }, type({ s1: '8', s2: '77' }));
  assert.deepEqual(plan(exempt).edits[0].data, aResult('a1', null, { exempt: true }));
  assert.deepEqual(tallyOf(sheet, exempt), { graded: 1, gradable: 3, blanks: ['s3'] });
  assert.deepEqual(sent(plan(type({ s1: { exempt: false } }, exempt))), [['a1/s1', 8, []]]);
});

test('undoing a fill spares what she has typed since', () => {
  const { sheet, type, plan } = open();
  const before = type({ s1: '9' });
  const since = type({ s3: '4' }, type({ s2: '10', s3: '10' }, before));
  const form = undone(sheet, since, {
    before,
    studentIds: ['s2', 's3'],
    fields: { text: '10', exempt: false },
  });
  assert.deepEqual(sent(plan(form)), [
    ['a1/s1', 9, []],
    ['a1/s3', 4, []],
  ]);
});

test('one who has left, or is gone from the roll, cannot be graded but can be cleared', () => {
  const { sheet, type, plan, warning } = open([entryOf('s4', 6), entryOf('s9', 5)]);
  const form = type({ s4: '7', s8: '7' });
  assert.deepEqual(
    studentsOf(sheet, form, '?').map(({ id }) => id),
    ['s1', 's2', 's3', 's4', 's9', 's8'],
  );
  assert.deepEqual(plan(form).toFix, ['s4', 's8']);
  assert.equal(warning(form, 's4'), 'O aluno nº 4 não estava matriculado nesta data.');
  assert.deepEqual(sent(plan(type({ s4: '', s9: '' }))), [
    ['a1/s4', null, ['rev-s4']],
    ['a1/s9', null, ['rev-s9']],
  ]);
});

test('saving after a rejection sends all the rejected results again, and drops one that was cleared', () => {
  const { type, plan } = open([
    entryOf('s1', 7, REFUSED),
    entryOf('s2', 8, REFUSED),
    entryOf('s3', 9, REFUSED),
  ]);
  const saving = plan(type({ s1: '6', s3: '' }));
  assert.deepEqual(sent(saving), [
    ['a1/s1', 6, ['rev-s1']],
    ['a1/s2', 8, ['rev-s2']],
  ]);
  assert.deepEqual(saving.discard, [{ classId: 'c1', kind: 'result', key: 'a1/s3' }]);
});

test('a restored draft keeps its basedOn, and shows what others have entered beside it', () => {
  const draft = open().type({ s1: '5', s3: '7' });
  const { sheet, plan, warning } = open([entryOf('s1', 9), entryOf('s2', 8), entryOf('s3', 7)]);
  const { restored, outdated } = startingForms(sheet, { draft });
  assert.equal(outdated, true);
  assert.equal(cellOf(sheet, restored, 's2').text, '8,0');
  assert.equal(warning(restored, 's1'), 'Alterado em outro lugar para: 9,0');
  assert.deepEqual(sent(plan(restored)), [['a1/s1', 5, []]]);
});

test('conflict copies open over the current results, beside a draft, and are settled only by a whole save', () => {
  const { sheet, type, plan } = open([entryOf('s1', 9)]);
  const copies = [{ id: 'copy', kind: 'result', key: 'a1/s1', groupKey: 'a1', mine: aResult('a1', 5) }];
  const { restored } = startingForms(sheet, { draft: type({ s2: '6' }), copies });
  assert.deepEqual(sent(plan(restored)), [
    ['a1/s1', 5, ['rev-s1']],
    ['a1/s2', 6, []],
  ]);
  assert.deepEqual(plan(restored).settleConflicts, ['copy']);
  assert.equal(plan(type({ s1: '55' }, restored)).settleConflicts, undefined);
});

test('a descriptive text is stored trimmed, without what cannot be stored, and within its limit', () => {
  const { type, plan } = open([], { form: 'descriptive' });
  const saving = plan(type({ s1: ' Lê bem.\u0000\n', s2: 'a'.repeat(2001), s3: ' \n' }));
  assert.deepEqual([saving.edits.map(({ data }) => data.text), saving.toFix], [['Lê bem.'], ['s2']]);
});

test("a student's earlier texts are that student's alone, newest first", () => {
  const dates = { old: '2026-04-07', open: '2026-06-10', later: '2026-07-01' };
  const held = {
    classroom: aClassroom(),
    assessments: Object.entries(dates).map(([id, date]) => anAssessment(id, { date })),
    results: [
      ...Object.keys(dates).map((id) => aResult(id, null, { text: id })),
      aResult('old', null, { studentId: 's2', text: 'other' }),
    ],
    periodResults: [{ periodId: 'p1', studentId: 's1', override: 'period' }],
  };
  const found = earlierTexts(held, { studentId: 's1', until: dates.open, exceptId: 'open' });
  assert.deepEqual(
    found.map(({ text }) => text),
    ['period', 'old'],
  );
});

test('once the period has closed, a grade that was only typed says what the register holds', () => {
  const entry = entryOf('s1', 7);
  const { sheet, type } = open([entry]);
  const cell = cellOf(sheet, type({ s1: '9' }), 's1');
  const warning = warningText(TEXTS.pt, sheet, { studentId: 's1', cell, entry, locked: true });
  assert.equal(warning, 'Não foi salvo. No diário: 7,0');
});

test('a grade that the school system refused to clear shows again, and only clearing it again sends it', () => {
  const { type, plan, warning } = open([
    entryOf('s1', 7, { rejection: { code: 'refused', deletion: true, held: true } }),
  ]);
  assert.equal(warning(type({}), 's1'), 'Exclusão recusada');
  assert.deepEqual(sent(plan(type({ s2: '5' }))), [['a1/s2', 5, []]]);
  assert.deepEqual(sent(plan(type({ s1: '' }))), [['a1/s1', null, ['rev-s1']]]);
});

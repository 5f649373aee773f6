// A student's PDF, from the phone's database to its HTML: what it holds, and above all what it does not.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lessonRecord, periodResultRecord, resultRecord } from '../../dev/sample/index.js';
import { TEXTS } from '../../mobile/src/i18n/index.js';
import { pdfDocument } from '../../mobile/src/reports/pdf/document.js';
import { profileOf } from '../../mobile/src/students/profile.js';
import { readStudentRecords } from '../../mobile/src/students/records.js';
import { FIRST_CHOICES, sheetOf } from '../../mobile/src/students/sheet.js';
import { studentScene } from './scene.js';

// Hers would break a JSON path, and it ends the keys of her classmate's records too.
const [HER, OTHER] = ['a."1', 'b/a."1'];

const lesson = (slot, mark, note = 'Saiu <b>cedo</b>') =>
  lessonRecord({
    date: '2026-04-13',
    slot,
    marks: { [HER]: mark, [OTHER]: 'present' },
    notes: { [HER]: note, [OTHER]: 'Segredo' },
  });

const CLASS = {
  students: [
    { id: HER, name: 'Rodrigo Kuhn', socialName: 'Sofia Kuhn' },
    { id: OTHER, name: 'Bernardo Klein' },
  ],
  assessments: [{ grades: [4.5, 9.9] }],
  records: [
    lesson(1, 'absent'),
    lesson(2, 'justified'),
    periodResultRecord({
      periodId: 'p2',
      studentId: HER,
      computed: 4.5,
      override: 6.5,
      overrideNote: 'Luto',
    }),
    periodResultRecord({
      periodId: 'p2',
      studentId: OTHER,
      computed: 9.9,
      override: 8.8,
      overrideNote: 'Segredo',
    }),
  ],
};

async function sceneOf(t, options) {
  const { phone, contextOf } = await studentScene(t, { ...CLASS, ...options });
  const read = async () =>
    profileOf({ ...(await contextOf(HER)), records: await readStudentRecords(phone.store, 'c1', HER) });
  return { phone, read, profile: await read() };
}

const sheet = (profile, choices) => sheetOf(TEXTS.pt, profile, { ...FIRST_CHOICES, ...choices });
const rowsOf = (profile, title) =>
  sheet(profile)
    .sections.find((section) => section.title === title)
    ?.rows.map((row) => row.map((cell) => cell.text ?? cell));

/** Name, title and HTML together. */
const printed = (profile, choices) =>
  JSON.stringify(pdfDocument(TEXTS.pt, { ...sheet(profile, choices), teacher: { name: 'Ana' } }));

test('at first it holds no note, no civil name and nothing of a classmate', async (t) => {
  const { profile } = await sceneOf(t);
  assert.match(printed(profile), /"name":"Sofia Kuhn-Turma 101-Matemática-20260417.pdf".*4,5.*6,5/);
  assert.doesNotMatch(printed(profile), /Rodrigo|cedo|Luto|Bernardo|Segredo|9,9|8,8/);
});

test('a note goes in once she adds it: once for a double lesson, and as text', async (t) => {
  const { profile } = await sceneOf(t);
  const [ofLesson, ofOverride, ...more] = profile.notes.map(({ id }) => printed(profile, { noteIds: [id] }));
  assert.deepEqual(more, []);
  assert.match(ofLesson, /Saiu &lt;b&gt;cedo/);
  assert.doesNotMatch(ofLesson, /Luto|Segredo/);
  assert.match(ofOverride, /Luto/);
});

test('a note rewritten after she added it is left out again', async (t) => {
  const { phone, profile, read } = await sceneOf(t);
  await phone.save(lesson(1, 'absent', 'Brigou'), lesson(2, 'absent', 'Brigou'));
  assert.doesNotMatch(printed(await read(), { noteIds: [profile.notes[0].id] }), /Brigou|cedo/);
});

test('the civil name replaces the social one, in the file name too', async (t) => {
  const file = printed((await sceneOf(t)).profile, { civilName: true });
  assert.match(file, /"name":"Rodrigo Kuhn-/);
  assert.doesNotMatch(file, /Sofia/);
});

test('attendance follows the rule on justified absences', async (t) => {
  for (const [justifiedCountsAsPresent, percent] of [
    [true, '50,0%'],
    [false, '0,0%'],
  ]) {
    const { profile } = await sceneOf(t, { rule: { justifiedCountsAsPresent } });
    assert.deepEqual(rowsOf(profile, 'Frequência').at(-1), ['Ano letivo', '2', '0', '1', '1', percent]);
  }
});

test('it shows her unsent changes, deletions included, and says that it does', async (t) => {
  const { phone, read } = await sceneOf(t, { records: [] });
  await phone.save(resultRecord({ studentId: OTHER, numeric: 1 }));
  assert.equal((await read()).unsent, false);
  await phone.save({ ...resultRecord({ studentId: HER }), data: null });
  const { unsent, current } = await read();
  assert.deepEqual([unsent, current.value], [true, null]);
});

test('a test still to come is not listed as missed', async (t) => {
  const { profile } = await sceneOf(t, { records: [], assessments: [{}, { date: '2026-04-18' }] });
  assert.deepEqual(
    rowsOf(profile, 'Resultados · 2º trimestre').map(([title]) => title),
    ['Prova 1', 'Resultado do período'],
  );
});

test('a class with no periods and no records still gives a sheet', async (t) => {
  const { profile, phone } = await sceneOf(t, { records: [], assessments: 0 });
  const records = await readStudentRecords(phone.store, 'c1', HER);
  const bare = profileOf({ ...profile, classroom: { ...profile.classroom, periods: [] }, records });
  assert.deepEqual(rowsOf(bare, 'Frequência'), [['Ano letivo', '0', '0', '0', '0', '—']]);
});

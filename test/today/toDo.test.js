// What To do finds in real SQLite, and how little it reads to find it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, gradingProgress, isBlank, localDate, periodById, periodOn, slotsOn } from '@caderneta/core';
import {
  assessmentId,
  assessmentRecord,
  lessonRecord,
  periodResultRecord,
  resultRecord,
  sampleWorld,
  smallWorld,
} from '../../dev/sample/index.js';
import { writeDraft } from '../../mobile/src/db/drafts.js';
import { readClasses, readClassroom } from '../../mobile/src/db/reference.js';
import { TEXTS } from '../../mobile/src/i18n/index.js';
import { readPeriod, sheetOf } from '../../mobile/src/periods/sheet.js';
import { readDay } from '../../mobile/src/today/readDay.js';
import { draftFields } from '../../mobile/src/todo/draftFields.js';
import { readWholeDraft } from '../../mobile/src/todo/drafts.js';
import { readToDo } from '../../mobile/src/todo/readToDo.js';
import { standInPhone } from '../support/standInPhone.js';
import { queriesOf } from './queries.js';

const today = '2026-04-17';
const periods = [
  { startDate: '2026-03-01', endDate: '2026-04-13', closed: true },
  { startDate: '2026-04-14', endDate: '2026-05-30' },
];
const worldWith = (options) => smallWorld({ today, periods, ...options });

/** The items of one kind, each as the values of `fields`. */
async function listed(store, kind, fields, { on = today, classId } = {}) {
  const items = (await readToDo(store, on, classId)).groups.find((group) => group.kind === kind)?.items ?? [];
  return items.map((item) => fields.map((field) => item[field]).join(' '));
}

test('past slots of open periods lack a roll call or content, a double lesson as one item', async (context) => {
  const done = lessonRecord({ date: '2026-04-14', content: 'Frações' });
  const records = [done, lessonRecord({ date: '2026-04-14', slot: 2, content: ' \n' })];
  const { server, phone, store } = await standInPhone(context, worldWith({ records }));
  const lacking = (kind, on) => listed(store, kind, ['date', 'slots'], { on });
  assert.deepEqual(await lacking('rollCall'), ['2026-04-16 1,2', '2026-04-15 1,2']);
  assert.deepEqual(await lacking('content'), ['2026-04-14 2']);

  await phone.save({ ...done, data: null }, lessonRecord({ date: '2026-04-16', slot: 2 }));
  assert.deepEqual(await lacking('rollCall'), ['2026-04-16 1', '2026-04-15 1,2', '2026-04-14 1']);
  assert.deepEqual(await lacking('content'), ['2026-04-16 2', '2026-04-14 2']);

  server.world.calendarDays.find(({ date }) => date === '2026-04-15').isSchoolDay = false;
  server.officeEdit(lessonRecord({ date: '2026-04-16', content: 'Só o conteúdo', marks: {} }));
  await phone.sync();
  assert.deepEqual(await lacking('rollCall'), ['2026-04-16 1', '2026-04-14 1']);
  assert.equal((await lacking('rollCall', '2026-04-18'))[0], '2026-04-17 1,2');
});

test('zero and exempt are grades, a cleared one is missing, and one who had left owes none', async (context) => {
  const world = worldWith({
    students: 4,
    student: { s4: { status: 'transferred', activeTo: '2026-04-14' } },
    assessments: [{ date: '2026-04-15', grades: [0] }, { date: today }, { periodId: 'p1' }],
  });
  const { phone, store } = await standInPhone(context, world);
  const ungraded = () => listed(store, 'grades', ['title', 'count']);
  assert.deepEqual(await ungraded(), ['Prova 1 2']);
  await phone.save(
    resultRecord({ studentId: 's2', exempt: true }),
    resultRecord({ studentId: 's3', numeric: 7 }),
  );
  assert.deepEqual(await ungraded(), []);
  await phone.save({ ...resultRecord(), data: null }, resultRecord({ studentId: 's3' }));
  assert.deepEqual(await ungraded(), ['Prova 1 2']);
});

test('a period about to end is listed until all are submitted, and again when a grade changes', async (context) => {
  const { server, phone, store } = await standInPhone(
    context,
    worldWith({ students: 2, assessments: [{ grades: [7, 8] }] }),
  );
  const due = (on = '2026-05-25') => listed(store, 'period', ['key', 'date'], { on });
  const submit = (studentId, computed) =>
    phone.save(periodResultRecord({ periodId: 'p2', studentId, computed, state: 'submitted' }));
  async function officeGives(numeric) {
    server.officeEdit(resultRecord({ assessmentId: assessmentId(1), numeric }));
    await phone.sync();
  }

  assert.deepEqual(await due(today), []);
  await submit('s1', 7);
  assert.deepEqual(await due(), ['p2 2026-05-30']);
  await submit('s2', 8);
  assert.deepEqual(await due(), []);
  await phone.sync();
  await officeGives(7);
  assert.deepEqual(await due(), []);
  await officeGives(9);
  assert.deepEqual(await due(), ['p2 2026-05-30']);
});

const UNSETTLING = {
  'a grade': resultRecord({ numeric: 9 }),
  'a deleted assessment': { ...assessmentRecord(), data: null },
  'an assessment moved to another period': assessmentRecord({ periodId: 'p1', date: '2026-04-01' }),
};

for (const [what, change] of Object.entries(UNSETTLING)) {
  test(`${what} of the same instant as the submitted result lists the period again`, async (context) => {
    context.mock.timers.enable({ apis: ['Date'], now: Date.now() });
    const world = worldWith({ students: 1, assessments: [{ grades: [7] }, { grades: [5] }] });
    const { server, phone, store } = await standInPhone(context, world);
    const due = () => listed(store, 'period', ['key'], { on: '2026-05-25' });
    server.officeEdit(periodResultRecord({ periodId: 'p2', computed: 6, state: 'submitted' }));
    await phone.sync();
    assert.deepEqual(await due(), []);

    server.officeEdit(change);
    await phone.sync();
    const classroom = await readClassroom(store, 'c1');
    const { rows } = sheetOf(classroom, classroom.periods[1], await readPeriod(store, 'c1', 'p2'));
    assert.deepEqual([rows[0].state, await due()], ['draft', ['p2']]);
  });
}

test("a justification's draft names its student, and can still be read when the list has lost her", async (context) => {
  const { server, phone, store } = await standInPhone(
    context,
    worldWith({ students: [{ socialName: 'Bia' }, {}] }),
  );
  const name = { classId: 'c1', form: 'justify', key: 's1' };
  await writeDraft(store, name, { from: '2026-04-14', to: '2026-04-16' });
  assert.deepEqual(await listed(store, 'draft', ['title', 'page']), ['Bia students/[studentId]/justify']);

  server.world.students.shift();
  await phone.sync();
  const draft = await readWholeDraft(store, name, today);
  assert.deepEqual([draft.obstacle, draftFields(TEXTS.pt, draft)[0].value], ['unlisted', '14/04 a 16/04']);
});

test('work unsent for over three days is one item, whatever its period', async (context) => {
  const { phone, store } = await standInPhone(context, worldWith({ classes: 2 }));
  const grades = ['s1', 's2'].map((studentId) => resultRecord({ studentId, numeric: 5 }));
  await phone.save(lessonRecord({ classId: 'c2', date: '2026-03-02' }), ...grades);
  const savedOn = localDate(new Date((await phone.unsent())[0].since));
  const late = (days, classId) => listed(store, 'unsent', ['count'], { on: addDays(savedOn, days), classId });
  assert.deepEqual([await late(3), await late(4), await late(4, 'c2')], [[], ['2'], ['1']]);
});

test('nothing is said to be missing from a class whose history is still arriving', async (context) => {
  const { phone, store } = await standInPhone(context, worldWith({ classes: 2, assessments: [{}] }));
  phone.sqlite.raw.run(`UPDATE cursors SET more = 1 WHERE class_id = 'c1'`);
  assert.deepEqual(await readToDo(store, '2026-05-29', 'c1'), { groups: [], total: 0, partial: true });
  assert.deepEqual(await listed(store, 'rollCall', ['classId']), ['c2', 'c2', 'c2']);
});

test('a save during a read is not missed by the next', async (context) => {
  const { phone, store } = await standInPhone(context, worldWith({ slots: 1 }));
  const { list } = store;
  context.mock.method(store, 'list', async (sql, params) => {
    const found = await list(sql, params);
    if (found.some(({ date }) => date === '2026-04-15'))
      await phone.save(lessonRecord({ date: '2026-04-15' }));
    return found;
  });
  assert.equal((await listed(store, 'rollCall', ['date'])).length, 3);
  assert.deepEqual(await listed(store, 'rollCall', ['date']), ['2026-04-16', '2026-04-14']);
});

test('over a lifelike year', async (context) => {
  const { phone, store } = await standInPhone(context, sampleWorld(today));
  const on = addDays(today, 10);

  await context.test('every record is reached by its class and kind, and every day by its date', async () => {
    const queries = await queriesOf(context, phone, () =>
      Promise.all([readDay(store, on), readToDo(store, on)]),
    );
    const steps = queries
      .flatMap(({ plan }) => plan)
      .filter((step) => / (records?|calendar_days|day)\b/.test(step));
    assert.ok(steps.length > 0);
    for (const step of steps) assert.match(step, /^SEARCH .*class_id=\? AND (kind|date)/);
  });

  await context.test('SQLite finds what the rules find', async () => {
    const expected = { rollCall: [], content: [], grades: [] };
    for (const { id } of await readClasses(store)) {
      const classroom = await readClassroom(store, id);
      const all = async (kind) => (await phone.entries(id, kind)).flatMap(({ data }) => data ?? []);
      const [lessons, results] = [await all('lesson'), await all('result')];
      for (const date of Object.keys(classroom.days)) {
        if (date >= on || periodOn(classroom, date)?.closed !== false) continue;
        const lessonIn = (slot) => lessons.find((each) => each.date === date && each.slot === slot);
        const lacks = {
          rollCall: (slot) => !lessonIn(slot),
          content: (slot) => lessonIn(slot) && isBlank(lessonIn(slot).content),
        };
        for (const [kind, isLacking] of Object.entries(lacks)) {
          const slots = slotsOn(classroom, date).filter(isLacking);
          if (slots.length > 0) expected[kind].push(`${id} ${date} ${slots}`);
        }
      }
      for (const assessment of await all('assessment')) {
        const { length } = gradingProgress(classroom.students, assessment, results).missing;
        const counts = assessment.date < on && !periodById(classroom, assessment.periodId).closed;
        if (counts && length > 0) expected.grades.push(`${id} ${assessment.id} ${length}`);
      }
    }
    for (const [kind, items] of Object.entries(expected)) {
      const found = await listed(store, kind, ['classId', 'key', kind === 'grades' ? 'count' : 'slots'], {
        on,
      });
      assert.ok(items.length > 0);
      assert.deepEqual(found.sort(), items.sort());
    }
  });

  await context.test("after a roll call, only that class's lessons are searched again", async () => {
    await phone.save(lessonRecord({ classId: 'turma-71', date: today }));
    const queries = await queriesOf(context, phone, () => readToDo(store, on));
    const searched = queries.flatMap(({ params }) =>
      params.$periods ? [...new Set(JSON.parse(params.$periods).map(({ classId }) => classId))] : [],
    );
    assert.deepEqual(searched, ['turma-71']);
  });
});

// One day across her classes, read from real SQLite and put in words.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lessonRecord, marksFor, smallWorld } from '../../dev/sample/index.js';
import { writeDraft } from '../../mobile/src/db/drafts.js';
import { TEXTS } from '../../mobile/src/i18n/index.js';
import { readDay } from '../../mobile/src/today/readDay.js';
import { stateOf, visitText } from '../../mobile/src/today/wording.js';
import { standInPhone } from '../support/standInPhone.js';

const today = '2026-04-17';
const lesson = (slot, exceptions) => lessonRecord({ date: today, slot, marks: marksFor(3, exceptions) });

test('a class goes from unrecorded to drafted, partly done, done and rejected', async (context) => {
  const { server, phone, store } = await standInPhone(context, smallWorld({ today }));
  async function said(date = today) {
    const [visit] = (await readDay(store, date)).visits;
    return visitText(TEXTS.pt, visit, stateOf(visit, date < today), null);
  }
  assert.equal(await said(), 'Manhã · 2 aulas');
  assert.equal(await said('2026-04-16'), 'Manhã · 2 aulas · sem chamada');
  await writeDraft(store, { classId: 'c1', form: 'rollCall', key: 'k' }, { date: '2026-04-16' });
  assert.equal(await said('2026-04-16'), 'Manhã · 2 aulas · falta salvar');

  await phone.save(lesson(1, { s2: 'absent' }));
  assert.equal(await said(), 'Manhã · 2 aulas · falta a aula 2');
  await phone.sync();
  await phone.save(lesson(2));
  assert.equal(await said(), 'Manhã · 2 aulas · 2 e 3 de 3 presentes');
  await phone.save({ ...lesson(1), data: null });
  assert.equal(await said(), 'Manhã · 2 aulas · falta a aula 1');
  await phone.save(lesson(1));
  assert.equal(await said(), 'Manhã · 2 aulas · 3 de 3 presentes');

  server.reject(lesson(2), 'period closed');
  await phone.sync();
  assert.equal(await said(), 'Manhã · 2 aulas · chamada recusada');
  assert.deepEqual((await readDay(store, today)).visits[0].opens, [2]);
});

test('classes of one name are told apart by component or school', async (context) => {
  const classes = [
    { name: '71' },
    { name: '71', component: { name: 'Ciências' } },
    { name: '82' },
    { name: '82', school: { id: 'school2', name: 'Lagoa Clara' } },
    { name: '91' },
  ];
  const { store } = await standInPhone(context, smallWorld({ today, classes }));
  assert.deepEqual(
    (await readDay(store, today)).visits.map(({ name }) => name),
    ['71 · Matemática', '71 · Ciências', '82 · E.E.E.M. Coxilha Verde', '82 · Lagoa Clara', '91'],
  );
});

test("a holiday is named, with its school if it is one school's alone, and leads to the next lessons", async (context) => {
  const days = { '2026-04-21': { isSchoolDay: false, label: 'Tiradentes' }, '2026-04-22': { slots: 0 } };
  const town = { [today]: { isSchoolDay: false, label: 'Feriado municipal' } };
  const classes = [{ days }, { days: { ...days, ...town }, school: { id: 'school2', name: 'Lagoa Clara' } }];
  const { store } = await standInPhone(context, smallWorld({ today, classes }));
  assert.deepEqual(await readDay(store, '2026-04-21'), {
    date: '2026-04-21',
    visits: [],
    events: [{ label: 'Tiradentes', schools: [] }],
    schoolDay: false,
    nextDate: '2026-04-23',
  });
  const { visits, events } = await readDay(store, today);
  assert.deepEqual([visits.length, events], [1, [{ label: 'Feriado municipal', schools: ['Lagoa Clara'] }]]);
});

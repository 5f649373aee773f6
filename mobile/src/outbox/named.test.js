// What the screens of unsent work and conflicts are given to show.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assessmentRecord, lessonRecord, smallWorld } from '../../../dev/sample/index.js';
import { standInPhone } from '../../../test/support/standInPhone.js';
import { readComparison, withClassrooms } from './named.js';

test('a conflict copy is compared with the version that saving it would replace', async (t) => {
  const { server, phone, store } = await standInPhone(t, smallWorld());
  server.officeEdit(lessonRecord({ content: 'Primeira' }));
  await phone.save(lessonRecord({ content: 'Minha' }));
  await phone.sync();
  server.officeEdit(lessonRecord({ content: 'Segunda' }));
  await phone.sync();
  const [{ copies }] = await readComparison(store, (await phone.conflicts())[0].id);
  assert.deepEqual([copies[0].mine.content, copies[0].theirs.content], ['Minha', 'Segunda']);
});

test('an assessment keeps its title while its deletion is unsent', async (t) => {
  const exam = assessmentRecord({ title: 'Prova de frações' });
  const { phone, store } = await standInPhone(t, smallWorld({ records: [exam] }));
  phone.goOffline();
  await phone.save({ ...exam, data: null });
  const [{ classroom }] = await withClassrooms(store, [exam]);
  assert.deepEqual(classroom.assessments, [exam.data]);
});

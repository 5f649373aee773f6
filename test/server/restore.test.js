// Phones that are ahead of a restored backup, and a database in the first stored format.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { lessonRecord, smallWorld } from '../../dev/sample/index.js';
import { takeBackup } from '../sync/backup.js';
import { changeOf, clientOf, signIn } from './support/client.js';
import { nthLesson, stage, statusesOf, untilQueueIsEmpty } from './support/scene.js';

test('revs that a backup lost', async (t) => {
  const stack = await stage(t);
  const ana = await signIn(stack.server);
  const kept = changeOf(nthLesson(0));
  await ana.push(kept);
  const restore = await takeBackup(stack);
  const lost = [
    changeOf(nthLesson(0, { content: 'Depois' }), [kept.changeId]),
    changeOf(nthLesson(1)),
    changeOf(nthLesson(2)),
  ];
  await ana.sync(lost);
  stack.school.officeEdit(nthLesson(3));
  const [office] = (await ana.refresh()).pulled;
  await restore();
  const { pulled } = await ana.sync();
  const edit = (n, rev) => changeOf(nthLesson(n, { content: 'Editada' }), [rev]);

  await t.test('the copy catches up without being asked to', () => {
    assert.deepEqual(
      pulled.map(({ data }) => data.content),
      ['Depois', 'Aula 1', 'Aula 2', 'Aula 3'],
    );
  });

  await t.test('an office edit has the rev that it had', async () => {
    assert.equal((await ana.push(edit(3, office.rev))).status, 'ok');
  });

  await t.test('a lost change sent again is hers, is not written twice, and both its revs hold', async () => {
    const before = stack.school.applied.length;
    const reply = await ana.sync([lost[1], edit(1, lost[1].changeId), lost[2], edit(2, pulled[2].rev)]);
    assert.deepEqual(statusesOf(reply), Array(4).fill('ok'));
    assert.equal(stack.school.applied.length, before + 2);
  });

  await t.test('an edit based only on a lost change is a conflict, and overwrites nothing', async () => {
    const { status, record } = await ana.push(edit(0, lost[0].changeId));
    assert.deepEqual([status, record.data.content], ['conflict', 'Depois']);
  });
});

test('a database stored in format 1 is opened, and its pending work is delivered', async (t) => {
  const date = '2027-03-10';
  // The file holds this lesson as sent and undecided: the school system applied it, and the reply was lost.
  const applied = lessonRecord({ date, content: 'Frações' });
  const world = smallWorld({ today: date, lessons: 1, records: [applied] });
  const stack = await stage(t, { world, now: () => new Date(`${date}T15:00:00Z`) });
  await stack.server.close();
  const dump = readFileSync(new URL('formats/1.sql', import.meta.url), 'utf8');
  await stack.database.query(`drop schema public cascade; create schema public; ${dump}`);

  const server = await stack.addServer();
  await untilQueueIsEmpty(stack);
  const summary = ({ data }) => data.content ?? data.title ?? data.numeric;
  assert.deepEqual(stack.school.applied.map(summary), ['Frações equivalentes', 'Prova 1', 7.5]);
  const { pulled } = await clientOf(server.url, 'token-of-format-1').sync();
  assert.deepEqual(pulled.map(summary), ['Aula 1', 'Frações equivalentes', 'Prova 1', 7.5]);
});

// What the server lets go of once it has no more use for it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeOf, signIn } from './support/client.js';
import { nthLesson, recordLogs, stage, statusesOf, until } from './support/scene.js';

test('a decided change keeps its verdict and none of its content', async (t) => {
  const { server, school, database } = await stage(t);
  const ana = await signIn(server);
  school.refuse(nthLesson(1));
  const changes = [0, 0, 1].map((n, place) => changeOf(nthLesson(n, { content: `Texto ${place}` })));
  assert.deepEqual(statusesOf(await ana.sync(changes)), ['ok', 'conflict', 'refused']);
  assert.doesNotMatch(JSON.stringify(await database.query('table changes')), /Texto \d/);
  assert.deepEqual(statusesOf(await ana.sync(changes)), ['ok', 'conflict', 'refused']);
});

test("students' names do not stay for a teacher who has stopped using the app", async (t) => {
  const { server, database } = await stage(t, { timing: { housekeepingIntervalMs: 20 } });
  const [ana, bruno] = [await signIn(server), await signIn(server, 'bruno')];
  await Promise.all([ana.refresh(), bruno.refresh()]);
  await ana.send('/auth/logout', { method: 'POST' });
  await database.query("update reference_copies set checked_at = now() - interval '31 days'");

  const copies = () => database.query('select teacher_id from reference_copies');
  await until(async () => (await copies()).length < 2);
  assert.deepEqual(await copies(), [{ teacher_id: 't2' }]);
});

test('a connection cut while clearing up is logged as an outage, not as a fault', async (t) => {
  const { lines, logger } = recordLogs();
  const { database } = await stage(t, { logger, timing: { housekeepingIntervalMs: 20 } });
  await database.query(`
    create function cut() returns trigger language plpgsql
      as 'begin perform pg_terminate_backend(pg_backend_pid()); return null; end';
    create trigger cut before delete on sessions execute function cut()`);
  await until(() => lines.some(({ error }) => error));
  assert.equal(lines.find(({ error }) => error).level, logger.levels.values.warn);
});

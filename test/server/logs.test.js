// What the server logs, and what it never does.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resultRecord, smallWorld } from '../../dev/sample/index.js';
import { changeOf, clientOf, logIn, signIn } from './support/client.js';
import { settingsOf, startProcess } from './support/process.js';
import { nthLesson, recordLogs, stage, until } from './support/scene.js';

test("the process's output holds no name, grade, content, password or token", async (t) => {
  const teacher = { name: 'SIGILO Docente', username: 'SIGILO-usuario', password: 'SIGILO-senha' };
  const world = smallWorld({
    teachers: [teacher],
    students: ['SIGILO Aluna', 'B', 'C'],
    rule: { step: 0.0001 },
    assessments: [{ title: 'SIGILO prova' }],
  });
  const stack = await stage(t, { world });
  await stack.server.close();
  const server = await startProcess({ ...settingsOf(stack), LOG_LEVEL: 'debug' });
  t.after(() => server.child.kill('SIGKILL'));

  await logIn(server.url, teacher.username, 'SIGILO-errada');
  const { token } = (await logIn(server.url, teacher.username, teacher.password)).body;
  const ana = clientOf(server.url, token);
  const lesson = (n) => changeOf(nthLesson(n, { content: 'SIGILO\n    at SIGILO (file:///a.js:1:1)\n' }));
  const post = (change) => ana.send('/sync/records', { body: { changes: [change] } });
  await ana.sync([lesson(0), lesson(0), changeOf(resultRecord({ numeric: 7.6543 }))]);
  await ana.send('/sync/reference?name=SIGILO', { headers: { Cookie: 'SIGILO', 'X-Request-Id': 'SIGILO' } });
  await ana.send('/SIGILO');
  await ana.send('/auth/login', { raw: '{"password": SIGILO}' });

  stack.school.refuse(nthLesson(1), 'SIGILO Aluna saiu');
  assert.equal((await ana.push(lesson(1))).status, 'rejected');
  const mend = stack.school.garbage({ body: 'SIGILO Aluna' });
  await ana.refresh();
  await logIn(server.url, teacher.username, teacher.password);
  mend();

  // PostgreSQL quotes the row in these errors: once behind a request, and once in it.
  const breakTable = (table) =>
    stack.database.query(`alter table ${table} add check ((data ->> 'content')::int > 0) not valid`);
  await breakTable('records');
  assert.equal((await ana.push(lesson(2))).status, 'queued');
  await breakTable('changes');
  const failed = await post(lesson(3));
  assert.equal(failed.status, 500);
  assert.doesNotMatch(failed.text, /SIGILO/);

  server.child.kill();
  const { output } = await server.ended;
  assert.ok(output.match(/"code":"22P02"/g).length >= 2, 'the database errors are logged, by their code');
  assert.match(output, /malformed reply/);
  for (const secret of ['SIGILO', '7.6543', token, stack.school.key])
    assert.ok(!output.includes(secret), output);
});

test("a request's lines carry the id that its caller got", async (t) => {
  const { lines, logger } = recordLogs();
  const stack = await stage(t, { logger });
  const ana = await signIn(stack.server);
  await ana.refresh();
  stack.school.down();
  const id = (await ana.send('/sync/reference')).headers.get('X-Request-Id');
  const itsLines = () => lines.filter(({ requestId }) => requestId === id);
  await until(() => itsLines().length === 2);
  const [failure, { route, status, teacherId }] = itsLines();
  assert.match(failure.error.message, /status 503/);
  assert.deepEqual([route, status, teacherId], ['/sync/reference', 200, 't1']);
});

test("the queue's length and age are logged, as a warning once a change has waited long", async (t) => {
  const { lines, logger } = recordLogs();
  const stack = await stage(t, { logger, timing: { housekeepingIntervalMs: 20 } });
  const ana = await signIn(stack.server);
  stack.school.down({ call: 'records' });
  await ana.sync([changeOf(nthLesson(0)), changeOf(nthLesson(1))]);
  await until(() => lines.some(({ queue, level }) => queue?.length === 2 && level === 30));
  await stack.database.query("update changes set received_at = now() - interval '1 hour' where place = 0");
  await until(() => lines.some(({ queue, level }) => queue?.oldestSeconds >= 3600 && level === 40));
  assert.deepEqual((await ana.send('/health')).body, { status: 'ok' });
});

// The server as an operator meets it: settings, starting, stopping and the commands.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { createTestDatabase } from '../support/database.js';
import { changeOf, send, signIn } from './support/client.js';
import { runNode, settingsOf, startProcess } from './support/process.js';
import { nthLesson, stage } from './support/scene.js';

const admin = (stack, ...args) => runNode(['server/src/admin.js', ...args], settingsOf(stack)).ended;

test('a missing or wrong setting stops the server with a message that names it', async (t) => {
  const settings = settingsOf(await stage(t));
  const unset = { DATABASE_URL: undefined, SCHOOL_SYSTEM_URL: '', SCHOOL_SYSTEM_KEY: ' ', PORT: '' };
  const cases = [
    [
      unset,
      /DATABASE_URL is not set. SCHOOL_SYSTEM_URL is not set. SCHOOL_SYSTEM_KEY is not set. PORT is not/,
    ],
    [{ SCHOOL_SYSTEM_URL: 'escola', PORT: '70000' }, /start. SCHOOL_SYSTEM_URL must be .* PORT must be/],
    [{ TRUSTED_PROXIES: 'true' }, /TRUSTED_PROXIES must/],
    [{ TRUSTED_PROXIES: '1' }, /TRUSTED_PROXIES must/],
    [{ DATABASE_URL: settings.DATABASE_URL.replace('caderneta_test', 'absent') }, /DATABASE_URL: .*absent/],
  ];
  for (const [wrong, message] of cases) {
    const { child, ended } = runNode(['server/src/index.js'], { ...settings, ...wrong });
    child.stdout.on('data', (lines) => lines.includes('listening') && child.kill());
    const { code, output } = await ended;
    assert.match(output, message);
    assert.equal(code, 1);
  }
});

test('several instances start together on an empty database', async (t) => {
  const stack = await stage(t);
  const empty = await createTestDatabase();
  t.after(() => empty.drop());
  const servers = await Promise.all([1, 2, 3, 4].map(() => stack.addServer({ databaseUrl: empty.url })));
  const { token } = await signIn(servers[0]);
  for (const { url } of servers) assert.equal((await send(url, '/sync/reference', { token })).status, 200);
});

test('SIGTERM to npm start lets a request in flight finish, and then the process ends', async (t) => {
  const stack = await stage(t);
  await stack.server.close();
  const server = await startProcess(settingsOf(stack), ['start', '--no-update-notifier'], 'npm');
  let stopped = false;
  t.after(() => stopped || process.kill(server.pid, 'SIGKILL'));
  const call = stack.school.hold({ call: 'verify' });
  const inFlight = signIn(server);
  await call.reached;

  const stopping = server.logged('stopping');
  server.child.kill('SIGTERM');
  // A shell between npm and the server would swallow the signal, and npm would end alone.
  assert.equal((await Promise.race([stopping, once(server.child, 'exit')])).msg, 'stopping');
  stopped = true;
  call.release();
  assert.ok((await inFlight).token);
  assert.equal((await server.ended).code, 0);
});

test('stopping gives up a hanging call and lets its lease go', async (t) => {
  const stack = await stage(t);
  await (await signIn(stack.server)).refresh();
  await stack.server.close();
  const server = await stack.addServer({ timing: { deadlineMs: 50, callTimeoutMs: 3_600_000 } });
  const call = stack.school.hold();
  assert.equal((await (await signIn(server)).push(changeOf(nthLesson(0)))).status, 'queued');
  await call.reached;
  await server.close();
  assert.deepEqual(await stack.database.query('select lease_holder, status from classes, changes'), [
    { lease_holder: null, status: 'queued' },
  ]);
});

test('the queue command lists what waits, without its content', async (t) => {
  const stack = await stage(t);
  stack.school.down({ call: 'records' });
  const change = changeOf(nthLesson(0));
  await (await signIn(stack.server)).push(change);
  const { output } = await admin(stack, 'queue');
  assert.match(output, new RegExp(`school system: 1\\..*${change.changeId}`, 's'));
  assert.doesNotMatch(output, /Aula/);
});

test("the revoke command ends one teacher's sessions, or everyone's", async (t) => {
  const stack = await stage(t);
  const phones = [await signIn(stack.server), await signIn(stack.server, 'bruno')];
  const statuses = () =>
    Promise.all(phones.map(async (phone) => (await phone.send('/sync/reference')).status));
  assert.equal((await admin(stack, 'revoke')).code, 1);
  await admin(stack, 'revoke', 't1');
  assert.deepEqual(await statuses(), [401, 200]);
  await admin(stack, 'revoke', 'everyone');
  assert.deepEqual(await statuses(), [401, 401]);
});

test('the after-restore command makes every cursor answer reset', async (t) => {
  const stack = await stage(t);
  const ana = await signIn(stack.server);
  await ana.push(changeOf(nthLesson(0)));
  assert.match((await admin(stack, 'after-restore')).output, /new epoch: 1/);
  const { classes, pulled } = await ana.sync();
  assert.deepEqual([classes[0].reset, pulled.length], [true, 1]);
});

// The sign-in throttle, and what is kept of a sign-in.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD, smallWorld } from '../../dev/sample/index.js';
import { logIn, signIn } from './support/client.js';
import { callsTo, stage, times, until } from './support/scene.js';

const BEHIND_PROXY = { trustedProxies: ['loopback'] };
const from = (address) => ({ 'X-Forwarded-For': address });
const statuses = async (replies) => (await Promise.all(replies)).map(({ status }) => status).sort();
const guess = (url, count, headers = () => ({})) =>
  statuses(times(count, (n) => logIn(url, 'ana', `guess ${n}`, headers(n))));

test('guesses sent together to two instances get ten tries in all', async (t) => {
  const stack = await stage(t);
  const urls = [stack.server.url, (await stack.addServer()).url];
  const answered = await statuses(times(40, (n) => logIn(urls[n % 2], 'ana', `guess ${n}`)));
  assert.deepEqual(answered, [...Array(10).fill(401), ...Array(30).fill(429)]);

  const right = await logIn(urls[1], 'ana');
  assert.deepEqual([right.status, right.body.error.code], [429, 'throttled']);
  assert.ok(Number(right.headers.get('Retry-After')) > 0);
  assert.equal(callsTo(stack, 'verify').length, 10);

  await stack.database.query('update sign_in_tries set expire = 0');
  assert.equal((await logIn(urls[0], 'ana')).status, 200);
});

test('case, spaces, accents and invisible characters buy no more tries', async (t) => {
  const { server } = await stage(t);
  const spellings = ['ana', 'ANA', 'Ana', ' ana', 'ana\t', 'a na', 'aná', 'ａｎａ', 'an\u200ba', 'anA\u00a0'];
  assert.deepEqual(
    await statuses(spellings.map((name) => logIn(server.url, name, 'x'))),
    Array(10).fill(401),
  );
  assert.equal((await logIn(server.url, 'aNa')).status, 429);
});

test('the right password clears the count, and an outage does not add to it', async (t) => {
  const { server, school } = await stage(t);
  await guess(server.url, 9);
  await signIn(server);
  await guess(server.url, 5);
  school.down();
  assert.deepEqual(await guess(server.url, 12), Array(12).fill(503));
  school.up();
  assert.deepEqual(await guess(server.url, 4), Array(4).fill(401));
  await signIn(server);
});

test('a burst of right passwords does not throttle itself', async (t) => {
  const { server } = await stage(t);
  assert.deepEqual(await statuses(times(50, () => logIn(server.url, 'ana'))), Array(50).fill(200));
});

test('60 teachers behind one address all sign in at once, each after a slip', async (t) => {
  const world = smallWorld();
  world.teachers.push(...times(60, (n) => ({ ...world.teachers[2], id: `n${n}`, username: `prof${n}` })));
  const { server } = await stage(t, { world });
  await guess(server.url, 12);
  const arrive = async (n) => (await logIn(server.url, `prof${n}`, 'slip')) && logIn(server.url, `prof${n}`);
  assert.deepEqual(await statuses(times(60, arrive)), Array(60).fill(200));
});

test('a stranger elsewhere cannot lock a teacher out, even by naming her address', async (t) => {
  const { server } = await stage(t, BEHIND_PROXY);
  const forged = () => from('192.0.2.7, 203.0.113.9');
  assert.equal((await guess(server.url, 11, forged)).at(-1), 429);
  assert.equal((await logIn(server.url, 'ana', PASSWORD, from('192.0.2.7'))).status, 200);
  assert.deepEqual(await guess(server.url, 1, forged), [429]);
});

test('with no trusted proxy, a forwarded address is not believed', async (t) => {
  const { server } = await stage(t);
  assert.equal((await guess(server.url, 11, (n) => from(`203.0.113.${n}`))).at(-1), 429);
});

test('one IPv6 network counts as one address', async (t) => {
  const { server } = await stage(t, BEHIND_PROXY);
  assert.equal((await guess(server.url, 11, (n) => from(`2001:db8:0:1::${n}`))).at(-1), 429);
  assert.equal((await logIn(server.url, 'ana', PASSWORD, from('2001:db8:0:2::1'))).status, 200);
});

test('no password, token or typed username is stored', async (t) => {
  const { server, database } = await stage(t);
  await logIn(server.url, 'typed-in-the-wrong-field', 'a-wrong-password');
  const { token } = await signIn(server);
  const rows = [
    ...(await database.query('table sessions')),
    ...(await database.query('table sign_in_tries')),
  ];
  assert.equal(rows.length, 2);
  for (const secret of [token, PASSWORD, 'wrong']) assert.ok(!JSON.stringify(rows).includes(secret));
});

test('expired tokens and counts are cleared, and live ones stay', async (t) => {
  const { server, database } = await stage(t, { timing: { housekeepingIntervalMs: 20 } });
  const bruno = await signIn(server, 'bruno');
  await signIn(server);
  await guess(server.url, 1);
  await database.query(`
    update sessions set expires_at = now() - interval '1 minute' where teacher_id = 't1';
    update sign_in_tries set expire = 0`);
  await until(
    async () =>
      (await database.query('select from sessions union all select from sign_in_tries')).length === 1,
  );
  await bruno.sync();
});

// The stated limits, and the clear answer that comes past each.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { LIMITS } from '@caderneta/core';
import { changeOf, logIn, signIn } from './support/client.js';
import { nthLesson, stage, statusesOf, times } from './support/scene.js';

const GZIP = { 'Content-Encoding': 'gzip' };
const faultOf = ({ status, body }) => [status, body.error.code];

test('bodies', async (t) => {
  const { server } = await stage(t);
  const ana = await signIn(server);
  const post = (options) => ana.send('/sync/records', options);

  await t.test('the size limit holds after unzipping', async () => {
    const atLimit = '{}'.padEnd(LIMITS.bodyBytes);
    assert.equal((await post({ raw: gzipSync(atLimit), headers: GZIP })).status, 200);
    assert.deepEqual(faultOf(await post({ raw: gzipSync(`${atLimit} `), headers: GZIP })), [413, 'tooLarge']);
    assert.deepEqual(faultOf(await post({ raw: `${atLimit} ` })), [413, 'tooLarge']);
    assert.deepEqual(faultOf(await logIn(server.url, 'ana', 'x'.repeat(20_000))), [413, 'tooLarge']);
  });

  await t.test('one that cannot be read is a 400', async () => {
    const unreadable = [
      { raw: '{"changes": [' },
      { raw: 'not gzip', headers: GZIP },
      { raw: gzipSync('{}').subarray(0, 12), headers: GZIP },
      { raw: '{}', headers: { 'Content-Encoding': 'rot13' } },
      { raw: '{}', headers: { 'Content-Type': 'text/plain' } },
      { body: { changes: 'none' } },
      { body: [] },
    ];
    for (const options of unreadable) assert.deepEqual(faultOf(await post(options)), [400, 'badRequest']);
    assert.deepEqual(faultOf(await ana.send('/%zz')), [404, 'notFound']);
  });

  await t.test('too many changes are refused together, and the limit is named', async () => {
    const reply = await post({ body: { changes: Array(LIMITS.changesPerRequest + 1).fill({}) } });
    assert.deepEqual(faultOf(reply), [413, 'tooLarge']);
    assert.match(reply.body.error.message, /1000 changes/);
  });

  await t.test('an item too deep or too large is rejected alone', async () => {
    const changes = [
      changeOf(nthLesson(0, { extra: 'NEST' })),
      changeOf(nthLesson(1, { extra: 'x'.repeat(LIMITS.dataBytes) })),
      changeOf(nthLesson(2), Array(5001).fill('r')),
      changeOf(nthLesson(3)),
    ];
    const raw = JSON.stringify({ changes }).replace('"NEST"', '['.repeat(100_000) + ']'.repeat(100_000));
    assert.deepEqual(statusesOf((await post({ raw })).body), ['tooDeep', 'tooLarge', 'invalid', 'ok']);
  });

  await t.test('small changes cannot ask for a reply without bound', async () => {
    await ana.push(changeOf(nthLesson(4, { extra: 'x'.repeat(250_000) })));
    const changes = times(30, () => changeOf(nthLesson(4)));
    const first = statusesOf(await ana.sync(changes));
    const left = changes.filter((_, index) => first[index] === 'queued');
    assert.equal(left.length, 13);
    assert.deepEqual(statusesOf(await ana.sync(left)), Array(13).fill('conflict'));
  });
});

test('a runaway phone is slowed, and no other with it', async (t) => {
  const { server } = await stage(t, { requestsPerWindow: 20 });
  const [runaway, other] = [await signIn(server), await signIn(server)];
  const replies = await Promise.all(times(45, () => runaway.send('/sync/records', { body: {} })));
  const refused = replies.find(({ status }) => status !== 200);
  assert.deepEqual(faultOf(refused), [429, 'throttled']);
  assert.ok(Number(refused.headers.get('Retry-After')) > 0);
  await other.sync();

  const signIns = await Promise.all(times(5, (n) => logIn(server.url, `name${n}`)));
  assert.ok(signIns.some(({ status }) => status === 429));
});

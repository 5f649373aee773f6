// The server under load while it is killed, cut from its database or left waiting by the school system.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeOf, clientOf, send, signIn } from './support/client.js';
import { settingsOf, startProcess } from './support/process.js';
import {
  callsTo,
  NEVER,
  nthLesson,
  staffedWorld,
  stage,
  statusesOf,
  times,
  until,
  untilQueueIsEmpty,
} from './support/scene.js';

/** A phone that corrects one lesson over and over, and sends each change until it is answered. */
function keepSyncing(token, classId, target) {
  const phone = { token, classId, answered: [], statuses: new Set() };
  phone.done = (async () => {
    while (!target.calm) {
      const basedOn = phone.answered.slice(-1).map(({ changeId }) => changeId);
      const change = changeOf(
        nthLesson(0, { classId, content: `${phone.answered.length}`, ...target.day }),
        basedOn,
      );
      await until(async () => {
        const request = send(target.url, '/sync/records', { token, body: { changes: [change] } });
        const { status } = await request.catch(() => ({ status: 'no connection' }));
        phone.statuses.add(status);
        return status === 200;
      });
      phone.answered.push(change);
    }
  })();
  return phone;
}

/** Runs `harm` three times under load. Then each change answered must be in the school system, once, in order. */
async function survive(t, harm) {
  const stack = await stage(t, { world: staffedWorld(8) });
  const tokens = await Promise.all(times(8, async (n) => (await signIn(stack.server, `prof${n}`)).token));
  await stack.server.close();
  const target = { day: { date: nthLesson(0).data.date }, ...(await startProcess(settingsOf(stack))) };
  t.after(() => target.child.kill('SIGKILL'));

  const phones = tokens.map((token, n) => keepSyncing(token, `c${n + 1}`, target));
  for (let round = 0; round < 3; round += 1) {
    const goal = stack.school.applied.length + 24;
    await until(() => stack.school.applied.length >= goal);
    await harm(stack, target);
    // Stands for the 25 seconds after which a dead holder's lease runs out.
    await stack.database.query('update classes set lease_until = now()');
  }
  target.calm = true;
  await Promise.all(phones.map(({ done }) => done));
  await untilQueueIsEmpty(stack);

  for (const { token, classId, answered, statuses } of phones) {
    const applied = stack.school.applied.filter((write) => write.classId === classId);
    assert.deepEqual(
      applied.map(({ data }) => data),
      answered.map(({ data }) => data),
    );
    assert.deepEqual(
      statusesOf(await clientOf(target.url, token).sync(answered)),
      answered.map(() => 'ok'),
    );
    assert.ok(!statuses.has(500));
  }
}

test('SIGKILL under load loses nothing and doubles nothing', (t) =>
  survive(t, async (stack, target) => {
    target.child.kill('SIGKILL');
    Object.assign(target, await startProcess(settingsOf(stack)));
  }));

test('cut database connections lose nothing and double nothing, and the same process recovers', (t) =>
  survive(t, async ({ database }) => {
    const cut = await database.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'caderneta'`);
    assert.ok(cut.length > 0);
  }));

test('/health fails once PostgreSQL cannot be reached', async (t) => {
  const { server, database } = await stage(t);
  assert.equal((await send(server.url, '/health')).status, 200);
  await database.drop();
  const { status, body } = await send(server.url, '/health');
  assert.deepEqual([status, body.error.code], [503, 'unavailable']);
});

test('200 syncs at once are answered while the school system still hangs, and so is /health', async (t) => {
  const { date } = nthLesson(0).data;
  const world = staffedWorld(200, { periods: [{ startDate: date, endDate: date }] });
  const stack = await stage(t, {
    world,
    timing: { deadlineMs: NEVER, callTimeoutMs: NEVER, leaseMs: NEVER },
  });
  const phones = await Promise.all(times(200, (n) => signIn(stack.server, `prof${n}`)));
  await Promise.all(phones.map((phone) => phone.refresh()));
  await stack.server.close();
  // No call ever ends here, so only the deadline can be what answers a sync.
  const timing = {
    deadlineMs: 1_000,
    callTimeoutMs: NEVER,
    leaseMs: NEVER,
    backoffMs: 20,
    workerIntervalMs: 25,
  };
  const { url } = await stack.addServer({ timing });

  const endHang = stack.school.hang();
  stack.school.calls.length = 0;
  const syncs = phones.map(({ token }, n) =>
    clientOf(url, token).sync([changeOf(nthLesson(0, { date, classId: `c${n + 1}` }))], {
      refresh: n % 2 === 0,
    }),
  );
  await until(() => stack.school.calls.length >= 50);
  // The pool has ten connections: if a waiting call held one, this would never be answered.
  assert.equal((await send(url, '/health')).status, 200);
  assert.deepEqual((await Promise.all(syncs)).flatMap(statusesOf), Array(200).fill('queued'));
  assert.equal(stack.school.calls.length, 50, 'open calls are capped');

  endHang();
  await untilQueueIsEmpty(stack);
  assert.equal(stack.school.applied.length, 200);
});

test('phones that race on two instances for one slot leave one winner', async (t) => {
  const stack = await stage(t);
  const { token } = await signIn(stack.server);
  const urls = [stack.server.url, (await stack.addServer()).url];
  const race = (n) => clientOf(urls[n % 2], token).sync([changeOf(nthLesson(n >> 2, { content: `${n}` }))]);
  const statuses = (await Promise.all(times(60, race))).flatMap(statusesOf);
  assert.deepEqual(statuses.sort(), [...Array(45).fill('conflict'), ...Array(15).fill('ok')]);
  assert.equal(callsTo(stack, 'records').flatMap(({ body }) => body.writes).length, 15);
});

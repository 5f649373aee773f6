// The stage for a scenario: real phones, the real server on a database of its own, and the stand-in school system.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { lessonRecord, smallWorld } from '../../dev/sample/index.js';
import { createPhone } from '../support/phone.js';
import { startStack } from '../support/stack.js';

const TIMING = { deadlineMs: 20_000, backoffMs: 20, maxBackoffMs: 100, workerIntervalMs: 25 };

/** For scenarios in which the server must give up waiting and answer `queued`. */
export const IMPATIENT = { deadlineMs: 250 };

export const lesson = (content, fields) => lessonRecord({ content, ...fields });
export const deleted = (record) => ({ ...record, data: null });

export async function until(condition) {
  const deadline = Date.now() + 30_000;
  while (!(await condition())) {
    assert.ok(Date.now() < deadline, `Never came true: ${condition}`);
    await pause(15);
  }
}

export const syncUntil = (phone, condition) =>
  until(async () => (await phone.sync()).problem === null && condition());

/** Syncs until every change has its verdict. */
export const settle = (phone) =>
  syncUntil(phone, async () => (await phone.unsent()).every(({ state }) => state !== 'pending'));

export const syncUntilShown = (phone, record) =>
  syncUntil(phone, async () => isDeepStrictEqual((await phone.entry(record))?.data, record.data));

export const changesSent = (phone) => phone.network.requests.flatMap(({ body }) => body?.changes ?? []);

/** Asserts that the phone shows the record's data, and that its entry has these fields. */
export async function assertShown(phone, record, fields) {
  const entry = await phone.entry(record);
  assert.deepEqual(entry, { ...entry, data: record.data, ...fields });
}

export async function saveAndQueue(phone, record) {
  await phone.save(record);
  await syncUntil(phone, async () => (await phone.entry(record)).queued);
  await assertShown(phone, record, { syncState: 'pending' });
}

export async function assertRejected(phone, record, code) {
  await assertShown(phone, record, { syncState: 'rejected' });
  assert.equal((await phone.entry(record)).rejection.code, code);
}

/** Asserts the phone's conflict copies, each given as the pair of her record and the winner. */
export async function assertConflicts(phone, ...pairs) {
  assert.deepEqual(
    (await phone.conflicts()).map(({ key, mine, theirs }) => [key, mine, theirs]),
    pairs.map(([mine, theirs]) => [mine.key, mine.data, theirs.data]),
  );
}

/** `world` is `smallWorld`'s options. */
export async function openScene({ world, timing } = {}) {
  const serverClock = { aheadMs: 0 };
  const now = () => new Date(Date.now() + serverClock.aheadMs);
  const stack = await startStack({ world: smallWorld(world), timing: { ...TIMING, ...timing }, now });
  const { school } = stack;
  const phones = [];

  /** With `null` nobody signs in. */
  async function newPhone(username = 'ana') {
    const phone = await createPhone({ serverUrl: stack.server.url });
    phones.push(phone);
    if (username && !(await phone.signIn(username)).ready) await settle(phone);
    phone.network.requests.length = 0;
    return phone;
  }

  /** Asserts that the school system holds each record, and that the phone shows it as synced. */
  async function assertSynced(phone, ...records) {
    for (const record of records) {
      assert.deepEqual(school.record(record)?.data ?? null, record.data);
      await assertShown(phone, record, { syncState: 'synced' });
    }
  }

  /** The data of each write that the school system applied to a record, oldest first. */
  const writesTo = ({ classId, kind, key }) =>
    school.applied
      .filter((write) => write.classId === classId && write.kind === kind && write.key === key)
      .map(({ data }) => data);

  async function close() {
    for (const phone of phones) await phone.close();
    await stack.close();
  }

  return { stack, school, serverClock, phones, newPhone, assertSynced, writesTo, close };
}

/** A test on a scene of its own, whose `phone` is Ana's, signed in and synced. No phone may report a crash. */
export function scenario(name, ...rest) {
  const [play, options] = rest.reverse();
  test(name, { timeout: 120_000 }, async (t) => {
    const scene = await openScene(options);
    t.after(scene.close);
    await play({ ...scene, phone: await scene.newPhone(), t });
    assert.deepEqual(
      scene.phones.flatMap(({ crashes }) => crashes),
      [],
    );
  });
}

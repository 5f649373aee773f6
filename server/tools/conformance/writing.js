// The checks of POST /records, and of how writes come back through POST /changes. Each uses records of its own.
import { randomUUID } from 'node:crypto';
import { sameJson } from '@caderneta/core';
import { expect, nameOf } from './probe.js';
import { newAssessment, newLesson, newPeriodResult, newResult } from './specimens.js';

const RIVALS = 5;

const byStranger = (write) => ({ ...write, teacherId: `unassigned-${randomUUID()}` });
const retitled = (write, title) => ({ ...write, data: { ...write.data, title } });
const send = (run, writes) =>
  run.probe.write(writes.map((write) => ({ teacherId: run.teacher.id, ...write })));

async function expectOutcomes(run, writes, statuses) {
  const outcomes = await send(run, writes);
  const got = outcomes.map(({ status, reason }) => (reason ? `${status} ("${reason}")` : status));
  const fits = outcomes.every(({ status }, index) => status === statuses[index]);
  expect(fits, `Expected ${statuses.join(', ')}, but got ${got.join(', ')}.`);
  return outcomes;
}

/** Applies a write. Gives it back with the version that its next write must expect. */
async function save(run, write) {
  const [{ version }] = await expectOutcomes(run, [write], ['ok']);
  expect(version > write.expectedVersion, `The version went from ${write.expectedVersion} to ${version}.`);
  return { ...write, expectedVersion: version };
}

function expectHeld(where, found, { kind, expectedVersion, data }) {
  expect(found, `${where} leaves out the ${data ? kind : 'deletion'} just written.`);
  expect(
    found.version === expectedVersion,
    `${where} gives version ${found.version}, not ${expectedVersion}.`,
  );
  const fields = Object.keys({ ...data, ...found.data });
  const altered = fields.filter((field) => !sameJson(found.data?.[field], data?.[field]));
  expect(sameJson(found.data, data), `${where} gives other data than was written: ${altered.join(', ')}.`);
}

async function expectInChanges(run, saved, cursor = run.before.cursor) {
  const pulled = await run.probe.pull(cursor);
  expectHeld('POST /changes', pulled.records.get(nameOf(saved)), saved);
  return pulled.cursor;
}

const roundTrip = async (run, write) => expectInChanges(run, await save(run, write));

const CHECKS = {
  'An assessment comes back unaltered': (run) => roundTrip(run, newAssessment(run)),
  'A lesson comes back unaltered': (run) => roundTrip(run, newLesson(run)),
  'A period result comes back unaltered': (run) => roundTrip(run, newPeriodResult(run)),

  async 'A result comes back unaltered'(run) {
    const assessment = await save(run, newAssessment(run));
    await roundTrip(run, newResult(run, assessment.data));
  },

  async 'An edit comes back after the last cursor, and again if that cursor is sent again'(run) {
    const first = await save(run, newAssessment(run));
    const cursor = await expectInChanges(run, first);
    const second = await save(run, retitled(first, 'Editada'));
    await expectInChanges(run, second, cursor);
    await expectInChanges(run, second, cursor);
  },

  async 'The last cursor brings nothing more'(run) {
    await save(run, newAssessment(run));
    const { cursor } = await run.probe.pull(run.before.cursor);
    const { records } = await run.probe.pull(cursor);
    expect(records.size === 0, `${records.size} records came again.`);
  },

  async 'A repeated write is stale, with what is held'(run) {
    const write = newAssessment(run);
    const saved = await save(run, write);
    const [outcome] = await expectOutcomes(run, [write], ['stale']);
    expectHeld('The stale outcome', outcome, saved);
  },

  async 'A record never written is at version 0'(run) {
    const write = newAssessment(run);
    const [outcome] = await expectOutcomes(run, [{ ...write, expectedVersion: 7 }], ['stale']);
    expectHeld('The stale outcome', outcome, { ...write, data: null });
  },

  async "An unassigned teacher's write is refused, and changes nothing"(run) {
    const saved = await save(run, newAssessment(run));
    const [{ reason }] = await expectOutcomes(run, [byStranger(retitled(saved, 'Alheia'))], ['refused']);
    expect(reason.trim(), 'The reason is empty, so the teacher would be told nothing.');
    await expectInChanges(run, saved);
  },

  'A write in a closed period is refused': (run) =>
    expectOutcomes(run, [newAssessment(run, { closed: true })], ['refused']),

  async 'The version is compared before any other rule'(run) {
    const write = newAssessment(run);
    await save(run, write);
    await expectOutcomes(run, [byStranger(write)], ['stale']);
  },

  async 'Writes are applied in order, and a refusal stops no other'(run) {
    const write = newAssessment(run);
    const writes = [byStranger(newAssessment(run)), write, retitled(write, 'Atrasada'), newAssessment(run)];
    const outcomes = await expectOutcomes(run, writes, ['refused', 'ok', 'stale', 'ok']);
    await expectInChanges(run, { ...write, expectedVersion: outcomes[1].version });
  },

  async 'Of simultaneous writes to one record, one wins'(run) {
    const saved = await save(run, newAssessment(run));
    const rivals = Array.from({ length: RIVALS }, (_, index) =>
      send(run, [retitled(saved, `Rival ${index}`)]),
    );
    const won = (await Promise.all(rivals)).filter(([{ status }]) => status === 'ok').length;
    expect(won === 1, `${won} of ${RIVALS} writes that expected the same version were accepted.`);
  },

  async 'A deletion stays as a record, and can be written over'(run) {
    const saved = await save(run, newAssessment(run));
    const deleted = await save(run, { ...saved, data: null });
    await expectInChanges(run, deleted);
    await expectInChanges(run, deleted, null);
    await roundTrip(run, { ...deleted, data: saved.data });
  },

  async 'All that these checks wrote can be deleted'(run) {
    const { records } = await run.probe.pull(null);
    // Last written, first deleted: a result must go before its assessment.
    const left = [...run.probe.touched].reverse().map((name) => records.get(name));
    for (const { kind, key, version } of left.filter((record) => record?.data)) {
      await save(run, { kind, key, expectedVersion: version, data: null });
    }
  },
};

export const WRITING = Object.entries(CHECKS).map(([name, check]) => ({ name, check }));

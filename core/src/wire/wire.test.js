// The reference document and both contracts: strict where it protects her data, tolerant elsewhere.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { z } from 'zod';
import { aClassroom, aReference, aStudent } from '../../test/builders.js';
import * as core from '../index.js';

const { changeSchema, referenceSchema, syncReplySchema, syncRequestSchema } = core;
const accepts = (schema, value) => schema.safeParse(value).success;

test('a classroom has its students in roll order, its periods in order, and the defaults', () => {
  const { students, periods, rule, component, days } = aClassroom({ students: [aStudent(10), aStudent(9)] });
  assert.deepEqual(
    [...students, ...periods].map(({ id }) => id),
    ['s9', 's10', 'p1', 'p2'],
  );
  assert.deepEqual([rule.justifiedCountsAsPresent, rule.recovery, periods[0].weight], [true, false, 1]);
  assert.deepEqual([component.skills, days['2026-05-20'].startTimes], [[], []]);
});

test('harmless differences are evened out, into plain JSON that parses again unchanged', () => {
  const sent = aReference({
    students: [aStudent(1, { cpf: '0', name: 'Ana\0', activeTo: undefined, socialName: null })],
    days: {
      '2026-03-01': { slots: null, startTimes: null },
      '2026-03-02': { startTimes: ['07:30:00', '08:20'] },
    },
  });
  sent.rules = [{ id: 'r1', form: 'descriptive', formula: null, justifiedCountsAsPresent: null }];
  const parsed = referenceSchema.parse(sent);
  assert.deepEqual(parsed.students, [aStudent(1, { name: 'Ana', socialName: null })]);
  assert.deepEqual(parsed.calendarDays[1].startTimes, ['07:30', '08:20']);
  assert.deepEqual([parsed.rules[0].formula, parsed.rules[0].justifiedCountsAsPresent], ['manual', true]);
  assert.deepEqual(referenceSchema.parse(JSON.parse(JSON.stringify(parsed))), parsed);
});

test('empty lists mean no classes, and a missing list never does', () => {
  const empty = Object.fromEntries(Object.keys(aReference()).map((list) => [list, []]));
  assert.deepEqual(core.classroomsOf(referenceSchema.parse(empty)), []);
  for (const garbled of [{}, '<html>', null, { ...empty, classes: null }, { ...empty, students: [null] }]) {
    assert.equal(accepts(referenceSchema, garbled), false);
  }
});

test('a duplicate row in any list refuses the document, but two classes may share a student id', () => {
  const good = aReference();
  for (const [list, rows] of Object.entries(good)) {
    const { error } = referenceSchema.safeParse({ ...good, [list]: [...rows, rows[0]] });
    assert.deepEqual(error.issues[0].path, [list, rows.length]);
  }
  good.classes.push({ ...good.classes[0], id: 'c2' });
  good.students.push(aStudent(1, { classId: 'c2' }));
  assert.ok(accepts(referenceSchema, good));
});

test('an id that does not resolve, or an impossible value, refuses the document', () => {
  const faults = {
    classes: { schoolId: 'x', componentId: 'x', assessmentRuleId: 'x' },
    students: { classId: 'x', id: '__proto__', activeTo: '2026-02-30' },
    periods: { classId: 'x', endDate: '2020-01-01' },
    calendarDays: { classId: 'x', slots: -1 },
    rules: { step: 0, max: null, min: 10 },
  };
  for (const [list, fields] of Object.entries(faults)) {
    for (const [field, value] of Object.entries(fields)) {
      const reference = aReference();
      reference[list][0][field] = value;
      assert.equal(accepts(referenceSchema, reference), false, `${list}.${field}`);
    }
  }
});

test('a bad item or cursor does not fail the sync request, and fails alone', () => {
  const good = { changeId: randomUUID(), classId: 'c1', kind: 'lesson', key: 'k', basedOn: [], data: null };
  const faults = [{ changeId: 'x' }, { classId: 'c\0' }, { kind: 'x' }, { data: undefined }, { data: [] }];
  const items = [null, 7, ...faults.map((fields) => ({ ...good, ...fields })), good];
  const { changes } = syncRequestSchema.parse({ changes: items, cursors: { c1: 7 } });
  assert.deepEqual(
    changes.filter((item) => accepts(changeSchema, item)),
    [good],
  );
  const tooMany = Array(core.LIMITS.changesPerRequest + 1).fill(good);
  assert.equal(accepts(syncRequestSchema, { changes: tooMany }), false);
});

test('a reply hands data on untouched, and only an answer may leave it out', () => {
  const bare = { kind: 'lesson', key: 'k', rev: 'r', remoteId: null, updatedAt: '2026-05-20T10:00:00.000Z' };
  const reply = (record) => ({
    answers: [{ changeId: 'r', status: 'ok', record: bare }],
    classes: [{ classId: 'c1', reset: false, records: [record], cursor: '1', more: false }],
    referenceTag: '"t"',
  });
  const data = { anything: [1] };
  const parsed = syncReplySchema.parse(reply({ ...bare, data }));
  assert.equal(parsed.classes[0].records[0].data, data);
  assert.equal('data' in parsed.answers[0].record, false);
  assert.equal(accepts(syncReplySchema, reply(bare)), false);
});

test('a garbled reply from the school system is never a wrong password or a verdict', () => {
  assert.ok(accepts(core.verifyReplySchema, { teacher: null }));
  assert.equal(accepts(core.verifyReplySchema, {}), false);
  assert.equal(accepts(core.changesReplySchema, {}), false);
  for (const outcome of [{ status: 'ok' }, { status: 'maybe' }, { status: 'stale', version: 2 }]) {
    assert.equal(accepts(core.writesReplySchema, { outcomes: [outcome] }), false);
  }
});

test('every schema can be published as JSON Schema', () => {
  for (const [name, schema] of Object.entries(core).filter(([each]) => each.endsWith('Schema'))) {
    for (const io of ['input', 'output']) assert.equal(z.toJSONSchema(schema, { io }).type, 'object', name);
  }
  const { properties, required } = z.toJSONSchema(changeSchema, { io: 'input' });
  assert.deepEqual([properties.data.type, required.includes('data')], [['object', 'null'], true]);
});

// Seeded property tests: whatever comes from a phone or the school system, no 500 and no blocked queue.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanText, errorSchema, isCleanText, KINDS, syncReplySchema } from '@caderneta/core';
import * as fc from 'fast-check';
import {
  assessmentRecord,
  lessonRecord,
  periodResultRecord,
  resultRecord,
  smallWorld,
} from '../../dev/sample/index.js';
import { changeOf, signIn } from './support/client.js';
import { nthLesson, recordLogs, stage, untilQueueIsEmpty } from './support/scene.js';

const PIECES = [
  '\0',
  '\ud83d',
  '\ude00',
  '😀',
  '\\',
  '\\u0000',
  "'",
  '"',
  '?',
  ':id',
  '$1',
  '{',
  ',',
  '\n',
  'ç',
  'a',
];
const oddText = fc.oneof(
  { weight: 5, arbitrary: fc.string({ unit: fc.constantFrom(...PIECES), minLength: 1, maxLength: 5 }) },
  { weight: 1, arbitrary: fc.constantFrom('__proto__', 'constructor', 'length', 'NULL', 'error') },
);
const oddValue = fc.oneof(
  oddText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.dictionary(oddText, oddText),
  fc.array(oddText),
);
const RECORDS = [lessonRecord(), assessmentRecord(), resultRecord({ numeric: 7 }), periodResultRecord()];

const withOddField = (object) =>
  fc
    .tuple(fc.oneof(fc.constantFrom(...Object.keys(object)), oddText), oddValue)
    .map(([field, value]) => ({ ...object, [field]: value }));

const oddData = (record) => withOddField(record.data).map((data) => ({ ...record, data }));

const oddItem = fc.tuple(fc.constantFrom(...RECORDS), fc.uuid()).chain(([record, changeId]) => {
  const change = { ...record, changeId, basedOn: [] };
  return fc.oneof(oddValue, withOddField(change), oddData(change));
});

/** Runs the property, then shows that the queue still moves and that nothing was logged as a fault. */
function property(name, arbitrary, numRuns, holds) {
  test(name, async (t) => {
    const { lines, logger } = recordLogs();
    const stack = await stage(t, { logger, world: smallWorld({ assessments: [{}] }) });
    const ana = await signIn(stack.server);
    await ana.refresh();
    let run = 0;
    const check = (value) => holds(value, { ana, stack, school: stack.school, run: (run += 1) });
    await fc.assert(fc.asyncProperty(arbitrary, check), { seed: 20270107, numRuns, endOnFailure: true });

    stack.school.calm();
    await untilQueueIsEmpty(stack);
    assert.equal((await ana.push(changeOf(nthLesson(170)))).status, 'ok');
    assert.deepEqual(
      lines.filter(({ level }) => level >= 50),
      [],
    );
  });
}

const oddRequest = fc.tuple(
  fc.constantFrom('/auth/login', '/sync/records'),
  fc.oneof(
    fc.uint8Array().map((raw) => ({ raw })),
    fc.record({ body: oddValue }),
    fc.record({ body: fc.record({ username: oddText, password: oddText }) }),
    fc.record({ body: withOddField({ changes: [], cursors: {}, refresh: true }) }),
    fc.record({ body: fc.record({ cursors: withOddField({ c1: null }) }) }),
  ),
);

property('a malformed body gets a clear answer', oddRequest, 200, async ([path, options], { ana }) => {
  const { status, body } = await ana.send(path, options);
  assert.ok([200, 400, 401, 429].includes(status), `status ${status}`);
  (status === 200 ? syncReplySchema : errorSchema).parse(body);
});

property(
  'malformed items never fail the good one after them',
  fc.array(oddItem),
  100,
  async (items, { ana, run }) => {
    const { answers } = await ana.sync([...items, changeOf(nthLesson(run))]);
    assert.equal(answers.length, items.length + 1);
    assert.equal(answers.at(-1).status, 'ok');
    assert.ok(
      answers.every(({ status, reason }) => status !== 'queued' && (status !== 'rejected' || reason)),
    );
  },
);

property(
  'her text arrives exactly, or is rejected with the reason',
  oddText,
  60,
  async (content, { ana, school, run }) => {
    const lesson = nthLesson(run, { content });
    const { status, code } = await ana.push(changeOf(lesson));
    if (isCleanText(content)) assert.deepEqual([status, school.record(lesson).data], ['ok', lesson.data]);
    else assert.equal(code, 'oddText');
  },
);

property(
  "the school system's text loses only what cannot be stored",
  oddText,
  40,
  async (text, { ana, school, run }) => {
    school.updateRows('students', { id: 's1' }, { name: text });
    school.officeEdit(nthLesson(run, { content: text }));
    assert.equal((await ana.refresh()).pulled[0].data.content, cleanText(text));
    assert.equal((await ana.send('/sync/reference')).body.students[0].name, cleanText(text));

    school.officeEdit(nthLesson(run + 50, { content: text }));
    school.refuse(nthLesson(run + 100), `não: ${text}`);
    const { answers } = await ana.sync([changeOf(nthLesson(run + 50)), changeOf(nthLesson(run + 100))]);
    assert.deepEqual(
      [answers[0].record.data.content, answers[1].reason],
      [text, `não: ${text}`].map(cleanText),
    );
  },
);

const oddRecord = fc.constantFrom(...RECORDS).chain(oddData);

property(
  'an office record of the wrong shape blocks no change',
  oddRecord,
  60,
  async (record, { ana, school }) => {
    school.officeEdit(JSON.parse(JSON.stringify(record)));
    const revs = (await ana.sync([], { cursors: {}, refresh: true })).pulled.map(({ rev }) => rev);
    const submitted = periodResultRecord({ computed: 7, state: 'submitted' });
    const { answers } = await ana.sync(
      [submitted, ...RECORDS.toReversed()].map((each) => changeOf(each, revs)),
    );
    assert.ok(answers.every(({ status }) => status !== 'queued'));
  },
);

const oddReply = fc.oneof(
  oddValue,
  withOddField({ status: 'stale', version: 0, data: null, remoteId: 'R' }).map((one) => ({
    outcomes: [one],
  })),
  withOddField({ classId: 'c1', records: [], cursor: null, more: true }).map((one) => ({ classes: [one] })),
  withOddField({ kind: KINDS[0], key: 'k', version: 1, data: {}, remoteId: 'R' }).map((one) => {
    return { classes: [{ classId: 'c1', records: [one, one], cursor: null }] };
  }),
);

property(
  'a malformed reply from the school system is survived',
  oddReply,
  60,
  async (reply, { ana, stack, run }) => {
    const end = stack.school.garbage({ body: JSON.stringify(reply) });
    await ana.sync([changeOf(nthLesson(run))], { refresh: true });
    assert.equal((await ana.send('/sync/reference')).body.classes.length, 1);
    end();
  },
);

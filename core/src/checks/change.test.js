// What may be saved or deleted, for each kind of record.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import {
  aClassroom,
  aLesson,
  anAssessment,
  aPeriodResult,
  aResult,
  aStudent,
  leftOn,
  TODAY,
} from '../../test/builders.js';
import { LIMITS } from '../limits.js';
import { describeProblem, PROBLEM_CODES } from '../problems.js';
import { assessmentProblems } from './assessment.js';
import { checkChange } from './change.js';

const record = (kind, data, ...naming) => ({ kind, key: naming.map((field) => data[field]).join('/'), data });
const lesson = (fields) => record('lesson', aLesson(TODAY, { s1: 'present' }, fields), 'date', 'slot');
const assessment = (fields) => record('assessment', anAssessment('a', fields), 'id');
const result = (fields) => record('result', aResult('a', 7, fields), 'assessmentId', 'studentId');
const periodResult = (fields) => record('periodResult', aPeriodResult(fields), 'periodId', 'studentId');
const submitted = (fields) => periodResult({ computed: 7, state: 'submitted', ...fields });
const deletion = (change) => ({ ...change, data: null });
const ONE_OF_EACH = [lesson(), assessment(), result(), submitted()];
const usual = aClassroom();

/** The problem's code, or "ok". */
function verdict(change, { records = [assessment(), result()], ...options } = {}) {
  const ofKind = (kind) => records.filter((each) => each.kind === kind);
  const held = {
    get: (kind, key) => ofKind(kind).find((each) => each.key === key)?.data ?? null,
    all: (kind) => ofKind(kind).map(({ data }) => data),
  };
  const classroom = Object.keys(options).length > 0 ? aClassroom(options) : usual;
  const found = checkChange(change, { classroom, today: TODAY, held });
  if (found === null) return 'ok';
  assert.ok(PROBLEM_CODES.includes(found.code));
  assert.doesNotMatch(describeProblem(found), /\?/);
  return found.code;
}

const gives = (code, name, change, options) => test(name, () => assert.equal(verdict(change, options), code));

describe('any record', () => {
  const each = (code, alter, options) => {
    for (const change of ONE_OF_EACH) assert.equal(verdict(alter(change), options), code, change.kind);
  };
  const adding = (fields) => (change) => ({ ...change, data: { ...change.data, ...fields } });
  const nested = (levels) => ({ extra: JSON.parse('['.repeat(levels) + ']'.repeat(levels)) });

  test('passes with unknown fields, and with its empty fields left out', () => {
    each('ok', adding({ later: { field: ['😀'] } }));
    each('ok', (change) => ({
      ...change,
      data: Object.fromEntries(Object.entries(change.data).filter(([, v]) => v)),
    }));
  });

  test('cannot be saved or deleted in a closed period', () => {
    each('ok', deletion, { records: [assessment()] });
    for (const alter of [adding({}), deletion]) each('periodClosed', alter, { closed: ['p1'] });
  });

  test('must match its key', () => each('keyMismatch', (change) => ({ ...change, key: `${change.key}0` })));

  test('is refused for NUL or half an emoji, in unknown fields and keys too', () => {
    for (const odd of ['a\0', 'a\ud83d', '\ude00a']) {
      each('oddText', adding({ extra: [odd] }));
      each('oddText', adding({ extra: { [odd]: 1 } }));
      each('invalid', (change) => ({ ...deletion(change), key: change.key + odd }));
    }
  });

  test('is refused past the limits, without throwing', () => {
    each('ok', adding(nested(LIMITS.depth - 1)));
    for (const levels of [LIMITS.depth, 100_000]) each('tooDeep', adding(nested(levels)));
    each('tooLarge', adding({ extra: 'ç'.repeat(LIMITS.dataBytes / 2) }));
    each('invalid', adding(JSON.parse('{"extra":1e999}')));
  });

  test('is refused for __proto__ as an id', () => {
    const marks = JSON.parse('{"__proto__":"present"}');
    const changes = [lesson({ marks }), assessment({ id: '__proto__' }), result({ studentId: '__proto__' })];
    for (const change of [...changes, { ...lesson(), kind: '__proto__' }])
      assert.equal(verdict(change), 'invalid');
  });

  test('gets a verdict whatever JSON stands in a field', () => {
    const added = ['notes', 'skills', 'exempt', 'recovery', 'stateBasis', 'overrideBasis', 'toJSON'];
    const fields = fc.constantFrom(...ONE_OF_EACH.flatMap(({ data }) => Object.keys(data)), ...added);
    const property = fc.property(
      fc.constantFrom(...ONE_OF_EACH),
      fields,
      fc.jsonValue(),
      (change, field, value) => {
        assert.ok(verdict(adding({ [field]: value })(change)));
        assert.ok(verdict({ ...change, data: value }));
        assert.ok(verdict({ ...deletion(change), key: value }));
      },
    );
    fc.assert(property, { seed: 7, numRuns: 3000 });
  });
});

describe('a lesson', () => {
  const holiday = { days: { [TODAY]: { isSchoolDay: false } } };
  const left = { students: [aStudent(1, leftOn('2026-04-10'))] };
  const marked = { ...left, records: [lesson()] };
  gives('notSchoolDay', 'is refused once its day has become a holiday', lesson(), holiday);
  gives('ok', 'can be deleted from a holiday', deletion(lesson()), holiday);
  gives('invalid', 'has one spelling of its key', { kind: 'lesson', key: `${TODAY}/01`, data: null });
  gives('futureDate', 'cannot be in the future', lesson({ date: '2026-05-21' }));
  gives('ok', "may be in the day's last slot", lesson({ slot: 2 }));
  for (const slot of [0, 3]) gives('slotOutOfRange', `cannot be in slot ${slot} of 2`, lesson({ slot }));
  gives('ok', 'takes 2,000 characters with emoji', lesson({ content: 'a😀'.repeat(1000) }));
  gives('textTooLong', 'does not take 2,001 characters', lesson({ content: 'a'.repeat(2001) }));
  gives('invalid', 'has only the three marks', lesson({ marks: { s1: 'late' } }));
  gives(
    'unknownStudent',
    "cannot mark another class's student",
    lesson({ marks: { constructor: 'absent' } }),
  );
  gives('notEnrolled', 'cannot mark one who had left', lesson(), left);
  gives('ok', 'keeps the held mark of one who had left', lesson({ content: 'Frações' }), marked);
  gives('notEnrolled', 'cannot change that mark', lesson({ marks: { s1: 'absent' } }), marked);
  gives('ok', 'takes notes and skills', lesson({ notes: { s2: 'Saiu cedo' }, skills: ['M01'] }));
  gives('unknownStudent', "takes no note on another class's student", lesson({ notes: { x: 'a' } }));
  gives('textTooLong', 'takes only short notes', lesson({ notes: { s1: 'a'.repeat(501) } }));
  gives('invalid', 'takes skills only as codes', lesson({ skills: [{ code: 'M01' }] }));
});

describe('an assessment', () => {
  const weighted = { rule: { weighted: true } };
  const moved = assessment({ periodId: 'p2', date: '2026-06-09' });
  const holding = (fields) => ({ records: [assessment(), result({ numeric: null, ...fields })] });
  const removal = deletion(assessment());
  gives(
    'dateOutsidePeriod',
    'of a period that ends on 30/05 cannot be on 02/06',
    assessment({ date: '2026-06-02' }),
  );
  gives('notSchoolDay', 'must be on a school day', assessment({ date: '2026-04-05' }));
  gives('unknownPeriod', "cannot be in another class's period", assessment({ periodId: 'x' }));
  gives('ok', 'takes a title of 80 characters', assessment({ title: '😀'.repeat(80) }));
  gives('titleTooLong', 'takes no title of 81', assessment({ title: 'a'.repeat(81) }));
  gives('weightRequired', 'needs a weight under a weighted rule', assessment(), weighted);
  gives('ok', 'needs no instrument if the rule has none', assessment({ instrument: '' }), {
    rule: { instruments: [] },
  });
  gives('ok', 'can move between open periods', moved);
  gives('periodClosed', 'cannot move out of a closed period', moved, { closed: ['p1'] });
  gives('assessmentHasResults', 'with a zero cannot be deleted', removal, holding({ numeric: 0 }));
  gives('assessmentHasResults', 'with an exemption cannot be deleted', removal, holding({ exempt: true }));
  gives('ok', 'with only blank results can be deleted', removal, holding());

  test('names each wrong field for its form', () => {
    const data = anAssessment('a', { title: ' ', date: '', instrument: 'Oral', weight: 0 });
    const found = Object.entries(assessmentProblems(aClassroom(weighted), data));
    assert.deepEqual(
      found.map(([field, { code }]) => `${field} ${code}`),
      ['title titleRequired', 'date dateInvalid', 'instrument unknownInstrument', 'weight weightNotPositive'],
    );
  });
});

describe('a result', () => {
  const concepts = { rule: { form: 'concept' } };
  const left = { students: [aStudent(1, leftOn('2026-04-06'))] };
  gives('assessmentMissing', 'needs its live assessment', result(), { records: [] });
  gives('ok', 'can be cleared without its assessment', deletion(result()), { records: [] });
  gives('gradeOffStep', 'must be on the step', result({ numeric: 0.1 + 0.2 }));
  gives('gradeOutOfRange', 'must be within the scale', result({ numeric: 1e21 }));
  gives('wrongForm', "must be of the rule's form", result(), concepts);
  gives('ok', 'may be a concept of the rule', result({ numeric: null, concept: 'A' }), concepts);
  gives('unknownConcept', 'may be no other concept', result({ numeric: null, concept: 'Z' }), concepts);
  gives('ok', 'may be exempt', result({ numeric: null, exempt: true }));
  gives('invalid', 'cannot be both exempt and graded', result({ exempt: true }));
  gives('unknownStudent', "cannot be of another class's student", result({ studentId: 'x' }));
  gives('notEnrolled', 'cannot be changed for one who had left', result({ numeric: 8 }), left);
  gives('ok', 'can be kept for one who had left', result(), left);
  gives('ok', 'can be cleared for one who had left', deletion(result()), left);
});

describe('a period result', () => {
  const noted = (override) => ({ override, overrideNote: 'Conselho' });
  const misfit = { records: [assessment(), result(), periodResult(noted(7.25))] };
  const exempt = {
    rule: { formula: 'sum' },
    records: [assessment(), result({ numeric: null, exempt: true })],
  };
  const recovery = { rule: { recovery: true } };
  gives('noteRequired', 'needs a note on an override', periodResult({ override: 0, overrideNote: ' ' }));
  gives('ok', 'needs none under the manual formula', periodResult({ override: 8 }), {
    rule: { formula: 'manual' },
  });
  const entered = { records: [assessment(), result(), periodResult({ override: 8 })] };
  gives(
    'ok',
    'keeps in draft an entry made before the rule computed',
    periodResult({ override: 8 }),
    entered,
  );
  gives('noteRequired', 'needs a note to submit that entry', submitted({ override: 8 }), entered);
  gives('noteRequired', 'cannot lose its note', periodResult({ override: 7.25 }), misfit);
  gives('gradeOffStep', 'has its override on the step', periodResult(noted(7.25)));
  gives('ok', "may keep an earlier rule's override in draft", periodResult(noted(7.25)), misfit);
  gives('gradeOffStep', 'cannot submit that override', submitted(noted(7.25)), misfit);
  gives('resultChanged', 'is computed again when submitted', submitted({ computed: 7.1 }));
  gives('ok', 'is not computed again before that', periodResult({ computed: 7.1, state: 'complete' }));
  gives('ok', 'can be submitted blank', submitted({ studentId: 's2', computed: null }));
  gives('unknownStudent', "cannot be of another class's student", submitted({ studentId: 'x' }));
  gives('overrideNeeded', 'that sums an exemption needs an override', submitted({ computed: null }), exempt);
  gives('recoveryNotAllowed', 'has no recovery unless the rule allows it', periodResult({ recovery: 7 }));
  gives('ok', 'has a recovery where it does', submitted({ recovery: 8 }), recovery);
  gives('gradeOutOfRange', 'has its recovery within the scale', periodResult({ recovery: 11 }), recovery);
});

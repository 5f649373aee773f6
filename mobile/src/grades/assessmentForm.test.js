// The assessment's form: what it starts with, what it refuses, and the record that it becomes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aClassroom, anAssessment } from '../../../core/test/builders.js';
import { TEXTS } from '../i18n/index.js';
import { editOf, formFor, formProblems, lockOf, movedTo, suggestedDate } from './assessmentForm.js';

const weighted = aClassroom({ rule: { weighted: true }, days: { '2026-04-13': { slots: 0 } } });
const formOver = (data, typed) => ({
  ...formFor(TEXTS.pt.format, data, { data, basedOn: ['rev'] }),
  ...typed,
});

test('a new assessment starts on a lesson day of its period, whatever today is', () => {
  const todays = ['2026-04-07', '2026-04-11', '2026-01-15', '2027-01-15'];
  assert.deepEqual(
    todays.map((today) => suggestedDate(weighted, weighted.periods[0], today)),
    ['2026-04-07', '2026-04-14', '2026-03-02', '2026-05-29'],
  );
});

test('in another period it keeps a date picked there, and coming back it has its own again', () => {
  const data = anAssessment('a1');
  const later = { id: 'p2', startDate: '2026-06-01', endDate: '2026-06-30' };
  const dateIn = (period, date) => movedTo(weighted, period, formOver(data, { date }), '2026-03-02').date;
  assert.equal(dateIn(later, data.date), '2026-06-01');
  assert.equal(dateIn(later, '2026-06-02'), '2026-06-02');
  assert.equal(dateIn(weighted.periods[0], '2026-06-02'), data.date);
});

test('a period that closes locks what is saved in it, and lets a new form move on', () => {
  const closed = { ...weighted.periods[0], closed: true };
  const withOpen = { ...weighted, periods: [closed, { id: 'p2', closed: false }] };
  const form = formOver(anAssessment('a1'));
  assert.equal(lockOf(withOpen, form).code, 'periodClosed');
  assert.equal(lockOf(withOpen, { ...form, saved: null }), null);
  assert.equal(lockOf({ ...weighted, periods: [closed] }, { ...form, saved: null }).code, 'periodClosed');
});

test('each wrong field has its own cause', () => {
  const codes = (typed) =>
    Object.entries(formProblems(weighted, formOver(anAssessment('a1'), typed))).map(
      ([field, { code }]) => `${field} ${code}`,
    );
  assert.deepEqual(codes({ title: ' ', date: '2026-06-02', instrument: 'Ditado', weight: 'dois' }), [
    'title titleRequired',
    'date dateOutsidePeriod',
    'instrument unknownInstrument',
    'weight notANumber',
  ]);
  assert.deepEqual(codes({ date: '2026-04-11', weight: '0' }), [
    'date notSchoolDay',
    'weight weightNotPositive',
  ]);
  assert.deepEqual(codes({ date: '2026-04-13', weight: ' 0,5' }), []);
});

test('saving keeps unknown fields, and a weight that the rule no longer asks for', () => {
  const data = anAssessment('a1', { weight: 2, room: 'B', skills: ['X1'] });
  const form = formOver(data, { title: ' Prova ', weight: '0,5', skills: [] });
  const expected = anAssessment('a1', { title: 'Prova', weight: 0.5, room: 'B' });
  assert.deepEqual(editOf(weighted, form), {
    classId: 'c1',
    kind: 'assessment',
    key: 'a1',
    basedOn: ['rev'],
    data: expected,
  });
  assert.equal(editOf(aClassroom(), form).data.weight, 2);
});

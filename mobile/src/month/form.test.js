import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aClassroom, aLesson, aStudent, leftOn, TODAY } from '../../../core/test/builders.js';
import {
  columnsOf,
  firstToShow,
  lessonToRepeat,
  lockedKeys,
  marksIn,
  outdatedColumns,
  planOf,
  UNTOUCHED,
  withAllPresent,
  withMarksOf,
  withNextMark,
} from './form.js';

const students = [aStudent(1), aStudent(2), aStudent(3, leftOn('2026-05-04'))];
const [first, second, gone] = students;
const classroom = aClassroom({ students });

const entryOf = (data, rev = 'r1') => ({ key: `${data.date}/${data.slot}`, data, basedOn: [rev] });
const may = (entries = [], room = classroom) => columnsOf(room, '2026-05', entries, TODAY);
const on = (day, columns = may()) => columns.find(({ key }) => key === `2026-05-${day}/1`);
const tapped = (column, ...taps) =>
  taps.reduce((form, student) => withNextMark(form, students, column, student), UNTOUCHED);
const editsOf = (form) => planOf(classroom, form, TODAY).edits;

test('columns are the lessons of the calendar, and any saved on a day that it lost', () => {
  const columns = may([entryOf(aLesson('2026-05-02', { s1: 'absent' }))]);
  assert.equal(columns.length, 21 * 2 + 1);
  assert.deepEqual(
    ['02', '20', '21'].map((day) => on(day, columns).problem?.code),
    ['notSchoolDay', undefined, 'futureDate'],
  );
});

test('an unrecorded lesson is blank, and only a touched one is saved', () => {
  assert.equal(marksIn(UNTOUCHED, on('05')), undefined);
  assert.deepEqual(editsOf(UNTOUCHED), []);
  assert.deepEqual(editsOf(tapped(on('05'), first)), [
    {
      classId: 'c1',
      kind: 'lesson',
      key: '2026-05-05/1',
      basedOn: [],
      data: aLesson('2026-05-05', { s1: 'absent', s2: 'present' }),
    },
  ]);
});

test('a correction keeps the rest of the lesson, and gives a back-dated student no mark', () => {
  const saved = aLesson(
    '2026-05-05',
    { s1: 'absent', s9: 'present' },
    { content: 'Frações', skills: ['A'], notes: { s1: 'Ônibus' }, unknown: 1 },
  );
  const column = on('05', may([entryOf(saved)]));
  const [{ data, basedOn }] = editsOf(tapped(column, first));
  assert.deepEqual([data, basedOn], [{ ...saved, marks: { s1: 'justified', s9: 'present' } }, ['r1']]);
  assert.deepEqual(tapped(column, first, first, first), UNTOUCHED);
  assert.deepEqual(tapped(column, second, second, second, second), UNTOUCHED);
});

test('a lesson with content and no marks is blank, and a deleted one is not new', () => {
  const columns = may([
    entryOf(aLesson('2026-05-05', {}, { content: 'Frações' })),
    { key: '2026-05-06/1', data: null, basedOn: ['r2'] },
  ]);
  assert.deepEqual(
    editsOf(tapped(on('05', columns), first))[0].data,
    aLesson('2026-05-05', { s1: 'absent', s2: 'present' }, { content: 'Frações' }),
  );
  assert.deepEqual(editsOf(withAllPresent(UNTOUCHED, students, on('06', columns)))[0].basedOn, ['r2']);
});

test('not enrolled, future and closed cells take no mark', () => {
  assert.equal(tapped(on('05'), gone), UNTOUCHED);
  assert.equal(tapped(on('21'), first), UNTOUCHED);
  assert.equal(tapped(on('05', may([], aClassroom({ students, closed: ['p1'] }))), first), UNTOUCHED);
  assert.equal(marksIn(tapped(on('04'), gone), on('04')).s3, 'absent');
});

test('a pull under a touched lesson changes neither her marks nor what they are based on', () => {
  const pulled = may([entryOf(aLesson('2026-05-05', { s1: 'present', s2: 'justified' }), 'r2')]);
  const form = withNextMark(tapped(on('05'), first), students, on('05', pulled), second);
  const [{ data, basedOn }] = editsOf(form);
  assert.deepEqual([data.marks, basedOn], [{ s1: 'absent', s2: 'absent' }, []]);
  assert.deepEqual(outdatedColumns(pulled, form), [on('05', pulled)]);
});

test('a touched day that became a holiday holds back no other', () => {
  const form = withAllPresent(tapped(on('05'), first), students, on('06'));
  const changed = aClassroom({ students, days: { '2026-05-05': { isSchoolDay: false, slots: 0 } } });
  const { edits, stuck } = planOf(changed, form, TODAY);
  assert.deepEqual(
    [edits.map(({ key }) => key), stuck.map(({ problem }) => problem.code)],
    [['2026-05-06/1'], ['notSchoolDay']],
  );
  assert.deepEqual(lockedKeys(may([], changed), form), ['2026-05-05/1']);
});

test('the grid opens at her draft, or else at the first lesson with no roll call', () => {
  const columns = may([entryOf(aLesson('2026-05-01', { s1: 'present' }))]);
  assert.equal(firstToShow(columns, UNTOUCHED), 1);
  assert.equal(firstToShow(columns, tapped(on('05'), first)), 4);
});

test("a double lesson's absences are marked once, and repeated in its second column", () => {
  const later = may().find(({ key }) => key === '2026-05-05/2');
  assert.equal(lessonToRepeat(may(), withAllPresent(UNTOUCHED, students, on('05')), later), undefined);
  const form = tapped(on('05'), second);
  const edits = editsOf(withMarksOf(form, students, later, lessonToRepeat(may(), form, later)));
  assert.deepEqual(
    edits.map(({ data }) => data.marks),
    Array(2).fill({ s1: 'present', s2: 'absent' }),
  );
});

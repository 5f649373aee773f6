// A day's lessons in order, and which roll call is due at each hour.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aClassroom, aLesson, aStudent, leftOn, TODAY } from '../test/builders.js';
import { agendaOf, dueRollCall } from './agenda.js';

const MARKS = { s1: 'present', s2: 'absent' };

/** `times` may be a count of slots, for a class with no start times. */
function aClass(id, shift, times, { recorded = [], marks = MARKS, day, ...options } = {}) {
  const slots = Array.isArray(times) ? { slots: times.length, startTimes: times } : { slots: times };
  const lessons = recorded.map((slot) => aLesson(TODAY, marks, { slot }));
  return { ...aClassroom({ days: { [TODAY]: { ...slots, ...day } }, ...options }), id, shift, lessons };
}

const aDay = (recorded = {}) =>
  agendaOf(
    [
      aClass('night', 'evening', ['19:00'], { recorded: recorded.night }),
      aClass('second', 'morning', ['09:10', '10:15'], { recorded: recorded.second }),
      aClass('first', 'morning', ['07:30', '08:20'], { recorded: recorded.first }),
    ],
    TODAY,
  );

const dueAt = (time, agenda) => Object.values(dueRollCall(agenda, time) ?? {}).join(' ');

test('lessons come in time order, and those with no start time last in their shift', () => {
  const classes = [
    aClass('e', 'evening', 1),
    aClass('d', 'evening', ['21:40']),
    aClass('c', 'afternoon', 2),
    aClass('b', 'morning', 1),
    aClass('a', 'morning', ['11:05']),
    aClass('no slots', 'morning', 0),
    aClass('holiday', 'morning', 2, { day: { isSchoolDay: false } }),
  ];
  assert.deepEqual(
    agendaOf(classes, TODAY).map(({ classId }) => classId),
    [...'abcde'],
  );
});

test('a double lesson across the break is one meeting, and lessons hours apart are two', () => {
  const timesOf = (times) => agendaOf([aClass('a', 'morning', times)], TODAY)[0].times;
  assert.deepEqual(timesOf(['09:10', '10:15']), ['09:10']);
  assert.deepEqual(timesOf(['07:30', '11:05']), ['07:30', '11:05']);
});

test('a recorded slot has its count, without the mark of one who had left', () => {
  const students = [aStudent(1), aStudent(2, leftOn('2026-04-10'))];
  const [visit] = agendaOf([aClass('a', 'morning', 3, { recorded: [2], students })], TODAY);
  assert.deepEqual(visit.unrecorded, [1, 3]);
  assert.deepEqual(visit.slots[1].counts, { present: 1, absent: 0, justified: 0, marked: 1 });
});

test('a lesson with no marks lacks its roll call, unless no one was enrolled', () => {
  const unrecorded = (options) =>
    agendaOf([aClass('a', 'morning', 1, { recorded: [1], marks: {}, ...options })], TODAY)[0].unrecorded;
  assert.deepEqual(unrecorded(), [1]);
  assert.deepEqual(unrecorded({ students: [] }), []);
});

test('a recorded lesson stays in sight after its day becomes a holiday', () => {
  const [visit] = agendaOf(
    [aClass('a', 'morning', 2, { recorded: [2], day: { isSchoolDay: false } })],
    TODAY,
  );
  assert.deepEqual([visit.slots.map(({ slot }) => slot), visit.unrecorded], [[2], []]);
});

test('the roll call due is the lesson under way, else the one about to start, the last missed, or the next', () => {
  assert.equal(dueAt('06:00', aDay()), 'first later');
  assert.equal(dueAt('07:20', aDay()), 'first soon');
  assert.equal(dueAt('09:09', aDay()), 'first now');
  assert.equal(dueAt('09:10', aDay()), 'second now');
  assert.equal(dueAt('10:05', aDay({ second: [1] })), 'second soon');
  assert.equal(dueAt('09:20', aDay({ second: [1, 2] })), 'first missed');
  assert.equal(dueAt('14:00', aDay()), 'second missed');
  assert.equal(dueAt('14:00', aDay({ first: [1, 2], second: [1, 2] })), 'night later');
  assert.equal(dueAt('18:50', aDay()), 'night soon');
  assert.equal(dueAt('23:59', aDay({ night: [1], second: [1, 2], first: [2] })), 'first missed');
  assert.equal(dueRollCall(aDay({ night: [1], second: [1, 2], first: [1, 2] }), '09:20'), null);
});

test('with 45-minute lessons, the one that has just begun is due', () => {
  const agenda = agendaOf([aClass('a', 'evening', ['19:00']), aClass('b', 'evening', ['19:45'])], TODAY);
  assert.equal(dueAt('19:46', agenda), 'b now');
});

test('without start times, the shift decides', () => {
  const agenda = agendaOf(
    [aClass('m', 'morning', 2), aClass('n', 'morning', 1), aClass('e', 'evening', 1)],
    TODAY,
  );
  assert.deepEqual(
    ['05:00', '08:00', '15:00', '19:30', '23:30'].map((time) => dueAt(time, agenda)),
    ['m later', 'm thisShift', 'm missed', 'e thisShift', 'e missed'],
  );
});

test('nothing is due in a closed period', () => {
  assert.equal(dueRollCall(agendaOf([aClass('a', 'morning', 1, { closed: ['p1'] })], TODAY), '08:00'), null);
});

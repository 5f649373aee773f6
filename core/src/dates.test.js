// Dates and the calendar, under time zones on both sides of UTC.
import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { aClassroom, TODAY } from '../test/builders.js';
import { assessmentDateProblem, currentPeriod, lessonDateProblem, periodOn, slotsOn } from './calendar.js';
import { addDays, daysBetween, eachDate, isDate, localDate, weekdayOf } from './dates.js';
import { describeProblem } from './problems.js';

test('at 22:30 on Friday in São Paulo it is still Friday, and in Tokyo already Saturday', () => {
  const instant = new Date('2026-05-23T01:30:00Z');
  process.env.TZ = 'America/Sao_Paulo';
  assert.equal(localDate(instant), '2026-05-22');
  process.env.TZ = 'Asia/Tokyo';
  assert.equal(localDate(instant), '2026-05-23');
});

for (const zone of ['America/Sao_Paulo', 'America/Manaus', 'Asia/Tokyo', 'Pacific/Kiritimati']) {
  describe(`on ${zone} time`, () => {
    beforeEach(() => {
      process.env.TZ = zone;
    });

    test('20/05 stays Wednesday 20/05 all day', () => {
      assert.equal(addDays('2026-05-20', 0), '2026-05-20');
      assert.equal(weekdayOf('2026-05-20'), 3);
      assert.equal(localDate(new Date(2026, 4, 20, 0, 0)), '2026-05-20');
      assert.equal(localDate(new Date(2026, 4, 20, 23, 59)), '2026-05-20');
    });

    test('arithmetic crosses years, leap days and a change of summer time', () => {
      assert.equal(addDays('2026-12-31', 1), '2027-01-01');
      assert.equal(addDays('2028-03-01', -1), '2028-02-29');
      assert.equal(daysBetween('2018-11-03', '2018-11-05'), 2);
      assert.equal(daysBetween('2026-05-20', '2026-05-19'), -1);
    });

    test('ranges include both ends', () => {
      assert.deepEqual(eachDate('2026-02-27', '2026-03-01'), ['2026-02-27', '2026-02-28', '2026-03-01']);
      assert.deepEqual(eachDate('2026-03-05', '2026-03-01'), []);
      const classroom = aClassroom();
      const ids = ['2026-02-28', '2026-03-01', '2026-05-30', '2026-05-31'].map(
        (d) => periodOn(classroom, d)?.id,
      );
      assert.deepEqual(ids, [undefined, 'p1', 'p1', undefined]);
    });

    test('only a real date is a date', () => {
      const candidates = ['2028-02-29', '2026-02-29', '2026-04-31', '2026-13-01', '20/05/2026', '', null, 5];
      assert.deepEqual(candidates.filter(isDate), ['2028-02-29']);
    });
  });
}

describe('the calendar', () => {
  const classroom = aClassroom({
    days: {
      '2026-04-21': { isSchoolDay: false },
      '2026-09-07': { isSchoolDay: false },
      '2026-04-22': { slots: 0 },
      '2026-04-25': { isSchoolDay: true, slots: 1 },
    },
  });
  const [first] = classroom.periods;

  test("in January, last year's open period can be edited although its end date has passed", () => {
    assert.equal(lessonDateProblem(classroom, '2026-12-15', '2027-01-07'), null);
    assert.equal(currentPeriod(classroom, '2027-01-07').id, 'p2');
  });

  test('only closed locks a period', () => {
    assert.equal(lessonDateProblem(aClassroom({ closed: ['p1'] }), TODAY, TODAY).code, 'periodClosed');
  });

  test('a holiday, past or to come, and a date outside the calendar block the roll call', () => {
    for (const date of ['2026-04-21', '2026-09-07', '2025-01-06']) {
      const message = describeProblem(lessonDateProblem(classroom, date, TODAY));
      assert.equal(message, 'This date is not a school day in the calendar.');
      assert.deepEqual(slotsOn(classroom, date), []);
    }
  });

  test('a Saturday may be a school day', () => {
    assert.equal(lessonDateProblem(classroom, '2026-04-25', TODAY), null);
    assert.deepEqual(slotsOn(classroom, '2026-04-25'), [1]);
  });

  test('a school day without slots takes an assessment and no roll call', () => {
    assert.equal(lessonDateProblem(classroom, '2026-04-22', TODAY).code, 'noSlots');
    assert.equal(assessmentDateProblem(classroom, first, '2026-04-22'), null);
  });

  test('a future date takes an assessment and no roll call', () => {
    assert.equal(lessonDateProblem(classroom, TODAY, TODAY), null);
    assert.equal(lessonDateProblem(classroom, '2026-05-21', TODAY).code, 'futureDate');
    assert.equal(assessmentDateProblem(classroom, first, '2026-05-21'), null);
  });

  test('the current period is the first before the year, and the last begun in a break', () => {
    assert.equal(currentPeriod(classroom, '2026-01-10').id, 'p1');
    assert.equal(currentPeriod(classroom, '2026-06-03').id, 'p1');
    assert.equal(currentPeriod({ periods: [] }, TODAY), null);
  });
});

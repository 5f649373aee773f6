// The figures of the attendance and lesson reports. Screen, PDF and spreadsheet only word them.
import {
  addDays,
  attendanceOf,
  classAttendanceOf,
  slotsOn,
  studentsInRange,
  weekdayOf,
} from '@caderneta/core';
import { groupsOf } from '../groups.js';
import { hasUnsentLessons, lessonsIn } from './records.js';
import { isInSpan } from './span.js';

const mondayOf = (date) => addDays(date, -((weekdayOf(date) + 6) % 7));

export const monthOf = (lesson) => lesson.date.slice(0, 'YYYY-MM'.length);

export function lessonsReport(classroom, records, span) {
  const lessons = lessonsIn(records, span);
  const dates = Object.keys(classroom.days).filter((date) => isInSpan(span, date));
  return {
    classroom,
    span,
    lessons,
    given: lessons.length,
    planned: dates.flatMap((date) => slotsOn(classroom, date)).length,
    unsent: hasUnsentLessons(records, span),
    empty: lessons.length === 0,
  };
}

export function attendanceReport(classroom, records, span) {
  const { rule } = classroom;
  const report = lessonsReport(classroom, records, span);
  const { lessons } = report;
  const students = studentsInRange(classroom.students, { ...span, lessons });
  const months = groupsOf(lessons, monthOf);
  return {
    ...report,
    percent: classAttendanceOf(rule, students, lessons).percent,
    months: months.map(([first]) => monthOf(first)),
    weeks: groupsOf(lessons, ({ date }) => mondayOf(date)).map((week) => ({
      monday: mondayOf(week[0].date),
      percent: classAttendanceOf(rule, students, week).percent,
    })),
    rows: students.map((student) => ({
      student,
      ...attendanceOf(rule, student, lessons),
      byMonth: months.map((month) => attendanceOf(rule, student, month).percent),
    })),
  };
}

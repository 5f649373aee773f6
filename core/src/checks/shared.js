// Checks that more than one kind of record needs.
import { closedProblem, periodById } from '../calendar.js';
import { problem } from '../problems.js';
import { isEnrolledOn, studentById } from '../students.js';

export function openPeriodProblem(classroom, periodId) {
  const period = periodById(classroom, periodId);
  return period ? closedProblem(period) : problem('unknownPeriod');
}

/** Gives the roll number and no name, since a problem is stored and logged. */
export function enrolmentProblem(classroom, studentId, date) {
  const student = studentById(classroom, studentId);
  if (!student) return problem('unknownStudent');
  return isEnrolledOn(student, date) ? null : problem('notEnrolled', { rollNumber: student.rollNumber });
}

/** The first problem that `check(key, value)` finds in an object, which may be missing. */
export function firstProblem(object, check) {
  for (const [key, value] of Object.entries(object ?? {})) {
    const found = check(key, value);
    if (found) return found;
  }
  return null;
}

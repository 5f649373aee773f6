// How warnings are put in words, on screens and in files alike.
import { MINIMUM_ATTENDANCE } from '@caderneta/core';

const WORDINGS = {
  absenceRun: ({ format }, rule, { days, from, to }) => [
    'absenceRun',
    { days, from: format.day(from), to: format.day(to) },
  ],
  lowAttendance: ({ format }, rule, { scope, percent }) => [
    `${scope}Attendance`,
    { percent: format.percent(percent), minimum: MINIMUM_ATTENDANCE },
  ],
  monthAbsences({ t, format }, rule, { months }) {
    const share = ({ month, percent }) =>
      t('students.shareOfMonth', { percent: format.percent(percent), month: format.monthName(month) });
    return ['monthAbsences', { months: format.list(months.map(share)) }];
  },
  belowPass: ({ format }, rule, { value, partial }) => [
    partial ? 'belowPassSoFar' : 'belowPass',
    { value: format.grade(rule, value), passMark: format.grade(rule, rule.passMark) },
  ],
};

/** One of core's warnings as a phrase. `short` is for a cell of a table. */
export function warningText(texts, rule, warning, { short = false } = {}) {
  const [name, params] = WORDINGS[warning.kind](texts, rule, warning);
  return texts.t(short ? `students.shortWarning.${name}` : `students.warning.${name}`, params);
}

// A problem from the rules, or a record's rejection, in the teacher's language.
import { foldText, isDate, PROBLEM_CODES } from '@caderneta/core';

const GRADES = ['lower', 'upper'];

/** With the class's `rule`, grades get its decimals. The school system's own reason is shown as it came. */
export function problemText({ t, format }, { code, params = {}, reason }, rule) {
  if (code === 'refused' || !PROBLEM_CODES.includes(code)) {
    if (!reason) return t('problems.refused');
    return t(foldText(reason) === 'period closed' ? 'problems.refusedAsClosed' : 'problems.refusedBecause', {
      reason,
    });
  }
  const worded = Object.entries(params).map(([name, value]) => {
    if (typeof value !== 'number') return [name, isDate(value) ? format.day(value) : value];
    return [name, rule && GRADES.includes(name) ? format.grade(rule, value) : format.number(value)];
  });
  return t(`problems.${code}`, { replace: Object.fromEntries(worded) });
}

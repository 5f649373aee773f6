// What "Mark period results complete" and "Submit" would write, and whom she should look at first.
import { asComplete, asDraft, asSubmitted, isEnrolledOn } from '@caderneta/core';
import { checkedEdit, standingWith } from './sheet.js';

const STEPS = {
  complete: { from: ['draft'], next: asComplete },
  submit: { from: ['draft', 'complete', 'rejected'], next: asSubmitted },
};

/** The rows that a step, complete or submit, would move on. */
export const rowsAwaiting = (sheet, step) =>
  sheet.rows.filter(({ state }) => STEPS[step].from.includes(state));

/** Not on a sheet that is still blank, where the question would only cover the lines to fill in. */
export const canTake = (sheet, step) =>
  !sheet.period.closed &&
  rowsAwaiting(sheet, step).length > 0 &&
  sheet.rows.some(({ standing }) => standing.value !== null);

const CONCERNS = {
  needsOverride: ({ standing }) => standing.needsOverride,
  // One who left with no grade to miss is nothing for her to chase.
  blank: ({ standing }, { period }) =>
    standing.value === null && (standing.incomplete || isEnrolledOn(standing.student, period.endDate)),
  incomplete: ({ standing }) => standing.value !== null && standing.incomplete,
  // Not incomplete, but in a sum what was held before the student came acts as a zero.
  joinedLate: ({ standing: { source, grades, student } }, { classroom }) =>
    classroom.rule.formula === 'sum' &&
    source === 'computed' &&
    grades.some(
      ({ value, exempt, assessment }) => value === null && !exempt && assessment.date < student.activeFrom,
    ),
  recoveryUnused: ({ standing: { recovery, value } }) => recovery !== null && recovery > value,
  overrideStale: ({ standing }) => standing.overrideStale,
  misfit: ({ standing }) => standing.misfit,
  gradeRejected: ({ row }) => row.results.some(({ rejection }) => rejection),
  recomputed: ({ row, standing }) => standing.value !== row.standing.value,
};

/**
 * `{ edits, groups }`. A group is `{ name, items }` and an item `{ row, standing, problem }`. Those `held` have a
 * problem that the server would refuse, and are left as they are while the others go on.
 */
export function reviewOf(sheet, step) {
  const { id } = sheet.period;
  const items = rowsAwaiting(sheet, step).map((row) => {
    // A rejected result is frozen as it was sent. It goes again as the rule and the grades now have it.
    const standing =
      row.state === 'rejected' ? standingWith(sheet, row, asDraft(row.standing, id)) : row.standing;
    return { row, standing, ...checkedEdit(sheet, row, STEPS[step].next(standing, id)) };
  });
  const going = items.filter(({ problem }) => !problem);
  const groups = [
    { name: 'held', items: items.filter(({ problem }) => problem) },
    ...Object.entries(CONCERNS).map(([name, has]) => ({
      name,
      items: going.filter((item) => has(item, sheet)),
    })),
  ];
  return { edits: going.map(({ edit }) => edit), groups: groups.filter((group) => group.items.length > 0) };
}

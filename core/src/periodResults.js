// The next data of a period result, built from a standing. Fields that this version does not know are kept.
import { basisFor } from './basis.js';
import { sameJson } from './records.js';
import { assessmentsOf } from './results.js';
import { standingsOf } from './standing.js';
import { isBlank } from './text.js';

export const PERIOD_STATES = Object.freeze(['draft', 'complete', 'submitted']);

const EARLIER_GRADES = 'earlier';

function nextData(standing, periodId, changes, overrideStale = standing.overrideStale) {
  const {
    stateBasis: _state,
    overrideBasis: _override,
    reopened: _reopened,
    ...kept
  } = standing.periodResult ?? {};
  const { recovery, ...data } = {
    ...kept,
    periodId,
    studentId: standing.student.id,
    computed: standing.recomputed,
    override: standing.override,
    overrideNote: standing.overrideNote,
    state: 'draft',
    ...changes,
  };
  if (recovery != null) data.recovery = recovery;
  if (data.override !== null) {
    const grades = overrideStale ? EARLIER_GRADES : standing.fingerprint;
    data.overrideBasis = basisFor('overrideBasis', data, grades);
  }
  if (data.state !== 'draft') data.stateBasis = basisFor('stateBasis', data, standing.fingerprint);
  // Or it would look like any other draft, and nothing would remind her to submit it again.
  else if (standing.reopened || standing.state !== 'draft') data.reopened = true;
  return data;
}

/** Sets or confirms the override, which is also her entry where nothing is computed. A blank removes it. */
export function withOverride(standing, periodId, value, note = null) {
  const override = isBlank(value) ? null : value;
  const overrideNote = override === null || isBlank(note) ? null : note.trim();
  return nextData(standing, periodId, { override, overrideNote }, false);
}

/** Sets the recovery grade. Null removes it. */
export const withRecovery = (standing, periodId, recovery) => nextData(standing, periodId, { recovery });

export const asDraft = (standing, periodId) => nextData(standing, periodId, {});

export const asComplete = (standing, periodId) => nextData(standing, periodId, { state: 'complete' });

/**
 * Freezes the values, and confirms a flagged override. A recovery grade that the rule no longer allows is
 * not on her screen, so it is not sent.
 */
export const asSubmitted = (standing, periodId) =>
  nextData(standing, periodId, { state: 'submitted', recovery: standing.recovery }, false);

function gradesOf(period, { assessments, results }) {
  const planned = assessmentsOf(period.id, assessments);
  const ids = new Set(planned.map(({ id }) => id));
  return [planned, results.filter(({ assessmentId }) => ids.has(assessmentId))];
}

/**
 * The drafts that go with a change to grades, so that the school system is not left holding as submitted a number
 * that her screen no longer shows. `before` and `after` are the class's `{ assessments, results }`.
 */
export function reopenedBy({ classroom, periodResults, before, after }) {
  const isSettledIn = ({ id }) =>
    periodResults.some(({ periodId, state }) => periodId === id && state !== 'draft');
  return classroom.periods
    .filter((period) => !period.closed && isSettledIn(period))
    .filter((period) => !sameJson(gradesOf(period, before), gradesOf(period, after)))
    .flatMap((period) => {
      const listOf = (grades) => standingsOf({ classroom, period, periodResults, ...grades });
      const earlier = new Map(listOf(before).map(({ student, fingerprint }) => [student.id, fingerprint]));
      return listOf(after)
        .filter(({ periodResult }) => periodResult && periodResult.state !== 'draft')
        .filter(({ student, fingerprint }) => fingerprint !== earlier.get(student.id))
        .map((standing) => nextData(standing, period.id, {}, true));
    });
}

/** A submitted result shows as accepted or rejected by the verdict on its record. */
export function shownState(standing, syncState) {
  if (standing.state !== 'submitted') return standing.state;
  return { synced: 'accepted', rejected: 'rejected' }[syncState] ?? 'submitted';
}

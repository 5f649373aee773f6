// The copies of some assessments for other classes: what each would be, what stops it, and their records.
import { areTwins, copyOf, copyProblems, nearestLessonDay, parseWeight, slotsOn } from '@caderneta/core';
import { v5 as uuidV5 } from 'uuid';
import { readDraft } from '../db/drafts.js';
import { ENTRY } from '../db/records.js';
import { CLASS, rowsOfClass } from '../db/reference.js';

const COPY_NAMESPACE = 'b3a7e0d4-51c9-4f6a-8d12-7c40e95f2a68';

// Derived, so that a renamed copy is still recognised, and two phones that both copy make one record.
const copyIdOf = (assessment, target) => uuidV5(JSON.stringify([assessment.id, target.id]), COPY_NAMESPACE);

export const copyDraftName = (classId, { assessmentId, periodId }) =>
  assessmentId ? { classId, form: 'copy', key: assessmentId } : { classId, form: 'copyPlan', key: periodId };

export const readCopyOpening = async (store, name) => ({ name, restored: await readDraft(store, name) });

const SLOTS_BY_SCHOOL_DAY = `json((SELECT json_group_object(data ->> 'date', slots) FROM calendar_days
  WHERE teacher_id = $teacher AND class_id = class.id AND data ->> 'isSchoolDay'))`;

/**
 * As much of these classrooms as a copy needs (no students, and only the slots of each school day), each with
 * its assessments' `entries`, deleted ones included.
 */
export async function readTargets(store, classIds) {
  const [rows, entries] = await Promise.all([
    store.list(
      `SELECT json_set(${CLASS}, '$.periods', ${rowsOfClass('periods')}, '$.days', ${SLOTS_BY_SCHOOL_DAY}) AS item
       FROM classes class WHERE teacher_id = $teacher AND id IN (SELECT value FROM json_each($classIds))
       ORDER BY position`,
      { classIds },
    ),
    store.list(
      `SELECT ${ENTRY} AS item FROM entries
       WHERE teacher_id = $teacher AND class_id IN (SELECT value FROM json_each($classIds)) AND kind = 'assessment'`,
      { classIds },
    ),
  ]);
  return rows.map((row) => ({
    ...row,
    days: Object.fromEntries(
      Object.entries(row.days).map(([date, slots]) => [date, { isSchoolDay: true, slots }]),
    ),
    entries: entries.filter(({ classId }) => classId === row.id),
  }));
}

/**
 * One `{ id, target, data, basedOn, problems, twin, state }` for each assessment in each target; `state` is
 * fits, misfit or skipped. `source` is `{ classroom, assessments, all }`: those to copy, and all of the class's.
 * `mends[id]` is what she chose for one copy: `date`, `instrument`, `weight` as typed, `skip`, or `againAs`,
 * the fresh id of a copy that she wants beside its twin.
 */
export function planCopies({ classroom, assessments, all }, targets, mends) {
  return targets.flatMap((target) =>
    assessments.map((assessment) => {
      const id = copyIdOf(assessment, target);
      const { skip, againAs, weight: typed, ...changes } = mends[id] ?? {};
      const weight = typed === undefined ? null : parseWeight(typed);
      const data = copyOf(assessment, classroom, target, {
        ...changes,
        ...(weight && { weight: weight.value ?? null }),
        id: againAs ?? id,
      });
      const problems = { ...copyProblems(target, data), ...(weight?.error && { weight: weight.error }) };
      const earlier = target.entries.find(({ key }) => key === id);
      const twin = earlier?.data ?? twinByTitle(data, target, all);
      const basedOn = earlier && !againAs ? earlier.basedOn : [];
      return {
        id,
        target,
        data,
        basedOn,
        problems,
        twin,
        state: stateOf(problems, skip || (twin && !againAs)),
      };
    }),
  );
}

/** An earlier copy repeats its own original, and no other assessment that has the same title. */
function twinByTitle(copy, target, originals) {
  const isCopy = (key) => originals.some((each) => copyIdOf(each, target) === key);
  return target.entries.find(({ key, data }) => data && areTwins(copy, data) && !isCopy(key))?.data ?? null;
}

function stateOf(problems, skipped) {
  if (skipped) return 'skipped';
  return Object.keys(problems).length > 0 ? 'misfit' : 'fits';
}

export const targetsOf = (copies) => [...new Set(copies.map(({ target }) => target))];

/** The day to offer for a copy whose date has no lesson in its class, or does not fit; else null. */
export const betterDayFor = ({ target, data: { date }, state, problems }, today) =>
  state !== 'skipped' && (problems.date || slotsOn(target, date).length === 0)
    ? nearestLessonDay(target, date, today)
    : null;

export const editsOfCopies = (copies) =>
  copies.map(({ target, data, basedOn }) => ({
    classId: target.id,
    kind: 'assessment',
    key: data.id,
    data,
    basedOn,
  }));

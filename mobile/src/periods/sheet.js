// A period's sheet: one row for each student, with the standing and the record that holds it.
import {
  checkChange,
  periodResultKey,
  resultKey,
  shownState,
  standingOf,
  standingsOf,
} from '@caderneta/core';
import { isUndeleted, readEntries } from '../db/records.js';

export const GRADE_KINDS = ['assessment', 'result', 'periodResult'];

/** The live data of some entries; a later one replaces an earlier one of its key. */
export const dataOf = (entries) =>
  [...new Map(entries.map(({ key, data }) => [key, data])).values()].filter(Boolean);

/** The entries of one period alone. */
export async function readPeriod(store, classId, periodId) {
  const [planned, periodResults] = await Promise.all([
    readEntries(store, classId, 'assessment'),
    readEntries(store, classId, 'periodResult', { prefix: periodResultKey(periodId, '') }),
  ]);
  const assessments = planned.filter(({ data }) => data?.periodId === periodId);
  const results = await Promise.all(
    assessments.map(({ key }) => readEntries(store, classId, 'result', { prefix: resultKey(key, '') })),
  );
  return { assessments, results: results.flat(), periodResults };
}

/** The data behind every period's results. */
export async function readYear(store, classId) {
  const read = async (kind) => dataOf(await readEntries(store, classId, kind));
  const [assessments, results, periodResults] = await Promise.all(GRADE_KINDS.map(read));
  return { assessments, results, periodResults };
}

/**
 * `{ classroom, period, rows }`. A row is `{ key, standing, state, entry, results }`: `key` is the student's id,
 * `entry` the period result's, if it was ever written, and `results` the entries of the student's grades.
 */
export function sheetOf(classroom, period, { assessments, results, periodResults }) {
  const byKey = (entries) => new Map(entries.map((entry) => [entry.key, entry]));
  const [stored, graded] = [byKey(periodResults), byKey(results)];
  const rows = standingsOf({
    classroom,
    period,
    assessments: dataOf(assessments),
    results: dataOf(results),
    periodResults: dataOf(periodResults),
  }).map((standing) => {
    const { id } = standing.student;
    const entry = stored.get(periodResultKey(period.id, id));
    return {
      key: id,
      standing,
      state: shownState(standing, isUndeleted(entry) ? 'synced' : entry?.syncState),
      entry,
      results: assessments.flatMap(({ key }) => graded.get(resultKey(key, id)) ?? []),
    };
  });
  return { classroom, period, rows };
}

/** A row's standing, were its period result this one. */
export const standingWith = ({ classroom }, { standing, results }, periodResult) =>
  standingOf({
    classroom,
    student: standing.student,
    assessments: standing.grades.map(({ assessment }) => assessment),
    results: dataOf(results),
    periodResult,
  });

/** `{ edit, problem }` for writing `data` over a row, judged as the server will judge it. */
export function checkedEdit({ classroom, period }, row, data, basedOn = row.entry?.basedOn ?? []) {
  const key = periodResultKey(period.id, row.key);
  const edit = { classId: classroom.id, kind: 'periodResult', key, data, basedOn };
  const held = {
    all: () => row.standing.grades.map(({ assessment }) => assessment),
    get: (kind, name) =>
      (kind === 'result' ? row.results.find((each) => each.key === name) : row.entry)?.data ?? null,
  };
  return { edit, problem: checkChange(edit, { classroom, held }) };
}

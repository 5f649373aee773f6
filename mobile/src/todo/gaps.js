// What is missing from the open periods of some classes, as To do items: roll calls, content, grades, submission.
import { hasRollCall, isEnrolledDuring, isEnrolledOn, isPeriodDue, isPeriodSubmitted } from '@caderneta/core';
import { readClassroom } from '../db/reference.js';
import { groupsOf } from '../groups.js';
import { readGradebook, siftAssessments, siftLessons, siftSubmissions } from './sift.js';

const openPeriodsOf = (classes) => classes.flatMap(({ periods }) => periods.filter(({ closed }) => !closed));

/** A day's slots that lack the same thing are one item. */
export async function findLessonGaps(store, classes, today) {
  const gaps = [];
  for (const gap of await siftLessons(store, openPeriodsOf(classes), today)) {
    const { classId, date, lacks } = gap;
    if (lacks === 'marks') {
      const classroom = await readClassroom(store, classId);
      if (hasRollCall(classroom?.students ?? [], { date })) continue;
    }
    gaps.push({ ...gap, kind: lacks === 'content' ? 'content' : 'rollCall' });
  }
  return groupsOf(gaps, ({ kind, classId, date }) => [kind, classId, date]).map((group) => {
    const [{ kind, classId, date }] = group;
    return { kind, classId, key: date, date, slots: group.map(({ slot }) => slot) };
  });
}

export async function findGradeGaps(store, classes, today) {
  const assessments = await siftAssessments(store, openPeriodsOf(classes), today);
  return assessments.flatMap(({ classId, id, title, date, ungraded }) => {
    const count = ungraded.filter((student) => isEnrolledOn(student, date)).length;
    return count > 0 ? { kind: 'grades', classId, key: id, date, title, count } : [];
  });
}

async function isSubmitted(store, period, { unsubmitted }, today) {
  if (unsubmitted.some((student) => isEnrolledDuring(student, period.startDate, period.endDate)))
    return false;
  // Only the grades themselves tell whether someone is back in draft. The times of the records do not.
  const gradebook = await readGradebook(store, period, today);
  return !gradebook.classroom || isPeriodSubmitted(gradebook);
}

export async function findPeriodGaps(store, classes, today) {
  const due = openPeriodsOf(classes).filter((period) => isPeriodDue(period, today));
  if (due.length === 0) return [];
  const items = [];
  for (const found of await siftSubmissions(store, due, today)) {
    const period = due.find(({ id, classId }) => id === found.id && classId === found.classId);
    if (await isSubmitted(store, period, found, today)) continue;
    items.push({
      kind: 'period',
      classId: period.classId,
      key: period.id,
      date: period.endDate,
      title: period.name,
    });
  }
  return items;
}

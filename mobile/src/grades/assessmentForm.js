// The assessment's form as plain data, which is also its draft, and the record that it becomes.
//
//   { id, periodId, title, date, instrument, weight, description, skills, basedOn, saved, conflictIds? }
//
// `weight` is as she typed it. `saved` is the data that the record held when the form opened, or null.
import {
  assessmentProblems,
  cleanText,
  closedProblem,
  eachDate,
  isInPeriod,
  isSchoolDay,
  openPeriodProblem,
  parseWeight,
  periodById,
  slotsOn,
} from '@caderneta/core';

export const assessmentDraftName = (classId, { assessmentId, periodId }) =>
  assessmentId
    ? { classId, form: 'assessment', key: assessmentId }
    : { classId, form: 'newAssessment', key: periodId };

/** The class's next lesson day in the period, today included; in a period that is over, its last. */
export function suggestedDate(classroom, period, today) {
  const schoolDays = eachDate(period.startDate, period.endDate).filter((date) =>
    isSchoolDay(classroom, date),
  );
  const lessonDays = schoolDays.filter((date) => slotsOn(classroom, date).length > 0);
  const days = lessonDays.length > 0 ? lessonDays : schoolDays;
  return days.find((date) => date >= today) ?? days.at(-1) ?? period.startDate;
}

export const newAssessment = (classroom, period, { id, today }) => ({
  id,
  periodId: period.id,
  title: '',
  date: suggestedDate(classroom, period, today),
  instrument: classroom.rule.instruments[0],
  weight: 1,
});

/** The fields that put a form in another period. A date in it that she has picked, or had saved, is kept. */
export const movedTo = (classroom, period, { date, saved }, today) => ({
  periodId: period.id,
  date:
    [date, saved?.date].find((each) => isInPeriod(period, each)) ?? suggestedDate(classroom, period, today),
});

/** Why the form is read-only. One that is not saved in a closed period can still go to an open one. */
export function lockOf(classroom, { periodId, saved }) {
  const canMove = classroom.periods.some(({ closed }) => !closed);
  return (
    closedProblem(periodById(classroom, saved?.periodId)) ??
    (canMove ? null : openPeriodProblem(classroom, periodId))
  );
}

/** `data` in the form, over the record's `entry` if it has one. */
export const formFor = (format, data, entry) => ({
  id: data.id,
  periodId: data.periodId,
  title: data.title,
  date: data.date,
  instrument: data.instrument ?? '',
  weight: data.weight == null ? '' : format.number(data.weight),
  description: data.description ?? '',
  skills: data.skills ?? [],
  basedOn: entry?.basedOn ?? [],
  saved: entry?.data ?? null,
});

/** Fields that this version does not know are kept, and so is a weight that today's rule does not ask for. */
export function editOf({ id: classId, rule }, { id, periodId, date, skills, basedOn, saved, ...typed }) {
  const { skills: _, ...kept } = saved ?? {};
  const data = {
    ...kept,
    id,
    periodId,
    title: cleanText(typed.title).trim(),
    date,
    instrument: cleanText(typed.instrument),
    weight: (rule.weighted ? parseWeight(typed.weight).value : saved?.weight) ?? null,
    description: cleanText(typed.description).trim(),
    ...(skills.length > 0 && { skills }),
  };
  return { classId, kind: 'assessment', key: id, basedOn, data };
}

/** `{ [field]: problem }`; empty when the form can be saved. */
export function formProblems(classroom, form) {
  const problems = assessmentProblems(classroom, editOf(classroom, form).data);
  const mistyped = classroom.rule.weighted && parseWeight(form.weight).error;
  return mistyped ? { ...problems, weight: mistyped } : problems;
}

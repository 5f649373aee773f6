// What was written about a student before: in other assessments, and as the result of a period.
import { compareText, isBlank, periodById } from '@caderneta/core';

/** Newest first, `[{ id, title, date, text }]`, up to the date `until` and leaving out the assessment or period `exceptId`. */
export function earlierTexts(
  { classroom, assessments, results, periodResults },
  { studentId, until, exceptId },
) {
  const own = (datas) => datas.filter((data) => data.studentId === studentId);
  const ofAssessments = own(results).map(({ assessmentId: id, text }) => {
    const { title, date } = assessments.find((assessment) => assessment.id === id) ?? {};
    return { id, title, date, text };
  });
  const ofPeriods = own(periodResults).map(({ periodId: id, override: text }) => {
    const { name: title, endDate: date } = periodById(classroom, id) ?? {};
    return { id, title, date, text };
  });
  return [...ofPeriods, ...ofAssessments]
    .filter(
      ({ id, date, text }) => id !== exceptId && date <= until && typeof text === 'string' && !isBlank(text),
    )
    .sort((a, b) => compareText(b.date, a.date));
}

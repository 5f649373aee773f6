// How grading is put in words.

/** An assessment's status, from its `gradingProgress` and whether its date is still to come. */
export function gradingText({ t }, { graded, gradable }, upcoming) {
  if (graded === 0) return t(upcoming ? 'grades.planned' : 'grades.notGraded');
  return t('grades.gradedOf', { graded, count: gradable });
}

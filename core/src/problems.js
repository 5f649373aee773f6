// Every way in which an input or a change can be wrong. The phone translates by code and params.

const MESSAGES = {
  invalid: 'This record is not in the expected format ({field}).',
  keyMismatch: "This record's key does not match its content.",
  oddText: 'The text contains a character that cannot be stored.',
  tooDeep: 'This record is nested more than {max} levels deep.',
  tooLarge: 'This record is larger than {max} bytes.',
  textTooLong: 'Use at most {max} characters.',
  classNotAssigned: 'Class no longer assigned.',
  changeIdReused: 'This change id was already used for other content.',
  refused: 'The school system refused this record.',

  unknownPeriod: "This period is not in the class's calendar.",
  periodClosed: 'Period closed: its records are read-only.',
  dateInvalid: 'Choose a date.',
  notSchoolDay: 'This date is not a school day in the calendar.',
  noSlots: 'This class has no lesson on this date.',
  futureDate: 'A roll call cannot be taken for a future date.',
  slotOutOfRange: 'This class has no lesson {slot} on this date.',
  unknownStudent: 'A student in this record is not in this class.',
  notEnrolled: 'Student number {rollNumber} was not enrolled on this date.',

  titleRequired: 'Enter a title.',
  titleTooLong: 'The title can have at most {max} characters.',
  dateOutsidePeriod: 'The date must fall within the period.',
  dateInNoPeriod: "This date is in none of the class's periods.",
  unknownInstrument: "Choose one of the class's instruments.",
  weightRequired: 'Enter a weight.',
  weightNotPositive: 'The weight must be greater than zero.',
  weightOutOfRange: 'The weight can be at most {max}, with up to {decimals} decimal places.',
  assessmentHasResults: 'This assessment has results. Clear them before deleting it.',

  assessmentMissing: "This result's assessment does not exist.",
  notANumber: 'Enter a number, such as 7.5.',
  gradeOutOfRange: 'The grade must be between {min} and {max}.',
  gradeOffStep: 'Use steps of {step}: {lower} or {upper}.',
  unknownConcept: "Choose one of the class's concepts.",
  wrongForm: "This result does not match the class's assessment form.",

  noteRequired: 'Write a note that explains the override.',
  overrideNeeded: 'An exemption would count as zero in a sum. Override this result before submitting.',
  recoveryNotAllowed: "This class's rule has no recovery grade.",
  resultChanged:
    'The submitted result differs from what the accepted grades give. Review it and submit again.',
};

export const PROBLEM_CODES = Object.freeze(Object.keys(MESSAGES));

export const problem = (code, params = {}) => ({ code, params });

/** The problem in English. A code from a newer server reads as a refusal. */
export function describeProblem({ code, params }) {
  const message = PROBLEM_CODES.includes(code) ? MESSAGES[code] : MESSAGES.refused;
  return message.replace(/\{(\w+)\}/g, (_, name) => params?.[name] ?? '?');
}

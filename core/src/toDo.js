// When something counts as left to do: a period to submit, and work that has waited too long to be sent.
import { daysBetween, localDate } from './dates.js';
import { standingsOf } from './standing.js';

const PERIOD_WARNING_DAYS = 7;
const UNSENT_WARNING_DAYS = 3;

/** Whether an open period is about to end, or has ended. */
export const isPeriodDue = ({ startDate, endDate, closed }, today) =>
  !closed && startDate <= today && daysBetween(today, endDate) <= PERIOD_WARNING_DAYS;

/** Takes what standingsOf does. A result that a later grade put back in draft is no longer submitted. */
export const isPeriodSubmitted = (records) =>
  standingsOf(records).every(({ state }) => state === 'submitted');

/** `since` is the instant of the save. Days are the calendar's: saved on Monday, it is late from Friday. */
export const isSendingLate = (since, today) =>
  daysBetween(localDate(new Date(since)), today) > UNSENT_WARNING_DAYS;

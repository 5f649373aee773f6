// Taking a lesson's skills or an assessment from one class to another, whose calendar and rule may differ.
import { isInPeriod, periodOn, slotsOn } from './calendar.js';
import { assessmentProblems } from './checks/assessment.js';
import { daysBetween } from './dates.js';
import { problem } from './problems.js';
import { compareText, foldText } from './text.js';

const plain = (text) =>
  foldText(text ?? '')
    .replace(/\s+/g, ' ')
    .trim();
const sameWords = (a, b) => plain(a) === plain(b);

/** The same subject in the same grade and year. Each school may give the subject an id of its own. */
export const areParallel = (a, b) =>
  a.id !== b.id &&
  a.schoolYear === b.schoolYear &&
  sameWords(a.grade, b.grade) &&
  sameWords(a.component.name, b.component.name);

/** Into another component go only the codes that it lists. */
export const carriedSkills = (from, to, codes) =>
  (codes ?? []).filter(
    (code) =>
      from.component.id === to.component.id || to.component.skills.some((skill) => skill.code === code),
  );

/**
 * An assessment of the classroom `from` as it would be in `to`. `changes` holds its `id` there, and any
 * `date`, `instrument` or `weight` chosen for that class. Nothing is guessed: what does not fit stays as it
 * was, for `copyProblems` to show.
 */
export function copyOf(assessment, from, to, changes) {
  const { title, date, instrument, description } = { ...assessment, ...changes };
  // A weight left over from an earlier rule is one that she cannot see.
  const { weight = from.rule.weighted ? assessment.weight : null } = changes;
  const skills = carriedSkills(from, to, assessment.skills);
  return {
    id: changes.id,
    // A period's id means nothing outside its class.
    periodId: periodOn(to, date)?.id ?? null,
    title,
    date,
    instrument: to.rule.instruments.find((each) => sameWords(each, instrument)) ?? instrument ?? '',
    weight: (to.rule.weighted ? weight : null) ?? null,
    description: description ?? '',
    ...(skills.length > 0 && { skills }),
  };
}

/** `{ [field]: problem }`. The date decides the period, so a problem with the period is the date's. */
export function copyProblems(classroom, copy) {
  const { periodId, ...problems } = assessmentProblems(classroom, copy);
  if (!periodId) return problems;
  return { ...problems, date: copy.periodId === null ? problem('dateInNoPeriod') : periodId };
}

/** Two assessments of one class repeat each other when they have the same title in the same period. */
export const areTwins = (a, b) => a.periodId === b.periodId && sameWords(a.title, b.title);

/**
 * The class's lesson day closest to `date`, the later of two. It never leaves the period of `date`, nor puts in
 * the past what is planned for `today` or later.
 */
export function nearestLessonDay(classroom, date, today) {
  const own = periodOn(classroom, date);
  const open = (own ? [own] : classroom.periods).filter(({ closed }) => !closed);
  const [nearest] = Object.keys(classroom.days)
    .filter((day) => open.some((period) => isInPeriod(period, day)) && slotsOn(classroom, day).length > 0)
    .filter((day) => date < today || day >= today)
    .map((day) => ({ day, distance: Math.abs(daysBetween(date, day)) }))
    .sort((a, b) => a.distance - b.distance || compareText(b.day, a.day));
  return nearest?.day ?? null;
}

// Any record in words: its title and its fields. Unsent work, conflicts and the log are all shown through it.
import { displayName, parseLessonKey, periodById, resultValue, studentById } from '@caderneta/core';
import { DASH, dotted } from '../i18n/format.js';

/** `key` is a group's: for results the assessment's id, and for period results the period's. */
export function recordTitle({ t, format }, { classroom, kind, key, mine }) {
  if (kind === 'lesson') {
    const { date, slot } = parseLessonKey(key);
    return t('outbox.kind.lesson', { date: format.day(date), slot });
  }
  const name =
    kind === 'periodResult'
      ? classroom && periodById(classroom, key)?.name
      : (classroom?.assessments.find(({ id }) => id === key) ?? mine)?.title;
  return [t(`outbox.kind.${kind}`), name].filter(Boolean).join(': ');
}

export const rejectionTitle = ({ t }, { deletion }) =>
  t(deletion ? 'outbox.deletionRejected' : 'outbox.rejectedTitle');

export function studentField({ t }, classroom, id, value) {
  const student = studentById(classroom, id);
  return {
    id: `student ${id}`,
    label: student ? displayName(student) : t('outbox.unlistedStudent'),
    order: student?.rollNumber ?? Number.MAX_SAFE_INTEGER,
    value,
  };
}

const namedFields = ({ t }, values) =>
  Object.entries(values).map(([id, value]) => ({ id, label: t(`outbox.field.${id}`), order: 0, value }));

const FIELDS = {
  lesson: (texts, classroom, { content, skills, marks, notes }) => [
    ...namedFields(texts, { content, skills: skills?.join(', ') }),
    ...Object.keys({ ...marks, ...notes }).map((id) =>
      studentField(
        texts,
        classroom,
        id,
        dotted(marks?.[id] && texts.t(`attendance.mark.${marks[id]}`), notes?.[id]),
      ),
    ),
  ],
  assessment: (texts, classroom, { title, periodId, date, instrument, weight, description, skills }) =>
    namedFields(texts, {
      title,
      period: periodById(classroom, periodId)?.name,
      date: date && texts.format.date(date),
      instrument,
      weight: weight && texts.format.number(weight),
      description,
      skills: skills?.join(', '),
    }),
  result(texts, classroom, data) {
    const { rule } = classroom;
    const value = data.exempt ? texts.t('common.exempt') : texts.format.grade(rule, resultValue(rule, data));
    return [studentField(texts, classroom, data.studentId, value)];
  },
  periodResult(texts, classroom, data) {
    const part = (name) =>
      data[name] != null &&
      texts.t(`outbox.part.${name}`, { value: texts.format.grade(classroom.rule, data[name]) });
    const state = texts.t(`common.periodState.${data.state}`);
    const value = dotted(part('computed'), part('recovery'), part('override'), data.overrideNote, state);
    return [studentField(texts, classroom, data.studentId, value)];
  },
};

const inOrder = (fields) => fields.sort((a, b) => a.order - b.order);

/** `[{ id, label, value }]` for the data of some records of one kind; a deletion has none. */
export const recordFields = (texts, { classroom, kind }, datas) =>
  inOrder(
    datas.flatMap((data) => (data ? FIELDS[kind](texts, classroom, data) : [])).filter(({ value }) => value),
  );

/** `[{ id, label, mine, theirs }]`, for only the fields in which a conflict's two sides differ. */
export function differencesOf(texts, conflict) {
  const fields = new Map();
  for (const side of ['mine', 'theirs']) {
    for (const { value, ...field } of recordFields(
      texts,
      conflict,
      conflict.copies.map((copy) => copy[side]),
    )) {
      fields.set(field.id, { mine: DASH, theirs: DASH, ...field, ...fields.get(field.id), [side]: value });
    }
  }
  return inOrder([...fields.values()].filter(({ mine, theirs }) => mine !== theirs));
}

const LONGEST_BRIEF_VALUE = 24;

/** Whether a field's value is running text, rather than a mark, a grade or a date. */
export const isProse = (value) => String(value).length > LONGEST_BRIEF_VALUE;

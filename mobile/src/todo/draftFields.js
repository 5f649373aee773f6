// What she typed in a draft, as `[{ label, value }]`, for when its form can no longer show it.
import { slotsText } from '../attendance/wording.js';
import { dotted } from '../i18n/format.js';
import { recordFields, studentField } from '../outbox/wording.js';

const lessonFields = (texts, classroom, data) => recordFields(texts, { classroom, kind: 'lesson' }, [data]);

const markFields = (texts, classroom, marks, heading) =>
  lessonFields(texts, classroom, { marks }).map((field) => ({
    ...field,
    label: dotted(heading, field.label),
  }));

const byStudent = (texts, classroom, typed, valueOf) =>
  Object.entries(typed)
    .map(([id, each]) => studentField(texts, classroom, id, valueOf(each)))
    .filter(({ value }) => value)
    .sort((a, b) => a.order - b.order);

const assessmentFields = (texts, classroom, body) =>
  recordFields(texts, { classroom, kind: 'assessment' }, [body]);

const copyFields = (texts, classroom, { mends }) =>
  Object.values(mends).flatMap((mend) => assessmentFields(texts, classroom, mend));

const FIELDS = {
  rollCall: (texts, classroom, { lessons, ...words }) => [
    ...lessonFields(texts, classroom, words),
    ...lessons.flatMap(({ slot, marks }) =>
      markFields(texts, classroom, marks, lessons.length > 1 && slotsText(texts, [slot])),
    ),
  ],
  content: lessonFields,
  month: (texts, classroom, { lessons }) =>
    Object.values(lessons).flatMap(({ date, slot, marks }) =>
      markFields(texts, classroom, marks, dotted(texts.format.day(date), slotsText(texts, [slot]))),
    ),
  newAssessment: assessmentFields,
  assessment: assessmentFields,
  copy: copyFields,
  copyPlan: copyFields,
  results: (texts, classroom, { cells }) =>
    byStudent(texts, classroom, cells, ({ text, exempt }) => (exempt ? texts.t('common.exempt') : text)),
  periodResults: (texts, classroom, { typed }) =>
    byStudent(texts, classroom, typed, (fields) => {
      const part = (name) => fields[name] && texts.t(`outbox.part.${name}`, { value: fields[name] });
      return dotted(part('recovery'), part('override'), fields.note);
    }),
  justify({ t, format }, classroom, { from, to }, studentId) {
    const dates = t('common.range', { from: format.day(from), to: format.day(to) });
    return [studentField({ t }, classroom, studentId, dates)];
  },
};

export const draftFields = (texts, { classroom, form, key, body }) =>
  FIELDS[form](texts, classroom, body, key);

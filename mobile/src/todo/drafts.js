// Her drafts as To do items: what each is about, where it opens, and why it can no longer be saved.
import { displayName, lessonDateProblem, periodById, periodOn, slotsOn } from '@caderneta/core';
import { readDraft } from '../db/drafts.js';
import { CLASS_NAME } from '../db/log.js';
import { entriesWhere } from '../db/records.js';
import { readClassroom, readFormerClassroom } from '../db/reference.js';

const ofEachLesson = (field) =>
  `json((SELECT json_group_array(value ->> '${field}') FROM json_each(body, '$.lessons')))`;

const DRAFTS = `
  SELECT json_object('classId', class_id, 'className', ${CLASS_NAME}, 'form', form, 'key', key,
    'updatedAt', updated_at, 'date', body ->> 'date',
    'slots', ${ofEachLesson('slot')}, 'dates', ${ofEachLesson('date')},
    'day', json((SELECT data FROM calendar_days
      WHERE teacher_id = $teacher AND class_id = draft.class_id AND date = draft.body ->> 'date')),
    'student', json((SELECT data FROM students
      WHERE teacher_id = $teacher AND class_id = draft.class_id AND id = draft.key)),
    'assessment', json((
      SELECT data FROM ${entriesWhere(`class_id = draft.class_id AND kind = 'assessment' AND key = draft.key`)}))
  ) AS item
  FROM drafts draft WHERE teacher_id = $teacher ORDER BY updated_at DESC`;

function periodsObstacle(periods) {
  if (periods.length === 0) return 'calendarChanged';
  return periods.every(({ closed }) => closed) ? 'periodClosed' : null;
}

const ofLessons = (page) => (draft, row, today) => {
  const { date, slots, day } = draft;
  const classroom = { ...row, days: { [date]: day } };
  const problem = lessonDateProblem(classroom, date, today);
  const fits = !problem && slots.every((slot) => slotsOn(classroom, date).includes(slot));
  const obstacle = problem?.code === 'periodClosed' ? 'periodClosed' : 'calendarChanged';
  return { page, params: { date, slots: slots.join(',') }, obstacle: fits ? null : obstacle };
};

const ofPeriod =
  (page) =>
  ({ key }, row) => ({
    page,
    params: { periodId: key },
    title: periodById(row, key)?.name,
    obstacle: periodsObstacle(row.periods.filter(({ id }) => id === key)),
  });

const ofAssessment =
  (page) =>
  ({ key, assessment }, row) => ({
    page,
    params: { assessmentId: key },
    title: assessment?.title,
    obstacle: assessment
      ? periodsObstacle(row.periods.filter(({ id }) => id === assessment.periodId))
      : 'deleted',
  });

const ofMonth = ({ key, dates }, row) => ({
  page: 'month',
  params: { month: key },
  obstacle: dates.every((date) => periodOn(row, date)?.closed) ? 'periodClosed' : null,
});

const ofJustification = ({ key, student }) => ({
  page: 'students/[studentId]/justify',
  params: { studentId: key },
  title: student && displayName(student),
  obstacle: student ? null : 'unlisted',
});

// Copies go to other classes, so a closed period here does not stop them.
const ofCopy = (of) => (draft, row) => {
  const { obstacle, ...item } = of('assessments/copy')(draft, row);
  return { ...item, obstacle: obstacle === 'periodClosed' ? null : obstacle };
};

const FORMS = {
  rollCall: ofLessons('roll-call'),
  content: ofLessons('content'),
  month: ofMonth,
  newAssessment: ofPeriod('assessments/edit'),
  assessment: ofAssessment('assessments/edit'),
  copy: ofCopy(ofAssessment),
  copyPlan: ofCopy(ofPeriod),
  results: ofAssessment('assessments/[assessmentId]'),
  periodResults: ofPeriod('period-results'),
  justify: ofJustification,
};

/**
 * Newest first. `page` and `params` open its form. `obstacle` is null, or one of unassigned, periodClosed,
 * calendarChanged, deleted and unlisted.
 */
export async function findDrafts(store, classes, today) {
  return (await store.list(DRAFTS)).map((draft) => {
    const { day: _day, dates: _dates, assessment: _assessment, student: _student, ...item } = draft;
    const row = classes.find(({ id }) => id === draft.classId);
    return {
      kind: 'draft',
      ...item,
      ...(row ? FORMS[draft.form](draft, row, today) : { obstacle: 'unassigned' }),
    };
  });
}

/** One draft's item with its `body` and `classroom`, assigned or not; null once it is saved or discarded. */
export async function readWholeDraft(store, { classId, form, key }, today) {
  const assigned = await readClassroom(store, classId);
  const classroom = assigned ?? (await readFormerClassroom(store, classId));
  const drafts = await findDrafts(store, assigned ? [assigned] : [], today);
  const item = drafts.find((each) => each.classId === classId && each.form === form && each.key === key);
  const body = await readDraft(store, { classId, form, key });
  if (!item || !body) return null;
  const title =
    item.title ??
    classroom.assessments?.find(({ id }) => id === key)?.title ??
    periodById(classroom, key)?.name;
  return { ...item, title, body, classroom };
}

const FORM_THAT_FIXES = { rollCall: ['rollCall'], content: ['content', 'rollCall'], grades: ['results'] };

/** Whether she has begun to fix `item` in `draft`, which then stands for both. */
export const isBegunIn = (draft, item) =>
  !draft.obstacle &&
  draft.classId === item.classId &&
  FORM_THAT_FIXES[item.kind]?.includes(draft.form) &&
  (item.slots
    ? draft.date === item.date && item.slots.every((slot) => draft.slots.includes(slot))
    : draft.key === item.key);

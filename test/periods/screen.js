// What the period results and results screens do, through their own logic, on a phone with no screen.
import { assessmentId, resultRecord } from '../../dev/sample/index.js';
import { saveEdits } from '../../mobile/src/db/edits.js';
import { readClassroom } from '../../mobile/src/db/reference.js';
import { TEXTS } from '../../mobile/src/i18n/index.js';
import { fieldsOf, savePlan, UNTOUCHED, withTyped } from '../../mobile/src/periods/form.js';
import { loadReopening } from '../../mobile/src/periods/reopening.js';
import { reviewOf } from '../../mobile/src/periods/review.js';
import { readPeriod, sheetOf } from '../../mobile/src/periods/sheet.js';

export const grade = (n, studentId, fields) =>
  resultRecord({ assessmentId: assessmentId(n), studentId, ...fields });

export async function sheetOn({ store }) {
  const classroom = await readClassroom(store, 'c1');
  return sheetOf(classroom, classroom.periods[0], await readPeriod(store, 'c1', 'p1'));
}

/** Each student as "value state". */
export const shownOn = async (phone) =>
  (await sheetOn(phone)).rows.map(({ standing, state }) => `${standing.value} ${state}`);

/** The form after typing `{ studentId: fields }`. */
export async function typeOn(phone, typing) {
  const { classroom, rows } = await sheetOn(phone);
  return rows.reduce(
    (form, row) =>
      withTyped(form, row, fieldsOf(TEXTS.pt.format, classroom.rule, row.standing), typing[row.key]),
    UNTOUCHED,
  );
}

/** Resolves to what is left in the form. */
export async function saveOn(phone, form) {
  const { edits, rebase, settleConflicts } = savePlan(await sheetOn(phone), form);
  return rebase(form, await saveEdits(phone.store, edits, { settleConflicts }));
}

export const enter = async (phone, typing) => saveOn(phone, await typeOn(phone, typing));

/** Takes the step, and resolves to those whom its question named, by group. */
export async function take(phone, step) {
  const { edits, groups } = reviewOf(await sheetOn(phone), step);
  await saveEdits(phone.store, edits);
  return Object.fromEntries(groups.map(({ name, items }) => [name, items.map(({ row }) => row.key)]));
}

export async function regrade(phone, ...records) {
  const reopen = await loadReopening(phone.store, await readClassroom(phone.store, 'c1'));
  const edits = await Promise.all(
    records.map(async (record) => ({ ...record, basedOn: (await phone.entry(record))?.basedOn ?? [] })),
  );
  await saveEdits(phone.store, [...edits, ...reopen(edits)]);
}

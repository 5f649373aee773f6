// What she has typed over a period's sheet, as `{ typed: { [studentId]: { basedOn, seen, ...fields } } }`, with only
// the fields that she touched: override, note, recovery and keep. The rest of the screen follows the records, so
// basedOn and the values `seen` are taken at her first keystroke on a student, from the entry that she is looking at.
import {
  cleanText,
  isBlank,
  isComputed,
  periodResultKey,
  problem,
  sameJson,
  withOverride,
  withRecovery,
} from '@caderneta/core';
import { readTyped } from '../grades/resultsForm.js';
import { checkedEdit, standingWith } from './sheet.js';

export const UNTOUCHED = { typed: {} };

export const draftName = (classId, periodId) => ({ classId, form: 'periodResults', key: periodId });

/** The fields as text, from a standing or from a period result's data. */
export function fieldsOf(format, rule, source) {
  const text = (value) => (value == null ? '' : format.grade(rule, value));
  return {
    override: text(source?.override),
    note: source?.overrideNote ?? '',
    recovery: text(source?.recovery),
  };
}

const valuesIn = (entry) =>
  ['override', 'overrideNote', 'recovery'].map((name) => entry?.data?.[name] ?? null);

export function withoutTyped(form, studentId) {
  const { [studentId]: _, ...typed } = form.typed;
  return { ...form, typed };
}

/** `saved` is the row's `fieldsOf`. A field typed back to what is saved is no longer a change. */
export function withTyped(form, row, saved, fields) {
  const {
    basedOn = row.entry?.basedOn ?? [],
    seen = valuesIn(row.entry),
    ...earlier
  } = form.typed[row.key] ?? {};
  const changed = Object.entries({ ...earlier, ...fields }).filter(([name, text]) => text !== saved[name]);
  if (changed.length === 0) return withoutTyped(form, row.key);
  return { ...form, typed: { ...form.typed, [row.key]: { ...Object.fromEntries(changed), basedOn, seen } } };
}

/**
 * Whether the values were changed elsewhere after she began typing over them. A change of state alone is not that:
 * saving a grade rewrites the record as a draft, and must not make her conflict with herself.
 */
export const isOutdated = ({ entry }, typed) =>
  Boolean(entry && typed) &&
  !typed.basedOn.includes(entry.basedOn.at(-1)) &&
  !sameJson(typed.seen, valuesIn(entry));

/** Fills the form in from her conflict copies, as a new edit of what won. What she has typed since stays on top. */
export function withCopies(form, { classroom: { rule }, period, rows }, copies, format) {
  const fresh = copies.filter(({ id }) => !form.conflictIds?.includes(id));
  return fresh.reduce((filled, { id, key, mine }) => {
    const row = rows.find((each) => periodResultKey(period.id, each.key) === key);
    if (!row) return filled;
    const saved = fieldsOf(format, rule, row.standing);
    const { basedOn: _basedOn, seen: _seen, ...since } = filled.typed[row.key] ?? {};
    const fields = { ...fieldsOf(format, rule, mine), ...since };
    const next = withTyped(withoutTyped(filled, row.key), row, saved, fields);
    return { ...next, conflictIds: [...(filled.conflictIds ?? []), id] };
  }, form);
}

/**
 * What one student's typing comes to: `problems` by field, or else the `standing` that it gives and, if that is a
 * change, the `edit`. An untouched field keeps its stored value, even one that the rule no longer allows.
 */
export function outcomeOf(sheet, row, typed = {}) {
  const { rule } = sheet.classroom;
  const read = (field) => (field in typed ? readTyped(rule, typed[field]) : { value: row.standing[field] });
  const [override, recovery] = [read('override'), read('recovery')];
  const note = cleanText(typed.note ?? row.standing.overrideNote ?? '').trim() || null;
  const lacksNote = isComputed(rule) && !isBlank(override.value) && note === null;
  const problems = {
    override: override.error,
    recovery: recovery.error,
    note: lacksNote && problem('noteRequired'),
  };
  if (override.error || recovery.error) return { problems };

  let { standing } = row;
  const noteChanged = override.value !== null && note !== standing.overrideNote;
  if (recovery.value !== standing.recovery) {
    standing = standingWith(sheet, row, withRecovery(standing, sheet.period.id, recovery.value));
  }
  if (override.value !== standing.override || noteChanged || (typed.keep && standing.overrideStale)) {
    standing = standingWith(sheet, row, withOverride(standing, sheet.period.id, override.value, note));
  }
  if (standing === row.standing) return { standing };
  if (lacksNote) return { standing, problems };
  const basedOn = isOutdated(row, typed) ? typed.basedOn : row.entry?.basedOn;
  const { edit, problem: refusal } = checkedEdit(sheet, row, standing.periodResult, basedOn);
  return refusal ? { problems: { record: refusal } } : { standing, edit };
}

/**
 * A plan for `useDraft`'s save, of everyone or of `only` one student. Those in `refused` stay in the form, so that
 * one bad grade neither discards the others nor is lost itself.
 */
export function savePlan(sheet, form, only) {
  const outcomes = sheet.rows
    .filter(({ key }) => key in form.typed && (!only || key === only))
    .map((row) => ({ key: row.key, ...outcomeOf(sheet, row, form.typed[row.key]) }));
  const written = outcomes.filter(({ edit }) => edit);
  const refused = outcomes.filter(({ problems }) => problems).map(({ key }) => key);
  const isDone = (key) => outcomes.some((each) => each.key === key && !each.problems);
  const whole = Object.keys(form.typed).every(isDone);
  // Typing for one who has since left the list stays in the draft, and must not keep her copies unsettled for good.
  const settled = sheet.rows.every(({ key }) => !(key in form.typed) || isDone(key));

  function rebase(latest, basedOns) {
    const left = Object.entries(latest.typed)
      .filter(([key, typed]) => !isDone(key) || !sameJson(typed, form.typed[key]))
      .map(([key, typed]) => {
        const basedOn = basedOns[written.findIndex((each) => each.key === key)] ?? typed.basedOn;
        return [key, { ...typed, basedOn }];
      });
    return { ...(!settled && latest), typed: Object.fromEntries(left) };
  }

  return {
    edits: written.map(({ edit }) => edit),
    refused,
    settleConflicts: settled ? form.conflictIds : [],
    savedForm: whole ? form : UNTOUCHED,
    rebase,
  };
}

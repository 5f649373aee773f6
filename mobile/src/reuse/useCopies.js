// The open copy screen: the classes that she ticked, the copies that they would get, and Copy.
// Its form, which is also its draft, is `{ ticks: { [classId]: ticked }, mends }`: only what she changed.
import { areParallel } from '@caderneta/core';
import { useState } from 'react';
import { useRead } from '../data/reads.js';
import { useDraft } from '../data/useDraft.js';
import { useLeave } from '../data/useLeave.js';
import { useTexts } from '../i18n/useTexts.js';
import { useToast } from '../ui/Toast.jsx';
import { editsOfCopies, planCopies, readTargets, targetsOf } from './copies.js';

const AS_OFFERED = { ticks: {}, mends: {} };

export function useCopies(source, others, opening) {
  const { t } = useTexts();
  const toast = useToast();
  const leave = useLeave();
  const draft = useDraft(opening.name, AS_OFFERED, opening.restored);
  const { form, change } = draft;
  // Until all of a class's records have arrived, nobody can tell what it has already.
  const ticked = others
    .filter((row) => !row.partial && (form.ticks[row.id] ?? areParallel(source.classroom, row)))
    .map(({ id }) => id);

  const read = useRead(['copy targets', ticked], { topics: ['assessment'] }, (store) =>
    readTargets(store, ticked),
  );
  // The last read stays while the next is under way, or every tick would fold the list up under her finger.
  const [targets, setTargets] = useState(read);
  if (read && read !== targets) setTargets(read);
  const copies = targets && planCopies(source, targets, form.mends);

  async function save() {
    const fitting = copies.filter(({ state }) => state === 'fits');
    if (!(await draft.save(() => ({ edits: editsOfCopies(fitting) })))) return;
    toast(t('reuse.copy.done', { count: targetsOf(fitting).length }));
    leave();
  }

  return {
    draft,
    ticked,
    copies,
    current: Boolean(read),
    tick: (classId, on) => change((latest) => withTick(latest, classId, on)),
    mend: (id, fields) => change((latest) => withMend(latest, id, fields)),
    save,
  };
}

// A second tap takes the first back, so that a form as it was offered leaves no draft.
function withTick(form, classId, on) {
  const { [classId]: earlier, ...ticks } = form.ticks;
  return { ...form, ticks: earlier === !on ? ticks : { ...ticks, [classId]: on } };
}

const withMend = (form, id, fields) => ({
  ...form,
  mends: { ...form.mends, [id]: { ...form.mends[id], ...fields } },
});

// The open copy screen: the classes that she ticked, the copies that they would get, and Copy.
import { areParallel } from '@caderneta/core';
import { useState } from 'react';
import { useRead } from '../data/reads.js';
import { useWrite } from '../data/useWrite.js';
import { useTexts } from '../i18n/useTexts.js';
import { goBack } from '../links.js';
import { useToast } from '../ui/Toast.jsx';
import { planCopies, readTargets, saveCopies, targetsOf } from './copies.js';

export function useCopies(source, others) {
  const { t } = useTexts();
  const write = useWrite();
  const toast = useToast();
  const [ticks, setTicks] = useState({});
  const [mends, setMends] = useState({});
  // Until all of a class's records have arrived, nobody can tell what it has already.
  const ticked = others
    .filter((row) => !row.partial && (ticks[row.id] ?? areParallel(source.classroom, row)))
    .map(({ id }) => id);

  const read = useRead(['copy targets', ticked], { topics: ['assessment'] }, (store) =>
    readTargets(store, ticked),
  );
  // The last read stays while the next is under way, or every tick would fold the list up under her finger.
  const [targets, setTargets] = useState(read);
  if (read && read !== targets) setTargets(read);
  const copies = targets && planCopies(source, targets, mends);

  function save() {
    const fitting = copies.filter(({ state }) => state === 'fits');
    write(
      (store) => saveCopies(store, fitting),
      (saved) => {
        toast(
          saved ? t('reuse.copy.done', { count: targetsOf(fitting).length }) : t('outbox.conflict.onSave'),
        );
        goBack();
      },
    );
  }

  return {
    ticked,
    copies,
    mends,
    current: Boolean(read),
    tick: (classId, on) => setTicks((latest) => ({ ...latest, [classId]: on })),
    mend: (id, fields) => setMends((latest) => ({ ...latest, [id]: { ...latest[id], ...fields } })),
    save,
  };
}

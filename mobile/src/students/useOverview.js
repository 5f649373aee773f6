// The current period of a class, for its home and its list of students.
import { currentPeriod, KINDS, needingAttention, periodFiguresOf, standingsOf } from '@caderneta/core';
import { useDeferredValue } from 'react';
import { useRead } from '../data/reads.js';
import { useToday } from '../data/useClock.js';
import { readOverviewRecords } from './records.js';

// It finds the period itself. Given the hook's own, React Compiler would work all this out again at every redraw.
function overviewOf(records, classroom, today) {
  const period = currentPeriod(classroom, today);
  const context = { ...records, classroom, period, today };
  return {
    ...(period && periodFiguresOf(context)),
    lessons: context.lessons,
    attention: needingAttention({ ...context, standings: period && standingsOf(context) }),
  };
}

/** `overview` is null while it loads or part of the history is missing. With no period it has no figures. */
export function useOverview(classroom) {
  const today = useToday();
  const period = currentPeriod(classroom, today);
  const { id: classId, partial } = classroom;
  const periodId = period?.id;
  const latest = useRead(['overview', classId, periodId], { topics: KINDS, classId }, async (store) => ({
    periodId,
    ...(await readOverviewRecords(store, classId, periodId)),
  }));
  // Also when the records are at hand, the screen's buttons are drawn before any sum is done.
  const records = useDeferredValue(latest, null);
  const ready = records && !partial && records.periodId === periodId;
  return { period, overview: ready ? overviewOf(records, classroom, today) : null };
}

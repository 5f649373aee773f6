// Period results. Params: `periodId`; `studentId` opens that student, `complete` the Mark complete question,
// and `conflict` fills the form in from her conflict copy.
import { currentPeriod, localDate, periodById } from '@caderneta/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { useRead, useReadOnce } from '../../../../src/data/reads.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { useParams } from '../../../../src/links.js';
import { NoPeriods } from '../../../../src/periods/NoPeriods.jsx';
import { readOpening } from '../../../../src/periods/opening.js';
import { PeriodSheet } from '../../../../src/periods/PeriodSheet.jsx';
import { GRADE_KINDS, readPeriod } from '../../../../src/periods/sheet.js';
import { Spinner } from '../../../../src/ui/States.jsx';

export default function PeriodResults() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  const { periodId } = useParams();
  // Fixed at opening, so that midnight does not swap the period under her.
  const [openedOn] = useState(() => localDate());
  const period = classroom && (periodById(classroom, periodId) ?? currentPeriod(classroom, openedOn));
  return (
    <ClassScreen classroom={classroom} title={t('classes.pages.period-results')} needsHistory>
      {period ? <Chosen key={period.id} classroom={classroom} period={period} /> : <NoPeriods />}
    </ClassScreen>
  );
}

const choose = (periodId) => router.setParams({ periodId, studentId: '', complete: '', conflict: '' });

function Chosen({ classroom, period }) {
  const { format } = useTexts();
  const { studentId, complete, conflict } = useParams();
  const classId = classroom.id;
  const opening = useReadOnce([], (store) => readOpening(store, classroom, period, conflict, format));
  const records = useRead(['period', classId, period.id], { topics: GRADE_KINDS, classId }, (store) =>
    readPeriod(store, classId, period.id),
  );
  if (!opening || !records) return <Spinner />;
  return (
    <PeriodSheet
      classroom={classroom}
      period={period}
      records={records}
      opening={opening}
      asked={{ studentId, step: complete ? 'complete' : null }}
      onPeriod={choose}
    />
  );
}

// Assessments, by period. It opens on the param `periodId`, or else on the current period.
import { currentPeriod, periodById } from '@caderneta/core';
import { useState } from 'react';
import { ClassScreen, useRouteClassroom } from '../../../../../src/classes/ClassScreen.jsx';
import { useToday } from '../../../../../src/data/useClock.js';
import { AssessmentList } from '../../../../../src/grades/AssessmentList.jsx';
import { usePlan } from '../../../../../src/grades/reads.js';
import { useTexts } from '../../../../../src/i18n/useTexts.js';
import { useParams } from '../../../../../src/links.js';
import { NoPeriods } from '../../../../../src/periods/NoPeriods.jsx';
import { Spinner } from '../../../../../src/ui/States.jsx';

export default function Assessments() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  return (
    <ClassScreen classroom={classroom} title={t('grades.title')} needsHistory>
      <ByPeriod classroom={classroom} />
    </ClassScreen>
  );
}

function ByPeriod({ classroom }) {
  const today = useToday();
  const [periodId, setPeriodId] = useState(useParams().periodId);
  const plan = usePlan(classroom.id);
  const period = periodById(classroom, periodId) ?? currentPeriod(classroom, today);
  if (!period) return <NoPeriods />;
  if (!plan) return <Spinner />;
  return (
    <AssessmentList classroom={classroom} period={period} plan={plan} today={today} onPeriod={setPeriodId} />
  );
}

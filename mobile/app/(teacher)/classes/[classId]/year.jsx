// The year: each period's result, their average, and the grade still needed to pass.
import { yearsOf } from '@caderneta/core';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { useRead } from '../../../../src/data/reads.js';
import { useToday } from '../../../../src/data/useClock.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { NoPeriods } from '../../../../src/periods/NoPeriods.jsx';
import { GRADE_KINDS, readYear } from '../../../../src/periods/sheet.js';
import { YearList } from '../../../../src/periods/YearList.jsx';
import { Spinner } from '../../../../src/ui/States.jsx';

export default function Year() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  return (
    <ClassScreen classroom={classroom} title={t('classes.pages.year')} needsHistory>
      {classroom?.periods.length > 0 ? <Forecast classroom={classroom} /> : <NoPeriods />}
    </ClassScreen>
  );
}

function Forecast({ classroom }) {
  const today = useToday();
  const classId = classroom.id;
  const grades = useRead(['year', classId], { topics: GRADE_KINDS, classId }, (store) =>
    readYear(store, classId),
  );
  if (!grades) return <Spinner />;
  return <YearList classroom={classroom} years={yearsOf({ classroom, today, ...grades })} />;
}

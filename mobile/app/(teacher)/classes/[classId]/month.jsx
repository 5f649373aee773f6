// The month as a grid. Param: `month` (YYYY-MM); without it, this month or the nearest one of the class's year.
import { isDate, localDate } from '@caderneta/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { useReadOnce, useWithDeleted } from '../../../../src/data/reads.js';
import { readDrafts } from '../../../../src/db/drafts.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { useParams } from '../../../../src/links.js';
import { MONTH } from '../../../../src/month/form.js';
import { MonthForm } from '../../../../src/month/MonthForm.jsx';
import { layout } from '../../../../src/ui/layout.js';
import { MonthStepper } from '../../../../src/ui/MonthStepper.jsx';
import { Spinner } from '../../../../src/ui/States.jsx';

export default function Month() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  return (
    <ClassScreen classroom={classroom} title={t('classes.pages.month')} needsHistory>
      <Chosen classroom={classroom} />
    </ClassScreen>
  );
}

function Chosen({ classroom }) {
  const params = useParams();
  // Fixed at opening, so that the month's last midnight does not swap the grid under her.
  const [openedOn] = useState(() => localDate());
  const classId = classroom.id;
  const dates = Object.keys(classroom.days).sort();
  const [from = openedOn, to = openedOn] = [dates[0], dates.at(-1)];
  const [, nearest] = [from, openedOn, to].sort();
  const month = isDate(`${params.month}-01`) ? params.month : nearest.slice(0, 7);

  const drafts = useReadOnce([classId, month], (store) => readDrafts(store, { classId, form: MONTH }));
  const entries = useWithDeleted(classId, 'lesson', { prefix: month });
  return (
    <>
      <View style={layout.column}>
        <MonthStepper
          month={month}
          from={from}
          to={to}
          onChange={(next) => router.setParams({ month: next })}
        />
      </View>
      {entries && drafts ? (
        <MonthForm key={month} classroom={classroom} month={month} entries={entries} drafts={drafts} />
      ) : (
        <Spinner />
      )}
    </>
  );
}

// The class's history: lessons and assessments, newest first.
import { periodById } from '@caderneta/core';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ClassScreen, useRouteClassroom } from '../../../../src/classes/ClassScreen.jsx';
import { PeriodTabs } from '../../../../src/classes/PeriodTabs.jsx';
import { useWithDeleted } from '../../../../src/data/reads.js';
import { useToday } from '../../../../src/data/useClock.js';
import { useTexts } from '../../../../src/i18n/useTexts.js';
import { openClass } from '../../../../src/links.js';
import { AttentionNotice } from '../../../../src/outbox/AttentionNotice.jsx';
import { SyncNotice } from '../../../../src/outbox/SyncNotice.jsx';
import { timelineOf } from '../../../../src/timeline/items.js';
import { TimelineRow } from '../../../../src/timeline/TimelineRow.jsx';
import { Button } from '../../../../src/ui/Button.jsx';
import { CardList } from '../../../../src/ui/Card.jsx';
import { EmptyState, Spinner } from '../../../../src/ui/States.jsx';

const BADGE_BESIDE_DATE = 350;

export default function Timeline() {
  const { t } = useTexts();
  const classroom = useRouteClassroom();
  return (
    <ClassScreen classroom={classroom} title={t('timeline.title')} needsHistory>
      <History classroom={classroom} />
    </ClassScreen>
  );
}

function History({ classroom }) {
  const { t } = useTexts();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const narrow = width / fontScale < BADGE_BESIDE_DATE;
  const [periodId, setPeriodId] = useState('');
  const lessons = useWithDeleted(classroom.id, 'lesson');
  const assessments = useWithDeleted(classroom.id, 'assessment');
  const results = useWithDeleted(classroom.id, 'result');
  if (!lessons || !assessments || !results) return <Spinner />;
  return (
    <CardList
      data={timelineOf({ lessons, assessments, results }, periodById(classroom, periodId))}
      renderItem={({ item }) => (
        <TimelineRow classroom={classroom} item={item} today={today} narrow={narrow} />
      )}
      header={
        <>
          <SyncNotice />
          <AttentionNotice classId={classroom.id} />
          {classroom.periods.length > 0 && (
            <PeriodTabs
              classroom={classroom}
              before={[{ value: '', label: t('timeline.all') }]}
              value={periodId}
              onChange={setPeriodId}
            />
          )}
        </>
      }
      empty={
        <EmptyState icon="history" title={t('timeline.empty')}>
          <Button label={t('attendance.take')} onPress={() => openClass(classroom.id, 'roll-call')} />
        </EmptyState>
      }
      initialNumToRender={8}
      windowSize={5}
    />
  );
}

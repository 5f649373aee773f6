// The body of Classes: today's lessons, what is left to do, and her classes.
import { router } from 'expo-router';
import { useDeferredValue } from 'react';
import { ClassList } from '../classes/ClassList.jsx';
import { FirstSync } from '../classes/FirstSync.jsx';
import { useClasses } from '../data/reads.js';
import { useSyncState } from '../data/useSync.js';
import { useTexts } from '../i18n/useTexts.js';
import { AttentionNotice } from '../outbox/AttentionNotice.jsx';
import { useUnsentCounts } from '../outbox/reads.js';
import { SyncNowButton } from '../outbox/SyncNowButton.jsx';
import { ToDoRow } from '../todo/ToDoRow.jsx';
import { Button } from '../ui/Button.jsx';
import { EmptyState, Spinner } from '../ui/States.jsx';
import { Today } from './Today.jsx';
import { useDay } from './useDay.js';

export function Overview() {
  const { t } = useTexts();
  const ready = useSyncState('ready');
  const [day, showDay] = useDay();
  const classes = useClasses();
  const counts = useUnsentCounts();
  // The lessons wait for all that goes above them, and for nothing that goes below.
  const loaded = Boolean(day && classes && counts);
  const listed = useDeferredValue(loaded);
  if (!loaded) return <Spinner />;
  const teaching = classes.length > 0;
  return (
    <>
      <AttentionNotice />
      {!ready && <FirstSync />}
      {teaching && <Today day={day} onShow={showDay} />}
      {teaching && <ToDoRow />}
      {teaching && listed && (
        <>
          <Button
            look="outline"
            icon="magnify"
            label={t('today.findStudent')}
            onPress={() => router.navigate('/search')}
          />
          <ClassList classes={classes} counts={counts} />
        </>
      )}
      {ready && !teaching && (
        <EmptyState icon="school-outline" title={t('classes.empty')} text={t('classes.emptyHint')} />
      )}
      {ready && listed && <SyncNowButton look="plain" />}
    </>
  );
}

// In place of results, for a class whose calendar has no periods yet.
import { useTexts } from '../i18n/useTexts.js';
import { SyncNowButton } from '../outbox/SyncNowButton.jsx';
import { Page } from '../ui/Screen.jsx';
import { EmptyState } from '../ui/States.jsx';

export function NoPeriods() {
  const { t } = useTexts();
  return (
    <Page>
      <EmptyState icon="calendar-blank-outline" title={t('grades.noPeriods')} text={t('periods.askOffice')}>
        <SyncNowButton />
      </EmptyState>
    </Page>
  );
}

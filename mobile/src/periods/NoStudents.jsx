// In place of a roll with nobody on it.
import { useTexts } from '../i18n/useTexts.js';
import { SyncNowButton } from '../outbox/SyncNowButton.jsx';
import { EmptyState } from '../ui/States.jsx';

export function NoStudents({ title }) {
  const { t } = useTexts();
  return (
    <EmptyState
      icon="account-group-outline"
      title={title ?? t('students.none')}
      text={t('students.askOffice')}
    >
      <SyncNowButton />
    </EmptyState>
  );
}

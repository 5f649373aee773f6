// Shown instead of the app when its database will not open. Nothing is erased.
import { useSession } from '../auth.jsx';
import { useTexts } from '../i18n/useTexts.js';
import { Button } from '../ui/Button.jsx';
import { Page, Screen } from '../ui/Screen.jsx';
import { EmptyState } from '../ui/States.jsx';

export function StorageFailure() {
  const { t } = useTexts();
  const { error, start } = useSession();
  return (
    <Screen title="Caderneta" onBack={null}>
      <Page>
        <EmptyState
          icon="database-alert-outline"
          title={t('account.storage.title')}
          text={t([`account.storage.${error.code}`, 'account.storage.unknown'])}
        >
          <Button label={t('common.retry')} onPress={start} />
        </EmptyState>
      </Page>
    </Screen>
  );
}
